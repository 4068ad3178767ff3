import { groupBy } from '@/utils/collections';

import { createAmountEntry, createHourlyEntry, type PayEntry } from './payEntry';
import { hasClockTimes, type Segment, sumMinutes, type WorkedShift } from './segments';
import type { Workweek } from './workweeks';

const MISSED_BREAK_KINDS = ['missedMealBreak', 'missedRestBreak'] as const;

function groupByWorkday<Item extends Segment | WorkedShift>(items: readonly Item[]): Item[][] {
  return [...groupBy(items, ({ workday }) => workday).values()];
}

/** Lists one hour at `rateCents` for the workday of `sources`. */
function listExtraHourEntries(
  kind: PayEntry['kind'],
  sources: readonly (Segment | WorkedShift)[],
  rateCents = 0,
): PayEntry[] {
  const [first] = sources;
  if (!first || rateCents === 0) return [];
  const sourceShifts = sources.map(({ shift }) => shift);
  return [createAmountEntry(kind, first, rateCents, { quantity: 60, rateCents, sourceShifts })];
}

/** Lists one hour at the regular rate for each workday and kind of break that was not given. */
export function listMissedBreakEntries(week: Workweek, regularRateCents: number): PayEntry[] {
  if (!week.rules.ruleSet.mealBreakRule) return [];
  return MISSED_BREAK_KINDS.flatMap((kind) => {
    const shifts = week.shifts.filter(({ shift, segments }) => shift[kind] && segments.length > 0);
    return groupByWorkday(shifts).flatMap((day) =>
      listExtraHourEntries(kind, day, regularRateCents),
    );
  });
}

/** Hours with no clock times span at least their own length. */
function getSpreadMinutes(day: Segment[]): number {
  const timed = day.filter(hasClockTimes);
  const first = timed[0];
  const last = timed.at(-1);
  const clockMinutes = first && last ? last.startMinute + last.minutes - first.startMinute : 0;
  return Math.max(clockMinutes, sumMinutes(day));
}

/** Lists one hour at the minimum for each workday that spans more than the rule set allows. */
export function listSpreadEntries(week: Workweek): PayEntry[] {
  const { maxSpreadHours } = week.rules.ruleSet;
  if (!maxSpreadHours || week.rules.terms.options.includes('outsideHospitality')) return [];
  return groupByWorkday(week.segments)
    .filter((day) => getSpreadMinutes(day) > maxSpreadHours * 60)
    .flatMap((day) => listExtraHourEntries('spreadOfHours', day, day[0]?.wage.minWageCents));
}

/** Lists the share of the weekly rest day that each ordinary hour earns. */
export function listPaidRestDayEntries(week: Workweek, markedSegments: Segment[]): PayEntry[] {
  const { paidRestDayRatio } = week.rules.ruleSet;
  if (!paidRestDayRatio || week.rules.terms.options.includes('restDayIncluded')) return [];
  const premium = { multiplier: paidRestDayRatio, reasons: [] };
  return markedSegments
    .filter(({ mark, shift }) => mark.tier === 0 && !shift.isRestDay)
    .map((segment) =>
      createHourlyEntry('paidRestDay', segment, segment.wage.fullRateCents, premium),
    );
}
