import { applyShiftEdit, hasEdits } from '@/features/shifts/domain/editHistory';
import {
  importSnapshotSchema,
  type Shift,
  type ShiftValues,
} from '@/features/shifts/domain/shift.types';
import { findOverlappingShift } from '@/features/shifts/domain/shiftOverlap';
import { mapItemsInBatches } from '@/utils/batches';
import { getMonth } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';
import { yieldToEventLoop } from '@/utils/scheduling';

/** A stored snapshot has no key for a value that was unset, so an undo clears those first. */
const UNSET_VALUES = Object.fromEntries(
  Object.keys(importSnapshotSchema.shape).map((field) => [field, undefined]),
);

/** Returns `shift` with the file's `values` in its history, and what `undoImportEdit` needs. */
export function applyImportEdit(
  shift: Shift,
  values: ShiftValues,
  nowMs: number,
  importId: string,
): Shift {
  return {
    ...applyShiftEdit(shift, values, nowMs, importId),
    beforeImport: importSnapshotSchema.parse(shift),
  };
}

/** Restores the values from before the import. The history keeps both changes. */
function undoImportEdit(shift: Shift, nowMs: number, importId: string): Shift {
  const { beforeImport } = shift;
  if (!beforeImport) return shift;
  const restoredShift: Shift = { ...shift, ...UNSET_VALUES, ...beforeImport };
  const { history, updatedAtMs } = applyShiftEdit(shift, restoredShift, nowMs, importId);
  return { ...restoredShift, history, updatedAtMs, beforeImport: undefined };
}

/** Lists what an import did, except to shifts edited since, which the file could not bring back. */
export function listUndoableChanges(
  shifts: readonly Shift[],
  importId: string,
): { addedShifts: Shift[]; changedShifts: Shift[] } {
  return {
    addedShifts: shifts.filter((shift) => shift.importId === importId && !hasEdits(shift)),
    changedShifts: shifts.filter(
      ({ beforeImport, history }) => beforeImport && history.at(-1)?.importId === importId,
    ),
  };
}

/** A changed shift stays as it is if its earlier times would overlap a shift that remains. */
export async function planUndo(
  shifts: readonly Shift[],
  importId: string,
  nowMs: number,
): Promise<{ deletedShiftIds: string[]; savedShifts: Shift[] }> {
  const { addedShifts, changedShifts } = listUndoableChanges(shifts, importId);
  const undoneShifts = new Set([...addedShifts, ...changedShifts]);
  const otherShifts = shifts.filter((shift) => !undoneShifts.has(shift));
  const otherShiftsByMonth = Object.fromEntries(groupBy(otherShifts, ({ date }) => getMonth(date)));
  await yieldToEventLoop();
  const restoredShifts = await mapItemsInBatches(changedShifts, (changedShift) => {
    const shift = undoImportEdit(changedShift, nowMs, importId);
    return findOverlappingShift(otherShiftsByMonth, shift) ? [] : [shift];
  });
  return { deletedShiftIds: addedShifts.map(({ id }) => id), savedShifts: restoredShifts.flat() };
}
