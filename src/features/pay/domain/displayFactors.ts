import { roundCents } from '@/utils/money';

import type { HourlyPayLine } from './pay.types';

type Factors = Pick<HourlyPayLine, 'rateCents' | 'multiplier'>;

const DIGIT_COUNTS = [4, 5, 6, 7, 8];
const CENT_DIGIT_COUNT = 2;
/** Few enough significant digits to drop floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 14;

function roundToDigits(value: number, digitCount: number, round: typeof Math.round): number {
  const scale = 10 ** digitCount;
  return round(Number((value * scale).toPrecision(SIGNIFICANT_DIGIT_COUNT))) / scale;
}

/**
 * Returns the rate and multiplier of `line` with the fewest decimals, from 4, that reproduce its
 * amount. An amount on an exact half cent needs a repeating decimal rounded up.
 */
export function getDisplayFactors(line: HourlyPayLine): Factors {
  const candidates = DIGIT_COUNTS.flatMap((digitCount) =>
    [Math.round, Math.ceil].map((round) => ({
      rateCents: roundToDigits(line.rateCents, digitCount - CENT_DIGIT_COUNT, round),
      multiplier: roundToDigits(line.multiplier, digitCount, round),
    })),
  );
  const reproducesAmount = ({ rateCents, multiplier }: Factors): boolean =>
    roundCents((line.minutes * rateCents * multiplier) / 60) === Math.abs(line.amountCents);
  return candidates.find(reproducesAmount) ?? line;
}
