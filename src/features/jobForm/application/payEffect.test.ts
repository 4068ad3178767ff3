import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts, buildPayRecords } from '@test/builders/shifts';

import { getPayEffectCents } from './payEffect';

const DISTANCE = { value: 10, unit: 'mi' };

it.each([
  ['a raise of 2.00', { rateCents: 2200 }, 40 * 200 + 5 * 300],
  ['a meal deduction of 3.00', { mealDeductionCents: 300 }, -5 * 300],
  ['a workweek from Wednesday', { workweekStartDay: 3 }, -5 * 1000],
  ['0.70 a mile', { distanceRate: { rateCents: 70, unit: 'mi' } }, 50 * 70],
])('totals %s over five 9-hour days at 20.00', (_description, fields, expected) => {
  const shifts = buildDailyShifts('2026-12-28', [9, 9, 9, 9, 9]);
  const records = buildPayRecords(shifts.map((shift) => ({ ...shift, distance: DISTANCE })));

  expect(getPayEffectCents(buildJob(), buildJob(fields), records)).toBe(expected);
});
