import {
  findLegalMinimum,
  findMinimumCoverage,
  listLegalMinimumDates,
} from '@/features/regions/domain/legalMinimum';
import type { CalendarDate } from '@/utils/calendarDate';

import type { Job } from './job.types';
import { findTypedMinimum } from './rates';
import { MAIN_ROLE_ID } from './roles';
import { getTerms, listDatedTerms } from './terms';

/** Both amounts are 0 where no minimum is known. */
export interface Minimum {
  minWageCents: number;
  /** The lowest lawful paid rate: the cash minimum where tips may count, else `minWageCents`. */
  minPaidRateCents: number;
  /** False when the law may have a figure for the date that neither the tables nor the user gave. */
  isConfirmed: boolean;
}

/** A minimum that the user typed before the tables became outdated is as stale as they are. */
function isMinimumConfirmed(job: Job, date: CalendarDate, roleId: string): boolean {
  const coverage = findMinimumCoverage(getTerms(job, date));
  const typed = findTypedMinimum(job, roleId, date);
  const isTyped = typed?.minWageCents !== undefined;
  if (!coverage || date < coverage.effectiveFrom) return isTyped;
  if (!coverage.outdatedFrom || date < coverage.outdatedFrom) return true;
  return (
    isTyped && typed.effectiveFrom !== undefined && typed.effectiveFrom >= coverage.outdatedFrom
  );
}

/** Returns the minimum of a role on `date`: the bundled one, combined with any that was typed. */
export function getMinimum(job: Job, date: CalendarDate, roleId = MAIN_ROLE_ID): Minimum {
  const legal = findLegalMinimum(getTerms(job, date), date);
  const typed = findTypedMinimum(job, roleId, date);
  const legalCents = legal?.minWageCents ?? 0;
  const typedCents = typed?.minWageCents ?? legalCents;
  const minWageCents = typed?.kind === 'reduced' ? typedCents : Math.max(typedCents, legalCents);
  const minCashWageCents =
    legal?.minCashWageCents === undefined
      ? minWageCents
      : (typed?.minCashWageCents ?? legal.minCashWageCents);
  return {
    minWageCents,
    minPaidRateCents: Math.min(minCashWageCents, minWageCents),
    isConfirmed: isMinimumConfirmed(job, date, roleId),
  };
}

/** Returns a copy of `job` that has `minimum` on every date, for a what-if calculation. */
export function overrideMinimum(job: Job, minimum: Omit<Minimum, 'isConfirmed'>): Job {
  const ruleSetIds = job.terms.flatMap(({ ruleSetId }) => ruleSetId ?? []);
  return {
    ...job,
    minimums: ruleSetIds.map((ruleSetId) => ({
      ruleSetId,
      kind: 'reduced',
      minWageCents: minimum.minWageCents,
      minCashWageCents: minimum.minPaidRateCents,
    })),
  };
}

/** Lists every date on which the amounts of `getMinimum` can change for `job`, oldest first. */
export function listMinimumDates(job: Job): CalendarDate[] {
  const changes = listDatedTerms(job);
  const dates = [
    ...[job.terms[0], ...changes.map(({ terms }) => terms)].flatMap(listLegalMinimumDates),
    ...[...changes, ...job.minimums].flatMap(({ effectiveFrom }) => effectiveFrom ?? []),
  ];
  return [...new Set(dates)].sort();
}
