import type { Differential } from '@/features/jobs/domain/job.types';
import { getEpochDayWeekday } from '@/utils/calendarDate';

import { SATURDAY, SUNDAY } from '../rules/ruleSetParts';
import { isInTimeWindow } from '../timeWindow';
import { createHourlyEntry, type PayEntry } from './payEntry';
import type { PayTerms } from './payTerms';
import type { Segment } from './segments';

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

/** The night differential adds to the larger of the weekend and holiday differentials. */
export function calculateDifferentialPay(
  { job, holidays }: PayTerms,
  segments: readonly Segment[],
): DifferentialPay {
  const { nightDifferential, weekendDifferential, holidayDifferential } = job;
  const pay: DifferentialPay = { entries: [], premiumPayCents: 0 };
  if (!nightDifferential && !weekendDifferential && !holidayDifferential) return pay;

  for (const segment of segments) {
    const nightCents = getRateCents(nightDifferential, segment);
    if (nightCents > 0)
      pay.entries.push(createHourlyEntry('nightDifferential', segment, nightCents));

    const weekday = getEpochDayWeekday(segment.calendarDay);
    const isWeekend = weekday === SATURDAY || weekday === SUNDAY;
    const isHoliday = holidays.has(segment.calendarDay);
    const weekendCents = isWeekend ? getRateCents(weekendDifferential, segment) : 0;
    const holidayCents = isHoliday ? getRateCents(holidayDifferential, segment) : 0;
    if (weekendCents === 0 && holidayCents === 0) continue;

    const entry =
      weekendCents > holidayCents
        ? createHourlyEntry('weekendDifferential', segment, weekendCents)
        : createHourlyEntry('holidayDifferential', segment, holidayCents);
    pay.entries.push(entry);
    if (entry.rateCents >= segment.wage.fullRateCents / 2) pay.premiumPayCents += entry.exactCents;
  }
  return pay;
}
