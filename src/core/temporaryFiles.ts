import { logError } from './errorLog';
import type { Files } from './files.types';

const TEMPORARY_DIRECTORY = 'temporary';
const PICKED_DIRECTORY = 'picked';
/** Where Expo's modules write the photos and PDFs that they return. */
const EXPO_CACHE_DIRECTORIES = ['Camera', 'ImageManipulator', 'ImagePicker', 'Print'];

/** Returns a location for a file to share. It is deleted at the next launch. */
export function getTemporaryFileUri(files: Files, fileName: string): string {
  return files.getCacheUri(`${TEMPORARY_DIRECTORY}/${fileName}`);
}

/**
 * Deletes the temporary files under `subdirectory`, or all of them. A shared file must stay until
 * the next launch, because its receiver may read it after the sheet closes.
 */
export function deleteTemporaryFiles(files: Files, subdirectory?: string): void {
  const path = subdirectory ? `${TEMPORARY_DIRECTORY}/${subdirectory}` : TEMPORARY_DIRECTORY;
  try {
    files.deleteDirectory(files.getCacheUri(path));
  } catch (error) {
    // The next launch retries, and the system may clear the cache directory at any time.
    logError('deleteTemporaryFiles', error);
  }
}

/** Deletes the photos and PDFs that an interrupted capture or print left in the cache directory. */
export function deleteExpoCacheFiles(files: Files): void {
  for (const name of EXPO_CACHE_DIRECTORIES) files.deleteDirectory(files.getCacheUri(name));
}

/** Returns the location of the copy that a file picker made. The next pick replaces it. */
export function getPickedFileUri(files: Files): string {
  return getTemporaryFileUri(files, `${PICKED_DIRECTORY}/file`);
}

/** Deletes the copy that `pickFile` made, if it made one. The user's own file stays. */
export function deletePickedFile(files: Files): void {
  deleteTemporaryFiles(files, PICKED_DIRECTORY);
}
