import type { Files } from './files.types';

const TEMPORARY_DIRECTORY = 'temporary';

/** Returns a location for a file to share. It is deleted at the next launch. */
export function getTemporaryFileUri(files: Files, fileName: string): string {
  return files.getCacheUri(`${TEMPORARY_DIRECTORY}/${fileName}`);
}

/** Runs at launch, because the receiver of a shared file may read it after the sheet closes. */
export function deleteTemporaryFiles(files: Files): void {
  try {
    files.deleteDirectory(files.getCacheUri(TEMPORARY_DIRECTORY));
  } catch {
    // The next launch retries, and the system may clear the cache directory at any time.
  }
}
