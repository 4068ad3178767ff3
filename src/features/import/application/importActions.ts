import type { Changes, Database, RecordQuery, Records } from '@/database/database.types';
import { createShift } from '@/features/shifts/domain/createShift';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import type { ExistingShifts } from '@/features/shifts/domain/shiftValidation';
import type { Services } from '@/services/services.types';
import { mapItemsInBatches } from '@/utils/batches';
import { yieldToEventLoop } from '@/utils/scheduling';

import type { ColumnChoices } from '../domain/importQuestions';
import { applyImportEdit, listUndoableChanges, planUndo } from '../domain/importUndo';
import type { ImportPlan } from '../domain/planImport';
import { addLayout } from '../domain/savedLayouts';

export interface ImportRequest {
  fileName: string;
  headers: readonly string[];
  choices: ColumnChoices;
  plan: ImportPlan;
}

/**
 * Thousands of shifts are too many to validate in a commit's one task. So they are validated in
 * batches against `existingShifts`, and the commit checks only that those are still the stored ones.
 */
async function commitIfUnchanged(
  database: Database,
  existingShifts: ExistingShifts,
  getChanges: RecordQuery<Changes>,
): Promise<boolean> {
  let isUnchanged = false;
  await yieldToEventLoop();
  await database.commit((records) => {
    isUnchanged =
      records.shiftsByMonth === existingShifts.shiftsByMonth &&
      records.runningShift === existingShifts.runningShift;
    return isUnchanged ? getChanges(records) : {};
  });
  return isUnchanged;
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
  const addedShifts = await mapItemsInBatches(plan.newRows, ({ values }) =>
    createShift({ ...values, id: createId(), createdAtMs: nowMs, importId }),
  );
  const changedShifts = await mapItemsInBatches(plan.replacements, ({ shift, mergedValues }) =>
    applyImportEdit(shift, mergedValues, nowMs, importId),
  );

  return commitIfUnchanged(database, plan.existingShifts, ({ settings }) => ({
    lastImport: { id: importId, fileName, importedAtMs: nowMs },
    settings: addLayout(settings, headers, choices),
    savedShifts: [...addedShifts, ...changedShifts],
  }));
}

/** Remembers the column choices of a file that was only compared. */
export function saveLayout(
  database: Database,
  headers: readonly string[],
  choices: ColumnChoices,
): Promise<void> {
  return database.commit(({ settings }) => ({ settings: addLayout(settings, headers, choices) }));
}

export function getLastImportChanges({
  lastImport,
  shiftsByMonth,
}: Records): ReturnType<typeof listUndoableChanges> {
  if (!lastImport) return { addedShifts: [], changedShifts: [] };
  return listUndoableChanges(listAllShifts(shiftsByMonth), lastImport.id);
}

export async function undoLastImport(
  services: Pick<Services, 'database' | 'clock'>,
): Promise<void> {
  const { database, clock } = services;
  const { records, shifts } = await database.runQuery((current) => ({
    records: current,
    shifts: listAllShifts(current.shiftsByMonth),
  }));
  if (!records.lastImport) return;
  const changes = await planUndo(shifts, records.lastImport.id, clock.getNowMs());
  const isSaved = await commitIfUnchanged(database, records, () => ({
    ...changes,
    lastImport: null,
  }));
  if (!isSaved) await undoLastImport(services);
}
