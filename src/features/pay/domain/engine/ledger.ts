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

/** Line totals, indexed by `rateCents`. */
export type Ledger = Map<number, LineTotal[]>;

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
function addAmount(ledger: Ledger, amount: LineAmount): LineTotal {
  const totals = ledger.get(amount.rateCents);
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
    ledger.set(rateCents, [...(totals ?? []), total]);
  }
  total.quantity += amount.quantity;
  total.exactCents += amount.exactCents;
  return total;
}

export function addEntries(ledger: Ledger, entries: readonly PayEntry[]): void {
  entries.forEach((entry) => {
    const { shiftIds } = addAmount(ledger, entry);
    if (entry.sourceShifts) shiftIds.push(...entry.sourceShifts.map((shift) => shift.id));
    else shiftIds.push(entry.shift.id);
  });
}

export function listLineTotals(ledger: Ledger): LineTotal[] {
  return [...ledger.values()].flat();
}

/** Sums entries, or totals of disjoint workdays, line by line. */
export function sumLineAmounts(amounts: readonly LineAmount[]): LineAmount[] {
  const ledger: Ledger = new Map();
  amounts.forEach((amount) => addAmount(ledger, amount));
  return listLineTotals(ledger);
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
