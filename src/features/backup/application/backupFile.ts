import { hexToBytes } from '@noble/hashes/utils.js';

import { logError } from '@/core/errorLog';
import type { Files } from '@/core/files.types';
import { type BatchOptions, completeStep } from '@/utils/batches';

import {
  type BackupHeader,
  encodeHeader,
  encodeLengthPrefix,
  FORMAT_VERSION,
  getAdditionalData,
  readFrame,
  readHeader,
} from '../domain/backupContainer';
import {
  assertEntrySize,
  type BackupEntry,
  type EntrySource,
  groupIntoParts,
} from '../domain/backupEntries';
import { assertIntegrity } from '../domain/backupErrors';
import type { BackupKey } from '../domain/backupKey';
import { assertWithinLimit, BACKUP_LIMITS } from '../domain/backupLimits';
import { packPart, unpackPart } from '../domain/zipPart';
import type { BackupServices } from './backupServices.types';

export interface BackupFile {
  uri: string;
  /** Absent for a backup with no password. */
  key: BackupKey | undefined;
}

/** Holds one part in memory at a time. */
export async function writeBackupFile(
  { cipher, createId, files }: BackupServices,
  { uri, key }: BackupFile,
  sources: readonly EntrySource[],
  options: BatchOptions,
): Promise<void> {
  assertWithinLimit('entryCount', sources.length);
  for (const source of sources) assertEntrySize(source, source.sizeBytes);
  const parts = groupIntoParts(sources);
  const header: BackupHeader = {
    formatVersion: FORMAT_VERSION,
    backupId: createId(),
    partCount: parts.length,
    encryption: key?.encryption,
  };

  const handle = files.openForWriting(uri);
  try {
    handle.write(encodeHeader(header));
    for (const [partIndex, partSources] of parts.entries()) {
      const part = await packPart(partSources);
      const content = key
        ? await cipher.encrypt(part, hexToBytes(key.keyHex), getAdditionalData(header, partIndex))
        : part;
      handle.write(encodeLengthPrefix(content));
      handle.write(content);
      await completeStep(options, (partIndex + 1) / parts.length);
    }
  } finally {
    handle.close();
  }
  assertWithinLimit('fileBytes', files.getSizeBytes(uri) ?? 0);
}

export function readBackupHeader(files: Files, uri: string): BackupHeader {
  const handle = files.openForReading(uri);
  try {
    return readHeader(handle);
  } finally {
    handle.close();
  }
}

/** Passes each entry to `onEntry` after its checks. Holds one part in memory at a time. */
export async function readBackupEntries(
  { cipher, files }: BackupServices,
  { uri, key }: BackupFile,
  onEntry: (entry: BackupEntry) => void,
  options: BatchOptions,
): Promise<void> {
  const handle = files.openForReading(uri);
  try {
    const header = readHeader(handle);
    for (let partIndex = 0; partIndex < header.partCount; partIndex += 1) {
      const content = readFrame(handle, BACKUP_LIMITS.partBytes);
      const part = key
        ? await cipher
            .decrypt(content, hexToBytes(key.keyHex), getAdditionalData(header, partIndex))
            .catch((error: unknown) => logError('decryptPart', error))
        : content;
      assertIntegrity(part, `Part ${partIndex} fails authentication`);
      for (const entry of await unpackPart(part)) onEntry(entry);
      await completeStep(options, (partIndex + 1) / header.partCount);
    }
  } finally {
    handle.close();
  }
}
