import type { Shift } from '@/features/shifts/domain/shift.types';

export type TipAmounts = Pick<Shift, 'cashTipsCents' | 'cardTipsCents' | 'tipOutCents' | 'pool'>;

/** Returns the user's own tips that went into the pool. */
export function calculatePooledTipsCents(tips: TipAmounts): number {
  return tips.pool?.includesOwnTips ? tips.cashTipsCents + tips.cardTipsCents : 0;
}

/** Returns the tips that the user keeps. It is negative when the tip-out exceeds the tips. */
export function calculateNetTipsCents(tips: TipAmounts): number {
  const receivedCents = tips.cashTipsCents + tips.cardTipsCents + (tips.pool?.shareCents ?? 0);
  return receivedCents - tips.tipOutCents - calculatePooledTipsCents(tips);
}
