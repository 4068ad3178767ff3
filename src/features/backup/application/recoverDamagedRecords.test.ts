import { buildDatedShift } from '@test/builders/shifts';
import { createBackupBytes, validateBackupBytes } from '@test/operations/backupBytes';
import {
  damageMonth,
  openDatabase,
  readStoredRecords,
  readStoredShifts,
} from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';

import { recoverDamagedRecords } from './recoverDamagedRecords';

const JUNE_SHIFT = buildDatedShift('2025-06-10', { photoCount: 1 });
const PHOTO_URI = 'file:///container/documents/photos/1/2025-06-10-0.jpg';

/** Backs up June and July, loses June and its photo, commits `changes`, and then recovers. */
async function recoverAfterChanges(changes) {
  const services = await createOpenServices({
    shifts: [JUNE_SHIFT, buildDatedShift('2025-07-10')],
  });
  const backup = await validateBackupBytes(services, await createBackupBytes(services));
  await damageMonth(services, '2025-06');
  services.files.deleteFile(PHOTO_URI);
  const database = await openDatabase(services);
  await database.commit(() => changes);

  await recoverDamagedRecords({ ...services, database }, backup);
  const shiftIds = (await readStoredShifts(services)).map(({ id }) => id);
  return { services, shiftIds };
}

it('adds the shifts of the damaged month and keeps the changes to other months', async () => {
  const { shiftIds } = await recoverAfterChanges({
    savedShifts: [buildDatedShift('2027-03-15')],
    deletedShiftIds: ['2025-07-10'],
  });
  expect(shiftIds).toEqual(['2025-06-10', '2027-03-15']);
});

it('writes the photos of the recovered shifts', async () => {
  const { services } = await recoverAfterChanges({});
  expect(services.files.getSizeBytes(PHOTO_URI)).toBe(100);
});

it('dismisses the damage notice of the recovered month', async () => {
  const { services } = await recoverAfterChanges({});
  expect((await readStoredRecords(services)).settings.dismissedDamage).toEqual(['2025-06']);
});

it.each([
  ['clock times', JUNE_SHIFT.time],
  ['hours only', { kind: 'duration', workedMinutes: 480 }],
])('skips a shift that the user entered again with %s', async (_description, time) => {
  const { shiftIds } = await recoverAfterChanges({
    savedShifts: [{ ...JUNE_SHIFT, id: 'retyped', time }],
  });
  expect(shiftIds).toEqual(['retyped', '2025-07-10']);
});
