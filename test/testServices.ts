import { createHash, randomUUID } from 'node:crypto';

import { createDatabase } from '@/core/storage/database';
import { createSystemUiTracker } from '@/core/systemUi';
import { getPhotoUri } from '@/features/photos/application/photoUris';
import { listPhotoIds } from '@/features/photos/domain/photoIds';
import { DEFAULT_SETTINGS } from '@/features/settings/domain/settings.types';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import { getMonthRange } from '@/utils/calendarDate';
import { createFakeAuthenticator } from '@test/authenticator.fake';
import { buildDeviceLocale, buildJob } from '@test/builders';
import { createSynchronousCipher } from '@test/cipher.fake';
import { createFakeClock } from '@test/clock.fake';
import { FakeDateTimePicker } from '@test/dateTimePicker.fake';
import { createFakeLifecycle } from '@test/lifecycle.fake';
import { createFakeNotifier } from '@test/notifier.fake';
import { createFakePhotoCapture } from '@test/photoCapture.fake';
import { createFakeStorage } from '@test/storage.fake';

import { createFakeBilling } from '../dev/billing.fake';
import { createFakeFiles } from '../dev/files.fake';
import { createFakePdfPrinter } from '../dev/pdfPrinter.fake';
import { createFakeSecretStore } from '../dev/secretStore.fake';
import { createFakeShiftActivity } from '../dev/shiftActivity.fake';

/** Opens the stored records as a new process would, with the whole history loaded. */
export async function openDatabase({ storage, clock }) {
  const database = createDatabase(storage, clock);
  await database.open();
  for (const month of database.store.getState().unloadedMonths) {
    await database.loadRange(getMonthRange(month));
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

/** Replaces the stored shifts of `month` with truncated JSON. */
export function damageMonth({ storage }, month) {
  return storage.setItem(`shiftjar/1/shifts/${month}`, '[{"id":');
}

/**
 * Creates fake services for a phone on which the given records are stored. Other options, such as
 * `runningShift` or `stubs`, are stored as documents. `database` is not open yet.
 */
export async function createTestServices({
  now = undefined,
  timeZone = undefined,
  tier = 'pro',
  deviceLocale = {},
  overrides = {},
  jobs = [buildJob()],
  shifts = [],
  settings = {},
  damagedMonth = undefined,
  ...documents
} = {}) {
  const { storage = createFakeStorage(), files = createFakeFiles() } = overrides;
  const clock = createFakeClock(now, timeZone);
  if ((await storage.getAllKeys()).length === 0 && jobs.length > 0) {
    const database = await openDatabase({ storage, clock });
    await database.commit(() => ({
      ...documents,
      jobs,
      settings: { ...DEFAULT_SETTINGS, ...settings },
      savedShifts: shifts,
    }));
  }
  if (damagedMonth) await damageMonth({ storage }, damagedMonth);

  return {
    clock,
    createId: randomUUID,
    getDeviceLocale: () => buildDeviceLocale(deviceLocale),
    lifecycle: createFakeLifecycle(),
    storage,
    database: createDatabase(storage, clock),
    systemUi: createSystemUiTracker(),
    playSuccessHaptic: jest.fn(),
    openUrl: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    DateTimePicker: FakeDateTimePicker,
    files,
    photoCapture: createFakePhotoCapture(files),
    pdfPrinter: createFakePdfPrinter(files),
    cipher: createSynchronousCipher(),
    secretStore: createFakeSecretStore(),
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling({ clock, tier }),
    shiftActivity: createFakeShiftActivity({ clock, createId: randomUUID }),
    notifier: createFakeNotifier(),
    ...overrides,
  };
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
