import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@test/renderApp';
import { addShift } from '@test/shiftActions';
import { enterText, pressControl } from '@test/userActions';

it('check 7: editing cash tips from 40 to 55 shows 40 → 55 in the history with a timestamp', async () => {
  const services = await renderApp({ now: '2027-03-19 18:00' });
  await addShift({ date: '2027-03-15', start: '11:00', end: '19:00', cashTips: '40' });
  await restartApp(services, () => services.clock.setNow('2027-03-20 09:30'));

  await pressControl(/^Mon, Mar 15/);
  await enterText('Cash tips', '55');
  await pressControl('Save shift');

  await pressControl(/^Mon, Mar 15/);
  await pressControl('History');
  expect(screen.getByText('$40.00 → $55.00')).toBeOnTheScreen();
  expect(screen.getByText('Mar 20, 2027, 9:30 AM')).toBeOnTheScreen();
});
