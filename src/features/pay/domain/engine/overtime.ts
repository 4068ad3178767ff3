import { getThresholds } from '@/features/regions/domain/thresholds';
import { fromEpochDay } from '@/utils/calendarDate';

import { countsTowardThresholds, markDailyOvertime } from './dailyOvertime';
import { markMinutesAfter } from './overtimeMarks';
import type { PayContext } from './payContext';
import { type OvertimeMark, type Segment, sumMinutes } from './segments';
import type { Workweek } from './workweeks';

export const WEEKLY: OvertimeMark = { tier: 1, kind: 'weeklyOvertime' };
const TIER_2: OvertimeMark = { tier: 2, kind: 'extendedOvertime' };
const SEVENTH_DAY: OvertimeMark = { tier: 1, kind: 'seventhDay' };
const SEVENTH_DAY_TIER_2: OvertimeMark = { tier: 2, kind: 'seventhDay' };

function countWorkedDays({ segments }: Workweek): number {
  return new Set(segments.map((segment) => segment.workday)).size;
}

function markSeventhDay(week: Workweek, segments: Segment[]): Segment[] {
  const { seventhDay } = week.rules.ruleSet.overtime;
  if (!seventhDay || countWorkedDays(week) < 7) return segments;

  const { tier2AfterHours, onlyOverWeeklyHours = 0 } = seventhDay;
  if (sumMinutes(segments) <= onlyOverWeeklyHours * 60) return segments;
  const isCounted = (segment: Segment): boolean => segment.workday === week.rules.endDay;
  const afterTier1 = markMinutesAfter(segments, {
    mark: SEVENTH_DAY,
    thresholdMinutes: 0,
    isCounted,
  });
  const thresholdMinutes = tier2AfterHours && tier2AfterHours * 60;
  return markMinutesAfter(afterTier1, { mark: SEVENTH_DAY_TIER_2, thresholdMinutes, isCounted });
}

/** Returns the segments of `week` in time order, each in exactly one overtime tier. */
export function markOvertime(context: PayContext, week: Workweek): Segment[] {
  const { ruleSet, terms, startDay } = week.rules;
  const { tier2 } = ruleSet.overtime;
  const thresholds = getThresholds(ruleSet, terms, fromEpochDay(startDay));
  const afterDaily = markDailyOvertime(context, week, thresholds);
  const afterSeventhDay = markSeventhDay(week, afterDaily);
  const afterWeekly = markMinutesAfter(afterSeventhDay, {
    mark: WEEKLY,
    thresholdMinutes: thresholds.weeklyMinutes,
    isCounted: (segment) =>
      segment.mark.tier === 0 && countsTowardThresholds(context, week, segment),
  });
  return markMinutesAfter(afterWeekly, {
    mark: TIER_2,
    thresholdMinutes: thresholds.tier2Minutes,
    isPerWorkday: tier2?.per === 'workday',
    isCounted: tier2?.counts === 'overtimeHours' ? ({ mark }) => mark.tier > 0 : undefined,
  });
}
