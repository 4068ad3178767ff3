import { buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildHoursShift, buildTimedShift } from '@test/builders/shifts';
import { calculateAllPay, calculateRangePay } from '@test/operations/payCalculation';

const MONDAY = '2027-01-11';
const SATURDAY = '2027-01-16';
const NEXT_WEEK = { start: '2027-01-17', end: '2027-01-23' };

it.each(['us-ak', 'us-nv', 'us-pr'])('%s allows 10 hours on a compressed schedule', (ruleSetId) => {
  const job = buildRegionJob(ruleSetId, { rateCents: 1500, options: ['compressedSchedule'] });

  expect(calculateAllPay(job, buildDailyShifts(MONDAY, [11])).overtimeMinutes).toBe(60);
});

it('us-ky pays no seventh day at exactly 40 hours', () => {
  const shifts = buildDailyShifts('2027-01-10', [6, 6, 6, 6, 6, 6, 4]);

  expect(calculateAllPay(buildRegionJob('us-ky'), shifts).overtimeMinutes).toBe(0);
});

it('us-8-80 counts 80 hours in the 14 days from the period anchor', () => {
  const job = buildRegionJob('us-8-80', { periodAnchor: '2027-01-27' });

  expect(
    calculateAllPay(job, buildDailyShifts('2027-01-12', Array(12).fill(8))).overtimeMinutes,
  ).toBe(480);
});

describe('us-co', () => {
  it.each([
    ['00:30-06:30', 120],
    ['00:31-06:31', 0],
  ])(
    'after a shift to 23:30 in the previous workweek, %s has %i overtime minutes',
    (times, overtimeMinutes) => {
      const shifts = [
        buildTimedShift(SATURDAY, '15:30-23:30'),
        buildTimedShift(NEXT_WEEK.start, times),
      ];

      expect(calculateRangePay(buildRegionJob('us-co'), shifts, NEXT_WEEK).overtimeMinutes).toBe(
        overtimeMinutes,
      );
    },
  );
});

describe('us-nv', () => {
  const job = buildRegionJob('us-nv', { rateCents: 1500 });

  it('carries a window over from the previous workweek', () => {
    const shifts = [
      buildTimedShift(SATURDAY, '14:00-22:00'),
      buildTimedShift(NEXT_WEEK.start, '10:00-18:00'),
    ];

    expect(calculateRangePay(job, shifts, NEXT_WEEK).overtimeMinutes).toBe(240);
  });

  it('opens the next window in the middle of a shift', () => {
    const shifts = [
      buildTimedShift(MONDAY, '14:00-16:00'),
      buildTimedShift('2027-01-12', '12:00-20:00'),
      buildTimedShift('2027-01-13', '11:00-15:00'),
    ];

    expect(calculateAllPay(job, shifts).overtimeMinutes).toBe(60);
  });

  it('counts a shift with no clock times by its day', () => {
    expect(calculateAllPay(job, [buildHoursShift(MONDAY, { hours: 10 })]).overtimeMinutes).toBe(
      120,
    );
  });
});

describe('us-ca split shift', () => {
  const job = buildRegionJob('us-ca', { rateCents: 1740 });
  const buildShifts = (date, timeRanges) => timeRanges.map((times) => buildTimedShift(date, times));
  const getPremiumCents = ({ lines }) =>
    lines.find((line) => line.kind === 'splitShift')?.amountCents;

  it('is paid once for a day with two gaps', () => {
    const shifts = buildShifts(MONDAY, ['07:00-09:00', '11:00-13:00', '18:00-20:00']);

    expect(getPremiumCents(calculateAllPay(job, shifts))).toBe(1740);
  });

  it('is paid for an unpaid break of 61 minutes', () => {
    const breaks = [{ start: `${MONDAY} 13:00`, end: `${MONDAY} 14:01`, paid: false }];

    expect(
      getPremiumCents(calculateAllPay(job, [buildTimedShift(MONDAY, '10:00-17:00', { breaks })])),
    ).toBe(1740);
  });

  it('is reduced by differentials', () => {
    const nightDifferential = { kind: 'flat', amountCents: 100, startMinute: 1080, endMinute: 360 };
    const nightJob = buildRegionJob('us-ca', { rateCents: 1740, nightDifferential });
    const shifts = buildShifts(MONDAY, ['10:00-13:00', '18:00-21:00']);

    expect(getPremiumCents(calculateAllPay(nightJob, shifts))).toBe(1440);
  });

  it('is not paid for shifts with no clock times', () => {
    const shifts = [buildHoursShift(MONDAY, { hours: 3 }), buildTimedShift(MONDAY, '18:00-21:00')];

    expect(getPremiumCents(calculateAllPay(job, shifts))).toBeUndefined();
  });

  it('counts the hours of its start day that fall in the next workweek', () => {
    const midnightJob = buildRegionJob('us-ca', { rateCents: 1840, workdayStartMinute: 0 });
    const shifts = buildShifts(SATURDAY, ['10:00-13:00', '22:00-02:00']);

    expect(getPremiumCents(calculateAllPay(midnightJob, shifts))).toBe(1040);
  });
});
