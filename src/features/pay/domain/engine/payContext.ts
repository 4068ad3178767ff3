import { listHolidays } from '@/features/jobs/domain/holidays';
import type { Job } from '@/features/jobs/domain/job.types';
import { listDatedTerms } from '@/features/jobs/domain/terms';
import type { Terms } from '@/features/jobs/domain/terms.types';
import { listJobPremiums } from '@/features/regions/domain/premiums';
import type { Holiday } from '@/features/regions/domain/publicHolidays';
import type { Premium, RuleSet } from '@/features/regions/domain/ruleSet.types';
import { toEpochDay } from '@/utils/calendarDate';
import { MINUTES_PER_DAY } from '@/utils/localTime';

import { hasFixedWorkday } from '../inputRange';
import {
  type DayRange,
  getWorkweekDays,
  isDayInRange,
  type JobRules,
  resolveRuleSet,
} from '../workweekRange';
import { createWageLookup, type WageLookup } from './wages';

/** One workweek, with what it takes from its first day. */
export interface WeekRules extends DayRange {
  terms: Terms;
  ruleSet: RuleSet;
  premiums: Premium[];
}

/** A job, prepared for calculation. */
export interface PayContext extends JobRules {
  getWage: WageLookup;
  getWeekRules: (workday: number) => WeekRules;
  hasFixedWorkday: boolean;
  holidaysByDay: ReadonlyMap<number, Holiday>;
  /** The times of day at which pay can change under any terms, ascending. Midnight is 1440. */
  boundaryMinutes: number[];
}

function dependsOnDate({ reason, weekdays, effectiveFrom }: Premium): boolean {
  return Boolean(reason ?? weekdays ?? effectiveFrom);
}

function listBoundaryMinutes(terms: Terms, ruleSet: RuleSet): number[] {
  const { premiums, allowances = [], overtime } = ruleSet;
  const windows = [
    terms.nightDifferential,
    terms.weekendDifferential,
    terms.holidayDifferential,
    overtime.nightWorkday?.window,
    ...[...premiums, ...allowances].map(({ window }) => window),
  ];
  const minutes = windows
    .flatMap((window) => (window ? [window.startMinute, window.endMinute] : []))
    .concat(terms.workdayStartMinute ?? []);
  return minutes.length > 0 || premiums.some(dependsOnDate) ? [...minutes, MINUTES_PER_DAY] : [];
}

function listAllTerms(job: Job): Terms[] {
  return [job.terms[0], ...listDatedTerms(job).map(({ terms }) => terms)];
}

function createWeekRulesLookup(rules: JobRules): PayContext['getWeekRules'] {
  let latest: WeekRules | undefined;
  return (workday) => {
    if (latest && isDayInRange(workday, latest)) return latest;
    const { startDay, endDay, terms } = getWorkweekDays(rules, workday);
    const ruleSet = resolveRuleSet(rules, terms);
    latest = { startDay, endDay, terms, ruleSet, premiums: listJobPremiums(ruleSet, terms) };
    return latest;
  };
}

export function createPayContext(rules: JobRules): PayContext {
  const { job, ruleSet } = rules;
  const holidays = listHolidays(job);
  const boundaryMinutes = new Set([
    ...listAllTerms(job).flatMap((terms) =>
      listBoundaryMinutes(terms, resolveRuleSet(rules, terms)),
    ),
    ...holidays.map(({ startMinute }) => startMinute),
  ]);
  return {
    job,
    ruleSet,
    getWage: createWageLookup(job),
    getWeekRules: createWeekRulesLookup(rules),
    hasFixedWorkday: hasFixedWorkday(job),
    holidaysByDay: new Map(holidays.map((holiday) => [toEpochDay(holiday.date), holiday])),
    boundaryMinutes: [...boundaryMinutes].sort((first, second) => first - second),
  };
}

/** A minute with no clock time is outside a holiday that starts during the day. */
export function findHolidayKind(
  { holidaysByDay }: PayContext,
  calendarDay: number,
  minuteOfDay = 0,
): Holiday['kind'] | undefined {
  const holiday = holidaysByDay.get(calendarDay);
  return holiday && minuteOfDay >= holiday.startMinute ? holiday.kind : undefined;
}
