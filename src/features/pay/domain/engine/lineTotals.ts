import { roundCents } from '@/utils/money';

import { PAY_LINE_FORMULAS } from '../pay.types';
import type { PayEntry } from './payEntry';

export type LineAmount = Pick<
  PayEntry,
  'kind' | 'rateCents' | 'premium' | 'role' | 'supplementPercent' | 'quantity' | 'exactCents'
>;

/** The sum of the entries that share a kind, rate, premium, role and supplement. */
export interface LineTotal extends LineAmount {
  /** May repeat an id. */
  shiftIds: string[];
}

export type LineTotalsByRate = Map<number, LineTotal[]>;

function haveSameTerms(first: LineAmount, second: LineAmount): boolean {
  if (first.kind !== second.kind || first.role !== second.role) return false;
  if (first.supplementPercent !== second.supplementPercent) return false;
  return (
    first.premium === second.premium ||
    (first.premium.multiplier === second.premium.multiplier &&
      first.premium.reasons.join() === second.premium.reasons.join())
  );
}

/** Adds `amount` to the total with the same terms, and returns that total. */
function addAmount(totalsByRate: LineTotalsByRate, amount: LineAmount): LineTotal {
  const totals = totalsByRate.get(amount.rateCents);
  let total = totals?.find((candidate) => haveSameTerms(candidate, amount));
  if (!total) {
    const { kind, rateCents, premium, role, supplementPercent } = amount;
    total = {
      kind,
      rateCents,
      premium,
      role,
      supplementPercent,
      quantity: 0,
      exactCents: 0,
      shiftIds: [],
    };
    totalsByRate.set(rateCents, [...(totals ?? []), total]);
  }
  total.quantity += amount.quantity;
  total.exactCents += amount.exactCents;
  return total;
}

export function addEntries(totalsByRate: LineTotalsByRate, entries: readonly PayEntry[]): void {
  entries.forEach((entry) => {
    const { shiftIds } = addAmount(totalsByRate, entry);
    if (entry.sourceShifts) shiftIds.push(...entry.sourceShifts.map((shift) => shift.id));
    else shiftIds.push(entry.shift.id);
  });
}

export function listLineTotals(totalsByRate: LineTotalsByRate): LineTotal[] {
  return [...totalsByRate.values()].flat();
}

/** Sums entries, or totals of disjoint workdays, line by line. */
export function sumLineAmounts(amounts: readonly LineAmount[]): LineAmount[] {
  const totalsByRate: LineTotalsByRate = new Map();
  amounts.forEach((amount) => addAmount(totalsByRate, amount));
  return listLineTotals(totalsByRate);
}

/** An hourly line multiplies its whole minutes once, so no floating-point error accumulates. */
export function roundLineCents({
  kind,
  quantity,
  rateCents,
  premium,
  exactCents,
}: LineAmount): number {
  const isHourly = PAY_LINE_FORMULAS[kind] === 'hourly';
  return roundCents(isHourly ? (quantity * rateCents * premium.multiplier) / 60 : exactCents);
}
