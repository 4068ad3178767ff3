import { randomUUID } from 'node:crypto';

import { createDatabase } from '@/core/storage/database';
import { createSystemUiTracker } from '@/core/systemUi';
import { DEFAULT_SETTINGS } from '@/features/settings/domain/settings.types';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import { getMonthRange } from '@/utils/calendarDate';

import { createFakeBilling } from '../dev/billing.fake';
import { createFakeCipher } from '../dev/cipher.fake';
import { createFakeFiles } from '../dev/files.fake';
import { createFakePdfPrinter } from '../dev/pdfPrinter.fake';
import { createFakeSecretStore } from '../dev/secretStore.fake';
import { createFakeShiftActivity } from '../dev/shiftActivity.fake';
import { createFakeAuthenticator } from './authenticator.fake';
import { buildDeviceLocale, buildJob } from './builders';
import { createFakeClock } from './clock.fake';
import { FakeDateTimePicker } from './dateTimePicker.fake';
import { createFakeLifecycle } from './lifecycle.fake';
import { createFakeNotifier } from './notifier.fake';
import { createFakePhotoCapture } from './photoCapture.fake';
import { createFakeStorage } from './storage.fake';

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
    cipher: createFakeCipher(),
    secretStore: createFakeSecretStore(),
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling({ clock, tier }),
    shiftActivity: createFakeShiftActivity({ clock, createId: randomUUID }),
    notifier: createFakeNotifier(),
    ...overrides,
  };
}
