import { groupBy, sumBy } from '@/utils/collections';
import { roundCents } from '@/utils/money';

import { type LineAmount, roundLineCents } from './lineTotals';

interface Supplement {
  percent: number;
  /** The sum of the rounded lines on which `percent` is paid. */
  baseCents: number;
  amountCents: number;
}

interface GrossParts {
  supplements: Supplement[];
  deductionLimitCents: number;
  grossCents: number;
}

function listSupplements(lineAmounts: readonly LineAmount[]): Supplement[] {
  const supplementedAmounts = lineAmounts.filter((amount) => amount.supplementPercent > 0);
  return [...groupBy(supplementedAmounts, (amount) => amount.supplementPercent)]
    .map(([percent, amounts]) => {
      const baseCents = sumBy(amounts, roundLineCents);
      return { percent, baseCents, amountCents: roundCents((baseCents * percent) / 100) };
    })
    .filter(({ amountCents }) => amountCents > 0);
}

/** `lineAmounts` must hold one sum per line. */
export function calculateGrossParts(lineAmounts: readonly LineAmount[]): GrossParts {
  const supplements = listSupplements(lineAmounts);
  const netCents =
    sumBy(lineAmounts, roundLineCents) + sumBy(supplements, ({ amountCents }) => amountCents);
  const grossCents = Math.max(0, netCents);
  return { supplements, deductionLimitCents: grossCents - netCents, grossCents };
}
