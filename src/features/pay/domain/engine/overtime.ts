import { getThresholds } from '../rules/thresholds';
import { markDailyOvertime } from './dailyOvertime';
import { isCountedTowardThresholds, markEachWorkday, markMinutesAfter } from './overtimeMarks';
import type { PayTerms } from './payTerms';
import { isOvertime, type OvertimeMark, type Segment, sumMinutes } from './segments';
import type { Workweek } from './workweeks';

export const WEEKLY: OvertimeMark = { tier: 1, kind: 'weeklyOvertime' };
const TIER_2: OvertimeMark = { tier: 2, kind: 'extendedOvertime' };
const SEVENTH_DAY: OvertimeMark = { tier: 1, kind: 'seventhDay' };
const SEVENTH_DAY_TIER_2: OvertimeMark = { tier: 2, kind: 'seventhDay' };

function markSeventhDay(terms: PayTerms, week: Workweek, segments: Segment[]): Segment[] {
  const { seventhDay } = terms.ruleSet.overtime;
  const isOnLastDay = (segment: Segment): boolean => segment.workday === week.endDay;
  if (!seventhDay || new Set(segments.map((segment) => segment.workday)).size < 7) return segments;

  const { tier2AfterHours = Infinity, onlyOverWeeklyHours = 0 } = seventhDay;
  if (sumMinutes(segments) <= onlyOverWeeklyHours * 60) return segments;
  const tier1Segments = markMinutesAfter(segments, 0, SEVENTH_DAY, isOnLastDay);
  return markMinutesAfter(tier1Segments, tier2AfterHours * 60, SEVENTH_DAY_TIER_2, isOnLastDay);
}

function markTier2(terms: PayTerms, segments: Segment[], thresholdMinutes?: number): Segment[] {
  const { tier2 } = terms.ruleSet.overtime;
  if (!tier2 || !segments.some(isOvertime)) return segments;
  const isCounted = tier2.counts === 'overtimeHours' ? isOvertime : undefined;
  const markGroup = (group: Segment[]): Segment[] =>
    markMinutesAfter(group, thresholdMinutes, TIER_2, isCounted);
  return tier2.per === 'workday' ? markEachWorkday(segments, markGroup) : markGroup(segments);
}

/** Returns the segments of `week` in time order, each in exactly one overtime tier. */
export function markOvertime(terms: PayTerms, week: Workweek): Segment[] {
  const thresholds = getThresholds(terms.ruleSet, terms.job, week.startDate);
  const afterDaily = markDailyOvertime(terms, week, thresholds);
  const afterSeventhDay = markSeventhDay(terms, week, afterDaily);
  const afterWeekly = markMinutesAfter(
    afterSeventhDay,
    thresholds.weeklyMinutes,
    WEEKLY,
    (segment) => !isOvertime(segment) && isCountedTowardThresholds(terms, segment),
  );
  return markTier2(terms, afterWeekly, thresholds.tier2Minutes);
}
