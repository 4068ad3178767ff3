import { createFakeStorage } from '@test/storage.fake';

import { UnsupportedSchemaVersionError } from '@/core/storage/storageErrors';
import { openTransactionalStorage } from '@/core/storage/transactionalStorage';

import { migrateStorage } from './migrations';

const MIGRATIONS = [
  (_kind, value) => value.concat('version 2'),
  (kind, value) => value.concat(`version 3 of ${kind}`),
];

async function migrateValues(initialValues) {
  const storage = createFakeStorage(initialValues);
  await migrateStorage(await openTransactionalStorage(storage, ''), MIGRATIONS);
  return Object.fromEntries(storage.values);
}

it('gives an empty store the latest version', async () => {
  expect(await migrateValues({})).toEqual({ schemaVersion: '3' });
});

it('runs the migrations in order', async () => {
  expect(await migrateValues({ schemaVersion: '1', goals: '[]' })).toEqual({
    schemaVersion: '3',
    goals: '["version 2","version 3 of goals"]',
  });
});

it.each([
  ['shifts/2027-03', 'shifts'],
  ['stubs+', 'stubs'],
  ['jobs/copy', 'jobs'],
])('migrates key %s as kind %s, from the stored version on', async (key, kind) => {
  const values = await migrateValues({ schemaVersion: '2', [key]: '[]' });
  expect(values[key]).toBe(`["version 3 of ${kind}"]`);
});

it.each(['[{"id":', '{}'])('leaves the damaged value %s as it is', async (goals) => {
  expect(await migrateValues({ schemaVersion: '1', goals })).toEqual({ schemaVersion: '3', goals });
});

it('refuses a newer version', async () => {
  await expect(migrateValues({ schemaVersion: '4' })).rejects.toThrow(
    UnsupportedSchemaVersionError,
  );
});

it('refuses records that have no version', async () => {
  await expect(migrateValues({ goals: '[]' })).rejects.toThrow();
});
