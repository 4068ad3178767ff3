import type { PayEntry } from './payEntry';
import type { Wage } from './wages';

type LineTerms = Pick<PayEntry, 'kind' | 'rateCents' | 'premium' | 'wage' | 'supplementPercent'>;

/** The sum of the entries that share their `LineTerms`. */
export interface LineTotal extends LineTerms, Pick<PayEntry, 'quantity' | 'exactCents'> {
  shiftIds: Set<string>;
}

export type LineTotalsByRate = Map<number, LineTotal[]>;

function areWagesEqual(first: Wage | undefined, second: Wage | undefined): boolean {
  if (first === second) return true;
  return (
    first?.roleName === second?.roleName &&
    first?.paidRateCents === second?.paidRateCents &&
    first?.maxTipCreditCents === second?.maxTipCreditCents
  );
}

function haveSameTerms(first: LineTerms, second: LineTerms): boolean {
  if (first.kind !== second.kind || !areWagesEqual(first.wage, second.wage)) return false;
  if (first.supplementPercent !== second.supplementPercent) return false;
  return (
    first.premium === second.premium ||
    (first.premium.multiplier === second.premium.multiplier &&
      first.premium.reasons.join() === second.premium.reasons.join())
  );
}

function findOrAddTotal(totalsByRate: LineTotalsByRate, entry: PayEntry): LineTotal {
  const totals = totalsByRate.get(entry.rateCents) ?? [];
  const existingTotal = totals.find((candidate) => haveSameTerms(candidate, entry));
  if (existingTotal) return existingTotal;

  const { kind, rateCents, premium, wage, supplementPercent } = entry;
  const total: LineTotal = {
    kind,
    rateCents,
    premium,
    wage,
    supplementPercent,
    quantity: 0,
    exactCents: 0,
    shiftIds: new Set(),
  };
  totalsByRate.set(rateCents, [...totals, total]);
  return total;
}

export function addEntries(totalsByRate: LineTotalsByRate, entries: readonly PayEntry[]): void {
  entries.forEach((entry) => {
    const total = findOrAddTotal(totalsByRate, entry);
    total.quantity += entry.quantity;
    total.exactCents += entry.exactCents;
    if (entry.sourceShifts) entry.sourceShifts.forEach(({ id }) => total.shiftIds.add(id));
    else if (entry.recordId) total.shiftIds.add(entry.recordId);
  });
}

export function listLineTotals(totalsByRate: LineTotalsByRate): LineTotal[] {
  return [...totalsByRate.values()].flat();
}
