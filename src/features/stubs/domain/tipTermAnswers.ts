import type { Job } from '@/features/jobs/domain/job.types';
import type { TermChange, Terms } from '@/features/jobs/domain/terms.types';
import type { DateRange } from '@/utils/calendarDate';

import type { TipTermName } from './periodTips';

/** The user's answer to a question that `period` raised. */
export interface TipTermAnswer {
  period: DateRange;
  name: TipTermName;
  value: Terms[TipTermName];
}

/** Returns a copy of `job` with `change`, merged into any change of the same date. */
export function addTermChange(job: Job, change: TermChange): Job {
  const [firstTerms, ...changes] = job.terms;
  const { effectiveFrom } = change;
  const sameDayChange = changes.find((row) => row.effectiveFrom === effectiveFrom);
  const removedTerms = sameDayChange?.removedTerms?.filter((name) => !(name in change));
  return {
    ...job,
    terms: [
      firstTerms,
      ...changes.filter((row) => row.effectiveFrom < effectiveFrom),
      { ...sameDayChange, ...change, removedTerms },
      ...changes.filter((row) => row.effectiveFrom > effectiveFrom),
    ],
  };
}

/**
 * Fills the term on all the dates around `period` that lack it. With `hasEarlierStub`, the job's
 * first answer starts with `period` instead, so that it changes no earlier verdict.
 */
export function applyTipTermAnswer(
  job: Job,
  { period, name, value }: TipTermAnswer,
  hasEarlierStub: boolean,
): Job {
  const [firstTerms, ...changes] = job.terms;
  const removal = changes.findLast(
    ({ effectiveFrom, removedTerms }) =>
      effectiveFrom <= period.end && removedTerms?.includes(name),
  );
  if (removal) return addTermChange(job, { effectiveFrom: removal.effectiveFrom, [name]: value });
  if (hasEarlierStub && changes.every((change) => change[name] === undefined)) {
    return addTermChange(job, { effectiveFrom: period.start, [name]: value });
  }
  return { ...job, terms: [{ ...firstTerms, [name]: value }, ...changes] };
}
