import { applyShiftEdit, hasEdits } from '@/features/shifts/domain/editHistory';
import {
  importSnapshotSchema,
  type Shift,
  type ShiftValues,
} from '@/features/shifts/domain/shift.types';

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
export function undoImportEdit(shift: Shift, nowMs: number, importId: string): Shift {
  const { beforeImport } = shift;
  if (!beforeImport) return shift;
  // A snapshot has no key for a value that was unset, so those are cleared first.
  const unsetEntries = importSnapshotSchema.keyof().options.map((field) => [field, undefined]);
  const restoredShift: Shift = { ...shift, ...Object.fromEntries(unsetEntries), ...beforeImport };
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
