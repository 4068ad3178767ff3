import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts, buildDatedShift } from '@test/builders/shifts';
import { createOpenServices } from '@test/testServices';

import { calculatePayEffectCents } from './payEffect';

const DISTANCE = { value: 10, unit: 'mi' };
const OVERTIME_WEEK = buildDailyShifts('2026-12-28', [9, 9, 9, 9, 9]);
const YEARLY_SHIFTS = ['2024-06-04', '2025-06-03', '2026-06-02'].map((date) =>
  buildDatedShift(date),
);

async function calculateEffect(shifts, newFields, { sharedFields, signal } = {}) {
  const { database } = await createOpenServices({ shifts });
  const newJob = buildJob({ ...sharedFields, ...newFields });
  return calculatePayEffectCents(database, buildJob(sharedFields), newJob, signal);
}

function buildRaise(effectiveFrom, baseRateCents) {
  return { rates: [{ baseRateCents: 2000 }, { effectiveFrom, baseRateCents }] };
}

it.each([
  ['a raise of 2.00', { rateCents: 2200 }, 40 * 200 + 5 * 300],
  ['a meal deduction of 3.00', { mealDeductionCents: 300 }, -5 * 300],
  ['a workweek from Wednesday', { workweekStartDay: 3 }, -5 * 1000],
  ['0.70 a mile', { distanceRate: { rateCents: 70, unit: 'mi' } }, 50 * 70],
])('totals %s over five 9-hour days at 20.00', async (_description, fields, expected) => {
  const shifts = OVERTIME_WEEK.map((shift) => ({ ...shift, distance: DISTANCE }));
  expect(await calculateEffect(shifts, fields)).toBe(expected);
});

it('totals a corrected rate over three years', async () => {
  expect(await calculateEffect(YEARLY_SHIFTS, { rateCents: 2100 })).toBe(3 * 800);
});

it('totals a raise from its first day', async () => {
  expect(await calculateEffect(YEARLY_SHIFTS, buildRaise('2025-06-03', 2100))).toBe(2 * 800);
});

it('returns 0 for a raise after the last shift', async () => {
  expect(await calculateEffect(YEARLY_SHIFTS, buildRaise('2027-06-01', 2100))).toBe(0);
});

it('totals a removed raise', async () => {
  const sharedFields = buildRaise('2025-06-03', 2100);
  const rates = [{ baseRateCents: 2000 }];
  expect(await calculateEffect(YEARLY_SHIFTS, { rates }, { sharedFields })).toBe(-2 * 800);
});

it('totals a holiday added in a past year', async () => {
  const holidayDifferential = { kind: 'flat', amountCents: 300, startMinute: 0, endMinute: 0 };
  const options = { sharedFields: { holidayDifferential } };
  expect(await calculateEffect(YEARLY_SHIFTS, { holidays: ['2024-06-04'] }, options)).toBe(2400);
});

it('returns undefined once signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  const options = { signal: controller.signal };
  expect(await calculateEffect(YEARLY_SHIFTS, { rateCents: 2100 }, options)).toBeUndefined();
});
