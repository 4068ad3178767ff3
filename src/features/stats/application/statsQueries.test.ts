import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildPayRecords, buildShift, buildTipPool } from '@test/builders/shifts';

import { calculateChangePercent } from '../domain/earningsChange';
import { getStats } from './statsQueries';

const TWO_JOBS = [buildJob(), buildJob({ id: 'job-2', name: 'Old Diner', rateCents: 1000 })];

/** Queries March 2027 on Friday the 19th, for one job at 20.00 an hour. */
function queryStats(shifts, overrides = {}) {
  return getStats({
    jobs: [buildJob()],
    records: buildPayRecords(shifts),
    periodKind: 'month',
    today: '2027-03-19',
    firstWeekday: 0,
    ...overrides,
  });
}

describe('earnings', () => {
  it('returns undefined when only another job has shifts', () => {
    expect(queryStats([buildHoursShift('2027-03-15', { jobId: 'job-2' })])).toBeUndefined();
  });

  it('adds the jobs of one currency', () => {
    const shifts = [
      buildHoursShift('2027-03-15', { cashTipsCents: 4000 }),
      buildHoursShift('2027-03-16', { jobId: 'job-2', cardTipsCents: 2500, tipOutCents: 500 }),
    ];

    expect(queryStats(shifts, { jobs: TWO_JOBS }).earnings).toMatchObject({
      shiftCount: 2,
      workedMinutes: 600,
      wagesCents: 15000,
      netTipsCents: 6000,
    });
  });

  it('includes in all time the hours that a fixed workday dates after the last shift', () => {
    const shifts = [buildShift({ start: '2027-03-15 20:00', end: '2027-03-16 02:00' })];
    const jobs = [buildJob({ workdayStartMinute: 0 })];

    expect(queryStats(shifts, { jobs, periodKind: 'all' }).earnings.workedMinutes).toBe(360);
  });

  it('charts weekly overtime on the day that passes 40 hours', () => {
    const shifts = [15, 16, 17, 18, 19].map((day) =>
      buildHoursShift(`2027-03-${day}`, { hours: 9 }),
    );

    const { buckets } = queryStats(shifts, { periodKind: 'week' });

    expect(buckets.map(({ earnings }) => earnings.wagesCents)).toEqual([
      0, 18000, 18000, 18000, 18000, 23000, 0,
    ]);
  });
});

describe('comparison', () => {
  const shifts = [
    buildHoursShift('2027-02-19'),
    buildHoursShift('2027-02-20'),
    buildHoursShift('2027-03-15', { cashTipsCents: 800 }),
  ];

  it('gives +8% for 108.00 against 100.00 in the same days of last month', () => {
    expect(calculateChangePercent(queryStats(shifts).comparison)).toBe(8);
  });

  it('totals all of last month', () => {
    expect(queryStats(shifts).comparison.previousTotal.earnings.wagesCents).toBe(20000);
  });

  it('has no percentage when the same days of last month have no earnings', () => {
    expect(calculateChangePercent(queryStats(shifts.slice(1)).comparison)).toBeUndefined();
  });

  it('has no percentage for an increase of 1,000%', () => {
    const largeShift = buildHoursShift('2027-03-15', { cashTipsCents: 100000 });

    expect(calculateChangePercent(queryStats([shifts[0], largeShift]).comparison)).toBeUndefined();
  });

  it('is undefined when last month has no shift', () => {
    expect(queryStats(shifts.slice(2)).comparison).toBeUndefined();
  });
});

