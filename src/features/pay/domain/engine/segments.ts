import type { Terms } from '@/features/jobs/domain/terms.types';
import type { OvertimeTier } from '@/features/regions/domain/ruleSet.types';
import type { Shift } from '@/features/shifts/domain/shift.types';

import type { Wage } from './wages';

export interface OvertimeMark {
  tier: OvertimeTier;
  kind: 'regular' | 'dailyOvertime' | 'weeklyOvertime' | 'seventhDay' | 'extendedOvertime';
}

/** Consecutive worked minutes that every rule treats alike. */
export interface Segment {
  shift: Shift;
  /** The terms of the shift's start day. */
  terms: Terms;
  minutes: number;
  /** Minutes since the epoch. Undefined, like `minuteOfDay`, for a shift with no clock times. */
  startMinute: number | undefined;
  minuteOfDay: number | undefined;
  /** The local date of the first minute. */
  calendarDay: number;
  workday: number;
  wage: Wage;
  mark: OvertimeMark;
}

export interface WorkedShift {
  shift: Shift;
  /** The terms of the start day. */
  terms: Terms;
  startDay: number;
  /** The workday of the first worked minute, or the start day when there is none. */
  workday: number;
  segments: Segment[];
}

export const UNMARKED: OvertimeMark = { tier: 0, kind: 'regular' };
const MAX_CONTINUOUS_GAP_MINUTES = 60;

/** Several times quicker than `flatMap` in an interpreter. */
export function listSegments(shifts: readonly WorkedShift[]): Segment[] {
  return Array<Segment>().concat(...shifts.map((shift) => shift.segments));
}

export function sumMinutes(segments: readonly Segment[]): number {
  return segments.reduce((total, segment) => total + segment.minutes, 0);
}

export function sumOvertimeMinutes(segments: readonly Segment[]): number {
  return segments.reduce(
    (total, { mark, minutes }) => (mark.tier > 0 ? total + minutes : total),
    0,
  );
}

/** Returns the unrounded pay of `segments` at an hourly rate. */
export function sumHourlyCents(
  segments: readonly Segment[],
  getRateCents: (segment: Segment) => number,
): number {
  return (
    segments.reduce((total, segment) => total + segment.minutes * getRateCents(segment), 0) / 60
  );
}

export function compareWorkdays(first: Segment, second: Segment): number {
  return first.workday - second.workday;
}

export function hasClockTimes(segment: Segment): segment is Segment & { startMinute: number } {
  return segment.startMinute !== undefined;
}

/** Tests for over 60 minutes off between two segments that have clock times. */
export function hasLongGap(previous: Segment | undefined, next: Segment): boolean {
  if (previous?.startMinute === undefined || next.startMinute === undefined) return false;
  return next.startMinute - previous.startMinute - previous.minutes > MAX_CONTINUOUS_GAP_MINUTES;
}

/** Returns the minutes of `segment` from `startOffset` up to `endOffset`, under `mark`. */
export function sliceSegment(
  segment: Segment,
  startOffset: number,
  endOffset: number,
  mark = segment.mark,
): Segment {
  // Naming each field is several times quicker than a spread, and keeps one object layout.
  const { shift, terms, startMinute, minuteOfDay, calendarDay, workday, wage } = segment;
  return {
    shift,
    terms,
    minutes: endOffset - startOffset,
    startMinute: startMinute === undefined ? undefined : startMinute + startOffset,
    minuteOfDay: minuteOfDay === undefined ? undefined : minuteOfDay + startOffset,
    calendarDay,
    workday,
    wage,
    mark,
  };
}
