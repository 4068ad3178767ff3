import type { Records } from '@/database/database.types';
import { createShift } from '@/features/shifts/domain/createShift';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import type { Services } from '@/services/services.types';
import { mapBatches } from '@/utils/batches';

import type { ColumnChoices } from '../domain/importQuestions';
import { applyImportEdit, listUndoableChanges, undoImportEdit } from '../domain/importUndo';
import type { ImportPlan } from '../domain/planImport';
import { addLayout } from '../domain/savedLayouts';

export interface ImportRequest {
  fileName: string;
  headers: readonly string[];
  choices: ColumnChoices;
  plan: ImportPlan;
}

/**
 * Stores `plan` in one transaction, as the import that can be undone. Resolves to false, with
 * nothing stored, when the shifts that the plan was paired with and validated against have changed.
 */
export async function commitImport(
  { database, clock, createId }: Pick<Services, 'database' | 'clock' | 'createId'>,
  { fileName, headers, choices, plan }: ImportRequest,
): Promise<boolean> {
  const importId = createId();
  const nowMs = clock.getNowMs();
  const addedBatches = await mapBatches(
    plan.newRows,
    (rows) =>
      rows.map(({ values }) =>
        createShift({ ...values, id: createId(), createdAtMs: nowMs, importId }),
      ),
    {},
  );
  const changedBatches = await mapBatches(
    plan.replacements,
    (conflicts) =>
      conflicts.map(({ shift, mergedValues }) =>
        applyImportEdit(shift, mergedValues, nowMs, importId),
      ),
    {},
  );

  let isCurrent = false;
  await database.commit(({ shiftsByMonth, runningShift, settings }) => {
    const { existingShifts } = plan;
    isCurrent =
      shiftsByMonth === existingShifts.shiftsByMonth &&
      runningShift === existingShifts.runningShift;
    if (!isCurrent) return {};
    return {
      lastImport: { id: importId, fileName, importedAtMs: nowMs },
      settings: {
        ...settings,
        importLayouts: addLayout(settings.importLayouts ?? [], headers, choices),
      },
      savedShifts: [...addedBatches, ...changedBatches].flat(),
    };
  });
  return isCurrent;
}

export function getLastImportChanges({
  lastImport,
  shiftsByMonth,
}: Records): ReturnType<typeof listUndoableChanges> {
  if (!lastImport) return { addedShifts: [], changedShifts: [] };
  return listUndoableChanges(listAllShifts(shiftsByMonth), lastImport.id);
}

export function undoLastImport({
  database,
  clock,
}: Pick<Services, 'database' | 'clock'>): Promise<void> {
  return database.commit((records) => {
    const importId = records.lastImport?.id;
    if (!importId) return {};
    const { addedShifts, changedShifts } = getLastImportChanges(records);
    return {
      lastImport: null,
      deletedShiftIds: addedShifts.map(({ id }) => id),
      savedShifts: changedShifts.map((shift) => undoImportEdit(shift, clock.getNowMs(), importId)),
    };
  });
}
