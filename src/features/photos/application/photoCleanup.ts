import type { Records } from '@/database/database.types';
import { listDrafts } from '@/features/shifts/application/shiftDrafts';
import { findShift } from '@/features/shifts/domain/shiftQueries';
import type { Services } from '@/services/services.types';

import { listPhotoIds, listReferencedPhotoIds } from '../domain/photoIds';
import { getPhotoDirectoryUri, getPhotoUri } from './photoUris';

async function listDraftPhotoIds(services: Services): Promise<string[]> {
  const drafts = await listDrafts(services);
  return listPhotoIds(drafts.map(({ values }) => values));
}

/** A store that is empty or damaged may have lost records that refer to the photos. */
function areReferencesKnown(records: Records, generation: number): boolean {
  return (
    records.generation.current === generation &&
    records.jobs.length > 0 &&
    records.damagedMonths.length === 0 &&
    !records.damagedDocuments.includes('stubs')
  );
}

interface EditedPhotos {
  generation: number;
  shiftId: string;
  /** Every photo that the shift had at any time during the edit. */
  photoIds: readonly string[];
}

/** Deletes those of `photoIds` that neither the stored shift nor a draft refers to. */
export async function deleteUnusedPhotos(
  services: Services,
  { generation, shiftId, photoIds }: EditedPhotos,
): Promise<void> {
  if (photoIds.length === 0) return;
  const { database, files } = services;
  const usedIds = new Set(await listDraftPhotoIds(services));
  const shift = await database.runQuery(({ shiftsByMonth }) => findShift(shiftsByMonth, shiftId));
  const records = database.store.getState();
  if (!areReferencesKnown(records, generation)) return;

  for (const { id } of shift?.photos ?? []) usedIds.add(id);
  for (const id of photoIds) {
    if (!usedIds.has(id)) files.deleteFile(getPhotoUri(files, generation, id));
  }
}

/** Deletes the current generation's photo files that no record or draft refers to. */
export async function deleteOrphanPhotos(services: Services): Promise<void> {
  const { database, files } = services;
  const generation = database.store.getState().generation.current;
  const draftPhotoIds = await listDraftPhotoIds(services);
  const directoryUri = getPhotoDirectoryUri(files, generation);
  // Listing first excludes any photo that the user adds while the history loads.
  const fileNames = files.listDirectory(directoryUri);
  if (fileNames.length === 0) return;

  await database.loadHistory();
  const records = database.store.getState();
  if (!areReferencesKnown(records, generation)) return;

  const usedIds = [...listReferencedPhotoIds(records), ...draftPhotoIds];
  const usedUris = new Set(usedIds.map((id) => getPhotoUri(files, generation, id)));
  for (const fileName of fileNames) {
    const uri = `${directoryUri}/${fileName}`;
    if (!usedUris.has(uri)) files.deleteFile(uri);
  }
}
