import { createHash } from 'node:crypto';

import { DOCUMENT_NAMES } from '@/core/storage/documents';
import { createBackup } from '@/features/backup/application/createBackup';
import { restoreBackup } from '@/features/backup/application/restoreBackup';
import { openBackup, validateBackup } from '@/features/backup/application/validateBackup';
import { recoverBackupKey } from '@/features/backup/domain/backupKey';
import { getPhotoUri } from '@/features/photos/application/photoUris';
import { listPhotoIds } from '@/features/photos/domain/photoIds';

import { buildShift } from './builders';
import { createTestServices, readStoredRecords } from './testServices';

/** Builds an 8-hour shift whose id is `date`, with photo ids `<date>-0` and so on. */
export function buildDatedShift(date, photoCount = 0) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    id: `${date}-${index}`,
    takenAtMs: 0,
  }));
  return buildShift({ id: date, start: `${date} 09:00`, end: `${date} 17:00`, photos });
}

/** Returns pseudorandom bytes that depend only on the arguments. */
function buildPhotoBytes(photoId, byteCount) {
  return new Uint8Array(
    createHash('shake128', { outputLength: byteCount }).update(photoId).digest(),
  );
}

/** Like `createTestServices`, with an open database and a file for each shift's photo. */
export async function createOpenServices({ photoBytes = 100, ...options } = {}) {
  const services = await createTestServices(options);
  const { database, files } = services;
  for (const id of listPhotoIds(options.shifts ?? [])) {
    files.writeBytes(getPhotoUri(files, 1, id), buildPhotoBytes(id, photoBytes));
  }
  await database.open();
  return services;
}

export async function createBackupBytes(services, key = undefined) {
  return services.files.readBytes((await createBackup(services, key)).file.uri);
}

export async function validateBackupBytes(services, bytes, password = undefined) {
  services.files.setNextPickedFile('backup.shiftjar', bytes);
  const file = await openBackup(services, await services.files.pickFile());
  const key = password ? await recoverBackupKey(password, file.encryption) : file.key;
  return validateBackup(services, { uri: file.uri, key });
}

export async function restoreBackupBytes(services, bytes, password = undefined) {
  await restoreBackup(services, await validateBackupBytes(services, bytes, password));
}

/** Returns the documents, shifts and photo hashes that a restart would find. */
export async function readUserData(services) {
  const records = await readStoredRecords(services);
  expect(records).toMatchObject({ status: 'ready', damagedMonths: [], damagedDocuments: [] });
  const { files } = services;
  const photoHashes = {};
  for (const id of listPhotoIds(records.shifts)) {
    const uri = getPhotoUri(files, records.generation.current, id);
    photoHashes[id] = createHash('sha256')
      .update(await files.readBytes(uri))
      .digest('hex');
  }
  const documents = Object.fromEntries(DOCUMENT_NAMES.map((name) => [name, records[name]]));
  return { ...documents, shifts: records.shifts, photoHashes };
}
