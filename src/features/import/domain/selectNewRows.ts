import type { Job } from '@/features/jobs/domain/job.types';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { getShiftLocalTime } from '@/features/shifts/domain/clockTime';
import type { ClockTime, Shift, ShiftValues } from '@/features/shifts/domain/shift.types';
import { areIntervalsOverlapping } from '@/features/shifts/domain/shiftQueries';
import { calculateNetTipsCents } from '@/features/tips/domain/netTips';
import { type BatchOptions, mapBatches } from '@/utils/batches';
import { MS_PER_DAY } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';

import type { ShiftRow } from './import.types';

type Matcher = (stored: Shift, values: ShiftValues, job: Job) => boolean;

function hasSameHours(stored: Shift, values: ShiftValues, job: Job): boolean {
  return getWorkedMinutes(job, stored.time) === getWorkedMinutes(job, values.time);
}

function hasSameTips(stored: Shift, values: ShiftValues): boolean {
  return calculateNetTipsCents(stored) === calculateNetTipsCents(values);
}

/** A file's times become other instants when the phone is in another time zone. */
function getWallClockKey(time: ClockTime): string {
  return [time.startMs, time.endMs]
    .map((instantMs) => getShiftLocalTime(time, instantMs).minuteOfDay)
    .join();
}

function isSameShift(stored: Shift, values: ShiftValues, job: Job): boolean {
  if (stored.time.kind === 'duration' || values.time.kind === 'duration') {
    return hasSameTips(stored, values) && hasSameHours(stored, values, job);
  }
  return getWallClockKey(stored.time) === getWallClockKey(values.time);
}

/** Recognizes a shift whose hours or tips the user has corrected since the file was written. */
function isEditedShift(stored: Shift, values: ShiftValues, job: Job): boolean {
  if (stored.history.length === 0) return false;
  if (stored.time.kind === 'clock' && values.time.kind === 'clock') return false;
  return hasSameTips(stored, values) || hasSameHours(stored, values, job);
}

function getDayKey({ jobId, date }: ShiftValues): string {
  return `${jobId}/${date}`;
}

/** Lists a key for each UTC day that `time` touches, so overlapping times share at least one. */
function listIntervalKeys(jobId: string, time: ClockTime): string[] {
  const days = [time.startMs, time.endMs].map((instantMs) => Math.floor(instantMs / MS_PER_DAY));
  return [...new Set(days)].map((day) => `${jobId}/${day}`);
}

function createIntervalIndex(): {
  add(shift: ShiftValues): void;
  hasOverlap(shift: ShiftValues): boolean;
} {
  const timesByKey = new Map<string, ClockTime[]>();
  return {
    add({ jobId, time }) {
      if (time.kind !== 'clock') return;
      for (const key of listIntervalKeys(jobId, time)) {
        timesByKey.set(key, [...(timesByKey.get(key) ?? []), time]);
      }
    },
    hasOverlap: ({ jobId, time }) =>
      time.kind === 'clock' &&
      listIntervalKeys(jobId, time).some((key) =>
        timesByKey.get(key)?.some((other) => areIntervalsOverlapping(other, time)),
      ),
  };
}

/**
 * Drops the rows that are already stored, and sets apart those that overlap a stored shift or an
 * earlier row. A stored shift matches one row at most, so two equal shifts on one day both import.
 */
export async function selectNewRows(
  rows: readonly ShiftRow[],
  storedShifts: readonly Shift[],
  options: BatchOptions,
): Promise<{ newRows: ShiftRow[]; overlappingRows: ShiftRow[] }> {
  const unmatchedShifts = groupBy(storedShifts, getDayKey);
  const intervals = createIntervalIndex();
  storedShifts.forEach(intervals.add);
  const newRows: ShiftRow[] = [];
  const overlappingRows: ShiftRow[] = [];

  function consumeMatch({ values, job }: ShiftRow, isMatch: Matcher): boolean {
    const shifts = unmatchedShifts.get(getDayKey(values)) ?? [];
    const index = shifts.findIndex((stored) => isMatch(stored, values, job));
    if (index >= 0) shifts.splice(index, 1);
    return index >= 0;
  }

  function classifyRow(row: ShiftRow): void {
    if (consumeMatch(row, isEditedShift)) return;
    if (intervals.hasOverlap(row.values)) {
      overlappingRows.push(row);
    } else {
      intervals.add(row.values);
      newRows.push(row);
    }
  }

  // Exact matches go first, so that a similar row cannot consume the shift of an identical one.
  const unmatchedBatches = await mapBatches(
    rows,
    (batch) => batch.filter((row) => !consumeMatch(row, isSameShift)),
    { signal: options.signal },
  );
  await mapBatches(unmatchedBatches.flat(), (batch) => batch.forEach(classifyRow), options);
  return { newRows, overlappingRows };
}
