import { sumBy } from '@/utils/collections';

import type { AdjustmentKind, ComparedPart } from './comparison.types';

/** Returns the difference that the adjustments leave. It is negative when the stub is short. */
export function getBalanceCents({ stubCents, expectedCents, adjustments }: ComparedPart): number {
  return stubCents - expectedCents + sumBy(adjustments, ({ amountCents }) => amountCents);
}

export function getUnpaidCents(part: ComparedPart): number {
  return part.certainty === 'unknown' ? 0 : Math.max(0, -getBalanceCents(part));
}

export function getOverpaidCents(part: ComparedPart): number {
  return part.certainty === 'exact' ? Math.max(0, getBalanceCents(part)) : 0;
}

/** Returns false when the difference of `part` says nothing, because too little is known. */
export function isPartChecked(part: ComparedPart): boolean {
  if (part.certainty === 'lowerBound') return getBalanceCents(part) <= 0;
  return part.certainty === 'exact';
}

export function addAdjustment(
  part: ComparedPart,
  kind: AdjustmentKind,
  amountCents: number,
): ComparedPart {
  if (amountCents === 0) return part;
  return { ...part, adjustments: [...part.adjustments, { kind, amountCents }] };
}
