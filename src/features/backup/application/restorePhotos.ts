import type { Files } from '@/core/files.types';
import { getPhotoUri, listPhotoGenerations } from '@/features/photos/application/photoUris';
import { type BatchOptions, reportProgress } from '@/utils/batches';

import type { BackupEntry } from '../domain/backupEntries';
import { readBackupEntries } from './backupFile';
import type { BackupServices } from './backupServices.types';
import type { ValidatedBackup } from './validateBackup';

interface PhotoDestination {
  photoIds: readonly string[];
  generation: number;
}

/** Copies each photo from any generation that has it. A move could lose it in an interruption. */
async function copyExistingPhotos(
  files: Files,
  { photoIds, generation }: PhotoDestination,
): Promise<void> {
  const sourceGenerations = listPhotoGenerations(files);
  const isExistingFile = (uri: string): boolean => files.getSizeBytes(uri) !== null;
  for (const id of photoIds) {
    const destinationUri = getPhotoUri(files, generation, id);
    if (isExistingFile(destinationUri)) continue;
    const sourceUri = sourceGenerations
      .map((sourceGeneration) => getPhotoUri(files, sourceGeneration, id))
      .find(isExistingFile);
    if (sourceUri) await files.copyFile(sourceUri, destinationUri);
  }
}

/** Writes the photos of `destination`, from the backup's file or, for a safety copy, the phone. */
export async function restorePhotos(
  services: BackupServices,
  { file, isSafetyCopy }: ValidatedBackup,
  destination: PhotoDestination,
  options: BatchOptions,
): Promise<void> {
  const { files } = services;
  const photoIds = new Set(destination.photoIds);
  function writePhoto({ kind, id, bytes }: BackupEntry): void {
    if (kind !== 'photos' || !photoIds.has(id)) return;
    files.writeBytes(getPhotoUri(files, destination.generation, id), bytes);
  }

  if (isSafetyCopy) await copyExistingPhotos(files, destination);
  else if (photoIds.size > 0) await readBackupEntries(services, file, writePhoto, options);
  reportProgress(options, 1);
}
