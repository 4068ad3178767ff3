import { screen } from '@testing-library/react-native';

import { buildJob } from '@test/builders';
import { openPayTab } from '@test/payActions';
import { buildDailyShifts } from '@test/payBuilders';
import { pressControl } from '@test/userActions';

it('check 4: a 10-hour California shift at 20 has 8 regular hours and 2 overtime hours at 30', async () => {
  await openPayTab({
    tier: 'free',
    jobs: [buildJob({ ruleSetId: 'us-ca', rateCents: 2000 })],
    shifts: buildDailyShifts('2027-03-15', [10]),
  });

  await pressControl('Start free trial');

  expect(screen.getByLabelText('Regular, 8 h × $20.00, $160.00')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Daily overtime, 2 h × $20.00 × 1.5, $30.00/h, $60.00'),
  ).toBeOnTheScreen();
});
