import type { Job } from '@/features/jobs/domain/job.types';
import { roundCents } from '@/utils/money';

import { PAY_LINE_FORMULAS } from '../pay.types';
import { type PayEntry, sumExactCents } from './payEntry';
import type { WeekPay } from './weekPay';

/** The entries of one line. `first` carries the terms that they share. */
export interface EntryGroup {
  first: PayEntry;
  entries: PayEntry[];
  quantity: number;
}

export interface GrossParts {
  /** The sum of the rounded lines on which the supplement is paid. */
  wagesCents: number;
  supplementCents: number;
  deductionLimitCents: number;
  grossCents: number;
}

function haveSameTerms(first: PayEntry, second: PayEntry): boolean {
  if (first.kind !== second.kind || first.role !== second.role) return false;
  return (
    first.premium === second.premium ||
    (first.premium.multiplier === second.premium.multiplier &&
      first.premium.reasons.join() === second.premium.reasons.join())
  );
}

/** Groups entries by rate, kind, role and premium. */
export function groupEntries(weeks: readonly Pick<WeekPay, 'entries'>[]): EntryGroup[] {
  const groupsByRate = new Map<number, EntryGroup[]>();
  function addEntry(entry: PayEntry): void {
    const groups = groupsByRate.get(entry.rateCents) ?? [];
    const group = groups.find(({ first }) => haveSameTerms(first, entry));
    if (group) {
      group.entries.push(entry);
      group.quantity += entry.quantity;
    } else {
      groups.push({ first: entry, entries: [entry], quantity: entry.quantity });
      groupsByRate.set(entry.rateCents, groups);
    }
  }
  for (const week of weeks) week.entries.forEach(addEntry);
  return [...groupsByRate.values()].flat();
}

/** An hourly line multiplies its whole minutes once, so no floating-point error accumulates. */
export function calculateGroupCents({ first, entries, quantity }: EntryGroup): number {
  return roundCents(
    PAY_LINE_FORMULAS[first.kind] === 'hourly'
      ? (quantity * first.rateCents * first.premium.multiplier) / 60
      : sumExactCents(entries),
  );
}

export function calculateGrossParts(job: Job, groups: readonly EntryGroup[]): GrossParts {
  let wagesCents = 0;
  let deductionsCents = 0;
  for (const group of groups) {
    if (group.first.kind === 'mealDeduction') deductionsCents -= calculateGroupCents(group);
    else wagesCents += calculateGroupCents(group);
  }
  const supplementCents = roundCents(calculateSupplementCents(job, wagesCents));
  const netCents = wagesCents + supplementCents - deductionsCents;
  const grossCents = Math.max(0, netCents);
  return { wagesCents, supplementCents, deductionLimitCents: grossCents - netCents, grossCents };
}

/** Returns the unrounded wage supplement on `wagesCents`. */
export function calculateSupplementCents(job: Job, wagesCents: number): number {
  return (wagesCents * (job.wageSupplementPercent ?? 0)) / 100;
}
