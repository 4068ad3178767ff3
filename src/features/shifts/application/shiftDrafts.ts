import { z } from 'zod';

import { logError } from '@/core/errorLog';
import { getGenerationPrefix } from '@/database/generations';
import { deriveRoleId } from '@/features/jobs/domain/roles';
import type { Services } from '@/services/services.types';
import { parseJson } from '@/utils/json';
import { recordIdSchema } from '@/utils/recordId';

import { belongsToJobs } from '../domain/shiftQueries';
import type { ShiftReference } from './shiftActions';
import { type ShiftFormValues, shiftFormValuesSchema } from './shiftFormSchema';

/** An editor's state, stored only while the system might end the app. */
const shiftDraftSchema = z.object({
  schemaVersion: z.literal(2),
  shiftId: recordIdSchema,
  values: shiftFormValuesSchema,
});
export type ShiftDraft = z.infer<typeof shiftDraftSchema>;

const version1DraftSchema = z
  .object({ shiftId: recordIdSchema, values: z.looseObject({ role: z.string().nullable() }) })
  .transform(({ shiftId, values }): unknown => ({
    schemaVersion: 2,
    shiftId,
    values: {
      ...values,
      roleId: deriveRoleId(values.role ?? undefined),
      roleChanges: [],
      unitCents: 1,
      missedMealBreak: false,
      missedRestBreak: false,
      hasUnsplitTips: false,
      deliveries: '',
    },
  }))
  .pipe(shiftDraftSchema);

const storedDraftSchema = z.union([shiftDraftSchema, version1DraftSchema]);

/** A draft belongs to one generation, so that it is never applied to restored records. */
function getDraftPrefix({ database }: Services): string {
  return `${getGenerationPrefix(database.store.getState().generation.current)}drafts/`;
}

/** Never rejects: without its draft, the open form still works. */
export async function writeDraft(
  services: Services,
  { shiftId }: ShiftReference,
  values: ShiftFormValues,
): Promise<void> {
  const draft: ShiftDraft = { schemaVersion: 2, shiftId, values };
  await services.storage
    .setItem(getDraftPrefix(services) + shiftId, JSON.stringify(draft))
    .catch((error: unknown) => logError('writeDraft', error));
}

/** Never rejects: a draft that remains is offered again, and can be discarded then. */
export async function deleteDraft(services: Services, shiftId: string): Promise<void> {
  await services.storage
    .removeItem(getDraftPrefix(services) + shiftId)
    .catch((error: unknown) => logError('deleteDraft', error));
}

/** Never rejects: without its draft, the saved shift still opens. */
export async function findDraft(
  services: Services,
  shiftId: string,
): Promise<ShiftDraft | undefined> {
  try {
    return parseJson(
      await services.storage.getItem(getDraftPrefix(services) + shiftId),
      storedDraftSchema,
    );
  } catch (error) {
    logError('findDraft', error);
    return undefined;
  }
}

/** Lists the drafts that an editor can open: those that are readable and whose job exists. */
export async function listDrafts(services: Services): Promise<ShiftDraft[]> {
  const { storage, database } = services;
  const prefix = getDraftPrefix(services);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
  const { jobs } = database.store.getState();
  return texts
    .flatMap((text) => parseJson(text, storedDraftSchema) ?? [])
    .filter(({ values }) => belongsToJobs(values, jobs));
}
