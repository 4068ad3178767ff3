import { groupBy } from '@/utils/collections';

import type { PayTerms } from './payTerms';
import { type OvertimeMark, type Segment, splitSegment, sumMinutes } from './segments';

/** Applies `mark` unless the segment is already in the same tier or a higher one. */
function raiseMark(segment: Segment, mark: OvertimeMark): Segment {
  return mark.tier > segment.mark.tier ? { ...segment, mark } : segment;
}

/** Marks the counted minutes past `thresholdMinutes`, splitting the segment that crosses it. */
export function markMinutesAfter(
  segments: Segment[],
  thresholdMinutes: number | undefined,
  mark: OvertimeMark,
  isCounted?: (segment: Segment) => boolean,
): Segment[] {
  if (thresholdMinutes === undefined || sumMinutes(segments) <= thresholdMinutes) return segments;
  const result: Segment[] = [];
  let remainingMinutes = thresholdMinutes;
  for (const segment of segments) {
    if (isCounted && !isCounted(segment)) {
      result.push(segment);
      continue;
    }
    if (remainingMinutes >= segment.minutes) {
      result.push(segment);
    } else if (remainingMinutes <= 0) {
      result.push(raiseMark(segment, mark));
    } else {
      const [head, tail] = splitSegment(segment, remainingMinutes);
      result.push(head, raiseMark(tail, mark));
    }
    remainingMinutes -= segment.minutes;
  }
  return result;
}

export function markEachWorkday(
  segments: Segment[],
  markWorkday: (daySegments: Segment[]) => Segment[],
): Segment[] {
  const result: Segment[] = [];
  groupBy(segments, (segment) => segment.workday).forEach((daySegments) => {
    result.push(...markWorkday(daySegments));
  });
  return result;
}

export function isCountedTowardThresholds(terms: PayTerms, segment: Segment): boolean {
  return !(terms.ruleSet.overtime.excludesHolidays && terms.holidays.has(segment.calendarDay));
}
