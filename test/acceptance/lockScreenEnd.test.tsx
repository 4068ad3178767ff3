import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

it('check 9: End on the lock screen at 23:00 with the app closed completes the shift at 23:00', async () => {
  const services = await renderApp({ now: '2027-03-19 17:00' });
  await pressControl('Start shift');

  await restartApp(services, () => {
    services.clock.setNow('2027-03-19 23:00');
    services.shiftActivity.lockScreen.tapEnd();
    services.clock.setNow('2027-03-20 09:00');
  });

  expect(screen.getByText('No shift running.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Fri, Mar 19, 5:00 – 11:00 PM · 6 h,/)).toBeOnTheScreen();
});
