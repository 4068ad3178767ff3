import type { Job } from '@/features/jobs/domain/job.types';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { getOriginalValue, hasOriginalValues } from '@/features/shifts/domain/editHistory';
import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import type { Shift, ShiftValues, TimeInterval } from '@/features/shifts/domain/shift.types';
import { areIntervalsOverlapping } from '@/features/shifts/domain/shiftOverlap';
import { type BatchOptions, mapItemsInBatches } from '@/utils/batches';
import { type CalendarDate, toEpochDay } from '@/utils/calendarDate';
import { groupBy, sumBy } from '@/utils/collections';
import { yieldToEventLoop } from '@/utils/scheduling';

import type { ShiftRow } from './import.types';
import { listChangedColumns, mergeRow } from './mergeRow';
import { haveSamePunches } from './mergeTime';

const PUNCH_HISTORY_FIELDS = ['start', 'end'] as const;
const AMOUNT_HISTORY_FIELDS = ['workedMinutes', 'cashTipsCents', 'cardTipsCents'] as const;
const NEARBY_DAY_OFFSETS = [-1, 0, 1];
/** A day's total can differ from the sum of its parts by a break or by shaved minutes. */
const MAX_TOTAL_DIFFERENCE_MINUTES = 60;

export interface Pair {
  row: ShiftRow;
  shift: Shift;
  /** Further rows that `shift` covers, as when a time clock starts a row after each break. */
  otherRows: ShiftRow[];
  /** Further stored shifts that `row` covers. */
  otherShifts: Shift[];
}

interface Candidate {
  row: ShiftRow;
  shift: Shift;
  /** Compared item by item. The lowest pairs first. */
  costs: number[];
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return first.costs.map((cost, index) => cost - (second.costs[index] ?? 0)).find(Boolean) ?? 0;
}

function toDayKey(jobId: string, date: CalendarDate, dayOffset = 0): string {
  return `${jobId}/${toEpochDay(date) + dayOffset}`;
}

function isOverlapping({ punchedTime }: ShiftRow, interval: TimeInterval | undefined): boolean {
  return Boolean(punchedTime && interval && areIntervalsOverlapping(punchedTime, interval));
}

function lacksClockTimes({ punchedTime }: ShiftRow, { time }: Shift): boolean {
  return !punchedTime || time.kind !== 'clock';
}

/** Returns whether `total` has the hours, or else the tips, of `part` and `otherParts` together. */
function isTotalOf(
  job: Job,
  total: ShiftValues,
  part: ShiftValues,
  otherParts: readonly ShiftValues[],
): boolean {
  if (otherParts.length === 0) return false;
  const hasHours = [total, part, ...otherParts].every(({ time }) => time.kind !== 'unknown');
  const getAmount = (shift: ShiftValues): number =>
    hasHours ? getWorkedMinutes(job, shift) : calculateNetTipsCents(shift);
  const remainder = getAmount(total) - getAmount(part);
  const difference = Math.abs(remainder - sumBy(otherParts, getAmount));
  return difference < remainder && difference <= (hasHours ? MAX_TOTAL_DIFFERENCE_MINUTES : 0);
}

/** Returns whether `shift` is the shift of `row`, whatever its job. Equal hours alone prove little. */
function isCopyOf({ job, values, punchedTime }: ShiftRow, shift: Shift): boolean {
  if (punchedTime && shift.time.kind === 'clock') return haveSamePunches(shift.time, punchedTime);
  const cents = calculateNetTipsCents(values);
  return (
    (cents !== 0 || shift.importId !== undefined) &&
    cents === calculateNetTipsCents(shift) &&
    getWorkedMinutes(job, values) === getWorkedMinutes(job, shift)
  );
}

