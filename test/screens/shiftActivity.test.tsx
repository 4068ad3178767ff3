import { enterText, flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import { buildJob } from '@test/builders/jobs';
import { buildRunningShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { renderApp, restartApp } from '@test/renderApp';
import { readStoredRecords } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/features/settings/application/updateSettings';

const runningShift = buildRunningShift({ start: '2027-03-19 17:00' });

async function renderAfterLockScreenEnd(now) {
  const services = await renderApp({ now, runningShift });
  await flushUpdates(() => services.shiftActivity.lockScreen.tapEnd());
  return services;
}

describe('after an End on the lock screen', () => {
  it("opens that shift's tip entry from Today", async () => {
    const services = await renderAfterLockScreenEnd('2027-03-19 23:00');

    await pressControl('Add tips');
    await enterText('Cash tips', '40');
    await pressControl('Save shift');

    const { shifts } = await readStoredRecords(services);
    expect(shifts).toMatchObject([{ id: runningShift.id, cashTipsCents: 4000 }]);
    expect(screen.queryByLabelText('Add tips')).toBeNull();
  });

  it('stops offering tip entry after "No tips"', async () => {
    await renderAfterLockScreenEnd('2027-03-19 23:00');

    await pressControl('No tips');

    expect(screen.queryByLabelText('Add tips')).toBeNull();
  });
});

describe('after an End 30 hours after the Start', () => {
  it('saves the shift with the end time that the user gives', async () => {
    const services = await renderAfterLockScreenEnd('2027-03-20 23:00');

    await pressControl('I ended at…');
    await pickDateOrTime(/^End time/, '23:00');
    await pressControl('End at this time');

    expect(await readStoredRecords(services)).toMatchObject({
      shifts: [{ time: { endMs: parseInstant('2027-03-19 23:00') } }],
      activityLog: { notices: [] },
    });
  });

  it('stores nothing when the user discards the shift', async () => {
    const services = await renderAfterLockScreenEnd('2027-03-20 23:00');

    await pressControl('Discard');
    await pressControl('Discard shift');

    expect(await readStoredRecords(services)).toMatchObject({
      shifts: [],
      activityLog: { notices: [] },
    });
  });
});

it('names the time of an unreadable action', async () => {
  const services = await renderApp({ now: '2027-03-19 18:00' });

  await restartApp(services, services.shiftActivity.lockScreen.queueUnreadableAction);

  expect(screen.getByText(/\(Mar 19, 6:00 PM\) couldn’t be read/)).toBeOnTheScreen();
});

describe('a widget Start that cannot be saved', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await flushUpdates(services.shiftActivity.lockScreen.tapStart);
  });

  it('shows an error', () => {
    expect(screen.getByText(/tap isn’t saved yet/)).toBeOnTheScreen();
  });

  it('is applied when the app returns to the foreground', async () => {
    await flushUpdates(() => services.lifecycle.setStatus('active'));

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

it('starts the shift and shows it on the lock screen while the permission prompt is open', async () => {
  const { notifier, shiftActivity } = await renderApp();
  notifier.requestPermission.mockReturnValue(new Promise(() => {}));

  await pressControl('Start shift');

  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(shiftActivity.lockScreen.getShift()).toMatchObject({ title: 'Harbor Grill' });
});

it.each([
  ['ended', ['End shift']],
  ['discarded', [/^Fix this shift/, 'I started it by mistake', 'Discard shift']],
])('clears the lock screen and the reminder when the shift is %s', async (_description, labels) => {
  const { notifier, shiftActivity } = await renderApp({ runningShift });

  for (const label of labels) await pressControl(label);

  expect(shiftActivity.lockScreen.getShift()).toBeUndefined();
  expect(notifier.getReminder()).toBeUndefined();
});

it('moves the lock-screen timer and the reminder with a corrected start', async () => {
  const { notifier, shiftActivity } = await renderApp({ runningShift });

  await pressControl(/^Fix this shift/);
  await pickDateOrTime(/^Start time/, '16:00');
  await pressControl('Save');

  expect(shiftActivity.lockScreen.getShift().startMs).toBe(parseInstant('2027-03-19 16:00'));
  expect(notifier.getReminder().fireAtMs).toBe(parseInstant('2027-03-20 04:00'));
});

it('shows a break on the lock screen', async () => {
  const { shiftActivity } = await renderApp({ runningShift });

  await pressControl('Start break');

  expect(shiftActivity.lockScreen.getShift().isOnBreak).toBe(true);
});

it("translates the labels and the reminder when the app's language changes", async () => {
  const { database, notifier, shiftActivity } = await renderApp({ runningShift });

  await flushUpdates(() => updateSettings(database, { language: 'es' }));

  expect((await shiftActivity.readSnapshot()).labels.end).toBe('Terminar');
  expect(notifier.getReminder().body).toBe('Abre para confirmar.');
});

it('removes Start from the widget when the only job is archived', async () => {
  const { database, shiftActivity } = await renderApp();

  await flushUpdates(() => database.commit(() => ({ jobs: [buildJob({ archived: true })] })));

  expect((await shiftActivity.readSnapshot()).startJob).toBeUndefined();
});
