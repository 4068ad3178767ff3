import { buildJob } from '@test/builders/jobs';
import { buildDatedShift, buildRunningShift, buildShift } from '@test/builders/shifts';
import { openDatabase, readStoredRecords } from '@test/storedRecords';
import { createOpenServices, createTestServices } from '@test/testServices';

import { getRate } from '@/features/jobs/domain/rates';

import { deleteJob, saveJob, setJobArchived } from './jobActions';

const SERVER_RATE = { role: 'Server', effectiveFrom: '2020-01-01', baseRateCents: 1000 };
const BAR_RATE = { role: 'Bar', effectiveFrom: '2020-01-01', baseRateCents: 1500 };
const JOB = buildJob({ rates: [SERVER_RATE, BAR_RATE] });
/** Launch does not load the first of these. */
const MONTHS = ['2021-01', '2026-11', '2026-12', '2027-01', '2027-02', '2027-03'];

async function saveRates(options, rates, renames) {
  const services = await createOpenServices({ jobs: [JOB], ...options });
  await saveJob(services.database, { ...JOB, rates }, new Map(renames));
  return readStoredRecords(services);
}

describe('renaming Bar to Lounge', () => {
  const rates = [SERVER_RATE, { ...BAR_RATE, role: 'Lounge' }];

  it('keeps 15.00 for a shift in a month that is not loaded', async () => {
    const shifts = MONTHS.map((month) => buildDatedShift(`${month}-05`, { role: 'Bar' }));

    const records = await saveRates({ shifts }, rates, [['Bar', 'Lounge']]);

    const [{ role, date }] = records.shifts;
    expect(getRate(records.jobs[0], role, date).baseRateCents).toBe(1500);
  });

  it('renames the role of the running shift', async () => {
    const runningShift = buildRunningShift({ role: 'Bar' });
    const records = await saveRates({ runningShift }, rates, [['Bar', 'Lounge']]);
    expect(records.runningShift.role).toBe('Lounge');
  });

  it('leaves the Bar role of another job alone', async () => {
    const jobs = [JOB, { ...JOB, id: 'job-2' }];
    const shifts = [buildShift({ jobId: 'job-2', role: 'Bar' })];
    const records = await saveRates({ jobs, shifts }, rates, [['Bar', 'Lounge']]);
    expect(records.shifts[0].role).toBe('Bar');
  });
});

it('deletes a removed role that prices no shift', async () => {
  const records = await saveRates({}, [SERVER_RATE, { ...BAR_RATE, archived: true }]);
  expect(records.jobs[0].rates).toEqual([SERVER_RATE]);
});

it('keeps a removed first role that prices a shift with no role', async () => {
  const rates = [{ ...SERVER_RATE, archived: true }, BAR_RATE];
  const records = await saveRates({ shifts: [buildShift()] }, rates);
  expect(records.jobs[0].rates).toEqual(rates);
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
