import { z } from 'zod';

import { getGenerationPrefix } from '@/database/generations';
import type { Services } from '@/services/services.types';
import { calendarDateSchema } from '@/utils/calendarDate';
import { parseJson } from '@/utils/json';
import { recordIdSchema } from '@/utils/recordId';

import { belongsToJobs } from '../domain/shiftQueries';
import type { ShiftReference } from './shiftActions';
import { type ShiftFormValues, shiftFormValuesSchema } from './shiftFormSchema';

/** An editor's state, stored only while the system might end the app. */
const shiftDraftSchema = z.object({
  shiftId: recordIdSchema,
  /** The date of the stored shift. Absent for a new shift. */
  savedDate: calendarDateSchema.optional(),
  values: shiftFormValuesSchema,
});
export type ShiftDraft = z.infer<typeof shiftDraftSchema>;

/** A draft belongs to one generation, so that it is never applied to restored records. */
function getDraftPrefix({ database }: Services): string {
  return `${getGenerationPrefix(database.store.getState().generation.current)}drafts/`;
}

/** Never rejects: without its draft, the open form still works. */
export async function writeDraft(
  services: Services,
  { shiftId, savedShift }: ShiftReference,
  values: ShiftFormValues,
): Promise<void> {
  const draft: ShiftDraft = { shiftId, savedDate: savedShift?.date, values };
  await services.storage
    .setItem(getDraftPrefix(services) + shiftId, JSON.stringify(draft))
    .catch(() => undefined);
}

/** Never rejects: a draft that remains is offered again, and can be discarded then. */
export async function deleteDraft(services: Services, shiftId: string): Promise<void> {
  await services.storage.removeItem(getDraftPrefix(services) + shiftId).catch(() => undefined);
}

/** Lists the drafts that an editor can open: those that are readable and whose job exists. */
export async function listDrafts(services: Services): Promise<ShiftDraft[]> {
  const { storage, database } = services;
  const prefix = getDraftPrefix(services);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
  const { jobs } = database.store.getState();
  return texts
    .flatMap((text) => parseJson(text, shiftDraftSchema) ?? [])
    .filter(({ values }) => belongsToJobs(values, jobs));
}
