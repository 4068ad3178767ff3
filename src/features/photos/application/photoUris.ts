import type { Files } from '@/core/files.types';
import type { Services } from '@/services/services.types';

const PHOTOS_DIRECTORY = 'photos';

/** Each generation of records has its own photos, so a restore switches both in one step. */
export function getPhotoDirectoryPath(generation: number): string {
  return `${PHOTOS_DIRECTORY}/${generation}`;
}

/** Lists the generations that have a photo directory, oldest first. */
export function listPhotoGenerations(files: Files): number[] {
  return files
    .listDirectory(files.getDocumentUri(PHOTOS_DIRECTORY))
    .map(Number)
    .filter(Number.isInteger)
    .sort((first, second) => first - second);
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
