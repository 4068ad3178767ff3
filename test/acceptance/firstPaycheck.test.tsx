import { screen } from '@testing-library/react-native';

import { completeOnboarding } from '@test/onboardingActions';
import { renderApp, restartApp } from '@test/renderApp';
import { addShift } from '@test/shiftActions';
import { pressControl } from '@test/userActions';

// The US Department of Labor's example of overtime for a tipped employee.
it('shows 142.75 for 50 hours at 2.13 entered on a new install, also after a restart', async () => {
  const services = await renderApp({ jobs: [], tier: 'free', now: '2027-03-20 12:00' });
  await completeOnboarding({ rate: '2.13' });
  for (const day of [15, 16, 17, 18, 19]) {
    await addShift({ date: `2027-03-${day}`, start: '11:00', end: '21:00', cardTips: '150' });
  }

  await pressControl('Pay');
  await pressControl('Start free trial');
  expect(screen.getByLabelText('Gross estimate, $142.75')).toBeOnTheScreen();

  await restartApp(services);
  await pressControl('Pay');
  expect(screen.getByLabelText('Gross estimate, $142.75')).toBeOnTheScreen();
});
