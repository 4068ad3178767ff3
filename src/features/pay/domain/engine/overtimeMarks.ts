import { type OvertimeMark, type Segment, sliceSegment } from './segments';

interface ThresholdRule {
  mark: OvertimeMark;
  /** Undefined marks nothing. */
  thresholdMinutes: number | undefined;
  /** Restarts the count on each workday. */
  isPerWorkday?: boolean;
  /** The other segments are neither counted nor marked. */
  isCounted?: (segment: Segment) => boolean;
}

/**
 * Marks the counted minutes past the threshold, splitting the segment that crosses it. Minutes that
 * are already in the same tier or a higher one keep their mark.
 */
export function markMinutesAfter(
  segments: Segment[],
  { mark, thresholdMinutes, isPerWorkday, isCounted }: ThresholdRule,
): Segment[] {
  if (thresholdMinutes === undefined) return segments;
  const result: Segment[] = [];
  let remainingMinutes = thresholdMinutes;
  let workday: number | undefined;
  segments.forEach((segment) => {
    if (isPerWorkday && segment.workday !== workday) {
      workday = segment.workday;
      remainingMinutes = thresholdMinutes;
    }
    const minutes = !isCounted || isCounted(segment) ? segment.minutes : 0;
    const unmarkedMinutes = Math.min(minutes, remainingMinutes);
    remainingMinutes -= unmarkedMinutes;
    if (unmarkedMinutes === minutes || segment.mark.tier >= mark.tier) {
      result.push(segment);
      return;
    }
    if (unmarkedMinutes > 0) result.push(sliceSegment(segment, 0, unmarkedMinutes));
    result.push(sliceSegment(segment, unmarkedMinutes, minutes, mark));
  });
  return result;
}
