import type { Job } from '@/features/jobs/domain/job.types';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { getMinuteOfDay } from '@/features/shifts/domain/clockTime';
import { getOriginalValue, hasOriginalValues } from '@/features/shifts/domain/editHistory';
import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import type { ClockTime, Shift, ShiftValues } from '@/features/shifts/domain/shift.types';
import { areIntervalsOverlapping } from '@/features/shifts/domain/shiftOverlap';
import { type BatchOptions, mapBatches } from '@/utils/batches';
import { MS_PER_DAY } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';

import type { ShiftRow } from './import.types';

const SIMILAR_LENGTH_MINUTES = 60;
const IDENTIFYING_FIELDS = [
  'start',
  'end',
  'workedMinutes',
  'cashTipsCents',
  'cardTipsCents',
] as const;

type Matcher = (stored: Shift, values: ShiftValues, job: Job) => boolean;

function countMinutesApart(stored: Shift, values: ShiftValues, job: Job): number {
  return Math.abs(getWorkedMinutes(job, stored) - getWorkedMinutes(job, values));
}

function hasSameHours(stored: Shift, values: ShiftValues, job: Job): boolean {
  return countMinutesApart(stored, values, job) === 0;
}

function hasSameTips(stored: Shift, values: ShiftValues): boolean {
  return calculateNetTipsCents(stored) === calculateNetTipsCents(values);
}

/** A file's times become other instants when the phone is in another time zone. */
function getWallClockKey(time: ClockTime): string {
  return [time.startMs, time.endMs].map((instantMs) => getMinuteOfDay(time, instantMs)).join();
}

function isSameShift(stored: Shift, values: ShiftValues, job: Job): boolean {
  if (stored.time.kind !== 'clock' || values.time.kind !== 'clock') {
    return hasSameTips(stored, values) && hasSameHours(stored, values, job);
  }
  return getWallClockKey(stored.time) === getWallClockKey(values.time);
}

/** Recognizes a shift whose hours the file rounds, or whose hours or tips were corrected since. */
function isSimilarShift(stored: Shift, values: ShiftValues, job: Job): boolean {
  if (stored.time.kind === 'clock' && values.time.kind === 'clock') return false;
  if (stored.history.length > 0)
    return hasSameTips(stored, values) || hasSameHours(stored, values, job);
  return (
    hasSameTips(stored, values) &&
    calculateNetTipsCents(values) !== 0 &&
    countMinutesApart(stored, values, job) < SIMILAR_LENGTH_MINUTES
  );
}

function isEditedFromRow(stored: Shift, values: ShiftValues): boolean {
  return hasOriginalValues(stored, values, IDENTIFYING_FIELDS);
}

function getDayKey({ jobId, date }: Pick<ShiftValues, 'jobId' | 'date'>): string {
  return `${jobId}/${date}`;
}

function getOriginalDayKey(shift: Shift): string {
  return getDayKey({
    jobId: getOriginalValue(shift, 'jobId'),
    date: getOriginalValue(shift, 'date'),
  });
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
 * Drops the rows that are already stored, and separates those that overlap a stored shift or an
 * earlier row. A stored shift matches one row at most, so two equal shifts on one day both import.
 */
export async function selectNewRows(
  rows: readonly ShiftRow[],
  storedShifts: readonly Shift[],
  options: BatchOptions,
): Promise<{ newRows: ShiftRow[]; overlappingRows: ShiftRow[] }> {
  const shiftsByDay = groupBy(storedShifts, getDayKey);
  const editedShifts = storedShifts.filter(({ history }) => history.length > 0);
  const shiftsByOriginalDay = groupBy(editedShifts, getOriginalDayKey);
  const matchedShifts = new Set<Shift>();
  const intervals = createIntervalIndex();
  storedShifts.forEach(intervals.add);
  const newRows: ShiftRow[] = [];
  const overlappingRows: ShiftRow[] = [];

  function consumeMatch({ values, job }: ShiftRow, isMatch: Matcher, index = shiftsByDay): boolean {
    const match = index
      .get(getDayKey(values))
      ?.find((stored) => !matchedShifts.has(stored) && isMatch(stored, values, job));
    if (match) matchedShifts.add(match);
    return match !== undefined;
  }

  function consumeExactMatch(row: ShiftRow): boolean {
    return (
      consumeMatch(row, isEditedFromRow, shiftsByOriginalDay) || consumeMatch(row, isSameShift)
    );
  }

  function classifyRow(row: ShiftRow): void {
    if (consumeMatch(row, isSimilarShift)) return;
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
    (batch) => batch.filter((row) => !consumeExactMatch(row)),
    { signal: options.signal },
  );
  await mapBatches(unmatchedBatches.flat(), (batch) => batch.forEach(classifyRow), options);
  return { newRows, overlappingRows };
}
