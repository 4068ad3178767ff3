import { buildJob } from '@test/builders/jobs';
import { buildDatedShift, buildRunningShift, buildShift } from '@test/builders/shifts';
import { openDatabase, readStoredRecords } from '@test/storedRecords';
import { createOpenServices, createTestServices } from '@test/testServices';

import { deleteJob, saveJob, setJobArchived } from './jobActions';

const SERVER_RATE = { role: 'Server', effectiveFrom: '2020-01-01', baseRateCents: 1000 };
const BAR_RATE = { role: 'Bar', effectiveFrom: '2020-01-01', baseRateCents: 1500 };
const JOB = buildJob({ rates: [SERVER_RATE, BAR_RATE] });
/** Launch does not load the first of these. */
const MONTHS = ['2021-01', '2026-11', '2026-12', '2027-01', '2027-02', '2027-03'];

it.each([
  ['deletes a removed role that prices no shift', [buildShift({ roleId: 'name:Bar' })], ['Bar']],
  [
    'keeps a removed first role that prices a shift with an unlisted role',
    [buildShift()],
    ['Server', 'Bar'],
  ],
  [
    'keeps a removed role that a shift switched to',
    [
      buildShift({
        roleId: 'name:Bar',
        roleChanges: [{ startMs: buildShift().time.startMs + 3_600_000, roleId: 'name:Server' }],
      }),
    ],
    ['Server', 'Bar'],
  ],
])('%s', async (_title, shifts, expected) => {
  const services = await createOpenServices({ jobs: [JOB], shifts });
  await saveJob(
    services.database,
    buildJob({ rates: [{ ...SERVER_RATE, archived: true }, BAR_RATE] }),
  );
  const [job] = (await readStoredRecords(services)).jobs;
  expect(job.roles.map((role) => role.name)).toEqual(expected);
});

it('rejects archiving the job of the running shift', async () => {
  const services = await createTestServices({ runningShift: buildRunningShift() });
  const database = await openDatabase(services);
  await expect(setJobArchived(database, 'job-1', true)).rejects.toThrow('no running shift');
});

it.each([
  ['a saved shift', { shifts: [buildShift()] }],
  ['a running shift', { runningShift: buildRunningShift() }],
])('rejects deleting a job with %s', async (_description, records) => {
  const database = await openDatabase(await createTestServices(records));
  await expect(deleteJob(database, 'job-1')).rejects.toThrow('no shifts');
});

it('rejects deleting a job whose only shift is in a month that is not loaded', async () => {
  const shifts = MONTHS.map((month, index) =>
    buildDatedShift(`${month}-05`, { jobId: index === 0 ? 'job-1' : 'job-2' }),
  );
  const { database } = await createOpenServices({ jobs: [JOB, { ...JOB, id: 'job-2' }], shifts });

  await expect(deleteJob(database, 'job-1')).rejects.toThrow('no shifts');
});
