import { buildJob } from '@test/builders/jobs';
import { buildDatedShift } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { parseInstant } from '@test/builders/times';
import {
  createBackupBytes,
  restoreBackupBytes,
  validateBackupBytes,
} from '@test/operations/backupBytes';
import { openDatabase, readUserData } from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';

import { connectErrorLog, logError } from '@/core/errorLog';
import { listStoredGenerations } from '@/database/generations';

import { readCachedKey, setBackupPassword } from './backupKeyCache';
import { eraseAllData } from './eraseAllData';
import { deleteDiscardedData } from './generationCleanup';
import { restoreBackup, swapGenerations } from './restoreBackup';
import { writeSafetyCopy } from './writeSafetyCopy';

let source, target, bytes;

beforeEach(async () => {
  source = await createOpenServices({
    jobs: [buildJob({ name: 'Café Zoë 🍸' })],
    shifts: [buildDatedShift('2025-06-10', { photoCount: 2 })],
    stubs: [buildWeeklyStub('2025-06-08', 50_000, { photos: [{ id: 'stub', takenAtMs: 0 }] })],
  });
  target = await createOpenServices({ shifts: [buildDatedShift('2027-03-15', { photoCount: 1 })] });
  bytes = await createBackupBytes(source);
});

function listPhotoDirectories({ files }) {
  return files.listDirectory(files.getDocumentUri('photos'));
}

function enableLock({ database }) {
  return database.commit(({ settings }) => ({ settings: { ...settings, lockEnabled: true } }));
}

describe('restoreBackup', () => {
  it('replaces every record and photo', async () => {
    await restoreBackupBytes(target, bytes);
    const expected = await readUserData(source);
    expect(await readUserData(target)).toEqual({
      ...expected,
      settings: { ...expected.settings, lastBackupAtMs: expect.any(Number) },
    });
  });

  it('sets lastBackupAtMs to the creation time of the backup', async () => {
    target.clock.setNow('2027-03-25 09:00');
    await restoreBackupBytes(target, bytes);
    expect((await readUserData(target)).settings.lastBackupAtMs).toBe(
      parseInstant('2027-03-19 18:00'),
    );
  });

  it('never turns the app lock off', async () => {
    await enableLock(target);
    await restoreBackupBytes(target, bytes);
    expect((await readUserData(target)).settings.lockEnabled).toBe(true);
  });

  it('caches the key of an encrypted backup for later backups', async () => {
    const key = await setBackupPassword(source, 'closing shift');
    await restoreBackupBytes(target, await createBackupBytes(source, key), 'closing shift');
    expect(await readCachedKey(target)).toEqual(key);
  });

  it('changes no stored value or photo directory after an abort', async () => {
    const expectedValues = new Map(target.storage.values);
    const backup = await validateBackupBytes(target, bytes);
    await expect(restoreBackup(target, backup, { signal: AbortSignal.abort() })).rejects.toThrow(
      'aborted',
    );
    expect(target.storage.values).toEqual(expectedValues);
    expect(listPhotoDirectories(target)).toEqual(['1']);
  });

  it('keeps only the data that the latest restore replaced', async () => {
    await restoreBackupBytes(target, bytes);
    await restoreBackupBytes(target, bytes);
    expect(await listStoredGenerations(target.storage)).toEqual([2, 3]);
    expect(listPhotoDirectories(target)).toEqual(['2', '3']);
  });

  it('offers no undo in a new install', async () => {
    const newInstall = await createOpenServices({ jobs: [] });
    await restoreBackupBytes(newInstall, bytes);
    expect(newInstall.database.store.getState().generation.previous).toBeUndefined();
  });

  it.each(['shiftjar/generation', 'shiftjar/1/schemaVersion'])(
    'keeps the shifts of a store that cannot open because %s is damaged',
    async (key) => {
      await target.storage.setItem(key, '{');
      await restoreBackupBytes({ ...target, database: await openDatabase(target) }, bytes);
      expect((await readUserData(target)).shifts).toMatchObject([{ id: '2025-06-10' }]);
      expect(target.storage.values.has('shiftjar/1/shifts/2027-03')).toBe(true);
    },
  );
});

describe('swapGenerations', () => {
  it('brings back the replaced records and photos after a restart', async () => {
    const expected = await readUserData(target);
    await restoreBackupBytes(target, bytes);
    await swapGenerations({ ...target, database: await openDatabase(target) });
    expect(await readUserData(target)).toEqual(expected);
  });

  it('switches back to the restored data, with what was added to it', async () => {
    await restoreBackupBytes(target, bytes);
    await target.database.commit(() => ({ savedShifts: [buildDatedShift('2027-03-18')] }));
    const expected = await readUserData(target);
    await swapGenerations(target);
    await deleteDiscardedData(target);
    await swapGenerations(target);
    expect(await readUserData(target)).toEqual(expected);
  });

  it('never turns the app lock off', async () => {
    await restoreBackupBytes(target, bytes);
    await enableLock(target);
    await swapGenerations(target);
    expect((await readUserData(target)).settings.lockEnabled).toBe(true);
  });
});

describe('eraseAllData', () => {
  beforeEach(async () => {
    await restoreBackupBytes(target, bytes);
    await createBackupBytes(target);
    await target.secretStore.setItem('shiftjar.backupKey', '{}');
    await target.storage.setItem('shiftjar/billing/entitlement', '{}');
    await target.storage.setItem('shiftjar/other', '{}');
    connectErrorLog(target);
    logError('saveShift', new Error());
    await writeSafetyCopy(target);
    await eraseAllData(target);
  });

  it('keeps only an empty generation and the entitlement in storage', async () => {
    expect((await target.storage.getAllKeys()).sort()).toEqual([
      'shiftjar/3/schemaVersion',
      'shiftjar/billing/entitlement',
      'shiftjar/generation',
    ]);
  });

  it('deletes the photos of every generation, the safety copies and the temporary files', () => {
    expect(target.files.listDirectory('file:///container')).toEqual([]);
  });

  it('deletes the cached key', () => {
    expect(target.secretStore.values.size).toBe(0);
  });
});

it.each([
  ['a photo of an interrupted capture', (files) => files.getCacheUri('Camera/1.jpg')],
  ['a PDF whose print timed out', (files) => files.getCacheUri('Print/1.pdf')],
  ['a corrupt database', (files) => files.getDocumentUri('safety-copies/RKStorage.corrupt')],
])('eraseAllData deletes %s', async (_, getUri) => {
  const { files } = target;
  files.writeBytes(getUri(files), Uint8Array.of(1));
  await eraseAllData(target);
  expect(files.getSizeBytes(getUri(files))).toBeNull();
});
