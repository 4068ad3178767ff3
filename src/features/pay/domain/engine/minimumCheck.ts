import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import { sumBy } from '@/utils/collections';

import { createHourlyEntry, type PayEntry, sumExactCents } from './payEntry';
import type { Segment } from './segments';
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

function listGapEntries(segment: Segment): PayEntry[] {
  const { paidRateCents, fullRateCents, maxTipCreditCents } = segment.wage;
  return [
    createHourlyEntry('tipCredit', segment, -maxTipCreditCents),
    createHourlyEntry('belowMinimum', segment, paidRateCents + maxTipCreditCents - fullRateCents),
  ].filter((entry) => entry.rateCents < 0);
}

function calculateTipCreditCents(week: Workweek, gapEntries: PayEntry[]): number {
  const maxCents = -sumExactCents(gapEntries.filter((entry) => entry.kind === 'tipCredit'));
  const netTipsCents = sumBy(week.shifts, ({ shift }) => calculateNetTipsCents(shift));
  return Math.max(0, Math.min(netTipsCents, maxCents));
}

/** Tests one workweek against the minimum wage. `extraPayCents` counts toward the minimum. */
export function checkMinimum(week: Workweek, extraPayCents: number): MinimumCheck {
  const entries: PayEntry[] = [];
  let minutes = 0;
  let paidCentMinutes = 0;
  week.segments.forEach((segment) => {
    const { paidRateCents, fullRateCents } = segment.wage;
    minutes += segment.minutes;
    paidCentMinutes += segment.minutes * paidRateCents;
    if (paidRateCents < fullRateCents) entries.push(...listGapEntries(segment));
  });

  const gapCents = -sumExactCents(entries);
  const tipCreditCents = gapCents > 0 ? calculateTipCreditCents(week, entries) : 0;
  const shortfallCents = Math.max(0, gapCents - tipCreditCents - extraPayCents);
  const addedCents = extraPayCents + tipCreditCents + shortfallCents;
  const regularRateCents = minutes > 0 ? (paidCentMinutes + addedCents * 60) / minutes : 0;
  return { entries, gapCents, shortfallCents, regularRateCents };
}
