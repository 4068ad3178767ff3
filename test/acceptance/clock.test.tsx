import { flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import { completeOnboarding } from '@test/actions/onboarding';
import { parseInstant } from '@test/builders/times';
import { renderApp, restartApp } from '@test/renderApp';
import { readStoredRecords } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

it('onboarding, Start and End a minute later give one 1-minute shift', async () => {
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

it('a start backdated by 2 hours shows 2:00 and is marked as retroactive', async () => {
  const services = await renderApp({ now: '2027-03-19 18:00' });

  await pickDateOrTime('I started at…', '16:00');

  expect(screen.getByRole('timer')).toHaveTextContent('2:00:00');
  expect((await readStoredRecords(services)).runningShift.startedRetroactively).toBe(true);
});

it('End on the lock screen at 23:00 with the app closed completes the shift at 23:00', async () => {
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
