import type { Shift } from './shift.types';

export type TipAmounts = Pick<Shift, 'cashTipsCents' | 'cardTipsCents' | 'tipOutCents' | 'pool'>;

export function hasTips({ cashTipsCents, cardTipsCents, pool }: Partial<TipAmounts>): boolean {
  return Boolean(cashTipsCents || cardTipsCents || pool);
}

/** Returns the user's own tips that went into the pool. */
export function calculatePooledTipsCents(tips: TipAmounts): number {
  return tips.pool?.includesOwnTips ? tips.cashTipsCents + tips.cardTipsCents : 0;
}

/** Returns the pool share less the pooled tips, which can be negative. Undefined with no pool. */
export function calculatePoolChangeCents(tips: TipAmounts): number | undefined {
  return tips.pool && tips.pool.shareCents - calculatePooledTipsCents(tips);
}

/** Returns the tips that the user keeps. It is negative when the tip-out exceeds the tips. */
export function calculateNetTipsCents(tips: TipAmounts): number {
  const receivedCents = tips.cashTipsCents + tips.cardTipsCents + (tips.pool?.shareCents ?? 0);
  return receivedCents - tips.tipOutCents - calculatePooledTipsCents(tips);
}

export interface CurrencyAmount {
  currency: string;
  cents: number;
}
