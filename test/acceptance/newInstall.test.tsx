import { screen } from '@testing-library/react-native';

import { parseInstant } from '@test/builders';
import { completeOnboarding } from '@test/onboardingActions';
import { renderApp } from '@test/renderApp';
import { readStoredRecords } from '@test/testServices';
import { flushUpdates, pressControl } from '@test/userActions';

it('check 1: onboarding, Start and End a minute later give one 1-minute shift', async () => {
  const services = await renderApp({ jobs: [], tier: 'free', now: '2027-03-19 18:00' });
  const startMs = parseInstant('2027-03-19 18:00');

  await completeOnboarding();
  await pressControl('Start shift');
  await flushUpdates(() => services.clock.setNow('2027-03-19 18:01'));
  await pressControl('End shift');
  await pressControl('Save shift');

  expect(screen.getByText(/6:00 – 6:01\sPM · 1 min/)).toBeOnTheScreen();
  expect(await readStoredRecords(services)).toMatchObject({
    runningShift: null,
    shifts: [{ createdAtMs: startMs, time: { startMs, endMs: startMs + 60_000 } }],
  });
});
