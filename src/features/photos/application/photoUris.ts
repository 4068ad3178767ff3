import type { Files } from '@/core/files.types';
import type { Services } from '@/services/services.types';

/** Each generation of records has its own photos, so a restore switches both in one step. */
export function getPhotoDirectoryPath(generation: number): string {
  return `photos/${generation}`;
}

export function getPhotoDirectoryUri(files: Files, generation: number): string {
  return files.getDocumentUri(getPhotoDirectoryPath(generation));
}

export function getPhotoUri(files: Files, generation: number, photoId: string): string {
  return `${getPhotoDirectoryUri(files, generation)}/${photoId}.jpg`;
}

export function getCurrentPhotoUri({ files, database }: Services, photoId: string): string {
  return getPhotoUri(files, database.store.getState().generation.current, photoId);
}
