import type { Database, Records } from '@/database/database.types';
import { createShift } from '@/features/shifts/domain/createShift';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import type { Services } from '@/services/services.types';

import type { ShiftRow } from '../domain/import.types';

/** Stores `rows` in one transaction, as the import that can be undone. */
export function commitImport(
  { database, clock, createId }: Pick<Services, 'database' | 'clock' | 'createId'>,
  fileName: string,
  rows: readonly ShiftRow[],
): Promise<void> {
  const importId = createId();
  const nowMs = clock.getNowMs();
  return database.commit(() => ({
    lastImport: { id: importId, fileName, importedAtMs: nowMs },
    savedShifts: rows.map(({ values }) =>
      createShift({ ...values, id: createId(), createdAtMs: nowMs, importId }),
    ),
  }));
}

/** Lists the last import's shifts, except the edited ones, which the file could not bring back. */
export function listUndoableShifts({
  lastImport,
  shiftsByMonth,
}: Pick<Records, 'lastImport' | 'shiftsByMonth'>): Shift[] {
  if (!lastImport) return [];
  return listAllShifts(shiftsByMonth).filter(
    ({ importId, history }) => importId === lastImport.id && history.length === 0,
  );
}

export async function undoLastImport(database: Database): Promise<void> {
  await database.commit((records) => ({
    lastImport: null,
    deletedShiftIds: listUndoableShifts(records).map(({ id }) => id),
  }));
}
