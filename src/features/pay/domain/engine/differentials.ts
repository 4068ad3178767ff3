import type { Differential } from '@/features/jobs/domain/terms.types';
import { SATURDAY, SUNDAY } from '@/features/regions/domain/ruleSetParts';
import { isInTimeWindow } from '@/features/regions/domain/timeWindow';
import { getEpochDayWeekday } from '@/utils/calendarDate';

import { createHourlyEntry, type PayEntry } from './payEntry';
import type { PayTerms } from './payTerms';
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

function getRateCents(differential: Differential | undefined, segment: Segment): number {
  if (!differential || !isInTimeWindow(segment.minuteOfDay, differential)) return 0;
  return differential.kind === 'flat'
    ? differential.amountCents
    : (segment.wage.fullRateCents * differential.percent) / 100;
}

function getRates({ holidays }: PayTerms, segment: Segment): DifferentialRates {
  const { settings } = segment;
  const weekday = getEpochDayWeekday(segment.calendarDay);
  const isWeekend = weekday === SATURDAY || weekday === SUNDAY;
  const isHoliday = holidays.has(segment.calendarDay);
  const weekendCents = isWeekend ? getRateCents(settings.weekendDifferential, segment) : 0;
  const holidayCents = isHoliday ? getRateCents(settings.holidayDifferential, segment) : 0;
  return {
    nightCents: getRateCents(settings.nightDifferential, segment),
    dayCents: Math.max(weekendCents, holidayCents),
    dayKind: weekendCents > holidayCents ? 'weekendDifferential' : 'holidayDifferential',
  };
}

/** Returns what the job's differentials together add to an hour of `segment`. */
export function getDifferentialRateCents(terms: PayTerms, segment: Segment): number {
  if (!terms.hasDifferentials) return 0;
  const { nightCents, dayCents } = getRates(terms, segment);
  return nightCents + dayCents;
}

export function calculateDifferentialPay(terms: PayTerms, segments: Segment[]): DifferentialPay {
  const pay: DifferentialPay = { entries: [], premiumPayCents: 0 };
  if (!terms.hasDifferentials) return pay;
  for (const segment of segments) {
    const { nightCents, dayCents, dayKind } = getRates(terms, segment);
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
