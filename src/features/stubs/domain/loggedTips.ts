import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { sumBy } from '@/utils/collections';

/** Payrolls differ in which tips they put on a stub. */
export type TipBasis = 'net' | 'card' | 'cardLessTipOut' | 'cashAndCard';

export interface LoggedTips {
  basis: TipBasis;
  tipsCents: number;
}

/** Returns the total of the tips in `shifts` that is closest to `targetCents`. Net tips win a tie. */
export function findClosestLoggedTips(shifts: readonly Shift[], targetCents: number): LoggedTips {
  const cashCents = sumBy(shifts, (shift) => shift.cashTipsCents);
  const cardCents = sumBy(shifts, (shift) => shift.cardTipsCents);
  const tipOutCents = sumBy(shifts, (shift) => shift.tipOutCents);
  const netTips: LoggedTips = { basis: 'net', tipsCents: sumBy(shifts, calculateNetTipsCents) };
  const alternatives: LoggedTips[] = [
    { basis: 'card', tipsCents: cardCents },
    { basis: 'cardLessTipOut', tipsCents: cardCents - tipOutCents },
    { basis: 'cashAndCard', tipsCents: cashCents + cardCents },
  ];
  const getDistance = ({ tipsCents }: LoggedTips): number => Math.abs(tipsCents - targetCents);
  return alternatives
    .filter(({ tipsCents }) => tipsCents > 0)
    .reduce(
      (closest, tips) => (getDistance(tips) < getDistance(closest) ? tips : closest),
      netTips,
    );
}
