import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { getLocalNow } from '@/core/clock';
import { logError } from '@/core/errorLog';
import { getTemporaryFileUri } from '@/core/temporaryFiles';
import type { Records } from '@/database/database.types';
import { documentsSchema } from '@/database/documents';
import { getMonthShifts, listStoredMonths } from '@/features/shifts/domain/shiftsByMonth';
import { sumBy } from '@/utils/collections';
import { yieldToEventLoop } from '@/utils/scheduling';

import { listExpiredCopies, type SafetyCopy } from '../domain/safetyCopies';
import { writeBackupFile } from './backupFile';
import type { BackupServices } from './backupServices.types';
import { collectBackupSources } from './backupSources';
import { listUnresolvedDamage } from './recoverDamagedRecords';
import { getSafetyCopyQueue, getSafetyCopyUri, listSafetyCopies } from './safetyCopyFiles';

const TEMPORARY_FILE_NAME = 'safety-copy';
const FINGERPRINT_LENGTH = 16;
const HASH_BATCH_BYTES = 16_384;

/** Changes whenever a record does. Each edit of a shift sets `updatedAtMs`, so none is serialized. */
async function calculateFingerprint(records: Records): Promise<string> {
  const monthSummaries = listStoredMonths(records.shiftsByMonth).map((month) => {
    const shifts = getMonthShifts(records.shiftsByMonth, month);
    return [month, shifts.length, sumBy(shifts, ({ updatedAtMs }) => updatedAtMs)];
  });
  // Parsing orders the keys of a saved document as a later launch will.
  const documents = documentsSchema.parse(records);
  const bytes = utf8ToBytes(
    JSON.stringify([records.generation.current, documents, monthSummaries]),
  );
  const hash = sha256.create();
  for (let offset = 0; offset < bytes.length; offset += HASH_BATCH_BYTES) {
    hash.update(bytes.subarray(offset, offset + HASH_BATCH_BYTES));
    await yieldToEventLoop();
  }
  return bytesToHex(hash.digest()).slice(0, FINGERPRINT_LENGTH);
}

/** The file gets its name last, so an interruption leaves no truncated copy. */
async function writeCopyFile(
  services: BackupServices,
  records: Records,
  copy: SafetyCopy,
): Promise<void> {
  const { files } = services;
  const uri = getTemporaryFileUri(files, TEMPORARY_FILE_NAME);
  const { sources } = await collectBackupSources(services, records, []);
  try {
    await writeBackupFile(services, { uri, key: undefined }, sources, {});
    await files.moveFile(uri, getSafetyCopyUri(files, copy));
  } finally {
    files.deleteFile(uri);
  }
}

async function copyChangedRecords(services: BackupServices): Promise<void> {
  const { clock, database, files } = services;
  await database.loadHistory();
  const records = database.store.getState();
  // A store that lost its records must not displace their copies.
  if (records.jobs.length === 0) return;

  const copies = listSafetyCopies(files);
  const fingerprint = await calculateFingerprint(records);
  if (fingerprint === copies[0]?.fingerprint) return;

  const copy: SafetyCopy = {
    sequence: (copies[0]?.sequence ?? 0) + 1,
    generation: records.generation.current,
    date: getLocalNow(clock).date,
    isComplete: listUnresolvedDamage(records).length === 0,
    fingerprint,
  };
  await writeCopyFile(services, records, copy);
  for (const expiredCopy of listExpiredCopies([copy, ...copies])) {
    files.deleteFile(getSafetyCopyUri(files, expiredCopy));
  }
}

/** Copies the records, without photos, unless the latest copy has them. It never rejects. */
export async function writeSafetyCopy(services: BackupServices): Promise<void> {
  const enqueue = getSafetyCopyQueue(services.database);
  try {
    await enqueue(() => copyChangedRecords(services));
  } catch (error) {
    logError('writeSafetyCopy', error);
  }
}
