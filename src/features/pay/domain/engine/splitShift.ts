import { groupBy, sumBy } from '@/utils/collections';

import { calculateDifferentialPay } from './differentials';
import { createAmountEntry, isNegligible, type PayEntry, sumExactCents } from './payEntry';
import type { PayTerms } from './payTerms';
import { hasClockTimes, hasLongGap, type Segment } from './segments';
import type { Workweek } from './workweeks';

function isSplit(daySegments: Segment[]): boolean {
  return daySegments
    .filter(hasClockTimes)
    .some((segment, index, timed) => index > 0 && hasLongGap(timed[index - 1], segment));
}

function calculatePayAboveMinimumCents(terms: PayTerms, segment: Segment): number {
  const { paidRateCents, minWageCents } = segment.wage;
  const differentialCents = sumExactCents(calculateDifferentialPay(terms, [segment]).entries);
  return Math.max(0, (segment.minutes * (paidRateCents - minWageCents)) / 60 + differentialCents);
}

/** Lists one hour at the minimum, less the pay above the minimum, for each split start day. */
export function listSplitShiftEntries(terms: PayTerms, week: Workweek): PayEntry[] {
  if (!terms.ruleSet.hasSplitShiftPremium) return [];
  // Only a fixed workday lets the minutes of one start day fall in two workweeks.
  const segments =
    terms.job.workdayStartMinute === undefined
      ? week.segments
      : [...week.previousSegments, ...week.segments, ...week.nextSegments];

  const entries: PayEntry[] = [];
  groupBy(segments, (segment) => segment.shift.date).forEach((daySegments) => {
    const first = daySegments[0];
    const isInWeek = first && first.workday >= week.startDay && first.workday <= week.endDay;
    if (!isInWeek || !isSplit(daySegments)) return;

    const { minWageCents } = first.wage;
    const excessCents = sumBy(daySegments, (segment) =>
      calculatePayAboveMinimumCents(terms, segment),
    );
    const premiumCents = Math.max(0, minWageCents - excessCents);
    if (isNegligible(premiumCents)) return;
    const sourceShifts = daySegments.map((segment) => segment.shift);
    entries.push(
      createAmountEntry('splitShift', first, premiumCents, {
        quantity: minWageCents,
        sourceShifts,
      }),
    );
  });
  return entries;
}
