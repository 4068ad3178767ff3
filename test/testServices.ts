import { createHash, randomUUID } from 'node:crypto';

import { createFakeAuthenticator } from '@test/authenticator.fake';
import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildJob } from '@test/builders/jobs';
import { createSynchronousCipher } from '@test/cipher.fake';
import { createFakeClock } from '@test/clock.fake';
import { FakeDateTimePicker } from '@test/dateTimePicker.fake';
import { createFakeLifecycle } from '@test/lifecycle.fake';
import { createFakeNotifier } from '@test/notifier.fake';
import { createFakePhotoCapture } from '@test/photoCapture.fake';
import { createFakeStorage } from '@test/storage.fake';
import { damageMonth, openDatabase } from '@test/storedRecords';

import { createSystemUiTracker } from '@/core/systemUi';
import { createDatabase } from '@/database/database';
import { getPhotoUri } from '@/features/photos/application/photoUris';
import { listPhotoIds } from '@/features/photos/domain/photoIds';
import { DEFAULT_SETTINGS } from '@/features/settings/domain/settings.types';

import { createFakeBilling } from '../dev/billing.fake';
import { createFakeFiles } from '../dev/files.fake';
import { createFakePdfPrinter } from '../dev/pdfPrinter.fake';
import { createFakeSecretStore } from '../dev/secretStore.fake';
import { createFakeShiftActivity } from '../dev/shiftActivity.fake';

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
    shareText: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    DateTimePicker: FakeDateTimePicker,
    files,
    photoCapture: createFakePhotoCapture(files),
    pdfPrinter: createFakePdfPrinter(files),
    cipher: createSynchronousCipher(),
    secretStore: createFakeSecretStore(),
    authenticator: createFakeAuthenticator(),
    setNativeTheme: jest.fn(),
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

/** Like `createTestServices`, with an open database and a file for each photo. */
export async function createOpenServices({ photoBytes = 100, ...options } = {}) {
  const services = await createTestServices(options);
  const { database, files } = services;
  for (const id of listPhotoIds([...(options.shifts ?? []), ...(options.stubs ?? [])])) {
    files.writeBytes(getPhotoUri(files, 1, id), buildPhotoBytes(id, photoBytes));
  }
  await database.open();
  return services;
}
