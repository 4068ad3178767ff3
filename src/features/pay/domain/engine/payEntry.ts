import { type CombinedPremium, NO_PREMIUM } from '@/features/regions/domain/premiums';
import type { Shift } from '@/features/shifts/domain/shift.types';

import type { PayLineKind } from '../pay.types';
import type { Segment } from './segments';

/** One unrounded amount, dated on a workday. Entries with the same terms make up a line. */
export interface PayEntry {
  kind: PayLineKind;
  workday: number;
  /** The shift whose earnings include the amount. */
  shift: Shift;
  /** Signed. */
  exactCents: number;
  /** By the kind's formula: minutes, a count, or the required cents of a difference. */
  quantity: number;
  /** Negative for a deduction, and 0 when the formula has no rate. */
  rateCents: number;
  premium: CombinedPremium;
  role: string | undefined;
  /** The wage supplement that is paid on the amount. */
  supplementPercent: number;
  /** For an amount per day or per week, all the shifts that it was calculated from. */
  sourceShifts: readonly Shift[] | undefined;
}

export function createHourlyEntry(
  kind: PayLineKind,
  { workday, shift, settings, minutes }: Segment,
  rateCents: number,
  premium = NO_PREMIUM,
  role?: string,
): PayEntry {
  const exactCents = (minutes * rateCents * premium.multiplier) / 60;
  return {
    kind,
    workday,
    shift,
    exactCents,
    quantity: minutes,
    rateCents,
    premium,
    role,
    supplementPercent: settings.wageSupplementPercent ?? 0,
    sourceShifts: undefined,
  };
}

export function createAmountEntry(
  kind: PayLineKind,
  { workday, shift, settings }: Pick<Segment, 'workday' | 'shift' | 'settings'>,
  exactCents: number,
  details: Partial<Pick<PayEntry, 'quantity' | 'rateCents' | 'sourceShifts'>> = {},
): PayEntry {
  const { quantity = 0, rateCents = 0, sourceShifts } = details;
  return {
    kind,
    workday,
    shift,
    exactCents,
    quantity,
    rateCents,
    premium: NO_PREMIUM,
    role: undefined,
    supplementPercent: kind === 'mealDeduction' ? 0 : (settings.wageSupplementPercent ?? 0),
    sourceShifts,
  };
}

export function sumExactCents(entries: readonly PayEntry[]): number {
  return entries.reduce((total, entry) => total + entry.exactCents, 0);
}

/** Tests whether `cents` is 0 apart from floating-point error. */
export function isNegligible(cents: number): boolean {
  return Math.abs(cents) < 1e-6;
}
