import type { Differential } from '@/features/jobs/domain/terms.types';
import { SATURDAY, SUNDAY } from '@/features/regions/domain/ruleSetParts';
import { isInTimeWindow } from '@/features/regions/domain/timeWindow';
import { getEpochDayWeekday } from '@/utils/calendarDate';

import { findHolidayKind, type PayContext } from './payContext';
import { createHourlyEntry, type PayEntry } from './payEntry';
import type { Segment } from './segments';

interface DifferentialRates {
  nightCents: number;
  /** The larger of the weekend and holiday differentials. */
  dayCents: number;
  dayKind: 'weekendDifferential' | 'holidayDifferential';
}

interface DifferentialPay {
  entries: PayEntry[];
  /** Weekend and holiday pay of at least half the full rate (29 CFR 778.203). */
  premiumPayCents: number;
}

function hasDifferentials({ terms }: Segment): boolean {
  return Boolean(terms.nightDifferential ?? terms.weekendDifferential ?? terms.holidayDifferential);
}

function getRateCents(differential: Differential | undefined, segment: Segment): number {
  if (!differential || !isInTimeWindow(segment.minuteOfDay, differential)) return 0;
  return differential.kind === 'flat'
    ? differential.amountCents
    : (segment.wage.paidRateCents * differential.percent) / 100;
}

function getRates(context: PayContext, segment: Segment): DifferentialRates {
  const { terms } = segment;
  const weekday = getEpochDayWeekday(segment.calendarDay);
  const isWeekend = weekday === SATURDAY || weekday === SUNDAY;
  const isHoliday =
    findHolidayKind(context, segment.calendarDay, segment.minuteOfDay) === 'regular';
  const weekendCents = isWeekend ? getRateCents(terms.weekendDifferential, segment) : 0;
  const holidayCents = isHoliday ? getRateCents(terms.holidayDifferential, segment) : 0;
  return {
    nightCents: getRateCents(terms.nightDifferential, segment),
    dayCents: Math.max(weekendCents, holidayCents),
    dayKind: weekendCents > holidayCents ? 'weekendDifferential' : 'holidayDifferential',
  };
}

/** Returns what the job's differentials together add to an hour of `segment`. */
export function getDifferentialRateCents(context: PayContext, segment: Segment): number {
  if (!hasDifferentials(segment)) return 0;
  const { nightCents, dayCents } = getRates(context, segment);
  return nightCents + dayCents;
}

export function calculateDifferentialPay(
  context: PayContext,
  segments: Segment[],
): DifferentialPay {
  const pay: DifferentialPay = { entries: [], premiumPayCents: 0 };
  for (const segment of segments.filter(hasDifferentials)) {
    const { nightCents, dayCents, dayKind } = getRates(context, segment);
    if (nightCents > 0) {
      pay.entries.push(createHourlyEntry('nightDifferential', segment, nightCents));
    }
    if (dayCents > 0) {
      const entry = createHourlyEntry(dayKind, segment, dayCents);
      pay.entries.push(entry);
      if (dayCents >= segment.wage.fullRateCents / 2) pay.premiumPayCents += entry.exactCents;
    }
  }
  return pay;
}
