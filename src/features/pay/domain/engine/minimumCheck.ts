import { calculateNetTipsCents } from '@/features/tips/domain/netTips';
import { sumBy } from '@/utils/collections';

import { createHourlyEntry, type PayEntry, sumExactCents } from './payEntry';
import type { Workweek } from './workweeks';

interface MinimumCheck {
  /** The negative entries that take each hour from the full rate down to the paid rate. */
  entries: PayEntry[];
  /** The pay at the full rate less the pay at the paid rate. */
  gapCents: number;
  shortfallCents: number;
  /** The average hourly pay of the week, on which US rules base the overtime premium. */
  regularRateCents: number;
}

/** Tests one workweek against the minimum wage. `extraPayCents` counts toward the minimum. */
export function checkMinimum(week: Workweek, extraPayCents: number): MinimumCheck {
  const creditEntries: PayEntry[] = [];
  const uncoveredEntries: PayEntry[] = [];
  let minutes = 0;
  let paidCentMinutes = 0;
  for (const segment of week.segments) {
    const { paidRateCents, fullRateCents, maxTipCreditCents } = segment.wage;
    const uncoveredCents = fullRateCents - paidRateCents - maxTipCreditCents;
    if (maxTipCreditCents > 0) {
      creditEntries.push(createHourlyEntry('tipCredit', segment, -maxTipCreditCents));
    }
    if (uncoveredCents > 0) {
      uncoveredEntries.push(createHourlyEntry('belowMinimum', segment, -uncoveredCents));
    }
    minutes += segment.minutes;
    paidCentMinutes += segment.minutes * paidRateCents;
  }

  const entries = creditEntries.concat(uncoveredEntries);
  const gapCents = -sumExactCents(entries);
  const netTipsCents = sumBy(week.shifts, ({ shift }) => calculateNetTipsCents(shift));
  const tipCreditCents = Math.max(0, Math.min(netTipsCents, -sumExactCents(creditEntries)));
  const shortfallCents = Math.max(0, gapCents - tipCreditCents - extraPayCents);
  const addedCents = extraPayCents + tipCreditCents + shortfallCents;
  const regularRateCents = minutes > 0 ? (paidCentMinutes + addedCents * 60) / minutes : 0;
  return { entries, gapCents, shortfallCents, regularRateCents };
}
