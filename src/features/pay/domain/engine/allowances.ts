import { isConditionMet } from '@/features/regions/domain/premiums';

import { markOvertime } from './overtime';
import type { PayContext } from './payContext';
import { createAmountEntry, type PayEntry } from './payEntry';
import { getPremiumContext } from './premiumContext';
import { type Segment, sumMinutes } from './segments';
import type { Workweek } from './workweeks';

/** Marks the minutes of the week's last shift that a fixed workday puts in the next week. */
function markOverflowSegments(context: PayContext, week: Workweek): Segment[] {
  const segments = week.shifts
    .flatMap((shift) => shift.segments)
    .filter(({ workday }) => workday > week.rules.endDay);
  return markOvertime(context, { ...week, segments });
}

/** Lists the fixed amounts per started hour of each shift that begins in `week`. */
export function listAllowanceEntries(
  context: PayContext,
  week: Workweek,
  markedSegments: Segment[],
): PayEntry[] {
  const { allowances } = week.rules.ruleSet;
  if (!allowances) return [];
  const segments = [...markedSegments, ...markOverflowSegments(context, week)];
  return allowances.flatMap((allowance) => {
    const matches = segments.filter((segment) =>
      isConditionMet(allowance, getPremiumContext(context, week.rules.ruleSet, segment)),
    );
    return week.shifts.flatMap((workedShift) => {
      const hourCount = Math.ceil(
        sumMinutes(matches.filter(({ shift }) => shift === workedShift.shift)) / 60,
      );
      if (hourCount === 0) return [];
      return createAmountEntry(allowance.kind, workedShift, hourCount * allowance.amountCents, {
        quantity: hourCount,
        rateCents: allowance.amountCents,
      });
    });
  });
}
