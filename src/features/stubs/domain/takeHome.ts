import { sumBy } from '@/utils/collections';
import { roundCents } from '@/utils/money';

/** One stub with a net amount, beside the tips logged as taken home in its period. */
export interface DeductionSample {
  grossCents: number;
  netCents: number;
  tipsReceivedCents: number;
  takenHomeCents: number;
}

interface DeductionModel {
  /** The fraction of taxed pay that is withheld. */
  deductionRate: number;
  /** The fraction of the tips taken home that the stubs list for tax. */
  declaredTipRatio: number;
}

/** Returns undefined when `samples` have no gross to learn from. */
export function calculateDeductionModel(
  samples: readonly DeductionSample[],
): DeductionModel | undefined {
  const sumField = (name: keyof DeductionSample): number => sumBy(samples, (item) => item[name]);
  const grossCents = sumField('grossCents');
  if (grossCents === 0) return undefined;
  const tipsReceivedCents = sumField('tipsReceivedCents');
  const takenHomeCents = sumField('takenHomeCents');
  // A reimbursement can make the net larger than the gross.
  const deductedCents = Math.max(0, grossCents - tipsReceivedCents - sumField('netCents'));
  return {
    deductionRate: deductedCents / grossCents,
    declaredTipRatio: takenHomeCents > 0 ? Math.min(1, tipsReceivedCents / takenHomeCents) : 1,
  };
}

export function calculateTakeHomeCents(
  { deductionRate, declaredTipRatio }: DeductionModel,
  beforeTaxCents: number,
  takenHomeCents: number,
): number {
  const taxedCents = beforeTaxCents + declaredTipRatio * takenHomeCents;
  return Math.max(0, roundCents(beforeTaxCents - deductionRate * taxedCents));
}
