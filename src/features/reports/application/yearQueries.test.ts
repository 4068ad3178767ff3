import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildShift } from '@test/builders/shifts';

import { getYear, getYearRange } from '@/utils/calendarDate';

import { listEmployerYears } from './yearQueries';

function listTips(jobs) {
  const shifts = jobs.map((job) => buildShift({ jobId: job.id, cashTipsCents: 5000 }));
  const employers = listEmployerYears(
    { jobs, payItems: [], shiftsByMonth: { '2027-03': shifts } },
    getYearRange(2027),
  );
  return employers.map(({ name, currency, total }) => [name, currency, total.netTipsCents]);
}

/** Returns the qualified overtime of a 63-hour week that starts on Sunday `${month}-14`. */
function getOvertime(ruleSetId, month) {
  const shifts = [6, 10, 13, 8, 8, 9, 9].map((hours, index) =>
    buildHoursShift(`${month}-${14 + index}`, { hours }),
  );
  const records = {
    jobs: [buildJob({ ruleSetId })],
    payItems: [],
    shiftsByMonth: { [month]: shifts },
  };
  return listEmployerYears(records, getYearRange(getYear(month)))[0].qualifiedOvertime;
}

describe('listEmployerYears', () => {
  it('adds up two jobs of one employer', () => {
    const jobs = [buildJob(), buildJob({ id: 'job-2', employer: 'harbor grill llc' })];

    expect(listTips(jobs)).toEqual([['Harbor Grill LLC', 'USD', 10_000]]);
  });

  it('keeps two currencies of one employer apart', () => {
    expect(listTips([buildJob(), buildJob({ id: 'job-2', currency: 'CAD' })])).toEqual([
      ['Harbor Grill LLC', 'USD', 5000],
      ['Harbor Grill LLC', 'CAD', 5000],
    ]);
  });

  it('uses the name of a job that has no employer', () => {
    expect(listTips([buildJob({ employer: '' })])).toEqual([['Harbor Grill', 'USD', 5000]]);
  });

  it('returns 230.00 of qualified overtime for 63 hours at 20.00 in California', () => {
    expect(getOvertime('us-ca', '2027-03')).toEqual({ minutes: 23 * 60, premiumCents: 23_000 });
  });

  it('returns no qualified overtime outside US rules', () => {
    expect(getOvertime('ca-on', '2027-03')).toBeUndefined();
  });

  it('returns no qualified overtime before 2025', () => {
    expect(getOvertime('us', '2024-01')).toBeUndefined();
  });
});
