import { buildJob } from '@test/builders/jobs';
import { calculateRangePay } from '@test/operations/payCalculation';
import fc from 'fast-check';

import { listRuleSets } from '@/features/regions/domain/ruleSets';
import { getRuleSetUsage } from '@/features/regions/domain/ruleSetUsage';
import { createShift } from '@/features/shifts/domain/createShift';
import { addDays } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { MS_PER_MINUTE, toLocalTime } from '@/utils/localTime';
import { roundCents } from '@/utils/money';

import { getWorkedMinutes } from './workedTime';

const SEED = 20270107;
const RANGE = { start: '2026-12-20', end: '2027-03-31' };
const OFFSET_MINUTES = -300;
const OVERTIME_KINDS = [
  'dailyOvertime',
  'weeklyOvertime',
  'seventhDay',
  'doubleTime',
  'extendedOvertime',
];

const makeOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const makeInteger = (min, max) => fc.integer({ min, max });

const windowFields = { startMinute: makeInteger(0, 1439), endMinute: makeInteger(0, 1439) };
const differentialArbitrary = makeOptional(
  fc.oneof(
    fc.record({ ...windowFields, kind: fc.constant('flat'), amountCents: makeInteger(0, 900) }),
    fc.record({ ...windowFields, kind: fc.constant('pct'), percent: makeInteger(0, 100) }),
  ),
);

/** At most one change, among the shifts, of the terms that decide overtime. */
const termChangesArbitrary = fc.array(
  fc.record({
    effectiveFrom: makeInteger(0, 10).map((dayCount) => addDays('2026-12-27', dayCount)),
    ruleSetId: makeOptional(fc.constantFrom('us-ca', 'us-nv', 'us-8-80')),
    workweekStartDay: makeOptional(makeInteger(0, 6)),
    workdayStartMinute: makeOptional(makeInteger(0, 1439)),
    removedTerms: fc.subarray(['workdayStartMinute']),
  }),
  { maxLength: 1 },
);

function makeJobArbitrary(ruleSet) {
  const makeRate = (fields) =>
    makeInteger(150, 3500).map((baseRateCents) => ({ ...fields, baseRateCents }));
  return fc
    .record({
      ruleSetId: fc.constant(ruleSet.id),
      tipped: fc.boolean(),
      options: fc.subarray(getRuleSetUsage(ruleSet).options),
      rates: fc.tuple(
        makeRate({ effectiveFrom: '2026-01-01' }),
        makeRate({ effectiveFrom: '2027-01-06' }),
        makeRate({ effectiveFrom: '2026-01-01', role: 'Bar' }),
      ),
      workweekStartDay: makeInteger(0, 6),
      workdayStartMinute: makeOptional(makeInteger(0, 1439)),
      roundingMinutes: fc.constantFrom(0, 5, 6, 15),
      roundingMode: fc.constantFrom('nearest', 'down', 'up'),
      mealDeductionCents: fc.constantFrom(0, 25),
      autoMealBreak: makeOptional(fc.constant({ minutes: 30, afterMinutes: 360 })),
      contractOvertime: makeOptional(
        fc.constant({ dailyMinutes: 540, weeklyMinutes: 2340, multiplier: 1.5 }),
      ),
      wageSupplementPercent: makeOptional(fc.constantFrom(4, 12.07)),
      nightDifferential: differentialArbitrary,
      weekendDifferential: differentialArbitrary,
      holidayDifferential: differentialArbitrary,
      termChanges: termChangesArbitrary,
      holidays: fc.subarray(['2027-01-01', '2027-01-03']),
      specialHolidays: fc.subarray(['2026-12-31']),
    })
    .map(buildJob);
}

/** Lays `plans` end to end from late December, so that shifts cross the year's rule changes. */
function buildShifts(plans) {
  let endMs = Date.parse('2026-12-26T12:00Z');
  return plans.map(({ gapMinutes, lengthMinutes, breakMinutes, kind, ...fields }, index) => {
    const startMs = endMs + gapMinutes * MS_PER_MINUTE;
    endMs = startMs + lengthMinutes * MS_PER_MINUTE;
    const breakStartMs = startMs + 60 * MS_PER_MINUTE;
    const breakEndMs = breakStartMs + breakMinutes * MS_PER_MINUTE;
    const breaks =
      breakMinutes > 0 ? [{ startMs: breakStartMs, endMs: breakEndMs, paid: false }] : [];
    const offsets = { startOffsetMinutes: OFFSET_MINUTES, endOffsetMinutes: OFFSET_MINUTES };
    const time =
      kind === 'clock'
        ? { kind, startMs, endMs, timeZone: 'America/Bogota', ...offsets, breaks }
        : { kind, workedMinutes: lengthMinutes };
    const { date } = toLocalTime(startMs, OFFSET_MINUTES);
    return createShift({
      id: `shift-${index}`,
      jobId: 'job-1',
      date,
      time,
      createdAtMs: 0,
      ...fields,
    });
  });
}

