import type { ExportColumn } from '@/features/csvExport/domain/exportColumns';
import { getPunchedMinutes, getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import type { Shift, ShiftValues } from '@/features/shifts/domain/shift.types';
import { areIntervalsOverlapping } from '@/features/shifts/domain/shiftOverlap';
import { type BatchOptions, mapItemsInBatches } from '@/utils/batches';
import { sumBy } from '@/utils/collections';

import type { ShiftRow } from './import.types';
import { listChangedColumns, mergeRow } from './mergeRow';
import { haveSamePunches } from './mergeTime';
import { type Pair, pairRows } from './pairRows';

const AMOUNT_KEYS = [
  'cashTipsCents',
  'cardTipsCents',
  'tipOutCents',
  'salesCents',
  'serviceChargeCents',
] as const;

export const CONFLICT_ACTIONS = ['keep', 'replace', 'add'] as const;
export type ConflictAction = (typeof CONFLICT_ACTIONS)[number];

/** A pair in which the file differs from the stored shift. */
export interface Conflict extends Pair {
  /** The stored shift with the file's columns. */
  mergedValues: ShiftValues;
  changedColumns: ExportColumn[];
  actions: ConflictAction[];
  /** The file's amount less the stored one. */
  differenceMinutes: number;
  differenceCents: number;
}

export interface RowComparison {
  newRows: ShiftRow[];
  samePairs: Pair[];
  conflicts: Conflict[];
}

function listActions({
  row: { punchedTime },
  shift: { time },
  otherRows,
  otherShifts,
}: Pair): ConflictAction[] {
  if (otherShifts.length > 0) return ['keep'];
  const isOverlap =
    punchedTime &&
    time.kind === 'clock' &&
    (areIntervalsOverlapping(punchedTime, time) || haveSamePunches(punchedTime, time));
  return isOverlap || otherRows.length > 0 ? ['keep', 'replace'] : [...CONFLICT_ACTIONS];
}

/** Compares clock times before the job's rounding, which would hide shaved minutes. */
function calculateDifferenceMinutes(
  { job }: ShiftRow,
  fileShifts: readonly ShiftValues[],
  storedShifts: readonly ShiftValues[],
): number {
  const kinds = [...fileShifts, ...storedShifts].map(({ time }) => time.kind);
  if (kinds.includes('unknown')) return 0;
  const getMinutes = (shift: ShiftValues): number =>
    shift.time.kind === 'clock' && !kinds.includes('duration')
      ? getPunchedMinutes(shift.time)
      : getWorkedMinutes(job, shift);
  return sumBy(fileShifts, getMinutes) - sumBy(storedShifts, getMinutes);
}

/** An amount that `row` leaves blank is zero when one of `otherRows` has it, so that it counts once. */
function fillBlankAmounts(row: ShiftRow, otherRows: readonly ShiftRow[]): ShiftRow {
  const statedValues = { ...row.statedValues };
  let { tipTotal } = row;
  for (const other of otherRows) {
    for (const key of AMOUNT_KEYS) if (other.statedValues[key]) statedValues[key] ??= 0;
    if (other.tipTotal?.cents) tipTotal ??= { ...other.tipTotal, cents: 0 };
  }
  return { ...row, statedValues, tipTotal };
}

function findConflict(pair: Pair): Conflict | undefined {
  const { row, shift, otherRows, otherShifts } = pair;
  const mergedValues = mergeRow(shift, fillBlankAmounts(row, otherRows));
  const changedColumns = listChangedColumns(row.job, shift, mergedValues);
  if (changedColumns.length === 0 && otherRows.length === 0) return undefined;

  const fileShifts = [mergedValues, ...otherRows.map(({ values }) => values)];
  const storedShifts = [shift, ...otherShifts];
  // A row with tips gives those of every shift that it covers.
  const tippedShifts = calculateNetTipsCents(row.values) === 0 ? [shift] : storedShifts;
  return {
    ...pair,
    mergedValues,
    changedColumns,
    actions: listActions(pair),
    differenceMinutes: calculateDifferenceMinutes(row, fileShifts, storedShifts),
    differenceCents:
      sumBy(fileShifts, calculateNetTipsCents) - sumBy(tippedShifts, calculateNetTipsCents),
  };
}

export async function compareRows(
  rows: readonly ShiftRow[],
  storedShifts: readonly Shift[],
  options: BatchOptions,
): Promise<RowComparison> {
  const { pairs, newRows } = await pairRows(rows, storedShifts, options);
  const samePairs: Pair[] = [];
  const conflicts: Conflict[] = [];

  function classifyPair(pair: Pair): void {
    const conflict = findConflict(pair);
    if (conflict) conflicts.push(conflict);
    else samePairs.push(pair);
  }

  await mapItemsInBatches(pairs, classifyPair, options);
  return { newRows, samePairs, conflicts };
}
