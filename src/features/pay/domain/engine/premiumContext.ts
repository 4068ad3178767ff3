import type { PremiumContext } from '@/features/regions/domain/premiums';
import type { RuleSet } from '@/features/regions/domain/ruleSet.types';
import { getEpochDayWeekday } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';

import { findHolidayKind, type PayContext } from './payContext';
import { type Segment, sumMinutes } from './segments';
import { segmentShift } from './segmentShift';

/** Returns the calendar day with most of the worked minutes of the shift. The first wins a tie. */
function findMajorityDay(context: PayContext, { shift, calendarDay }: Segment): number {
  const { segments } = segmentShift(context, shift);
  let majority = { day: calendarDay, minutes: 0 };
  for (const [day, daySegments] of groupBy(segments, (segment) => segment.calendarDay)) {
    const minutes = sumMinutes(daySegments);
    if (minutes > majority.minutes) majority = { day, minutes };
  }
  return majority.day;
}

export function getPremiumContext(
  context: PayContext,
  ruleSet: RuleSet,
  segment: Segment,
): PremiumContext {
  const epochDay = ruleSet.usesMajorityDate
    ? findMajorityDay(context, segment)
    : segment.calendarDay;
  const holidayKind = findHolidayKind(context, epochDay, segment.minuteOfDay);
  return {
    tier: segment.mark.tier,
    epochDay,
    weekday: getEpochDayWeekday(epochDay),
    minuteOfDay: segment.minuteOfDay,
    isHoliday: holidayKind === 'regular',
    isSpecialHoliday: holidayKind === 'special',
    isRestDay: segment.shift.isRestDay,
  };
}
