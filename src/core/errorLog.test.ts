import { createTestServices } from '@test/testServices';

import { connectErrorLog, logError, readErrorLog } from './errorLog';
import { StorageError } from './storage/storageErrors';

async function connectTestLog() {
  const services = await createTestServices();
  connectErrorLog(services);
  return services.storage;
}

it('records the operation, and the name and code of the error', async () => {
  const storage = await connectTestLog();
  logError('saveShift', Object.assign(new TypeError('x'), { code: 'ERR_DISK_FULL' }));
  expect(await readErrorLog(storage)).toMatchObject([
    { operation: 'saveShift', errorName: 'TypeError', errorCode: 'ERR_DISK_FULL' },
  ]);
});

it("records SQLite's result for a storage error", async () => {
  const storage = await connectTestLog();
  logError('saveShift', new StorageError('database or disk is full (code 13 SQLITE_FULL)'));
  expect(await readErrorLog(storage)).toMatchObject([{ errorCode: 'SQLITE_FULL' }]);
});

it.each([
  ['a message', new Error('received Harbor Grill')],
  ['a message that looks like a stack frame', new Error('note\n    at Harbor (Grill:1:2)')],
  ['a thrown string', 'Harbor Grill'],
])('stores no text from %s', async (_, error) => {
  const storage = await connectTestLog();
  logError('saveShift', error);
  expect(JSON.stringify(await readErrorLog(storage))).not.toContain('Harbor');
});

it('keeps the latest 30 entries', async () => {
  const storage = await connectTestLog();
  for (let index = 1; index <= 35; index++) logError(`operation${index}`, new Error());
  const entries = await readErrorLog(storage);
  expect([entries.length, entries[0].operation]).toEqual([30, 'operation6']);
});

it('keeps one entry for an error that repeats', async () => {
  const storage = await connectTestLog();
  const error = new Error();
  for (const operation of ['readMonth', 'saveShift', 'readMonth']) logError(operation, error);
  expect(await readErrorLog(storage)).toMatchObject([
    { operation: 'saveShift' },
    { operation: 'readMonth' },
  ]);
});

it.each(['getItem', 'setItem'])('shows an entry while %s rejects', async (method) => {
  const storage = await connectTestLog();
  jest.spyOn(storage, method).mockRejectedValue(new Error('Database Error'));
  logError('openDatabase', new Error());
  expect(await readErrorLog(storage)).toMatchObject([{ operation: 'openDatabase' }]);
});
