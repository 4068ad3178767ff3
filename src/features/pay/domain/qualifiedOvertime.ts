import type { DateRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { roundCents } from '@/utils/money';

import { WEEKLY } from './engine/overtime';
import { markMinutesAfter } from './engine/overtimeMarks';
import { sumOvertimeMinutes, UNMARKED } from './engine/segments';
import { clipWeek, type WeekPay } from './engine/weekPay';
import { toDayRange } from './workweekRange';

const FEDERAL_THRESHOLD = { mark: WEEKLY, thresholdMinutes: 40 * 60 };
const FEDERAL_PREMIUM_MULTIPLIER = 0.5;

/** The overtime that federal law requires, whose premium is deductible from 2025 to 2028. */
export interface QualifiedOvertime {
  minutes: number;
  premiumCents: number;
}

/** Marks the minutes past 40 hours instead. The 8/80 rule is itself federal, so its marks stay. */
function markFederalOvertime(week: WeekPay): WeekPay {
  if (week.rules.ruleSet.workweekDays === 14) return week;
  const segments = week.segments.map((segment) => ({ ...segment, mark: UNMARKED }));
  return { ...week, segments: markMinutesAfter(segments, FEDERAL_THRESHOLD) };
}

/** Totals the workdays of `range` in those of the whole `weeks` that are under US rules. */
export function calculateQualifiedOvertime(
  weeks: readonly WeekPay[],
  range: DateRange,
): QualifiedOvertime {
  const days = toDayRange(range);
  const clippedWeeks = weeks
    .filter((week) => week.rules.ruleSet.usesRegularRate)
    .map((week) => clipWeek(markFederalOvertime(week), days));
  const getMinutes = (week: WeekPay): number => sumOvertimeMinutes(week.segments);
  const baseCents = sumBy(clippedWeeks, (week) => (getMinutes(week) * week.regularRateCents) / 60);
  return {
    minutes: sumBy(clippedWeeks, getMinutes),
    premiumCents: roundCents(baseCents * FEDERAL_PREMIUM_MULTIPLIER),
  };
}
