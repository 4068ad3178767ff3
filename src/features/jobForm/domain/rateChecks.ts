import type { Job } from '@/features/jobs/domain/job.types';
import { getMinimum, listMinimumDates, type Minimum } from '@/features/jobs/domain/minimumWage';
import { findTypedMinimum, getPaidRateCents, getRate } from '@/features/jobs/domain/rates';
import { findRole, listRoles } from '@/features/jobs/domain/roles';
import { getTerms } from '@/features/jobs/domain/terms';
import { findLegalMinimum } from '@/features/regions/domain/legalMinimum';
import { addDays, type CalendarDate } from '@/utils/calendarDate';

import { addRows } from './historyEdits';
import type { JobDraft, MinimumDraft } from './jobDraft';
import { findRowInForce, type HistoryRow } from './jobHistory';

/** A rate of this many times the minimum, or the previous rate, probably lacks its decimal point. */
const IMPLAUSIBLE_RATE_MULTIPLE = 8;

/** One role's paid rate and minimum, from the first day of a new rate or from today. */
export interface RateCheck {
  roleId: string;
  date: CalendarDate;
  paidRateCents: number;
  minimum: Minimum;
}

function checkRate(job: Job, roleId: string, date: CalendarDate): RateCheck {
  const paidRateCents = getPaidRateCents(getRate(job, roleId, date));
  return { roleId, date, paidRateCents, minimum: getMinimum(job, date, roleId) };
}

/**
 * Lists the rates that are below the minimum on `date`, lowest first. It leaves out those that
 * `savedJob` has too, so that the user is asked about a rate only once.
 */
export function listLowRates(job: Job, date: CalendarDate, savedJob?: Job): RateCheck[] {
  function isAlreadySaved(check: RateCheck): boolean {
    if (!savedJob || !findRole(savedJob, check.roleId)) return false;
    return JSON.stringify(check) === JSON.stringify(checkRate(savedJob, check.roleId, date));
  }
  return listRoles(job)
    .map(({ id }) => checkRate(job, id, date))
    .filter(
      (check) => check.paidRateCents < check.minimum.minPaidRateCents && !isAlreadySaved(check),
    )
    .sort((first, second) => first.paidRateCents - second.paidRateCents);
}

/** Returns `job` with a reduced minimum for each of `lowRates`, from the first day of that rate. */
export function applyLowerMinimum(
  job: Job,
  lowRates: readonly RateCheck[],
  amounts: Omit<MinimumDraft, 'kind'>,
): Job {
  const rows = lowRates.map(({ roleId, date }): HistoryRow => {
    const rate = getRate(job, roleId, date);
    // It must not start before a typed minimum that it replaces.
    const startDates = [
      findRowInForce(job, { kind: 'rate', roleId, rate }, date),
      findTypedMinimum(job, roleId, date),
    ].flatMap((row) => row?.effectiveFrom ?? []);
    // Nor may it raise the minimum of dates on which the bundled one was lower still.
    const raiseDate = listMinimumDates(job).findLast(
      (changeDate) =>
        changeDate <= date &&
        getMinimum(job, addDays(changeDate, -1), roleId).minWageCents < (amounts.minWageCents ?? 0),
    );
    const { ruleSetId } = getTerms(job, date);
    return {
      kind: 'minimum',
      minimum: { ...amounts, kind: 'reduced', ruleSetId, roleId },
      effectiveFrom: startDates
        .concat(raiseDate ?? [])
        .sort()
        .at(-1),
    };
  });
  return addRows(job, rows);
}

/** Returns a new or changed hourly rate of `draft` that is probably mistyped, such as 213 for 2.13. */
export function findImplausibleRateCents(
  draft: JobDraft,
  date: CalendarDate,
  savedJob?: Job,
): number | undefined {
  const minWageCents = findLegalMinimum(draft.terms, date)?.minWageCents ?? 0;
  const hasSameCurrency = savedJob?.currency === draft.details.currency;
  return draft.roles
    .filter((role) => !role.archived)
    .find(({ id, rate }) => {
      const savedCents = hasSameCurrency ? getRate(savedJob, id, date).baseRateCents : 0;
      const referenceCents = Math.max(minWageCents, savedCents);
      return referenceCents > 0 && rate.baseRateCents >= referenceCents * IMPLAUSIBLE_RATE_MULTIPLE;
    })?.rate.baseRateCents;
}
