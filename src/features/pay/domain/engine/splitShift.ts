import type { CalendarDate } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { isDayInRange } from '../workweekRange';
import { getDifferentialRateCents } from './differentials';
import type { PayContext } from './payContext';
import { createAmountEntry, isNegligible, type PayEntry } from './payEntry';
import { hasLongGap, listSegments, type Segment } from './segments';
import type { Workweek } from './workweeks';

/** Lists the start days that have a gap of over 60 minutes between worked minutes. */
function listSplitDates(segments: Segment[]): CalendarDate[] {
  const dates: CalendarDate[] = [];
  let previous: Segment | undefined;
  segments.forEach((segment) => {
    const { date } = segment.shift;
    if (previous?.shift.date === date && hasLongGap(previous, segment) && !dates.includes(date)) {
      dates.push(date);
    }
    if (segment.startMinute !== undefined) previous = segment;
  });
  return dates;
}

function calculatePayAboveMinimumCents(context: PayContext, segment: Segment): number {
  const { paidRateCents, minWageCents } = segment.wage;
  const excessRateCents = paidRateCents + getDifferentialRateCents(context, segment) - minWageCents;
  return (segment.minutes * Math.max(0, excessRateCents)) / 60;
}

/** Lists one hour at the minimum, less the pay above the minimum, for each split start day. */
export function listSplitShiftEntries(context: PayContext, week: Workweek): PayEntry[] {
  const { ruleSet, terms } = week.rules;
  if (!ruleSet.hasSplitShiftPremium || terms.options.includes('voluntarySplitShifts')) return [];
  const segments = listSegments(week.nearbyShifts);
  return listSplitDates(segments).flatMap((date) => {
    const day = segments.filter((segment) => segment.shift.date === date);
    const first = day[0];
    if (!first || !isDayInRange(first.workday, week.rules)) return [];

    const { minWageCents } = first.wage;
    const excessCents = sumBy(day, (segment) => calculatePayAboveMinimumCents(context, segment));
    const premiumCents = Math.max(0, minWageCents - excessCents);
    if (isNegligible(premiumCents)) return [];
    const sourceShifts = day.map((segment) => segment.shift);
    return createAmountEntry('splitShift', first, premiumCents, {
      quantity: minWageCents,
      sourceShifts,
    });
  });
}
