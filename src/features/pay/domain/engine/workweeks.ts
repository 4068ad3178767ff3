import type { Shift } from '@/features/shifts/domain/shift.types';
import {
  type CalendarDate,
  type DateRange,
  fromEpochDay,
  getEpochDayWeekday,
  toEpochDay,
} from '@/utils/calendarDate';

import type { PayTerms } from './payTerms';
import { type Segment, segmentShift, type WorkedShift } from './segments';

type WorkweekSettings = Pick<PayTerms, 'job' | 'ruleSet'>;

/** The unit of calculation: 7 workdays, or 14 under the 8/80 rule. */
export interface Workweek {
  startDate: CalendarDate;
  startDay: number;
  /** Inclusive. */
  endDay: number;
  /** The shifts whose first worked minute is in the week. */
  shifts: WorkedShift[];
  /** The worked time in the week, in time order and with no overtime marked. */
  segments: Segment[];
  /** The `segments` of the adjacent weeks, for rules that look across a week's boundary. */
  previousSegments: Segment[];
  nextSegments: Segment[];
}

export function getWorkweekStartDay({ job, ruleSet }: WorkweekSettings, workday: number): number {
  const dayCount = ruleSet.workweekDays;
  const anchorDay =
    dayCount === 7 ? job.workweekStartDay - getEpochDayWeekday(0) : toEpochDay(job.periodAnchor);
  return anchorDay + Math.floor((workday - anchorDay) / dayCount) * dayCount;
}

/** Returns the start days of all shifts that can change the pay of the workdays in `range`. */
export function getInputRange(settings: WorkweekSettings, range: DateRange): DateRange {
  const { overtime, workweekDays } = settings.ruleSet;
  const lookbackDays = overtime.rollingWorkday || overtime.consecutive ? workweekDays : 0;
  const firstDay = getWorkweekStartDay(settings, toEpochDay(range.start)) - lookbackDays;
  const lastDay = getWorkweekStartDay(settings, toEpochDay(range.end)) + workweekDays - 1;
  // A fixed workday can put a shift's minutes from 1 day before its start day to 2 days after it.
  return { start: fromEpochDay(firstDay - 2), end: fromEpochDay(lastDay + 1) };
}

/** Groups chronological `shifts` into the workweeks that they touch, oldest first. */
export function listWorkweeks(terms: PayTerms, shifts: readonly Shift[]): Workweek[] {
  const dayCount = terms.ruleSet.workweekDays;
  const weeksByStartDay = new Map<number, Workweek>();
  let latestWeek: Workweek | undefined;

  function getWeek(workday: number): Workweek {
    if (latestWeek && workday >= latestWeek.startDay && workday <= latestWeek.endDay) {
      return latestWeek;
    }
    const startDay = getWorkweekStartDay(terms, workday);
    latestWeek = weeksByStartDay.get(startDay) ?? {
      startDate: fromEpochDay(startDay),
      startDay,
      endDay: startDay + dayCount - 1,
      shifts: [],
      segments: [],
      previousSegments: [],
      nextSegments: [],
    };
    weeksByStartDay.set(startDay, latestWeek);
    return latestWeek;
  }

  for (const shift of shifts) {
    const workedShift = segmentShift(terms, shift);
    getWeek(workedShift.workday).shifts.push(workedShift);
    for (const segment of workedShift.segments) getWeek(segment.workday).segments.push(segment);
  }
  for (const week of weeksByStartDay.values()) {
    week.previousSegments = weeksByStartDay.get(week.startDay - dayCount)?.segments ?? [];
    week.nextSegments = weeksByStartDay.get(week.startDay + dayCount)?.segments ?? [];
  }
  return [...weeksByStartDay.values()].sort((first, second) => first.startDay - second.startDay);
}
