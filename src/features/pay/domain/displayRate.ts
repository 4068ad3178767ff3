import { roundMoney } from '@/utils/money';

import type { HourlyPayLine } from './pay.types';

/** Decimals of a cent. */
const DIGIT_COUNTS = [2, 3, 4, 5, 6];
/** Few enough significant digits to drop floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 14;

function roundToDigits(value: number, digitCount: number, round: typeof Math.round): number {
  const scale = 10 ** digitCount;
  return round(Number((value * scale).toPrecision(SIGNIFICANT_DIGIT_COUNT))) / scale;
}

/**
 * Returns the rate of `line` with the fewest decimals, from 4, that reproduce its amount. An amount
 * on an exact half cent needs a repeating decimal rounded up.
 */
export function getDisplayRateCents(line: HourlyPayLine, currency: string): number {
  const candidates = DIGIT_COUNTS.flatMap((digitCount) =>
    [Math.round, Math.ceil].map((round) => roundToDigits(line.rateCents, digitCount, round)),
  );
  const reproducesAmount = (rateCents: number): boolean =>
    roundMoney((line.minutes * rateCents) / 60, currency) === line.amountCents;
  return candidates.find(reproducesAmount) ?? line.rateCents;
}
