import { createHash } from 'node:crypto';

import { DOCUMENT_NAMES } from '@/core/storage/documents';
import { createBackup } from '@/features/backup/application/createBackup';
import { restoreBackup } from '@/features/backup/application/restoreBackup';
import { openBackup, validateBackup } from '@/features/backup/application/validateBackup';
import { recoverBackupKey } from '@/features/backup/domain/backupKey';
import { getPhotoUri } from '@/features/photos/application/photoUris';
import { listPhotoIds } from '@/features/photos/domain/photoIds';
import { readStoredRecords } from '@test/testServices';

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
