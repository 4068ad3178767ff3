import type { CalendarDate } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { getDifferentialRateCents } from './differentials';
import { createAmountEntry, isNegligible, type PayEntry } from './payEntry';
import type { PayTerms } from './payTerms';
import { hasLongGap, type Segment } from './segments';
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

function calculatePayAboveMinimumCents(terms: PayTerms, segment: Segment): number {
  const { paidRateCents, minWageCents } = segment.wage;
  const excessRateCents = paidRateCents + getDifferentialRateCents(terms, segment) - minWageCents;
  return (segment.minutes * Math.max(0, excessRateCents)) / 60;
}

/** Lists one hour at the minimum, less the pay above the minimum, for each split start day. */
export function listSplitShiftEntries(terms: PayTerms, week: Workweek): PayEntry[] {
  if (!terms.ruleSet.hasSplitShiftPremium) return [];
  const segments = week.nearbySegments;
  return listSplitDates(segments).flatMap((date) => {
    const day = segments.filter((segment) => segment.shift.date === date);
    const first = day[0];
    if (!first || first.workday < week.startDay || first.workday > week.endDay) return [];

    const { minWageCents } = first.wage;
    const excessCents = sumBy(day, (segment) => calculatePayAboveMinimumCents(terms, segment));
    const premiumCents = Math.max(0, minWageCents - excessCents);
    if (isNegligible(premiumCents)) return [];
    const sourceShifts = day.map((segment) => segment.shift);
    return createAmountEntry('splitShift', first, premiumCents, {
      quantity: minWageCents,
      sourceShifts,
    });
  });
}
