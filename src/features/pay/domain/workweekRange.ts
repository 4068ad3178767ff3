import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms, listDatedTerms } from '@/features/jobs/domain/terms';
import type { Terms } from '@/features/jobs/domain/terms.types';
import type { RuleSet } from '@/features/regions/domain/ruleSet.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import {
  type CalendarDate,
  type DateRange,
  fromEpochDay,
  getEpochDayWeekday,
  toEpochDay,
} from '@/utils/calendarDate';

import type { PayInputs } from './pay.types';

export type JobRules = Pick<PayInputs, 'job' | 'ruleSet'>;

/** A `DateRange` in days since the epoch, in which the engine counts. */
export interface DayRange {
  startDay: number;
  endDay: number;
}

export function toDayRange({ start, end }: DateRange): DayRange {
  return { startDay: toEpochDay(start), endDay: toEpochDay(end) };
}

export function toDateRange({ startDay, endDay }: DayRange): DateRange {
  return { start: fromEpochDay(startDay), end: fromEpochDay(endDay) };
}

export function isDayInRange(day: number, { startDay, endDay }: DayRange): boolean {
  return day >= startDay && day <= endDay;
}

export function resolveRuleSet({ ruleSet }: JobRules, terms: Terms): RuleSet {
  return ruleSet ?? getRuleSet(terms.ruleSetId);
}

/** A changed workweek takes effect on its first start day from the date of the change. */
function getWorkweekStartDay(rules: JobRules, workday: number): number {
  const getStartDay = (terms: Terms): number => {
    const dayCount = resolveRuleSet(rules, terms).workweekDays;
    const anchorDay =
      dayCount === 7
        ? terms.workweekStartDay - getEpochDayWeekday(0)
        : toEpochDay(terms.paySchedule.periodAnchor);
    return anchorDay + Math.floor((workday - anchorDay) / dayCount) * dayCount;
  };
  const change = listDatedTerms(rules.job).findLast(
    ({ effectiveFrom, terms }) => getStartDay(terms) >= toEpochDay(effectiveFrom),
  );
  return getStartDay(change?.terms ?? rules.job.terms[0]);
}

/** Returns the workweek of `workday` and the terms of its first day. One before a change ends early. */
export function getWorkweekDays(rules: JobRules, workday: number): DayRange & { terms: Terms } {
  const startDay = getWorkweekStartDay(rules, workday);
  const terms = getTerms(rules.job, fromEpochDay(startDay));
  let endDay = Math.max(workday, startDay + resolveRuleSet(rules, terms).workweekDays - 1);
  while (getWorkweekStartDay(rules, endDay) > startDay) endDay -= 1;
  return { startDay, endDay, terms };
}

export function getWorkweekRange(job: Job, date: CalendarDate): DateRange {
  return toDateRange(getWorkweekDays({ job }, toEpochDay(date)));
}
