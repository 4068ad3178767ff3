import type { MinimumStatus, MinimumWage, RuleSet } from '@/features/regions/domain/ruleSet.types';
import type { CalendarDate } from '@/utils/calendarDate';

import type { Job } from './job.types';
import { findTypedMinimum } from './rates';
import { getTerms } from './terms';

export interface Minimum {
  minWageCents: number;
  /** The lowest lawful paid rate: the cash minimum where tips may count, else `minWageCents`. */
  minPaidRateCents: number;
  /** True when the state has no figure for the date and the user has given none. */
  isFederalFallback: boolean;
}

function findFigure(
  ruleSet: RuleSet,
  isTipped: boolean,
  date: CalendarDate,
): MinimumWage | undefined {
  const isInForce = (figure: MinimumWage): boolean => figure.effectiveFrom <= date;
  const figures = (isTipped && ruleSet.tippedMinimums) || ruleSet.minimums;
  return figures.findLast(isInForce) ?? ruleSet.federalMinimums?.findLast(isInForce);
}

/** Returns the minimum of a role on `date`, or undefined when none is known. */
export function getMinimum(
  ruleSet: RuleSet,
  job: Job,
  date: CalendarDate,
  roleId: string,
): Minimum | undefined {
  const override = findTypedMinimum(job, roleId, date);
  const { tipped } = getTerms(job, date);
  const figure = findFigure(ruleSet, tipped, date);
  let minWageCents = figure?.minWageCents;
  if (override?.minWageCents !== undefined) {
    minWageCents =
      override.kind === 'reduced'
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
