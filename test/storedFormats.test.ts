import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseInstant } from '@test/builders/times';
import { restoreBackupBytes } from '@test/operations/backupBytes';
import { createFakeStorage } from '@test/storage.fake';
import { readStoredShifts, readUserData } from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';

import { SCHEMA_VERSION } from '@/database/migrations';
import { reconcileShiftActions } from '@/features/clock/application/reconcileShiftActions';
import { createDeviceShiftActivity } from '@/features/clock/infrastructure/deviceShiftActivity';

import { createFakeActivityBridge } from '../dev/activity/activityBridge.fake';

// Users hold data in each of these formats. Never regenerate or edit a released version's store or
// backups; a migration may change only its expected.json.
const FIXTURE_DIRECTORY = join(__dirname, 'fixtures/formats');
const FIXTURE_PASSWORD = 'propinas del año';
const SCHEMA_VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

describe.each(SCHEMA_VERSIONS)('version %i', (version) => {
  function readFixture(fileName) {
    return readFileSync(join(FIXTURE_DIRECTORY, `v${version}`, fileName));
  }
  const expectedData = JSON.parse(readFixture('expected.json'));

  it('opens the store with every record and photo', async () => {
    const { values, base64Files } = JSON.parse(readFixture('store.json'));
    const services = await createOpenServices({
      overrides: { storage: createFakeStorage(values) },
    });
    for (const [path, base64] of Object.entries(base64Files)) {
      services.files.writeBytes(services.files.getDocumentUri(path), Buffer.from(base64, 'base64'));
    }
    expect(await readUserData(services)).toEqual(expectedData);
  });

  it.each([
    ['plain.shiftjar', undefined],
    ['encrypted.shiftjar', FIXTURE_PASSWORD],
  ])('restores %s with every record and photo', async (fileName, password) => {
    const services = await createOpenServices({ jobs: [] });
    await restoreBackupBytes(services, new Uint8Array(readFixture(fileName)), password);
    // A dismissed damage notice belongs to the store that had the damage.
    const settings = { ...expectedData.settings, dismissedDamage: undefined };
    expect(await readUserData(services)).toEqual({ ...expectedData, settings });
  });
});

it('ends a running shift of version 1 with the action that version 1 queued', async () => {
  const { values } = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, 'v1/store.json')));
  const endMs = parseInstant('2027-03-19 18:00');
  const action = {
    schemaVersion: 1,
    actionId: `${endMs}-end`,
    kind: 'end',
    shiftId: 'running-1',
    jobId: 'job-1',
    occurredAtMs: endMs,
    timeZone: 'America/New_York',
  };
  const services = await createOpenServices({ overrides: { storage: createFakeStorage(values) } });
  const shiftActivity = createDeviceShiftActivity({
    ...createFakeActivityBridge(services).bridge,
    listPendingActions: async () => [{ actionId: action.actionId, json: JSON.stringify(action) }],
  });

  await reconcileShiftActions({ ...services, shiftActivity });

  expect((await readStoredShifts(services)).at(-1)).toMatchObject({
    id: 'running-1',
    roleId: 'name:Bar',
    time: { endMs },
  });
});
