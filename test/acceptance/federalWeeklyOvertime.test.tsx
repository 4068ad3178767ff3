import { screen } from '@testing-library/react-native';

import { buildJob } from '@test/builders';
import { openPayTab } from '@test/payActions';
import { buildDailyShifts } from '@test/payBuilders';

it('check 5: five 9-hour shifts under federal rules have 40 regular and 5 overtime hours', async () => {
  await openPayTab({
    jobs: [buildJob({ ruleSetId: 'us' })],
    shifts: buildDailyShifts('2027-03-15', [9, 9, 9, 9, 9]),
  });

  expect(screen.getByLabelText(/^Regular/)).toHaveTextContent(/40 h × \$20\.00/);
  expect(screen.getByLabelText(/^Weekly overtime/)).toHaveTextContent(/5 h × \$20\.00 × 1\.5/);
});
