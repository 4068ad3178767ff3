import type { MealBreakRule } from '@/features/regions/domain/ruleSet.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { sumBy } from '@/utils/collections';
import { countMinutesBetween } from '@/utils/localTime';

/** Counts the worked minutes of `shift` before `untilMs`, on its unrounded punches. */
function countWorkedMinutes({ time }: Shift, untilMs = Infinity): number {
  if (time.kind !== 'clock') return time.kind === 'duration' ? time.workedMinutes : 0;
  const unpaidBreaks = time.breaks.filter(({ paid, endMs }) => !paid && endMs <= untilMs);
  return (
    countMinutesBetween(time.startMs, Math.min(time.endMs, untilMs)) -
    sumBy(unpaidBreaks, ({ startMs, endMs }) => countMinutesBetween(startMs, endMs))
  );
}

/** Lists the worked minutes of `shift` before each meal. A gap since `previous` can be one. */
function listMealOffsets(shift: Shift, previous: Shift | undefined, rule: MealBreakRule): number[] {
  const { time } = shift;
  if (time.kind !== 'clock') return [];
  const gaps =
    previous?.time.kind === 'clock' ? [{ startMs: previous.time.endMs, endMs: time.startMs }] : [];
  return [...gaps, ...time.breaks]
    .filter(({ startMs, endMs }) => countMinutesBetween(startMs, endMs) >= rule.minutes)
    .map(({ startMs }) => countWorkedMinutes(shift, Math.max(startMs, time.startMs)));
}

/** Of one day's shifts, oldest first, returns the one in which a meal became overdue. */
export function findShiftWithoutTimelyMeal(
  dayShifts: readonly Shift[],
  rule: MealBreakRule,
): Shift | undefined {
  const mealMinutes: number[] = [];
  let workedMinutes = 0;
  for (const [index, shift] of dayShifts.entries()) {
    const offsets = listMealOffsets(shift, dayShifts[index - 1], rule);
    mealMinutes.push(...offsets.map((offset) => workedMinutes + offset));
    workedMinutes += countWorkedMinutes(shift);
    const isOverdue = rule.deadlineHours.some((hours, mealIndex) => {
      const timelyMealCount = mealMinutes.filter((minute) => minute <= hours * 60).length;
      return workedMinutes > hours * 60 && timelyMealCount <= mealIndex;
    });
    if (isOverdue) return shift;
  }
  return undefined;
}