/** Pairs each row with at most one stored shift. A row is new when none is left for it. */
export async function pairRows(
  rows: readonly ShiftRow[],
  storedShifts: readonly Shift[],
  { signal }: BatchOptions,
): Promise<{ pairs: Pair[]; newRows: ShiftRow[] }> {
  const shiftsByDay = groupBy(storedShifts, ({ jobId, date }) => toDayKey(jobId, date));
  const shiftsByOriginalDay = groupBy(
    storedShifts.filter(({ history }) => history[0]),
    (shift) => toDayKey(getOriginalValue(shift, 'jobId'), getOriginalValue(shift, 'date')),
  );
  const shiftsByDate = groupBy(storedShifts, ({ date }) => date);
  const rowsByDay = groupBy(rows, ({ values }) => toDayKey(values.jobId, values.date));
  const pairsByShift = new Map<Shift, Pair>();
  const pairedRows = new Set<ShiftRow>();
  const isUnpaired = (shift: Shift): boolean => !pairsByShift.has(shift);
  const listUnpairedRows = (): ShiftRow[] => rows.filter((row) => !pairedRows.has(row));

  function listDayShifts({ values }: ShiftRow, index = shiftsByDay, dayOffset = 0): Shift[] {
    return index.get(toDayKey(values.jobId, values.date, dayOffset)) ?? [];
  }

  function listOverlappingShifts(row: ShiftRow): Shift[] {
    if (!row.punchedTime) return [];
    return NEARBY_DAY_OFFSETS.flatMap((dayOffset) =>
      listDayShifts(row, shiftsByDay, dayOffset),
    ).filter(({ time }) => time.kind === 'clock' && isOverlapping(row, time));
  }

  /** Equal times go first, then a shift that was edited from the row, then the nearest start. */
  function listClockCandidates(row: ShiftRow): Candidate[] {
    const { punchedTime, values } = row;
    if (!punchedTime) return [];
    const equalShifts = listDayShifts(row).filter(
      ({ time }) => time.kind === 'clock' && haveSamePunches(time, punchedTime),
    );
    const fields = values.time.kind === 'clock' ? PUNCH_HISTORY_FIELDS : AMOUNT_HISTORY_FIELDS;
    const editedShifts = listDayShifts(row, shiftsByOriginalDay).filter((shift) =>
      hasOriginalValues(shift, values, fields),
    );
    return [equalShifts, editedShifts, listOverlappingShifts(row)].flatMap((shifts, rank) =>
      shifts.map((shift) => {
        const startMs = shift.time.kind === 'clock' ? shift.time.startMs : 0;
        return { row, shift, costs: [rank, Math.abs(startMs - punchedTime.startMs)] };
      }),
    );
  }

  /** Lists the day's unpaired shifts, except those whose clock times the row's own rule out. */
  function listUntimedMatches(row: ShiftRow, index = shiftsByDay): Shift[] {
    return listDayShifts(row, index).filter(
      (shift) => isUnpaired(shift) && lacksClockTimes(row, shift),
    );
  }

  /** The same hours and tips go first, then a shift edited from the row, then the closest hours. */
  function listUntimedCandidates(row: ShiftRow): Candidate[] {
    const { job, values } = row;
    const shifts = new Set([
      ...listUntimedMatches(row),
      ...listUntimedMatches(row, shiftsByOriginalDay),
    ]);
    return [...shifts].map((shift) => {
      const minutes = Math.abs(getWorkedMinutes(job, shift) - getWorkedMinutes(job, values));
      const cents = Math.abs(calculateNetTipsCents(shift) - calculateNetTipsCents(values));
      const isMoved = shift.date !== values.date || shift.jobId !== values.jobId;
      const isDifferent = isMoved || minutes > 0 || cents > 0;
      const isOrigin = hasOriginalValues(shift, values, AMOUNT_HISTORY_FIELDS);
      const hasHours = values.time.kind !== 'unknown' && shift.time.kind !== 'unknown';
      return {
        row,
        shift,
        costs: [isDifferent, !isOrigin, isMoved, hasHours && minutes, cents].map(Number),
      };
    });
  }

  function addPair({ row, shift }: Pick<Pair, 'row' | 'shift'>): void {
    if (pairedRows.has(row) || !isUnpaired(shift)) return;
    pairedRows.add(row);
    pairsByShift.set(shift, { row, shift, otherRows: [], otherShifts: [] });
  }

  function pairWithEqualShift(row: ShiftRow): void {
    const shift = listUntimedMatches(row).find(
      (stored) => listChangedColumns(row.job, stored, mergeRow(stored, row)).length === 0,
    );
    if (shift) addPair({ row, shift });
  }

  /** A row that also overlaps a row of the pair repeats it, so it stays unpaired. */
  function addToOverlappingPair(row: ShiftRow): void {
    const [pair] = listOverlappingShifts(row).flatMap((shift) => pairsByShift.get(shift) ?? []);
    if (
      !pair ||
      [pair.row, ...pair.otherRows].some((other) => isOverlapping(row, other.punchedTime))
    )
      return;
    pair.otherRows.push(row);
    pairedRows.add(row);
  }

  function addOtherShifts(pair: Pair, shifts: readonly Shift[]): void {
    pair.otherShifts = shifts.filter(isUnpaired);
    for (const shift of pair.otherShifts) pairsByShift.set(shift, pair);
  }

  /** Without clock times, only a sum shows that one side has in parts what the other has whole. */
  function addDayParts(pair: Pair): void {
    const { row, shift } = pair;
    if (pair.otherRows.length > 0 || pair.otherShifts.length > 0) return;
    const otherRows = (rowsByDay.get(toDayKey(shift.jobId, shift.date)) ?? []).filter(
      (other) => !pairedRows.has(other) && lacksClockTimes(other, shift),
    );
    const otherShifts = listUntimedMatches(row);
    if (
      isTotalOf(
        row.job,
        shift,
        row.values,
        otherRows.map(({ values }) => values),
      )
    ) {
      pair.otherRows = otherRows;
      for (const other of otherRows) pairedRows.add(other);
    } else if (isTotalOf(row.job, row.values, shift, otherShifts)) {
      addOtherShifts(pair, otherShifts);
    }
  }

  /** A file that names no job, or a job's former name, can be headed for the wrong job. */
  function pairWithOtherJob(row: ShiftRow): void {
    const shifts = shiftsByDate.get(row.values.date);
    const shift = shifts?.find((stored) => isUnpaired(stored) && isCopyOf(row, stored));
    if (shift) addPair({ row, shift });
  }

  async function runPass<Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item) => Result,
  ): Promise<Result[]> {
    await yieldToEventLoop();
    const results = await mapItemsInBatches(items, mapItem, { signal });
    await yieldToEventLoop();
    return results;
  }

  async function pairByCost(listCandidates: (row: ShiftRow) => Candidate[]): Promise<void> {
    const candidates = await runPass(listUnpairedRows(), listCandidates);
    await runPass(candidates.flat().sort(compareCandidates), addPair);
  }

  await pairByCost(listClockCandidates);
  await runPass(listUnpairedRows(), addToOverlappingPair);
  await runPass([...pairsByShift.values()], (pair) =>
    addOtherShifts(pair, listOverlappingShifts(pair.row)),
  );
  await runPass(listUnpairedRows(), pairWithEqualShift);
  await pairByCost(listUntimedCandidates);
  await runPass([...pairsByShift.values()], addDayParts);
  await runPass(listUnpairedRows(), pairWithOtherJob);

  const pairs = [...new Set(pairsByShift.values())];
  pairs.sort((first, second) => first.row.lineNumber - second.row.lineNumber);
  return { pairs, newRows: listUnpairedRows() };
}
