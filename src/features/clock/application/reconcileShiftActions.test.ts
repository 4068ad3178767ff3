import { buildJob } from '@test/builders/jobs';
import { buildRunningShift, buildShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { openDatabase, readStoredRecords, readStoredShifts } from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';

import { en } from '@/i18n/locales/en';

import { startShift } from './clockActions';
import { endShift } from './endActions';
import { publishSnapshot } from './publishSnapshot';
import { reconcileShiftActions } from './reconcileShiftActions';

const runningShift = buildRunningShift({ start: '2027-03-19 17:00' });

async function createServices({ widgetJob = { jobId: 'job-1' }, ...options } = {}) {
  const services = await createOpenServices(options);
  await publishSnapshot(
    services,
    { title: 'Harbor Grill', roleId: 'main', ...widgetJob },
    en.activity.labels,
  );
  return services;
}

function tapStart({ clock, shiftActivity }, time) {
  clock.setNow(time);
  shiftActivity.lockScreen.tapStart();
}

function tapEnd({ clock, shiftActivity }, time, outdatedShift) {
  clock.setNow(time);
  shiftActivity.lockScreen.tapEnd(outdatedShift);
}

function buildExpectedShift(start, end) {
  return { time: { startMs: parseInstant(start), endMs: parseInstant(end) } };
}

it('keeps one 6-hour shift after a second End from an outdated view', async () => {
  const services = await createServices();
  tapStart(services, '2027-03-19 17:00');
  const outdatedShift = services.shiftActivity.lockScreen.getShift();
  tapEnd(services, '2027-03-19 23:00');
  tapEnd(services, '2027-03-20 09:00', outdatedShift);

  await reconcileShiftActions(services);

  expect(await readStoredShifts(services)).toMatchObject([
    buildExpectedShift('2027-03-19 17:00', '2027-03-19 23:00'),
  ]);
});

it('keeps a later shift running after an End for an earlier one', async () => {
  const services = await createServices({ runningShift });
  tapEnd(services, '2027-03-19 18:00', { shiftId: 'earlier-shift', jobId: 'job-1' });

  await reconcileShiftActions(services);

  expect(await readStoredRecords(services)).toMatchObject({ runningShift, shifts: [] });
});

describe('Start at 11:00, End at 14:00 and Start at 17:00 with the app closed', () => {
  const expectedRecords = {
    shifts: [buildExpectedShift('2027-03-19 11:00', '2027-03-19 14:00')],
    runningShift: { startMs: parseInstant('2027-03-19 17:00') },
    activityLog: { notices: [{ kind: 'tipsMissing' }] },
  };
  let services;

  beforeEach(async () => {
    services = await createServices();
    tapStart(services, '2027-03-19 11:00');
    tapEnd(services, '2027-03-19 14:00');
    tapStart(services, '2027-03-19 17:00');
  });

  async function reconcileAfterRestart() {
    await reconcileShiftActions({ ...services, database: await openDatabase(services) });
  }

  it('saves one 3-hour shift and one running shift when the queue is read twice', async () => {
    await Promise.all([reconcileShiftActions(services), reconcileShiftActions(services)]);

    expect(await readStoredRecords(services)).toMatchObject(expectedRecords);
  });

  it('repeats nothing when the app stops between saving and acknowledging', async () => {
    jest.spyOn(services.shiftActivity, 'acknowledgeActions').mockRejectedValueOnce(new Error());
    await reconcileShiftActions(services);

    await reconcileAfterRestart();

    expect(await readStoredRecords(services)).toMatchObject(expectedRecords);
  });

  it('loses nothing when the first save fails', async () => {
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    expect(await reconcileShiftActions(services)).toBe(false);

    await reconcileAfterRestart();

    expect(await readStoredRecords(services)).toMatchObject(expectedRecords);
  });

  it('empties the queue after saving', async () => {
    await reconcileShiftActions(services);

    expect(await services.shiftActivity.listPendingActions()).toEqual([]);
  });

  it('keeps the running shift on the lock screen with no React tree mounted', async () => {
    await reconcileShiftActions(services);

    expect(services.shiftActivity.lockScreen.getShift()).toMatchObject(
      expectedRecords.runningShift,
    );
  });
});

it.each([
  ['30 hours after its Start', '2027-03-20 23:00'],
  ['before its Start, after the clock was set back', '2027-03-19 16:00'],
  ['after the start of a saved shift', '2027-03-20 10:00'],
])('asks for the end time of an End %s', async (_description, endTime) => {
  const savedShift = buildShift({ start: '2027-03-20 09:00', end: '2027-03-20 09:30' });
  const services = await createServices({ runningShift, shifts: [savedShift] });
  tapEnd(services, endTime);

  await reconcileShiftActions(services);

  expect(await readStoredRecords(services)).toMatchObject({
    runningShift: null,
    shifts: [{ id: savedShift.id }],
    activityLog: { notices: [{ kind: 'endUnconfirmed', shift: runningShift }] },
  });
});

it('saves the shift that follows an End 30 hours after its Start', async () => {
  const services = await createServices({ runningShift });
  tapEnd(services, '2027-03-20 23:00');
  tapStart(services, '2027-03-21 11:00');
  tapEnd(services, '2027-03-21 14:00');

  await reconcileShiftActions(services);

  expect(await readStoredShifts(services)).toMatchObject([
    buildExpectedShift('2027-03-21 11:00', '2027-03-21 14:00'),
  ]);
});

it.each([
  ['jobArchived', 'archived-job', 'archived-job'],
  ['jobDeleted', 'deleted-job', 'job-1'],
])('reports %s for a Start at %s and runs the shift at %s', async (kind, jobId, expectedJobId) => {
  const jobs = [buildJob({ id: 'archived-job', archived: true }), buildJob()];
  const services = await createServices({ jobs, widgetJob: { jobId } });
  tapStart(services, '2027-03-19 11:00');

  await reconcileShiftActions(services);

  expect(await readStoredRecords(services)).toMatchObject({
    runningShift: { jobId: expectedJobId },
    activityLog: { notices: [{ kind }] },
  });
});

it('reports an unreadable action file and applies the actions around it', async () => {
  const services = await createServices();
  tapStart(services, '2027-03-19 11:00');
  services.shiftActivity.lockScreen.queueUnreadableAction();
  tapEnd(services, '2027-03-19 14:00');

  await reconcileShiftActions(services);

  expect(await readStoredRecords(services)).toMatchObject({
    shifts: [buildExpectedShift('2027-03-19 11:00', '2027-03-19 14:00')],
    activityLog: { notices: [{ kind: 'actionUnreadable' }, { kind: 'tipsMissing' }] },
  });
});

it("starts in the widget's role", async () => {
  const services = await createServices({ widgetJob: { jobId: 'job-1', roleId: 'name:Bar' } });
  tapStart(services, '2027-03-19 11:00');

  await reconcileShiftActions(services);

  expect((await readStoredRecords(services)).runningShift.roleId).toBe('name:Bar');
});

it('stores the time zone of the tap after the phone has moved', async () => {
  const services = await createServices({ timeZone: 'America/Los_Angeles' });
  tapStart(services, '2027-03-19 22:00');
  services.clock.setTimeZone('America/New_York');

  await reconcileShiftActions(services);

  expect((await readStoredRecords(services)).runningShift.timeZone).toBe('America/Los_Angeles');
});

it('uses the current time zone when Intl rejects the zone of the tap', async () => {
  const services = await createServices();
  jest.spyOn(services.clock, 'getTimeZone').mockReturnValueOnce('Unknown/Zone');
  tapStart(services, '2027-03-19 11:00');

  await reconcileShiftActions(services);

  expect((await readStoredRecords(services)).runningShift.timeZone).toBe('America/New_York');
});

it('offers no tip entry for a job without tips', async () => {
  const services = await createServices({ runningShift, jobs: [buildJob({ tipped: false })] });
  tapEnd(services, '2027-03-19 23:00');

  await reconcileShiftActions(services);

  expect((await readStoredRecords(services)).activityLog.notices).toEqual([]);
});

describe('a Start from a widget that missed the shift started in the app at 17:00', () => {
  async function reconcileStartAt(time) {
    const services = await createServices();
    await services.database.commit(() => ({ runningShift }));
    tapStart(services, time);
    await reconcileShiftActions(services);
    return readStoredRecords(services);
  }

  it('is ignored at 17:02', async () => {
    expect((await reconcileStartAt('2027-03-19 17:02')).runningShift).toEqual(runningShift);
  });

  it('starts a shift the next day and asks for the end of the first', async () => {
    expect(await reconcileStartAt('2027-03-20 11:00')).toMatchObject({
      runningShift: { startMs: parseInstant('2027-03-20 11:00') },
      activityLog: { notices: [{ kind: 'endUnconfirmed', shift: runningShift }] },
    });
  });
});

it('applies a queued Start before a Start in the app', async () => {
  const services = await createServices();
  tapStart(services, '2027-03-19 11:00');
  services.clock.setNow('2027-03-19 12:00');

  await startShift(services, { job: buildJob() });

  const records = await readStoredRecords(services);
  expect(records.runningShift.startMs).toBe(parseInstant('2027-03-19 11:00'));
});

it('applies a queued End before an End in the app', async () => {
  const services = await createServices({ runningShift });
  tapEnd(services, '2027-03-19 23:00');
  services.clock.setNow('2027-03-20 01:00');

  await endShift(services, runningShift);

  expect(await readStoredShifts(services)).toMatchObject([
    buildExpectedShift('2027-03-19 17:00', '2027-03-19 23:00'),
  ]);
});

it('asks for the end of a queued shift that overlaps an earlier queued one', async () => {
  const services = await createServices();
  const { clock, shiftActivity } = services;
  for (const [start, end] of [
    ['12:00', '16:00'],
    ['14:00', '18:00'],
  ]) {
    clock.setNow(`2027-03-19 ${start}`);
    shiftActivity.lockScreen.tapStart();
    clock.setNow(`2027-03-19 ${end}`);
    shiftActivity.lockScreen.tapEnd();
  }

  await reconcileShiftActions(services);

  const { shifts, activityLog } = await readStoredRecords(services);
  expect([shifts.length, activityLog.notices.at(-1).kind]).toEqual([1, 'endUnconfirmed']);
});
