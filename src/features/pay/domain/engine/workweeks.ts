import type { PayItem } from '@/features/payItems/domain/payItem.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { toEpochDay } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';

import { MAX_WORKDAY_DISTANCE_DAYS } from '../inputRange';
import { calculatePayoutShares, type PayoutShares } from '../tipPayouts';
import { type DayRange, isDayInRange } from '../workweekRange';
import type { PayContext, WeekRules } from './payContext';
import { compareWorkdays, listSegments, type Segment, type WorkedShift } from './segments';
import { segmentShift } from './segmentShift';

/** The unit of calculation: 7 workdays, or 14 under the 8/80 rule. */
export interface Workweek {
  rules: WeekRules;
  /** The shifts whose first worked minute is in the week. */
  shifts: WorkedShift[];
  /** The shifts of each start day that can have minutes in the week. */
  nearbyShifts: WorkedShift[];
  /** The worked time in the week, in time order and with no overtime marked. */
  segments: Segment[];
  /** The `segments` of the week before. */
  previousSegments: Segment[];
  /** Those that are dated in the week. */
  payItems: PayItem[];
  payoutShares: PayoutShares;
}

/**
 * Yields every workweek that overlaps `days`, oldest first. The chronological `shifts` are segmented
 * as they are reached, so a long history is never in memory all at once.
 */
export function* generateWorkweeks(
  context: PayContext,
  shifts: readonly Shift[],
  payItems: readonly PayItem[],
  days: DayRange,
): Generator<Workweek> {
  const marginDays = context.hasFixedWorkday ? MAX_WORKDAY_DISTANCE_DAYS : 0;
  const payoutShares = calculatePayoutShares(context.job, shifts, payItems);
  const payItemsByWeek = groupBy(
    payItems,
    (item) => context.getWeekRules(toEpochDay(item.date)).startDay,
  );
  let shiftIndex = 0;
  const readShift = (): WorkedShift | undefined => {
    const shift = shifts[shiftIndex++];
    return shift && segmentShift(context, shift);
  };

  let nextShift = readShift();
  let nearbyShifts: WorkedShift[] = [];
  let previousSegments: Segment[] = [];
  let day = days.startDay;
  while (day <= days.endDay) {
    const rules = context.getWeekRules(day);
    nearbyShifts = nearbyShifts.filter((shift) => shift.startDay >= rules.startDay - marginDays);
    while (nextShift && nextShift.startDay <= rules.endDay + marginDays) {
      nearbyShifts.push(nextShift);
      nextShift = readShift();
    }
    const isInWeek = ({ workday }: Segment | WorkedShift): boolean => isDayInRange(workday, rules);
    const segments = listSegments(nearbyShifts).filter(isInWeek);
    if (context.hasFixedWorkday) segments.sort(compareWorkdays);
    yield {
      rules,
      shifts: nearbyShifts.filter(isInWeek),
      nearbyShifts,
      segments,
      previousSegments,
      payItems: payItemsByWeek.get(rules.startDay) ?? [],
      payoutShares,
    };
    previousSegments = segments;
    day = rules.endDay + 1;
  }
}
