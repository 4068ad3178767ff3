import { enterText, flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import { saveAndReadShift } from '@test/actions/shiftEditor';
import { buildDailyShifts, buildDatedShift, buildRunningShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { createFakeNotifier } from '@test/notifier.fake';
import { openScreen, renderApp, restartApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const FRIDAYS_AT_10_PM = {
  tipsEnabled: true,
  tipsWeekdays: [5],
  tipsMinuteOfDay: 1320,
  paydayEnabled: false,
};
const PAYDAYS = { ...FRIDAYS_AT_10_PM, tipsEnabled: false, paydayEnabled: true };
const OFFER = /^Want (a reminder|reminders) to log your tips/;

function renderWithReminders(reminders, options) {
  return renderApp({ settings: { reminders }, ...options });
}

async function openReminders(options) {
  const services = await openScreen('Settings', options);
  await pressControl('Reminders');
  return services;
}

describe('the Reminders screen', () => {
  it('schedules nothing until a reminder is turned on', async () => {
    const { notifier } = await openReminders();

    expect(notifier.listReminders()).toEqual([]);
  });

  it('schedules the picked weekdays and time', async () => {
    const { notifier } = await openReminders();

    await pressControl(/^Log your tips/);
    await pressControl('Friday');
    await pickDateOrTime(/^Time/, '23:15');

    expect(notifier.listReminders()[0]).toMatchObject({
      fireAtMs: parseInstant('2027-03-20 23:15'),
      title: 'Log your tips',
      body: 'For Saturday, March 20',
    });
  });

  it('schedules the payday with the name of the job', async () => {
    const { notifier } = await openReminders();

    await pressControl(/^Payday: check your stub/);

    expect(notifier.listReminders()[0]).toMatchObject({
      fireAtMs: parseInstant('2027-03-26 12:00'),
      title: 'Payday: check your stub',
      body: 'Harbor Grill',
    });
  });

  it('cancels a reminder that is turned off', async () => {
    const { notifier } = await openReminders({ settings: { reminders: FRIDAYS_AT_10_PM } });

    await pressControl(/^Log your tips/);

    expect(notifier.listReminders()).toEqual([]);
  });

  it("leads to the phone's settings after a refused permission", async () => {
    const notifier = createFakeNotifier({ isPermissionGranted: false });
    const { openSystemSettings } = await openReminders({ overrides: { notifier } });

    await pressControl(/^Log your tips/);
    await pressControl('Open phone settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

it('schedules no payday on the free tier', async () => {
  const { notifier } = await renderWithReminders(PAYDAYS, { tier: 'free' });

  expect(notifier.listReminders()).toEqual([]);
});

it('asks for the permission on a new phone that has the reminder settings', async () => {
  const notifier = { ...createFakeNotifier(), hasPermission: async () => false };

  await renderWithReminders(FRIDAYS_AT_10_PM, { overrides: { notifier } });

  expect(notifier.listReminders()[0].fireAtMs).toBe(parseInstant('2027-03-19 22:00'));
});

it("cancels tonight's reminder when its tips are saved", async () => {
  const { database, notifier } = await renderWithReminders(FRIDAYS_AT_10_PM);
  const savedShifts = [buildDatedShift('2027-03-19', { cashTipsCents: 4000 })];

  await flushUpdates(() => database.commit(() => ({ savedShifts })));

  expect(notifier.listReminders()[0].fireAtMs).toBe(parseInstant('2027-03-26 22:00'));
});

describe('a tap', () => {
  it("adds a shift for the reminder's day, also two days later", async () => {
    const services = await renderWithReminders(FRIDAYS_AT_10_PM);
    await flushUpdates(() => services.clock.setNow('2027-03-21 09:00'));

    await flushUpdates(services.notifier.tapReminder);
    await enterText('Cash tips', '40');

    expect(await saveAndReadShift(services)).toMatchObject({ date: '2027-03-19' });
  });

  it('opens the shift that ended on the lock screen, from a cold start', async () => {
    const runningShift = buildRunningShift();
    const services = await renderWithReminders(FRIDAYS_AT_10_PM, { runningShift });

    await restartApp(services, () => {
      services.shiftActivity.lockScreen.tapEnd();
      services.notifier.tapReminder();
    });
    await enterText('Cash tips', '40');

    expect(await saveAndReadShift(services)).toMatchObject({
      id: 'running-1',
      cashTipsCents: 4000,
    });
  });

  it('opens Today while a shift is running', async () => {
    const runningShift = buildRunningShift();
    const { notifier } = await renderWithReminders(FRIDAYS_AT_10_PM, { runningShift });
    await pressControl('Settings');

    await flushUpdates(notifier.tapReminder);

    expect(screen.getByLabelText('End shift')).toBeOnTheScreen();
  });

  it('keeps what is typed in an open editor', async () => {
    const { notifier } = await renderWithReminders(FRIDAYS_AT_10_PM);
    await flushUpdates(notifier.tapReminder);
    await enterText('Cash tips', '40');

    await flushUpdates(() => notifier.tapReminder(notifier.listReminders()[1]));

    expect(screen.getByLabelText('Cash tips')).toHaveDisplayValue('40');
  });

  it('opens the period that the payday pays', async () => {
    const { notifier } = await renderWithReminders(PAYDAYS, { now: '2027-03-19 09:00' });

    await flushUpdates(notifier.tapReminder);

    expect(screen.getByRole('tab', { name: 'Pay' })).toBeSelected();
    expect(screen.getByText('Mar 7 – 13')).toBeOnTheScreen();
  });
});

describe('the offer on Today', () => {
  const shifts = buildDailyShifts('2027-03-15', [8, 8, 8]);

  it('is absent after two shifts', async () => {
    await renderApp({ shifts: shifts.slice(0, 2) });

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  it('turns on a reminder after the end of the usual shift', async () => {
    const { notifier } = await renderApp({ shifts, tier: 'free' });

    await pressControl('Remind me');

    expect(notifier.listReminders()[0].fireAtMs).toBe(parseInstant('2027-03-22 14:30'));
  });

  it.each(['Remind me', 'No thanks'])('does not return after "%s"', async (label) => {
    const services = await renderApp({ shifts });
    await pressControl(label);

    await restartApp(services);

    expect(screen.queryByText(OFFER)).toBeNull();
  });
});
