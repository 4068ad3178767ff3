import { listDatedTerms } from '@/features/jobs/domain/terms';
import type { Terms } from '@/features/jobs/domain/terms.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { type DateRange, fromEpochDay, getEpochDayWeekday, toEpochDay } from '@/utils/calendarDate';

import type { PayTerms } from './payTerms';
import { compareWorkdays, type Segment, segmentShift, type WorkedShift } from './segments';

/** How far from a shift's start day a fixed workday can put its minutes. */
export const MAX_WORKDAY_DISTANCE_DAYS = 2;

type WorkweekSettings = Pick<PayTerms, 'job' | 'ruleSet'>;

/** The unit of calculation: 7 workdays, or 14 under the 8/80 rule. */
export interface Workweek {
  startDay: number;
  /** Inclusive. */
  endDay: number;
  /** The shifts whose first worked minute is in the week. */
  shifts: WorkedShift[];
  /** The worked time in the week, in time order and with no overtime marked. */
  segments: Segment[];
  /** All the worked time of each start day that can have minutes in the week. */
  nearbySegments: Segment[];
  /** The `segments` of the week before. */
  previousSegments: Segment[];
}

/** A changed workweek takes effect on its first start day from the date of the change. */
export function getWorkweekStartDay({ job, ruleSet }: WorkweekSettings, workday: number): number {
  const dayCount = ruleSet.workweekDays;
  const getStartDay = ({ workweekStartDay, paySchedule }: Terms): number => {
    const anchorDay =
      dayCount === 7
        ? workweekStartDay - getEpochDayWeekday(0)
        : toEpochDay(paySchedule.periodAnchor);
    return anchorDay + Math.floor((workday - anchorDay) / dayCount) * dayCount;
  };
  const change = listDatedTerms(job).findLast(
    ({ effectiveFrom, terms }) => getStartDay(terms) >= toEpochDay(effectiveFrom),
  );
  return getStartDay(change?.terms ?? job.terms[0]);
}

/** The last workweek before a change ends early, on the day before the next one starts. */
export function getWorkweekEndDay(settings: WorkweekSettings, workday: number): number {
  const startDay = getWorkweekStartDay(settings, workday);
  let endDay = startDay + settings.ruleSet.workweekDays - 1;
  while (getWorkweekStartDay(settings, endDay) > startDay) endDay -= 1;
  return endDay;
}

/** Returns the start days of all shifts that can change the pay of the workdays in `range`. */
export function getInputRange(settings: WorkweekSettings, range: DateRange): DateRange {
  const { overtime, workweekDays } = settings.ruleSet;
  const lookbackDays = overtime.rollingWorkday || overtime.consecutive ? workweekDays : 0;
  const firstDay = getWorkweekStartDay(settings, toEpochDay(range.start)) - lookbackDays;
  const lastDay = getWorkweekEndDay(settings, toEpochDay(range.end));
  return {
    start: fromEpochDay(firstDay - MAX_WORKDAY_DISTANCE_DAYS),
    end: fromEpochDay(lastDay + MAX_WORKDAY_DISTANCE_DAYS),
  };
}

function createWorkweek(
  terms: PayTerms,
  { startDay, endDay }: Pick<Workweek, 'startDay' | 'endDay'>,
  nearbyShifts: WorkedShift[],
  previousSegments: Segment[],
): Workweek {
  const nearbySegments: Segment[] = [];
  nearbyShifts.forEach(({ segments }) => nearbySegments.push(...segments));

  const hasFixedWorkday = terms.overtimeTerms.workdayStartMinute !== undefined;
  const isInWeek = ({ workday }: Segment | WorkedShift): boolean =>
    workday >= startDay && workday <= endDay;
  return {
    startDay,
    endDay,
    shifts: hasFixedWorkday ? nearbyShifts.filter(isInWeek) : nearbyShifts,
    segments: hasFixedWorkday
      ? nearbySegments.filter(isInWeek).sort(compareWorkdays)
      : nearbySegments,
    nearbySegments,
    previousSegments,
  };
}

/**
 * Yields the workweeks that chronological `shifts` touch, oldest first. Shifts are segmented
 * as they are reached, so a long history is never in memory all at once.
 */
export function* generateWorkweeks(terms: PayTerms, shifts: readonly Shift[]): Generator<Workweek> {
  const marginDays =
    terms.overtimeTerms.workdayStartMinute === undefined ? 0 : MAX_WORKDAY_DISTANCE_DAYS;
  let nearbyShifts: WorkedShift[] = [];
  let previousSegments: Segment[] = [];
  let shiftIndex = 0;
  const readShift = (): WorkedShift | undefined => {
    const shift = shifts[shiftIndex++];
    return shift && segmentShift(terms, shift);
  };

  let nextShift = readShift();
  let startDay = getWorkweekStartDay(terms, (nextShift?.startDay ?? 0) - marginDays);
  while (nextShift || nearbyShifts.length > 0) {
    const endDay = getWorkweekEndDay(terms, startDay);
    while (nextShift && nextShift.startDay <= endDay + marginDays) {
      nearbyShifts.push(nextShift);
      nextShift = readShift();
    }
    const week = createWorkweek(terms, { startDay, endDay }, nearbyShifts, previousSegments);
    if (week.shifts.length > 0 || week.segments.length > 0) yield week;
    previousSegments = week.segments;
    startDay = endDay + 1;
    nearbyShifts = nearbyShifts.filter((shift) => shift.startDay >= startDay - marginDays);
  }
}
