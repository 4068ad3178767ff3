import { createFakeStorage } from '@test/storage.fake';

import { ValueTooLargeError } from './storageErrors';
import { openTransactionalStorage } from './transactionalStorage';

async function openStorage(initialValues) {
  const keyValueStorage = createFakeStorage(initialValues);
  const storage = await openTransactionalStorage(keyValueStorage, 'app/');
  return { storage, getStoredValues: () => Object.fromEntries(keyValueStorage.values) };
}

it('leaves only the values after a transaction', async () => {
  const { storage, getStoredValues } = await openStorage({ 'app/first': 'old' });
  await storage.write(new Map(Object.entries({ first: 'new', second: 'new' })));
  expect(getStoredValues()).toEqual({ 'app/first': 'new', 'app/second': 'new' });
});

it('ignores staged values that have no commit marker', async () => {
  const { storage } = await openStorage({ 'app/first': 'old', 'app/staged/first': 'new' });
  expect(await storage.read('first')).toBe('old');
});

it('reads staged values that have a commit marker', async () => {
  const { storage } = await openStorage({ 'app/staged/first': 'new', 'app/committed': 'true' });
  expect([...storage.keys]).toEqual(['first']);
  expect(await storage.read('first')).toBe('new');
});

it('applies a committed transaction before the next write', async () => {
  const { storage, getStoredValues } = await openStorage({
    'app/staged/first': 'staged',
    'app/staged/second': 'staged',
    'app/committed': 'true',
  });
  await storage.write(new Map([['first', 'latest']]));
  expect(getStoredValues()).toEqual({ 'app/first': 'latest', 'app/second': 'staged' });
});

it('removes a commit marker that has no staged values', async () => {
  const { storage, getStoredValues } = await openStorage({ 'app/committed': 'true' });
  await storage.write(new Map([['first', 'new']]));
  expect(getStoredValues()).toEqual({ 'app/first': 'new' });
});

it('refuses a transaction with a value over 1.9 MB of UTF-8, and writes nothing', async () => {
  const { storage, getStoredValues } = await openStorage({});
  const values = new Map(Object.entries({ small: 'new', large: 'é'.repeat(950_001) }));
  await expect(storage.write(values)).rejects.toThrow(ValueTooLargeError);
  expect(getStoredValues()).toEqual({});
});
