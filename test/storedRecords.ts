import { createHash } from 'node:crypto';

import { createDatabase } from '@/database/database';
import { DOCUMENT_NAMES } from '@/database/documents';
import { getPhotoUri } from '@/features/photos/application/photoUris';
import { listReferencedPhotoIds } from '@/features/photos/domain/photoIds';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import { listUnloadedMonths } from '@/features/shifts/domain/shiftsByMonth';

/** Opens the stored records as a new process would, with the whole history loaded. */
export async function openDatabase({ storage, clock }) {
  const database = createDatabase(storage, clock);
  await database.open();
  for (const month of listUnloadedMonths(database.store.getState().shiftsByMonth)) {
    await database.loadMonths([month]);
  }
  return database;
}

/** Returns what a restart would find in storage. `shifts` lists all shifts, oldest first. */
export async function readStoredRecords(services) {
  const records = (await openDatabase(services)).store.getState();
  return { ...records, shifts: listAllShifts(records.shiftsByMonth) };
}

export async function readStoredJob(services) {
  return (await readStoredRecords(services)).jobs[0];
}

export async function readStoredShifts(services) {
  return (await readStoredRecords(services)).shifts;
}

/** Returns the documents, shifts and photo hashes that a restart would find. */
export async function readUserData(services) {
  const records = await readStoredRecords(services);
  expect(records).toMatchObject({ status: 'ready', damagedMonths: [], damagedDocuments: [] });
  const { files } = services;
  const photoHashes = {};
  for (const id of listReferencedPhotoIds(records)) {
    const uri = getPhotoUri(files, records.generation.current, id);
    photoHashes[id] = createHash('sha256')
      .update(await files.readBytes(uri))
      .digest('hex');
  }
  const documents = Object.fromEntries(DOCUMENT_NAMES.map((name) => [name, records[name]]));
  return { ...documents, shifts: records.shifts, photoHashes };
}

/** Replaces the stored shifts of `month` with truncated JSON. */
export function damageMonth({ storage }, month) {
  return storage.setItem(`shiftjar/1/shifts/${month}`, '[{"id":');
}

/** Leaves unloaded every month that the launch itself does not read. */
export function blockMonthLoading({ database }) {
  jest.spyOn(database, 'loadHistory').mockResolvedValue();
  jest.spyOn(database, 'loadMonths').mockResolvedValue();
  jest.spyOn(database, 'runQuery').mockReturnValue(new Promise(() => {}));
}
