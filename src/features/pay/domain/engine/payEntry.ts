import type { Terms } from '@/features/jobs/domain/terms.types';
import { type CombinedPremium, NO_PREMIUM } from '@/features/regions/domain/premiums';
import type { Shift } from '@/features/shifts/domain/shift.types';

import type { PayLineKind } from '../pay.types';
import type { Segment } from './segments';
import type { Wage } from './wages';
import type { Workweek } from './workweeks';

/** One unrounded amount, dated on a workday. Entries with the same terms make up a line. */
export interface PayEntry {
  kind: PayLineKind;
  workday: number;
  /** The id of the shift or pay item whose earnings include the amount. */
  recordId: string | undefined;
  /** Signed. */
  exactCents: number;
  /** By the kind's formula: minutes, a count, the base of a percentage, or the required cents. */
  quantity: number;
  /** Per hour or per unit of `quantity`, before `premium`. 0 when the formula has no rate. */
  rateCents: number;
  premium: CombinedPremium;
  /** Present on the entry that pays a segment's own time. */
  wage: Wage | undefined;
  /** The wage supplement that is paid on the amount. */
  supplementPercent: number;
  /** The shifts that the amount was calculated from. Absent: that of `recordId` alone. */
  sourceShifts: readonly Shift[] | undefined;
}

/** What an amount is dated by. A pay item has no `shift`. */
interface EntryOrigin {
  workday: number;
  terms: Terms;
  shift?: Shift;
}

type EntryDetails = Partial<Pick<PayEntry, 'quantity' | 'rateCents' | 'sourceShifts'>>;

/** Returns what the employer pays for an hour of an hourly entry. */
export function getPaidHourlyCents({
  rateCents,
  premium,
  wage,
}: Pick<PayEntry, 'rateCents' | 'premium' | 'wage'>): number {
  return rateCents * premium.multiplier - (wage ? wage.fullRateCents - wage.paidRateCents : 0);
}

export function createHourlyEntry(
  kind: PayLineKind,
  { workday, shift, terms, minutes }: Segment,
  rateCents: number,
  premium = NO_PREMIUM,
  wage?: Wage,
): PayEntry {
  return {
    kind,
    workday,
    recordId: shift.id,
    exactCents: (minutes * getPaidHourlyCents({ rateCents, premium, wage })) / 60,
    quantity: minutes,
    rateCents,
    premium,
    wage,
    supplementPercent: terms.wageSupplementPercent ?? 0,
    sourceShifts: undefined,
  };
}

export function createAmountEntry(
  kind: PayLineKind,
  { workday, shift, terms }: EntryOrigin,
  exactCents: number,
  { quantity = 0, rateCents = 0, sourceShifts }: EntryDetails = {},
): PayEntry {
  return {
    kind,
    workday,
    recordId: shift?.id,
    exactCents,
    quantity,
    rateCents,
    premium: NO_PREMIUM,
    wage: undefined,
    supplementPercent: kind === 'mealDeduction' ? 0 : (terms.wageSupplementPercent ?? 0),
    sourceShifts,
  };
}

/**
 * Lists an amount of the whole week, dated on its last worked day, unless it is 0. It is in the
 * earnings of the last shift only if that shift began in the week.
 */
export function listWeeklyEntries(
  kind: PayLineKind,
  week: Workweek,
  exactCents: number,
  quantity?: number,
): PayEntry[] {
  const lastSegment = week.segments.at(-1);
  if (!lastSegment || isNegligible(exactCents)) return [];
  const { workday, terms } = lastSegment;
  const shift = week.shifts.find((other) => other.shift === lastSegment.shift)?.shift;
  const sourceShifts = week.segments.map((segment) => segment.shift);
  return [
    createAmountEntry(kind, { workday, terms, shift }, exactCents, { quantity, sourceShifts }),
  ];
}

export function sumExactCents(entries: readonly PayEntry[]): number {
  return entries.reduce((total, entry) => total + entry.exactCents, 0);
}

export function getSupplementedCents({ exactCents, supplementPercent }: PayEntry): number {
  return exactCents + (exactCents * supplementPercent) / 100;
}

/** Tests whether `cents` is 0 apart from floating-point error. */
export function isNegligible(cents: number): boolean {
  return Math.abs(cents) < 1e-6;
}
