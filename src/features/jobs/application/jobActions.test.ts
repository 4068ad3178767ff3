import { getRate } from '@/features/pay/domain/rates';
import { buildJob, buildRunningShift, buildShift } from '@test/builders';
import { createTestServices, openDatabase, readStoredRecords } from '@test/testServices';

import { saveJob, setJobArchived } from './jobActions';

const SERVER_RATE = { role: 'Server', effectiveFrom: '2020-01-01', baseRateCents: 1000 };
const BAR_RATE = { role: 'Bar', effectiveFrom: '2020-01-01', baseRateCents: 1500 };
const JOB = buildJob({ rates: [SERVER_RATE, BAR_RATE] });

async function saveRates(options, rates, renames) {
  const services = await createTestServices({ jobs: [JOB], ...options });
  await services.database.open();
  await saveJob(services.database, { ...JOB, rates }, new Map(renames));
  return readStoredRecords(services);
}

describe('renaming Bar to Lounge', () => {
  const rates = [SERVER_RATE, { ...BAR_RATE, role: 'Lounge' }];

  it('keeps 15.00 for a shift in a month that is not loaded', async () => {
    const shifts = ['2021-01', '2026-11', '2026-12', '2027-01', '2027-02', '2027-03'].map((month) =>
      buildShift({ role: 'Bar', start: `${month}-05 09:00`, end: `${month}-05 17:00` }),
    );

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
