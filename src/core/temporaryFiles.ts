import type { Files } from './files.types';

const TEMPORARY_DIRECTORY = 'temporary';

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
  } catch {
    // The next launch retries, and the system may clear the cache directory at any time.
  }
}
