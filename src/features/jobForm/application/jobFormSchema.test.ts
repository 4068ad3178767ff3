import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildJob } from '@test/builders/jobs';

import { createLocale } from '@/i18n/locale';

import { applyUndatedFields, listChangedValues } from '../domain/jobDraft';
import { jobFormSchema } from './jobFormSchema';
import { toJobFormValues } from './jobFormValues';

const TODAY = '2027-03-19';

const FULL_JOB = buildJob({
  employerAddress: '1 Quay St',
  ruleSetId: 'custom',
  rates: [
    { effectiveFrom: '2026-01-01', baseRateCents: 725, cashWageCents: 213 },
    { effectiveFrom: '2027-01-01', baseRateCents: 900 },
    { effectiveFrom: '2027-06-01', baseRateCents: 123456 },
    { role: 'Bar', effectiveFrom: '2026-01-01', baseRateCents: 1200 },
    { role: 'Host', effectiveFrom: '2026-01-01', baseRateCents: 1100, archived: true },
  ],
  minimums: [{ effectiveFrom: '2027-01-01', minWageCents: 800, minCashWageCents: 400 }],
  payPeriod: 'monthly',
  periodAnchor: '2027-01-31',
  commission: { percent: 40, mode: 'greaterOf' },
  deliveryRateCents: 150,
  distanceRate: { rateCents: 72.5, unit: 'km' },
  tipPaymentMethod: 'paycheck',
  tipOutSource: 'cash',
  cardFeePercent: 2.5,
  workweekStartDay: 3,
  workdayStartMinute: 0,
  roundingMinutes: 6,
  roundingMode: 'up',
  mealDeductionCents: 350,
  autoMealBreak: { minutes: 45, afterMinutes: 320 },
  contractOvertime: { dailyMinutes: 450, weeklyMinutes: 2250, multiplier: 1.25 },
  wageSupplementPercent: 12.07,
  nightDifferential: { kind: 'flat', amountCents: 150, startMinute: 1380, endMinute: 300 },
  weekendDifferential: { kind: 'pct', percent: 12.5, startMinute: 0, endMinute: 0 },
  holidayDifferential: { kind: 'pct', percent: 150, startMinute: 720, endMinute: 0 },
  holidays: ['2027-07-04'],
  specialHolidays: ['2027-08-21'],
  tipOutRules: [
    { id: 'bar', name: 'Bar', kind: 'pctSales', percent: 5, salesCategory: 'Drinks' },
    { id: 'runner', name: 'Runner', kind: 'pctSales', percent: 1.5 },
    { id: 'busser', name: '', kind: 'pctTips', percent: 10 },
    { id: 'host', name: 'Host', kind: 'fixed', amountCents: 500 },
  ],
  poolMethod: 'points',
  tracksServiceCharge: true,
  distanceUnit: 'km',
});

/** Parses the form of `job` after setting each dotted path of `edits`. */
function parseForm(job, edits = {}, deviceLocale = {}) {
  const values = toJobFormValues(job, TODAY, createLocale('en', buildDeviceLocale(deviceLocale)));
  for (const [path, value] of Object.entries(edits)) {
    const keys = path.split('.');
    const lastKey = keys.pop();
    keys.reduce((parent, key) => parent[key], values)[lastKey] = value;
  }
  return jobFormSchema.safeParse(values);
}

it.each(['.', ','])(
  'keeps every field of an unedited job with separator %s',
  (decimalSeparator) => {
    const { data } = parseForm(FULL_JOB, {}, { decimalSeparator });
    expect(applyUndatedFields(FULL_JOB, data)).toEqual(FULL_JOB);
    expect(listChangedValues(FULL_JOB, data, TODAY)).toEqual([]);
  },
);

it('finds no rate change when 9.00 is retyped as 9', () => {
  const { data } = parseForm(FULL_JOB, { 'roles.0.baseRate': '9' });
  expect(listChangedValues(FULL_JOB, data, TODAY)).toEqual([]);
});

it.each([
  ['name', '  ', 'common.required'],
  ['roles.0.baseRate', '12,5,0', 'common.moneyErrors.invalid'],
  ['roles.0.cashWage', '9.01', 'jobs.errors.cashWageTooHigh'],
  ['nightDifferential.endMinute', 1380, 'jobs.errors.emptyWindow'],
  ['distance.rate', '0.7255', 'jobs.errors.distanceRate'],
  ['roles.1.name', '', 'common.required'],
  ['roles.1.name', 'host', 'jobs.errors.duplicateRole'],
  ['tipOutRules.0.percent', '101', 'jobs.errors.percentRange'],
  ['tipOutRules.0.percent', 'five', 'common.invalidNumber'],
  ['contractOvertime.dailyHours', '25', 'jobs.errors.dailyHoursRange'],
  ['contractOvertime.multiplier', '0.5', 'jobs.errors.multiplierRange'],
  ['autoMealBreak.minutes', '0.5', 'jobs.errors.wholeMinutes'],
  ['autoMealBreak.minutes', '400', 'jobs.errors.breakTooLong'],
  ['nightDifferential.amount', '', 'common.required'],
])('rejects %s "%s" with %s', (path, text, message) => {
  const [issue] = parseForm(FULL_JOB, { [path]: text }).error.issues;
  expect([issue.path.join('.'), issue.message]).toEqual([path, message]);
});

it('ignores invalid text in a group that is switched off', () => {
  const edits = { 'nightDifferential.amount': 'x', 'nightDifferential.isEnabled': false };
  expect(parseForm(FULL_JOB, edits).data.terms.nightDifferential).toBeUndefined();
});

it('drops the answers that the new region does not use', () => {
  const edits = { region: { ruleSetId: 'us-ca', options: ['compressedSchedule', 'casual'] } };
  expect(parseForm(FULL_JOB, edits).data.terms).toMatchObject({
    options: ['compressedSchedule'],
    contractOvertime: undefined,
  });
});

it('treats "drinks" and "Drinks" as one part of sales', () => {
  const { data } = parseForm(FULL_JOB, { 'tipOutRules.1.salesCategory': ' drinks ' });
  expect(data.details.tipOutRules[1].salesCategory).toBe('Drinks');
});

it('keeps a Monday workweek when biweekly pay becomes semimonthly', () => {
  const job = buildJob({ payPeriod: 'biweekly', periodAnchor: '2027-03-01', workweekStartDay: 1 });
  expect(parseForm(job, { payPeriod: 'semimonthly' }).data.terms.workweekStartDay).toBe(1);
});

describe('holiday pay', () => {
  const edits = { 'holidayDifferential.isEnabled': true, 'holidayDifferential.amount': '2' };

  it('is refused with no dates, bundled or added', () => {
    expect(parseForm(buildJob({ ruleSetId: 'custom' }), edits).error.issues[0].message).toBe(
      'jobs.errors.noHolidays',
    );
  });

  it('is accepted with bundled dates', () => {
    expect(parseForm(buildJob({ ruleSetId: 'nz' }), edits).success).toBe(true);
  });

  it('stays valid with no dates once it is stored', () => {
    const holidayDifferential = { kind: 'flat', amountCents: 100, startMinute: 0, endMinute: 0 };
    expect(parseForm(buildJob({ ruleSetId: 'custom', holidayDifferential }), edits).success).toBe(
      true,
    );
  });
});
