import type { Files } from '@/core/files.types';
import type { Database } from '@/database/database.types';
import { memoizeByIdentity } from '@/utils/memoize';
import { createTaskQueue } from '@/utils/scheduling';

import {
  getSafetyCopyName,
  parseSafetyCopyName,
  SAFETY_COPY_DIRECTORY,
  type SafetyCopy,
} from '../domain/safetyCopies';

/** Serializes copies and the erase, so that no copy is finished after its records are erased. */
export const getSafetyCopyQueue = memoizeByIdentity((_database: Database) => createTaskQueue());

export function getSafetyCopyUri(files: Files, copy: SafetyCopy): string {
  return files.getDocumentUri(`${SAFETY_COPY_DIRECTORY}/${getSafetyCopyName(copy)}`);
}

/** Lists the copies, newest first. */
export function listSafetyCopies(files: Files): SafetyCopy[] {
  return files
    .listDirectory(files.getDocumentUri(SAFETY_COPY_DIRECTORY))
    .flatMap((fileName) => parseSafetyCopyName(fileName) ?? [])
    .sort((first, second) => second.sequence - first.sequence);
}

export function deleteSafetyCopies(files: Files): void {
  files.deleteDirectory(files.getDocumentUri(SAFETY_COPY_DIRECTORY));
}
