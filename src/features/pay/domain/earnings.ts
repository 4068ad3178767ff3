import type { Earnings } from './pay.types';

export function calculateTotalCents({ wagesCents, netTipsCents }: Earnings): number {
  return wagesCents + netTipsCents;
}

/** Returns wages plus net tips per worked hour, unrounded, or undefined with no worked time. */
export function calculateRealHourlyCents(earnings: Earnings): number | undefined {
  if (earnings.workedMinutes === 0) return undefined;
  return (calculateTotalCents(earnings) * 60) / earnings.workedMinutes;
}
