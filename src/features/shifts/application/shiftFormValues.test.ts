import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildJob } from '@test/builders/jobs';
import {
  buildHoursShift,
  buildShift,
  buildTipPool,
  groupShiftsByMonth,
} from '@test/builders/shifts';
import { createFakeClock } from '@test/clock.fake';

import { createLocale } from '@/i18n/locale';

import { applyShiftEdit } from '../domain/editHistory';
import { parseShiftValues } from './parseShiftForm';
import { shiftFormSchema } from './shiftFormSchema';
import { proposeShiftFormValues, toShiftFormValues } from './shiftFormValues';

const OLD_RULE = { id: 'bar', name: 'Bar', kind: 'pctSales', percent: 3 };
const JOB = buildJob({
  tipOutRules: [
    { ...OLD_RULE, percent: 5 },
    { id: 'host', name: 'Host', kind: 'fixed', amountCents: 1000 },
  ],
});
const SAVED_TIP_OUT = {
  salesCents: 50000,
  tipOutCents: 1500,
  tipOutItems: [{ rule: OLD_RULE, amountCents: 1500 }],
};
const ENVIRONMENT = {
  clock: createFakeClock(),
  formatter: createLocale('fr', buildDeviceLocale({ languageTag: 'fr-CA', decimalSeparator: ',' }))
    .formatter,
  allowsTipOutRules: true,
};

function buildFormValues(shift, changes = {}, environment = ENVIRONMENT) {
  return { ...toShiftFormValues(shift, JOB, environment), ...changes };
}

it.each([
  ['no amounts', {}],
  ['tips from before the job had rules', { cashTipsCents: 123456, salesCents: 50000 }],
  ['a plain tip-out', { cashTipsCents: 9000, tipOutCents: 700 }],
  ['a tip-out under a rule that has changed', SAVED_TIP_OUT],
  ['a tip-out overridden to 0', { ...SAVED_TIP_OUT, tipOutCents: 0, tipOutOverridden: true }],
  [
    'sales by category',
    {
      tipOutCents: 1200,
      tipOutItems: [
        {
          rule: { ...OLD_RULE, salesCategory: 'Drinks' },
          categorySalesCents: 40000,
          amountCents: 1200,
        },
      ],
    },
  ],
  ['7 h 20 min and no clock times', { time: { kind: 'duration', workedMinutes: 440 } }],
  [
    'another time zone',
    { start: '2027-01-31 22:00', end: '2027-02-01 02:00', timeZone: 'America/Los_Angeles' },
  ],
  [
    'fields that the job has off',
    {
      roleId: 'name:Host',
      isRestDay: true,
      serviceChargeCents: 2500,
      distance: { value: 12.5, unit: 'km' },
    },
  ],
  [
    'an unknown length and unsplit tips',
    { time: { kind: 'unknown' }, cardTipsCents: 900, hasUnsplitTips: true, importId: 'a' },
  ],
  ['tips entered at an unknown time', { cashTipsCents: 900, tipsEnteredAtMs: undefined }],
  ['running tips', { cashTipsCents: 900, updatedAtMs: Date.parse('2027-03-15T21:00Z') }],
  ['a typed tip-out and no tips', { tipOutCents: 500, tipOutOverridden: true }],
  [
    'a tip-out on its own tips instead of its pool share',
    {
      cashTipsCents: 30000,
      pool: buildTipPool(),
      tipOutCents: 3000,
      tipOutItems: [{ rule: { ...OLD_RULE, kind: 'pctTips', percent: 10 }, amountCents: 3000 }],
    },
  ],
  [
    'a role change with seconds',
    { roleChanges: [{ startMs: Date.parse('2027-03-15T16:00:42Z'), roleId: 'name:Bar' }] },
  ],
  [
    'a role change in the second 01:30 of a night',
    {
      start: '2026-10-31 22:00',
      end: '2026-11-01 04:00',
      roleChanges: [{ startMs: Date.parse('2026-11-01T06:30Z'), roleId: 'name:Bar' }],
    },
  ],
])('saves an untouched shift with %s unchanged', (_description, fields) => {
  const shift = buildShift(fields);

  expect(applyShiftEdit(shift, parseShiftValues(buildFormValues(shift)), 1)).toEqual(shift);
});

describe('the tip-out', () => {
  it("is 35.00 under the job's rules when sales of 500 are first typed", () => {
    expect(parseShiftValues(buildFormValues(buildShift(), { sales: '500' })).tipOutCents).toBe(
      3500,
    );
  });

  it('is 18.00 under the saved rule of 3% when sales change to 600', () => {
    const values = buildFormValues(buildShift(SAVED_TIP_OUT), { sales: '600' });

    expect(parseShiftValues(values).tipOutCents).toBe(1800);
  });

  it("ignores the job's rules on the free tier", () => {
    const values = buildFormValues(
      buildShift(),
      { sales: '500' },
      { ...ENVIRONMENT, allowsTipOutRules: false },
    );

    expect(parseShiftValues(values)).toMatchObject({ tipOutCents: 0, tipOutItems: [] });
  });
});

it('proposes hours without clock times after an hours-only shift', () => {
  const shiftsByMonth = groupShiftsByMonth([buildHoursShift('2027-03-17', { hours: 6 })]);

  const values = proposeShiftFormValues(
    { shiftsByMonth, runningShift: null },
    { job: JOB },
    ENVIRONMENT,
  );

  expect(parseShiftValues(values).time).toEqual({ kind: 'duration', workedMinutes: 360 });
});

it.each([
  ['cashTips', '-5', 'common.moneyErrors.negative'],
  ['sales', '1.234', 'common.moneyErrors.ambiguous'],
  ['distance', 'far', 'common.invalidNumber'],
  ['hours', '', 'common.required'],
  ['hours', '24:01', 'editor.errors.tooLong'],
])('refuses %s of %j with %s', (name, text, message) => {
  const values = buildFormValues(buildHoursShift('2027-03-17'), { [name]: text });

  expect(shiftFormSchema.safeParse(values).error.issues[0]).toMatchObject({
    path: [name],
    message,
  });
});
