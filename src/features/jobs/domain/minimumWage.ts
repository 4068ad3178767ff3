import type { MinimumStatus, MinimumWage, RuleSet } from '@/features/regions/domain/ruleSet.types';
import type { CalendarDate } from '@/utils/calendarDate';

import type { Job, Rate } from './job.types';
import { getPaySettings } from './paySettings';

export interface Minimum {
  minWageCents: number;
  /** The lowest lawful paid rate: the cash minimum where tips may count, else `minWageCents`. */
  minPaidRateCents: number;
  /** True when the state has no figure for the date and the user has given none. */
  isFederalFallback: boolean;
}

type MinimumOverride = Pick<Rate, 'effectiveFrom' | 'minWageCents' | 'minCashWageCents'>;

function findFigure(
  ruleSet: RuleSet,
  isTipped: boolean,
  date: CalendarDate,
): MinimumWage | undefined {
  const isInForce = (figure: MinimumWage): boolean => figure.effectiveFrom <= date;
  const figures = (isTipped && ruleSet.tippedMinimums) || ruleSet.minimums;
  return figures.findLast(isInForce) ?? ruleSet.federalMinimums?.findLast(isInForce);
}

/**
 * Returns the minimum on `date`, or undefined when none is known. An override below the figure on
 * its own `effectiveFrom` is a youth rate and replaces the figure. Any other is a city rate, which
 * a later, higher figure overtakes.
 */
export function getMinimum(
  ruleSet: RuleSet,
  job: Pick<Job, 'tipped' | 'earlierSettings'>,
  date: CalendarDate,
  override?: MinimumOverride,
): Minimum | undefined {
  const { tipped } = getPaySettings(job, date);
  const figure = findFigure(ruleSet, tipped, date);
  let minWageCents = figure?.minWageCents;
  if (override?.minWageCents !== undefined) {
    const initialCents = findFigure(ruleSet, tipped, override.effectiveFrom)?.minWageCents ?? 0;
    const isYouthRate = override.minWageCents < initialCents;
    minWageCents = isYouthRate
      ? override.minWageCents
      : Math.max(override.minWageCents, minWageCents ?? 0);
  }
  if (minWageCents === undefined) return undefined;

  const minCashWageCents =
    tipped && figure?.minCashWageCents !== undefined
      ? (override?.minCashWageCents ?? figure.minCashWageCents)
      : minWageCents;
  const hasOwnFigure = ruleSet.minimums.some(({ effectiveFrom }) => effectiveFrom <= date);
  return {
    minWageCents,
    minPaidRateCents: Math.min(minCashWageCents, minWageCents),
    isFederalFallback: !hasOwnFigure && override?.minWageCents === undefined,
  };
}

export function getMinimumStatus(minimum: Minimum | undefined): MinimumStatus {
  if (!minimum) return 'unknown';
  return minimum.isFederalFallback ? 'federalFallback' : 'known';
}
