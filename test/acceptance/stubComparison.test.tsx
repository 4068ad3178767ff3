import { screen } from '@testing-library/react-native';

import { enterStub, openPayTab } from '@test/payActions';
import { buildDailyShifts } from '@test/payBuilders';

it('check 12: a stub gross 10 below the estimate shows a difference of −10.00', async () => {
  await openPayTab({ shifts: buildDailyShifts('2027-03-15', [9, 9, 9, 9, 9]) });

  await enterStub({ gross: '940' });

  expect(screen.getByText('Stub $940.00 · expected $950.00')).toBeOnTheScreen();
  expect(screen.getByText('−$10.00')).toBeOnTheScreen();
});