describe('best weekday', () => {
  it('divides total net tips by total hours, instead of averaging the shifts', () => {
    const { tips } = queryStats([
      buildHoursShift('2027-03-01', { hours: 1, cashTipsCents: 6000 }),
      buildHoursShift('2027-03-02', { cashTipsCents: 11000, tipOutCents: 1000 }),
      buildHoursShift('2027-03-08', { hours: 9, cashTipsCents: 9000 }),
    ]);

    expect(tips.weekdays).toEqual([
      { weekday: 2, hourlyCents: 2000, shiftCount: 1 },
      { weekday: 1, hourlyCents: 1500, shiftCount: 2 },
    ]);
  });

  it('counts an overnight shift on its start day', () => {
    const shift = buildShift({
      start: '2027-03-12 22:00',
      end: '2027-03-13 06:00',
      cashTipsCents: 100,
    });

    expect(queryStats([shift]).tips.bestWeekday.weekday).toBe(5);
  });

  it('ignores a shift with no worked time', () => {
    const { tips } = queryStats([
      buildHoursShift('2027-03-01', { cashTipsCents: 5000 }),
      buildHoursShift('2027-03-08', { hours: 0, cashTipsCents: 90000 }),
    ]);

    expect(tips.bestWeekday).toEqual({ weekday: 1, hourlyCents: 1000, shiftCount: 1 });
  });

  it('is undefined with no tips', () => {
    expect(queryStats([buildHoursShift('2027-03-15')]).tips.bestWeekday).toBeUndefined();
  });

  it('stays the same when cached months are merged a second time', () => {
    const shifts = ['2026-03-02', '2026-04-06'].map((date) =>
      buildHoursShift(date, { cashTipsCents: 5000 }),
    );
    const query = {
      jobs: [buildJob()],
      records: buildPayRecords(shifts),
      periodKind: 'year',
      date: '2026-01-01',
    };
    queryStats(shifts, query);

    expect(queryStats(shifts, query).tips.bestWeekday.shiftCount).toBe(2);
  });
});

describe('best section', () => {
  it('merges names that differ only in case, accents or outer spaces', () => {
    const { tips } = queryStats([
      buildHoursShift('2027-03-01', { section: 'Salão', cashTipsCents: 5000 }),
      buildHoursShift('2027-03-02', { section: 'salao ', cashTipsCents: 15000 }),
    ]);

    expect(tips.bestSection).toMatchObject({ section: 'Salão', hourlyCents: 2000, shiftCount: 2 });
  });

  it('keeps the same name at two jobs separate', () => {
    const shifts = [
      buildHoursShift('2027-03-01', { section: 'Patio', cashTipsCents: 5000 }),
      buildHoursShift('2027-03-02', { jobId: 'job-2', section: 'Patio', cashTipsCents: 15000 }),
    ];

    expect(queryStats(shifts, { jobs: TWO_JOBS }).tips.bestSection).toMatchObject({
      jobName: 'Old Diner',
      hourlyCents: 3000,
    });
  });

  it('is undefined when no shift has a section', () => {
    const shift = buildHoursShift('2027-03-01', { cashTipsCents: 5000 });

    expect(queryStats([shift]).tips.bestSection).toBeUndefined();
  });
});

describe('tip totals', () => {
  const shifts = [
    buildHoursShift('2027-03-01', {
      salesCents: 50000,
      cashTipsCents: 2000,
      cardTipsCents: 8000,
      tipOutCents: 1500,
    }),
    buildHoursShift('2027-03-02', { cashTipsCents: 7000 }),
    buildHoursShift('2027-03-03', { salesCents: 0, cardTipsCents: 3000 }),
  ];

  it('gives 20% of sales before tip-out, over only the shifts with sales', () => {
    expect(queryStats(shifts).tips.salesPercent).toBe(20);
  });

  it('totals tip-outs of 15.00', () => {
    expect(queryStats(shifts).tips.tipOutCents).toBe(1500);
  });

  it.each([
    [-8000, true],
    [22000, false],
  ])(
    'gives a pool change of %i cents for 300.00 in tips and a share of 220.00 when includesOwnTips is %s',
    (expectedCents, includesOwnTips) => {
      const pool = buildTipPool({ includesOwnTips });
      const shift = buildHoursShift('2027-03-01', { cardTipsCents: 30000, pool });

      expect(queryStats([shift]).tips.poolChangeCents).toBe(expectedCents);
    },
  );

  it('totals cash and card tips over all shifts', () => {
    expect(queryStats(shifts).tips).toMatchObject({ cashTipsCents: 9000, cardTipsCents: 11000 });
  });
});

it('totals distance by unit for the period and for its year', () => {
  const { distance } = queryStats([
    buildHoursShift('2026-12-31', { distance: { value: 500, unit: 'mi' } }),
    buildHoursShift('2027-01-04', { distance: { value: 40.5, unit: 'mi' } }),
    buildHoursShift('2027-02-04', { distance: { value: 12, unit: 'km' } }),
    buildHoursShift('2027-03-04', { distance: { value: 30, unit: 'mi' } }),
  ]);

  expect(distance).toEqual({
    periodTotal: { mi: 30, km: 0 },
    year: 2027,
    yearTotal: { mi: 70.5, km: 12 },
  });
});
