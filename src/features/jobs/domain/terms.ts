import { jobOptionSchema } from '@/features/regions/domain/overtimeSettings.types';
import type { RuleSet } from '@/features/regions/domain/ruleSet.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import type { CalendarDate, DateRange } from '@/utils/calendarDate';
import { memoizeByIdentity } from '@/utils/memoize';

import type { Job } from './job.types';
import { type TermChange, type Terms, termsSchema } from './terms.types';

type JobTerms = Pick<Job, 'terms'>;

/** The whole of a job's terms from the date of one change. */
interface DatedTerms {
  effectiveFrom: CalendarDate;
  terms: Terms;
}

function applyTermChange(terms: Terms, change: TermChange): Terms {
  const { optionChanges = {}, removedTerms = [] } = change;
  const changedEntries = Object.entries(change).filter(([, value]) => value !== undefined);
  const removedEntries = removedTerms.map((name) => [name, undefined]);
  // Parsing drops the fields of `change` that are not terms.
  return termsSchema.parse({
    ...terms,
    ...Object.fromEntries([...changedEntries, ...removedEntries]),
    options: jobOptionSchema.options.filter(
      (option) => optionChanges[option] ?? terms.options.includes(option),
    ),
  });
}

const resolveChanges = memoizeByIdentity(([firstTerms, ...changes]: Job['terms']): DatedTerms[] => {
  let terms = firstTerms;
  return changes.map((change) => {
    terms = applyTermChange(terms, change);
    return { effectiveFrom: change.effectiveFrom, terms };
  });
});

/** Lists the terms after each change, oldest first. It is empty for a job that never changed. */
export function listDatedTerms(job: JobTerms): readonly DatedTerms[] {
  return resolveChanges(job.terms);
}

/** Returns the terms in force on `date`. The result keeps its identity between two changes. */
export function getTerms(job: JobTerms, date: CalendarDate): Terms {
  return (
    listDatedTerms(job).findLast(({ effectiveFrom }) => effectiveFrom <= date)?.terms ??
    job.terms[0]
  );
}

export function getJobRuleSet(job: JobTerms, date: CalendarDate): RuleSet {
  return getRuleSet(getTerms(job, date).ruleSetId);
}

/** Lists the terms that are in force on any date of `range`, oldest first. */
export function listTerms(job: JobTerms, range: DateRange): Terms[] {
  const laterTerms = listDatedTerms(job)
    .filter(({ effectiveFrom }) => effectiveFrom > range.start && effectiveFrom <= range.end)
    .map(({ terms }) => terms);
  return [getTerms(job, range.start), ...laterTerms];
}

export function hasRounding(job: JobTerms, range: DateRange): boolean {
  return listTerms(job, range).some(({ roundingMinutes }) => roundingMinutes > 0);
}

/** Returns a copy of `job` with `overrides` in force on every date. */
export function overrideTerms(job: Job, overrides: Partial<Omit<Terms, 'options'>>): Job {
  const [firstTerms, ...changes] = job.terms;
  return {
    ...job,
    terms: [
      { ...firstTerms, ...overrides },
      ...changes.map((change) => ({ ...change, ...overrides })),
    ],
  };
}
