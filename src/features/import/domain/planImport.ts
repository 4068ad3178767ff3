import type { ExportColumn } from '@/features/csvExport/domain/exportColumns';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { createShift } from '@/features/shifts/domain/createShift';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { compareShifts } from '@/features/shifts/domain/shiftQueries';
import { getMonthShifts, type ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import {
  findTimeError,
  isOverlappingRunningShift,
  type ShiftTimeError,
} from '@/features/shifts/domain/shiftValidation';
import { type BatchOptions, mapItemsInBatches } from '@/utils/batches';
import { getMonth } from '@/utils/calendarDate';

import type { Conflict, ConflictAction } from './compareRows';
import type { RowErrorReason, ShiftRow } from './import.types';
import type { FileComparison } from './previewImport';

const TIME_COLUMNS: readonly ExportColumn[] = [
  'date',
  'job',
  'start',
  'end',
  'hours',
  'unpaidBreaks',
  'paidBreaks',
  'roleChanges',
];
const ROW_ERROR_REASONS: Record<ShiftTimeError, RowErrorReason> = {
  endBeforeStart: 'invalidLength',
  tooLong: 'invalidLength',
  overlap: 'overlap',
  runningOverlap: 'runningOverlap',
  breakOutsideShift: 'invalidBreak',
  breakOverlap: 'invalidBreak',
  dayTooLong: 'dayTooLong',
  roleChangeOutsideShift: 'invalidRoleChange',
};

export interface PlanRequest {
  comparison: FileComparison;
  /** A conflict with no action keeps the stored shift. */
  conflictActions: ReadonlyMap<Conflict, ConflictAction>;
  /** The jobs that the user's plan allows no new shifts in. */
  lockedJobIds: readonly string[];
}

export type Refusal = RowErrorReason | 'lockedJob';

export interface NewRow extends ShiftRow {
  /** The row in `ImportPlan.shiftsByMonth`, with a temporary id. */
  shift: Shift;
  workedMinutes: number;
}

/** What an import stores. Each change has passed the validation that every writer of shifts uses. */
export interface ImportPlan extends FileComparison {
  newRows: NewRow[];
  replacements: Conflict[];
  /** The conflicts whose action would break a rule, so that they keep the stored shift. */
  refusals: ReadonlyMap<Conflict, Refusal>;
  /** The stored shifts as they would be after the import. */
  shiftsByMonth: ShiftsByMonth;
}

function getMergedShift({ shift, mergedValues }: Conflict): Shift {
  return { ...shift, ...mergedValues };
}

function compareLines(first: { lineNumber: number }, second: { lineNumber: number }): number {
  return first.lineNumber - second.lineNumber;
}

export async function planImport(
  { comparison, conflictActions, lockedJobIds }: PlanRequest,
  options: BatchOptions = {},
): Promise<ImportPlan> {
  const { existingShifts, conflicts } = comparison;
  const { runningShift } = existingShifts;
  const shiftsByMonth = { ...existingShifts.shiftsByMonth };
  const newRows: NewRow[] = [];
  const skippedRows = [...comparison.skippedRows];
  const unreadableRows = [...comparison.unreadableRows];
  const refusals = new Map<Conflict, Refusal>();
  const { signal } = options;

  function listConflicts(action: ConflictAction): Conflict[] {
    return conflicts.filter(
      (conflict) =>
        conflictActions.get(conflict) === action &&
        conflict.actions.includes(action) &&
        !refusals.has(conflict),
    );
  }

  function insertShift(shift: Shift): void {
    const month = getMonth(shift.date);
    shiftsByMonth[month] = [...getMonthShifts(shiftsByMonth, month), shift].sort(compareShifts);
  }

  function replaceShift(oldShift: Shift, newShift: Shift): void {
    const month = getMonth(oldShift.date);
    shiftsByMonth[month] = getMonthShifts(shiftsByMonth, month).filter(
      ({ id }) => id !== oldShift.id,
    );
    insertShift(newShift);
  }

  function findError(shift: Shift): RowErrorReason | undefined {
    const error = findTimeError({ shiftsByMonth, runningShift }, shift);
    return error && ROW_ERROR_REASONS[error];
  }

  /** A stored shift that breaks a rule still accepts the file's amounts. */
  function validateReplacement(conflict: Conflict): void {
    if (!conflict.changedColumns.some((column) => TIME_COLUMNS.includes(column))) return;
    const mergedShift = getMergedShift(conflict);
    const reason = findError(mergedShift);
    if (!reason) return;
    refusals.set(conflict, reason);
    replaceShift(mergedShift, conflict.shift);
  }

  /** Returns the reason why `row` was not added, if any. */
  function addRow(row: ShiftRow): Refusal | undefined {
    if (lockedJobIds.includes(row.job.id)) return 'lockedJob';
    // The shared validation does not see the clock times of a row that is saved as hours only.
    const isRunning =
      runningShift?.jobId === row.job.id &&
      row.punchedTime &&
      isOverlappingRunningShift(runningShift, row.punchedTime);
    if (isRunning) return 'runningOverlap';
    const shift = createShift({ ...row.values, id: `new-${newRows.length}`, createdAtMs: 0 });
    const reason = findError(shift);
    if (reason) return reason;
    insertShift(shift);
    newRows.push({ ...row, shift, workedMinutes: getWorkedMinutes(row.job, shift) });
    return undefined;
  }

  function addNewRow(row: ShiftRow): void {
    const reason = addRow(row);
    if (reason === 'lockedJob') skippedRows.push({ lineNumber: row.lineNumber, reason });
    else if (reason) unreadableRows.push({ lineNumber: row.lineNumber, reason });
  }

  function addConflictRow(conflict: Conflict): void {
    const reason = addRow(conflict.row);
    if (reason) refusals.set(conflict, reason);
  }

  // A shift that took only the first of its rows would lose the hours of the others.
  for (const conflict of listConflicts('replace')) {
    const { row, otherRows } = conflict;
    if (otherRows.length > 0 && lockedJobIds.includes(row.job.id))
      refusals.set(conflict, 'lockedJob');
  }
  // One replacement can make room for another, so all are made before any is validated.
  await mapItemsInBatches(
    listConflicts('replace'),
    (conflict) => replaceShift(conflict.shift, getMergedShift(conflict)),
    { signal },
  );
  let refusalCount;
  do {
    refusalCount = refusals.size;
    await mapItemsInBatches(listConflicts('replace'), validateReplacement, { signal });
  } while (refusals.size > refusalCount);

  const replacements = listConflicts('replace');
  const rows = [...replacements.flatMap(({ otherRows }) => otherRows), ...comparison.newRows];
  await mapItemsInBatches(rows, addNewRow, options);
  await mapItemsInBatches(listConflicts('add'), addConflictRow, { signal });

  return {
    ...comparison,
    newRows: newRows.sort(compareLines),
    skippedRows: skippedRows.sort(compareLines),
    unreadableRows: unreadableRows.sort(compareLines),
    replacements,
    refusals,
    shiftsByMonth,
  };
}
