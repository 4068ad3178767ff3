import type { Earnings } from './pay.types';

export const NO_EARNINGS: Readonly<Earnings> = {
  shiftCount: 0,
  payItemCount: 0,
  workedMinutes: 0,
  wagesCents: 0,
  carriedWagesCents: 0,
  netTipsCents: 0,
  payoutTipsCents: 0,
  reimbursementCents: 0,
  hourlyBasisCents: 0,
};

function addEarnings(first: Earnings, second: Earnings): Earnings {
  return {
    shiftCount: first.shiftCount + second.shiftCount,
    payItemCount: first.payItemCount + second.payItemCount,
    workedMinutes: first.workedMinutes + second.workedMinutes,
    wagesCents: first.wagesCents + second.wagesCents,
    carriedWagesCents: first.carriedWagesCents + second.carriedWagesCents,
    netTipsCents: first.netTipsCents + second.netTipsCents,
    payoutTipsCents: first.payoutTipsCents + second.payoutTipsCents,
    reimbursementCents: first.reimbursementCents + second.reimbursementCents,
    hourlyBasisCents: first.hourlyBasisCents + second.hourlyBasisCents,
  };
}

export function sumEarnings(parts: readonly Earnings[]): Earnings {
  return parts.reduce(addEarnings, NO_EARNINGS);
}

export function calculateTotalCents({ wagesCents, netTipsCents }: Earnings): number {
  return wagesCents + netTipsCents;
}

/** Returns wages plus net tips per worked hour, unrounded, or undefined with no worked time. */
export function calculateRealHourlyCents(earnings: Earnings): number | undefined {
  if (earnings.workedMinutes === 0) return undefined;
  return (earnings.hourlyBasisCents * 60) / earnings.workedMinutes;
}

export function hasRecords({ shiftCount, payItemCount }: Earnings): boolean {
  return shiftCount + payItemCount > 0;
}
