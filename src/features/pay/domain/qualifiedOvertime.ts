import type { RuleSet } from '@/features/regions/domain/ruleSet.types';
import type { DateRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { roundCents } from '@/utils/money';

import { WEEKLY } from './engine/overtime';
import { markMinutesAfter } from './engine/overtimeMarks';
import { sumOvertimeMinutes, UNMARKED } from './engine/segments';
import { clipWeeks, type WeekPay } from './engine/weekPay';

const FEDERAL_THRESHOLD = { mark: WEEKLY, thresholdMinutes: 40 * 60 };
const FEDERAL_PREMIUM_MULTIPLIER = 0.5;

/** The overtime that federal law requires, whose premium is deductible from 2025 to 2028. */
export interface QualifiedOvertime {
  minutes: number;
  premiumCents: number;
}

/** Replaces the state's marks with the federal ones: the minutes past 40 hours. */
function markFederalOvertime(week: WeekPay): WeekPay {
  const segments = week.segments.map((segment) => ({ ...segment, mark: UNMARKED }));
  return { ...week, segments: markMinutesAfter(segments, FEDERAL_THRESHOLD) };
}

/** Totals the workdays of `range` in whole `weeks`. Returns undefined outside US rules. */
export function calculateQualifiedOvertime(
  ruleSet: RuleSet,
  weeks: readonly WeekPay[],
  range: DateRange,
): QualifiedOvertime | undefined {
  if (!ruleSet.usesRegularRate) return undefined;
  // The 8/80 rule is itself federal, so all of its overtime qualifies.
  const federalWeeks = ruleSet.workweekDays === 14 ? weeks : weeks.map(markFederalOvertime);
  const clippedWeeks = [...clipWeeks(federalWeeks, range)];
  const getMinutes = (week: WeekPay): number => sumOvertimeMinutes(week.segments);
  const baseCents = sumBy(clippedWeeks, (week) => (getMinutes(week) * week.regularRateCents) / 60);
  return {
    minutes: sumBy(clippedWeeks, getMinutes),
    premiumCents: roundCents(baseCents * FEDERAL_PREMIUM_MULTIPLIER),
  };
}
