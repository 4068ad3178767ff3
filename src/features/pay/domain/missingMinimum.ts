import type { Job, TypedMinimum } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import { compareEffectiveDates, type DateRange } from '@/utils/calendarDate';

/** Returns `job` with `minWageCents` as its local minimum from the start of `range`. */
export function setMissingMinimum(job: Job, range: DateRange, minWageCents: number): Job {
  const { ruleSetId } = getTerms(job, range.start);
  const minimum: TypedMinimum = {
    effectiveFrom: range.start,
    ruleSetId,
    kind: 'local',
    minWageCents,
  };
  return { ...job, minimums: [...job.minimums, minimum].sort(compareEffectiveDates) };
}
