import { enterText, flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import { addTip, renderRunningShift } from '@test/actions/runningShift';
import { buildJob } from '@test/builders/jobs';
import { buildRunningShift, buildShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { renderApp, restartApp } from '@test/renderApp';
import { readStoredRecords, readStoredShifts } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

function setNow({ clock }, now) {
  return flushUpdates(() => clock.setNow(now));
}

it('names an unnamed role beside the other on the row of a shift with both', async () => {
  const rates = [{ baseRateCents: 1900 }, { role: 'Lead', baseRateCents: 2400 }];
  const roleChanges = [{ startMs: parseInstant('2027-03-15 16:00'), roleId: 'name:Lead' }];
  await renderApp({ jobs: [buildJob({ rates })], shifts: [buildShift({ roleChanges })] });
  expect(screen.getByText('Main role, Lead')).toBeOnTheScreen();
});

it('switches role without ending the shift', async () => {
  const rates = ['Server', 'Bar'].map((role) => ({ role, baseRateCents: 2000 }));
  const runningShift = buildRunningShift({ roleId: 'name:Server' });
  const services = await renderRunningShift('2027-03-19 21:00', {
    jobs: [buildJob({ rates })],
    runningShift,
  });
  await pressControl('Switch role, Server');
  await pressControl('Bar');
  await setNow(services, '2027-03-19 23:00');
  await pressControl('End shift');
  expect(await readStoredShifts(services)).toMatchObject([
    {
      roleId: 'name:Server',
      roleChanges: [{ startMs: parseInstant('2027-03-19 21:00'), roleId: 'name:Bar' }],
    },
  ]);
});

describe('Resume', () => {
  async function endAndReturn() {
    const services = await renderRunningShift('2027-03-19 21:00');
    await addTip('15', 'Card');
    await pressControl('End shift');
    await pressControl('Close');
    return services;
  }

  it('restores the clock with its tips', async () => {
    const services = await endAndReturn();
    await setNow(services, '2027-03-19 21:15');
    await pressControl('Resume the last shift');
    expect(await readStoredRecords(services)).toMatchObject({
      shifts: [],
      runningShift: { id: 'running-1', tips: [{ amountCents: 1500 }] },
    });
  });

  it('is gone after 15 minutes', async () => {
    await setNow(await endAndReturn(), '2027-03-19 21:16');
    expect(screen.queryByLabelText('Resume the last shift')).toBeNull();
  });

  it('is gone while a draft of the shift waits', async () => {
    const services = await renderRunningShift('2027-03-19 21:00');
    await pressControl('End shift');
    await enterText('Cash tips', '40');
    await flushUpdates(() => services.lifecycle.setStatus('background'));
    await restartApp(services, () => services.lifecycle.setStatus('active'));
    expect(screen.queryByLabelText('Resume the last shift')).toBeNull();
  });

  it('is gone once the shift is edited', async () => {
    await renderRunningShift('2027-03-19 21:00');
    await pressControl('End shift');
    await enterText('Cash tips', '40');
    await pressControl('Save shift');
    await pressControl('Today');
    expect(screen.queryByLabelText('Resume the last shift')).toBeNull();
  });
});

it('offers to discard a shift of under a minute', async () => {
  const services = await renderRunningShift('2027-03-19 17:00');
  await flushUpdates(() => services.clock.advanceMs(20_000));
  await pressControl('End shift');
  await pressControl('Discard shift');
  expect(await readStoredShifts(services)).toEqual([]);
});

describe('an End from 12 hours on', () => {
  it('is saved at the time of a lock-screen tap, with a question', async () => {
    const runningShift = buildRunningShift({ start: '2027-03-19 16:30' });
    const services = await renderRunningShift('2027-03-20 15:55', { runningShift });
    await flushUpdates(() => services.shiftActivity.lockScreen.tapEnd());
    expect((await readStoredShifts(services))[0].time.endMs).toBe(parseInstant('2027-03-20 15:55'));
    expect(screen.getByText('23 h 25 min: is that right?')).toBeOnTheScreen();
  });

  it('asks in the editor that End opens', async () => {
    await renderRunningShift('2027-03-20 08:00');
    await pressControl('End shift');
    expect(screen.getByText('15 h: is that right?')).toBeOnTheScreen();
  });

  it('stops asking once the end is edited', async () => {
    await renderRunningShift('2027-03-20 08:00');
    await pressControl('End shift');
    await pickDateOrTime(/^End time/, '23:00');
    expect(screen.queryByText('15 h: is that right?')).toBeNull();
  });

  it('shows only the warning beside the times after 16 hours', async () => {
    await renderRunningShift('2027-03-20 10:00');
    await pressControl('End shift');
    expect(screen.getByText(/^That’s over 16 hours/)).toBeOnTheScreen();
    expect(screen.queryByText('17 h: is that right?')).toBeNull();
  });
});

describe('the pencil', () => {
  const runningShift = buildRunningShift({ breakStartMs: parseInstant('2027-03-19 19:10') });

  it('corrects the current break', async () => {
    const services = await renderRunningShift('2027-03-19 19:30', { runningShift });
    await pressControl(/On break since/);
    await pickDateOrTime(/^This break began at/, '19:00');
    await pressControl('Save');
    expect((await readStoredRecords(services)).runningShift).toMatchObject({
      startMs: runningShift.startMs,
      breakStartMs: parseInstant('2027-03-19 19:00'),
    });
  });

  it('keeps the old start in History', async () => {
    await renderRunningShift('2027-03-19 19:30');
    await pressControl(/^Fix this shift/);
    await pickDateOrTime(/^Start time/, '16:30');
    await pressControl('Save');
    await pressControl('End shift');
    await pressControl('History');
    expect(screen.getByText(/5:00\sPM → .*4:30\sPM/)).toBeOnTheScreen();
  });
});

describe('"I ended at…"', () => {
  it('proposes a time after the last break', async () => {
    const breaks = [
      {
        startMs: parseInstant('2027-03-19 19:00'),
        endMs: parseInstant('2027-03-19 19:30'),
        paid: false,
      },
    ];
    await renderRunningShift('2027-03-20 09:00', {
      runningShift: buildRunningShift({ start: '2027-03-19 10:00', breaks }),
    });
    await pressControl('I ended at…');
    expect(screen.getByLabelText(/^End time, 8:30\sPM/)).toBeOnTheScreen();
  });

  it('clears an error when another time is picked', async () => {
    await renderRunningShift('2027-03-19 20:00');
    await pressControl('I ended at…');
    await pickDateOrTime(/^End time/, '21:00');
    await pressControl('End at this time');
    expect(screen.getByText('That time hasn’t come yet.')).toBeOnTheScreen();
    await pickDateOrTime(/^End time/, '19:00');
    expect(screen.queryByText('That time hasn’t come yet.')).toBeNull();
  });
});

describe('a shift saved in advance', () => {
  async function clockPlannedShift() {
    const plannedShift = buildShift({
      start: '2027-03-19 17:00',
      end: '2027-03-19 23:00',
      notes: 'Patio',
      createdAtMs: parseInstant('2027-03-19 12:00'),
    });
    const services = await renderApp({ now: '2027-03-19 17:05', shifts: [plannedShift] });
    await pressControl('Start shift');
    await setNow(services, '2027-03-19 22:40');
    return services;
  }

  it.each([
    ['in the app', () => pressControl('End shift')],
    [
      'on the lock screen',
      (services) => flushUpdates(() => services.shiftActivity.lockScreen.tapEnd()),
    ],
  ])('joins the clocked one after an End %s', async (_description, endShift) => {
    const services = await clockPlannedShift();
    await endShift(services);
    await pressControl('Join with the saved shift');
    expect(await readStoredShifts(services)).toMatchObject([
      {
        notes: 'Patio',
        time: {
          startMs: parseInstant('2027-03-19 17:05'),
          endMs: parseInstant('2027-03-19 22:40'),
        },
      },
    ]);
  });

  it('says why it cannot join a clock that ran for over 24 hours', async () => {
    const services = await clockPlannedShift();
    await setNow(services, '2027-03-20 18:00');
    await flushUpdates(() => services.shiftActivity.lockScreen.tapEnd());
    await pressControl('Join with the saved shift');
    expect(screen.getByText('A shift can’t be longer than 24 hours.')).toBeOnTheScreen();
  });
});
