import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildJob, buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildPayRecords, buildTimedShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';

import { createLocale } from '@/i18n/locale';

import { explainGross, explainPayLine, explainRounding } from './payExplanations';
import { getPayBreakdown } from './payQueries';

const MONDAY = '2027-03-15';
const WEEK = { start: '2027-03-14', end: '2027-03-20' };
const locale = createLocale('en', buildDeviceLocale());

function buildContext(job, shifts, period = WEEK) {
  return { job, records: buildPayRecords(shifts), period, locale };
}

function explainFirstLine(kind, context) {
  const { lines } = getPayBreakdown(context.job, context.records, context.period);
  return explainPayLine(
    lines.find((line) => line.kind === kind),
    context,
  );
}

function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

function listShares({ shifts }) {
  return shifts.map(({ shift, share }) => normalizeSpaces(`${shift.date}: ${share}`));
}

it('lists the overtime hours of each shift, not its worked hours', () => {
  const context = buildContext(buildRegionJob('us-ca'), buildDailyShifts(MONDAY, [10, 8, 13]));

  expect(listShares(explainFirstLine('dailyOvertime', context))).toEqual([
    '2027-03-15: 2 h',
    '2027-03-17: 4 h',
  ]);
});

it('lists only the hours in the period for a shift that a fixed workday splits', () => {
  const shifts = [buildTimedShift('2027-03-13', '20:00-01:00')];
  const context = buildContext(buildJob({ workdayStartMinute: 0 }), shifts);

  expect(listShares(explainFirstLine('regular', context))).toEqual(['2027-03-13: 1 h']);
});

it('lists the amount of each service charge', () => {
  const shifts = buildDailyShifts(MONDAY, [8], { serviceChargeCents: 4550 });

  expect(listShares(explainFirstLine('serviceCharge', buildContext(buildJob(), shifts)))).toEqual([
    '2027-03-15: $45.50',
  ]);
});

it('repeats the arithmetic in minutes when the hours are not whole', () => {
  const context = buildContext(buildJob(), [buildTimedShift(MONDAY, '09:00-14:20')]);

  expect(normalizeSpaces(explainFirstLine('regular', context).arithmetic)).toBe(
    '5 h 20 min × $20.00 = 320 min × $20.00 ÷ 60',
  );
});

it('derives a tipped overtime rate before multiplying by it', () => {
  const context = buildContext(
    buildJob({ rateCents: 213 }),
    buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]),
  );

  expect(normalizeSpaces(explainFirstLine('weeklyOvertime', context).arithmetic)).toBe(
    '$7.25 × 1.5 − $5.12 tip credit = $5.755 5 h × $5.755',
  );
});

it('explains the tip credit on a line that has one', () => {
  const context = buildContext(buildJob({ rateCents: 213 }), buildDailyShifts(MONDAY, [8]));

  expect(explainFirstLine('regular', context).rules[1]).toMatch(/^The tip credit is/);
});

it('lists the hours of one role when two roles of a shift have the same rate', () => {
  const job = buildJob({ rates: [{ baseRateCents: 2000 }, { role: 'Bar', baseRateCents: 2000 }] });
  const roleChanges = [{ startMs: parseInstant(`${MONDAY} 14:00`), roleId: 'name:Bar' }];
  const context = buildContext(job, [buildTimedShift(MONDAY, '09:00-17:00', { roleChanges })]);

  expect(listShares(explainFirstLine('regular', context))).toEqual(['2027-03-15: 5 h']);
});

it('points to the premium line when a service charge raises the regular rate', () => {
  const shifts = buildDailyShifts(MONDAY, [9, 9, 9, 9, 9], { serviceChargeCents: 900 });

  expect(explainFirstLine('weeklyOvertime', buildContext(buildJob(), shifts)).rules).toContain(
    'The extra pay for these hours is on the “Overtime premium” line.',
  );
});

it('says that a split-shift premium needs a gap that the employer scheduled', () => {
  const shifts = [buildTimedShift(MONDAY, '08:00-11:00'), buildTimedShift(MONDAY, '17:00-21:00')];
  const context = buildContext(buildRegionJob('us-ca', { rateCents: 1740 }), shifts);

  expect(explainFirstLine('splitShift', context).rules[0]).toMatch(
    /only if your employer scheduled the gap/,
  );
});

it('cites no statute for a meal deduction', () => {
  const context = buildContext(
    buildJob({ mealDeductionCents: 300 }),
    buildDailyShifts(MONDAY, [8]),
  );

  expect(explainFirstLine('mealDeduction', context).source).toBeUndefined();
});

it('names the region, its date and what it leaves out for the gross', () => {
  const { rules, source } = explainGross(0, buildContext(buildRegionJob('us-ca'), []));

  expect(rules.join(' ')).toMatch(
    /California: Overtime after 8 hours.*Not counted: the overtime rule/,
  );
  expect(source).toMatch(/^Rules as of Jan 8, 2027: California Labor Code/);
});

it('lists the minutes that rounding adds to or removes from each shift', () => {
  const context = buildContext(buildJob({ roundingMinutes: 15 }), [
    buildTimedShift('2027-03-15', '08:54-17:06'),
    buildTimedShift('2027-03-16', '09:00-17:00'),
    buildTimedShift('2027-03-17', '09:03-17:00'),
  ]);

  expect(listShares(explainRounding(48000, -300, context))).toEqual([
    '2027-03-15: −12 min',
    '2027-03-17: +3 min',
  ]);
});
