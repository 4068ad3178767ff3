import {
  type CombinedPremium,
  combinePremiums,
  type PremiumContext,
} from '@/features/regions/domain/premiums';
import { getEpochDayWeekday } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';

import type { PayTerms } from './payTerms';
import { type Segment, segmentShift, sumMinutes } from './segments';

/** Returns the calendar day with most of the worked minutes of the shift. The first wins a tie. */
function findMajorityDay(terms: PayTerms, { shift, calendarDay }: Segment): number {
  const { segments } = segmentShift(terms, shift);
  let majority = { day: calendarDay, minutes: 0 };
  for (const [day, daySegments] of groupBy(segments, (segment) => segment.calendarDay)) {
    const minutes = sumMinutes(daySegments);
    if (minutes > majority.minutes) majority = { day, minutes };
  }
  return majority.day;
}

export function getPremiumContext(terms: PayTerms, segment: Segment): PremiumContext {
  const epochDay = terms.ruleSet.usesMajorityDate
    ? findMajorityDay(terms, segment)
    : segment.calendarDay;
  return {
    tier: segment.mark.tier,
    epochDay,
    weekday: getEpochDayWeekday(epochDay),
    minuteOfDay: segment.minuteOfDay,
    isHoliday: terms.holidays.has(epochDay),
    isSpecialHoliday: terms.specialHolidays.has(epochDay),
    isRestDay: segment.shift.isRestDay,
  };
}

export function getSegmentPremium(terms: PayTerms, segment: Segment): CombinedPremium {
  return (
    terms.premiumByTier?.[segment.mark.tier] ??
    combinePremiums(terms.premiums, getPremiumContext(terms, segment))
  );
}
