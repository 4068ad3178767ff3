import { openBackupScreen, pickBackupFile, waitForText } from '@test/actions/backup';
import { enterText, flushUpdates, pressControl } from '@test/actions/controls';
import { buildJob } from '@test/builders/jobs';
import { buildRunningShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { createBackupBytes } from '@test/operations/backupBytes';
import { openScreen, renderApp } from '@test/renderApp';
import { readStoredRecords, readStoredShifts } from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';
import { fireEvent, screen } from '@testing-library/react-native';

import { getWorkedMinutes } from '@/features/pay/domain/workedTime';

const BREAK_START = '2027-03-19 19:00';
let timestampMs = 0;

/** Presses `target`, a label or a getter, at `pageY` and `delayMs` after the previous tap. */
async function tapControl(target, { delayMs = 5000, pageY = 400 } = {}) {
  timestampMs += delayMs;
  const control = typeof target === 'function' ? target() : await screen.findByLabelText(target);
  const nativeEvent = { pageX: 200, pageY, timestamp: timestampMs };
  await flushUpdates(() => void fireEvent.press(control, { nativeEvent }));
}

/** The second tap lands on `secondTarget`, which the first has moved under the finger. */
async function doubleTapControl(firstTarget, secondTarget) {
  await tapControl(firstTarget);
  await tapControl(secondTarget, { delayMs: 120, pageY: 404 });
}

function getBackdrop() {
  return screen.getByTestId('backdrop', { includeHiddenElements: true });
}

it('counts 7 hours after a double tap on End break', async () => {
  const runningShift = buildRunningShift({
    start: '2027-03-19 15:30',
    breakStartMs: parseInstant(BREAK_START),
  });
  const services = await renderApp({ now: '2027-03-19 19:30', runningShift });

  await doubleTapControl('End break', 'Start break');
  await flushUpdates(() => services.clock.setNow('2027-03-19 23:00'));
  await tapControl('End shift');

  const [shift] = await readStoredShifts(services);
  expect(getWorkedMinutes(buildJob(), shift)).toBe(420);
});

it('stays on the break after a double tap on Start break', async () => {
  await renderApp({ now: BREAK_START, runningShift: buildRunningShift() });

  await doubleTapControl('Start break', 'End break');

  expect(screen.getByLabelText('End break')).toBeOnTheScreen();
});

it('starts no shift after a double tap on "No tips"', async () => {
  const services = await renderApp({ now: '2027-03-19 23:00', runningShift: buildRunningShift() });
  await flushUpdates(() => services.shiftActivity.lockScreen.tapEnd());

  await doubleTapControl('No tips', 'Start shift');

  expect((await readStoredRecords(services)).runningShift).toBeNull();
});

it("presses nothing beneath a sheet after a double tap on the sheet's Save", async () => {
  await openScreen('Goals');
  await pressControl('Set a tips goal');
  await enterText('Net tips to earn', '500');

  await doubleTapControl('Save goal', 'Back');

  expect(screen.getByLabelText('Back')).toBeOnTheScreen();
});

it('presses nothing on Today after a double tap on Restore', async () => {
  const bytes = await createBackupBytes(await createOpenServices());
  const services = await renderApp();
  await openBackupScreen();
  await pickBackupFile(services, bytes);
  await waitForText('Restore this backup?');

  await tapControl('Replace my data');
  await waitForText('Backup restored');
  await tapControl('Add a shift', { delayMs: 120 });

  expect(screen.queryByLabelText('Save shift')).toBeNull();
});

it('keeps a sheet open when the second tap lands on its backdrop', async () => {
  await openScreen('Goals');

  await doubleTapControl('Set a tips goal', getBackdrop);

  expect(screen.getByLabelText('Save goal')).toBeOnTheScreen();
});

it('moves a stepper twice', async () => {
  await openScreen('Shifts', { settings: { shiftsView: 'calendar' } });

  await doubleTapControl('Previous month', 'Previous month');

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

it('accepts a quick tap at another position', async () => {
  await renderApp();

  await tapControl('Shifts', { pageY: 780 });
  await tapControl('Calendar', { delayMs: 120, pageY: 80 });

  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});
