import { screen } from '@testing-library/react-native';

import { buildJob } from '@test/builders';
import { openPayTab } from '@test/payActions';
import { buildDailyShifts } from '@test/payBuilders';

it('check 6: 45 hours at 2.13 with no tips pay overtime on 7.25 and show the shortfall', async () => {
  const rates = [{ effectiveFrom: '2027-01-01', baseRateCents: 725, cashWageCents: 213 }];

  await openPayTab({
    jobs: [buildJob({ rates })],
    shifts: buildDailyShifts('2027-03-15', [9, 9, 9, 9, 9]),
  });

  expect(screen.getByText('$230.40 below minimum wage')).toBeOnTheScreen();
  for (const line of [
    'Regular, 40 h × $7.25, $290.00',
    'Weekly overtime, 5 h × $7.25 × 1.5, $10.88/h, $54.38',
    'Tip credit, 45 h × $5.12, −$230.40',
    'Minimum-wage top-up, $230.40 − $0.00, $230.40',
    'Gross estimate, $344.38',
  ]) {
    expect(screen.getByLabelText(line)).toBeOnTheScreen();
  }
});