const shiftsArbitrary = fc
  .array(
    fc.record({
      gapMinutes: makeInteger(0, 1300),
      lengthMinutes: makeInteger(200, 1000),
      breakMinutes: fc.constantFrom(0, 0, 15, 30, 90),
      kind: fc.constantFrom('clock', 'clock', 'clock', 'clock', 'duration'),
      roleId: fc.constantFrom('main', 'name:Bar'),
      isRestDay: fc.constantFrom(false, false, false, true),
      cardTipsCents: makeInteger(0, 9000),
      tipOutCents: makeInteger(0, 3000),
      serviceChargeCents: fc.constantFrom(0, 0, 0, 1234),
    }),
    { minLength: 1, maxLength: 24, size: 'max' },
  )
  .map(buildShifts);

function evaluateFormula(line) {
  switch (line.formula) {
    case 'hourly':
      return (line.minutes / 60) * line.rateCents;
    case 'count':
      return line.count * line.rateCents;
    case 'difference':
      return line.requiredCents - line.coveredCents;
    case 'percent':
      return (line.baseCents * line.percent) / 100;
    default:
      return Math.abs(line.amountCents);
  }
}

function sumLineMinutes({ lines }, kinds) {
  return sumBy(lines, (line) => (kinds.includes(line.kind) ? line.minutes : 0));
}

describe.each(listRuleSets().map((ruleSet, index) => [ruleSet.id, ruleSet, SEED + index]))(
  '%s',
  (_id, ruleSet, seed) => {
    const samples = fc.sample(
      fc.record({ job: makeJobArbitrary(ruleSet), shifts: shiftsArbitrary }),
      {
        seed,
        numRuns: 15,
        unbiased: true,
      },
    );
    let results;

    beforeAll(() => {
      results = samples.map(({ job, shifts }) => ({
        job,
        shifts,
        pay: calculateRangePay(job, shifts, RANGE),
      }));
    });

    it('puts each worked minute in exactly one tier', () => {
      for (const { job, shifts, pay } of results) {
        const workedMinutes = sumBy(shifts, (shift) => getWorkedMinutes(job, shift));
        const overtimeMinutes = pay.tier1OvertimeMinutes + pay.tier2OvertimeMinutes;

        expect(pay.workedMinutes).toBe(workedMinutes);
        expect(sumLineMinutes(pay, OVERTIME_KINDS)).toBe(overtimeMinutes);
        expect(sumLineMinutes(pay, ['regular', 'premium'])).toBe(workedMinutes - overtimeMinutes);
      }
    });

    it('has lines and weeks that each add up to the gross', () => {
      for (const { pay } of results) {
        expect(sumBy(pay.lines, (line) => line.amountCents)).toBe(pay.grossCents);
        expect(sumBy(pay.weeks, (week) => week.grossCents)).toBe(pay.grossCents);
      }
    });

    it('gives each line a formula that reproduces its amount', () => {
      for (const { pay } of results) {
        expect(pay.lines.map((line) => roundCents(evaluateFormula(line)))).toEqual(
          pay.lines.map((line) => Math.abs(line.amountCents)),
        );
      }
    });

    it('ignores the order of the shifts', () => {
      for (const { job, shifts, pay } of results) {
        const [shuffledShifts] = fc.sample(
          fc.shuffledSubarray(shifts, { minLength: shifts.length }),
          { seed, numRuns: 1 },
        );

        expect(JSON.stringify(calculateRangePay(job, shuffledShifts, RANGE))).toBe(
          JSON.stringify(pay),
        );
      }
    });

    it('has adjacent periods that add up to the whole, within rounding', () => {
      for (const { job, shifts, pay } of results) {
        const splitDate = shifts[Math.floor(shifts.length / 2)].date;
        const first = calculateRangePay(job, shifts, { ...RANGE, end: splitDate });
        const second = calculateRangePay(job, shifts, { ...RANGE, start: addDays(splitDate, 1) });
        const lineCount = pay.lines.length + first.lines.length + second.lines.length;

        expect(first.workedMinutes + second.workedMinutes).toBe(pay.workedMinutes);
        expect(first.overtimeMinutes + second.overtimeMinutes).toBe(pay.overtimeMinutes);
        expect(Math.abs(first.grossCents + second.grossCents - pay.grossCents)).toBeLessThanOrEqual(
          lineCount / 2,
        );
      }
    });
  },
);
