import type { CalendarDate } from '@/utils/calendarDate';

import type { OvertimeSettings } from './overtimeSettings.types';
import type { RuleSet, Threshold } from './ruleSet.types';

/** An absent threshold does not apply. */
export interface Thresholds {
  dailyMinutes?: number;
  /** Per `RuleSet.workweekDays`. */
  weeklyMinutes?: number;
  consecutiveMinutes?: number;
  /** `OvertimeRules.tier2` says which minutes it counts. */
  tier2Minutes?: number;
}

function resolveMinutes(
  threshold: Threshold | undefined,
  { options }: OvertimeSettings,
  date: CalendarDate,
): number | undefined {
  const hours = threshold?.findLast(
    ({ option, effectiveFrom }) =>
      (!option || options.includes(option)) && (!effectiveFrom || effectiveFrom <= date),
  )?.hours;
  return hours ? hours * 60 : undefined;
}

/** Returns the overtime thresholds of a workweek that starts on `date`. */
export function getThresholds(
  { overtime }: RuleSet,
  job: OvertimeSettings,
  date: CalendarDate,
): Thresholds {
  if (overtime.isContractual) {
    const { dailyMinutes, weeklyMinutes } = job.contractOvertime ?? {};
    return { dailyMinutes, weeklyMinutes };
  }
  return {
    dailyMinutes: resolveMinutes(overtime.daily, job, date),
    weeklyMinutes: resolveMinutes(overtime.weekly, job, date),
    consecutiveMinutes: resolveMinutes(overtime.consecutive, job, date),
    tier2Minutes: resolveMinutes(overtime.tier2?.threshold, job, date),
  };
}
