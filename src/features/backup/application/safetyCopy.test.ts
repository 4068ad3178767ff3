import { buildDatedShift } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { createBackupBytes, restoreBackupBytes } from '@test/operations/backupBytes';
import { damageMonth, openDatabase, readStoredRecords, readUserData } from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';

import { updateSettings } from '@/features/settings/application/updateSettings';

import { eraseAllData } from './eraseAllData';
import { findCopyForDamage, findCopyForStore } from './findSafetyCopy';
import { recoverDamagedRecords } from './recoverDamagedRecords';
import { restoreBackup } from './restoreBackup';
import { getSafetyCopyUri, listSafetyCopies } from './safetyCopyFiles';
import { writeSafetyCopy } from './writeSafetyCopy';

const JUNE_SHIFT = buildDatedShift('2025-06-10', { photoCount: 1 });
const STUB = buildWeeklyStub('2027-03-07', 50_000);
const LATER_DATES = ['2027-03-20', '2027-03-21', '2027-03-22', '2027-03-23'];

let services;

async function restartAfter(causeFault) {
  await causeFault();
  services = { ...services, database: await openDatabase(services) };
}

function loseStore() {
  return restartAfter(() => services.storage.values.clear());
}

async function saveShiftsWithCopies(dates) {
  for (const date of dates) {
    services.clock.setNow(`${date} 18:00`);
    await services.database.commit(() => ({ savedShifts: [buildDatedShift(date)] }));
    await writeSafetyCopy(services);
  }
}

async function recoverStore() {
  await restoreBackup(services, await findCopyForStore(services));
}

function listCopyDates() {
  return listSafetyCopies(services.files).map(({ date }) => date);
}

function getLatestCopyUri() {
  return getSafetyCopyUri(services.files, listSafetyCopies(services.files)[0]);
}

async function readShiftIds() {
  return (await readStoredRecords(services)).shifts.map(({ id }) => id);
}

beforeEach(async () => {
  services = await createOpenServices({
    now: '2027-03-19 18:00',
    shifts: [JUNE_SHIFT],
    stubs: [STUB],
    settings: { lastBackupAtMs: 1_000 },
    photoBytes: 100_000,
  });
  await writeSafetyCopy(services);
});

describe('writeSafetyCopy', () => {
  it('leaves out the photos', () => {
    expect(services.files.getSizeBytes(getLatestCopyUri())).toBeLessThan(100_000);
  });

  it('writes nothing on a day without changes', async () => {
    await restartAfter(() => services.clock.setNow('2027-03-20 18:00'));
    await writeSafetyCopy(services);
    expect(listCopyDates()).toEqual(['2027-03-19']);
  });

  it('writes nothing for a saved document that is read again after a restart', async () => {
    await updateSettings(services.database, { language: 'fr' });
    await writeSafetyCopy(services);
    await restartAfter(() => services.clock.setNow('2027-03-20 18:00'));
    await writeSafetyCopy(services);
    expect(listCopyDates()).toEqual(['2027-03-19']);
  });

  it('replaces the copy of the same day', async () => {
    await saveShiftsWithCopies(['2027-03-19']);
    expect(listSafetyCopies(services.files)).toMatchObject([{ date: '2027-03-19', sequence: 2 }]);
  });

  it('keeps the copies of the latest three days', async () => {
    await saveShiftsWithCopies(LATER_DATES);
    expect(listCopyDates()).toEqual(['2027-03-23', '2027-03-22', '2027-03-21']);
  });

  it('keeps the newest copy after the clock is set back', async () => {
    await saveShiftsWithCopies([...LATER_DATES, '2026-01-05']);
    expect(listCopyDates()).toEqual(['2026-01-05', '2027-03-23', '2027-03-22']);
  });

  it('keeps the earlier copy when a new one cannot be written', async () => {
    jest.spyOn(services.files, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
    await saveShiftsWithCopies(['2027-03-19']);
    expect(listSafetyCopies(services.files)).toMatchObject([{ sequence: 1 }]);
  });

  it('does not copy an empty store', async () => {
    await loseStore();
    await writeSafetyCopy(services);
    expect(listSafetyCopies(services.files)).toMatchObject([{ sequence: 1 }]);
  });

  it('leaves no copy after a concurrent erase', async () => {
    await updateSettings(services.database, { language: 'fr' });
    await Promise.all([writeSafetyCopy(services), eraseAllData(services)]);
    expect(services.files.contents.size).toBe(0);
  });
});

describe('recovery of the whole store', () => {
  it.each([
    ['is empty', (values) => values.clear()],
    ['has a damaged pointer', (values) => values.set('shiftjar/generation', '{')],
  ])('has the records, photos and last-backup date of a store that %s', async (_, causeFault) => {
    const expectedData = await readUserData(services);
    await restartAfter(() => causeFault(services.storage.values));
    await recoverStore();
    expect(await readUserData(services)).toEqual(expectedData);
  });

  it('keeps the photos of generation 2 when its first attempt fails', async () => {
    await restoreBackupBytes(services, await createBackupBytes(services));
    services.files.deleteDirectory(services.files.getDocumentUri('photos/1'));
    await writeSafetyCopy(services);
    const expectedData = await readUserData(services);
    await loseStore();

    jest.spyOn(services.files, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(recoverStore()).rejects.toThrow('ENOSPC');
    await recoverStore();

    expect(await readUserData(services)).toEqual(expectedData);
  });

  it('uses an older copy when the newest is truncated', async () => {
    await saveShiftsWithCopies(['2027-03-20', '2027-03-21']);
    services.files.writeBytes(getLatestCopyUri(), new Uint8Array());
    await loseStore();
    await recoverStore();
    expect(await readShiftIds()).toEqual(['2025-06-10', '2027-03-20']);
  });
});

describe('four days after a month was damaged', () => {
  beforeEach(async () => {
    await restartAfter(() => damageMonth(services, '2025-06'));
    await saveShiftsWithCopies(LATER_DATES);
  });

  it('recovers the month from the last good copy, and keeps the newer shifts', async () => {
    await recoverDamagedRecords(services, await findCopyForDamage(services));
    expect(await readShiftIds()).toEqual(['2025-06-10', ...LATER_DATES]);
  });

  it('recovers a lost store with both the month and the newer shifts', async () => {
    await loseStore();
    await recoverStore();
    expect(await readShiftIds()).toEqual(['2025-06-10', ...LATER_DATES]);
  });

  it('deletes the last good copy once the damage is dismissed', async () => {
    await updateSettings(services.database, { dismissedDamage: ['2025-06'] });
    await writeSafetyCopy(services);
    expect(listCopyDates()).toEqual(['2027-03-23', '2027-03-22', '2027-03-21']);
  });
});

it('recovers damaged stubs, and keeps a newer one', async () => {
  const newerStub = buildWeeklyStub('2027-03-14', 60_000);
  await restartAfter(() => services.storage.values.set('shiftjar/1/stubs', '[{'));
  await services.database.commit(() => ({ stubs: [newerStub] }));
  await recoverDamagedRecords(services, await findCopyForDamage(services));
  expect((await readStoredRecords(services)).stubs).toEqual([STUB, newerStub]);
});

it('empties the lock-screen queue when a lost store is erased', async () => {
  await loseStore();
  services.shiftActivity.lockScreen.tapEnd({ shiftId: 'running-1', jobId: 'job-1' });
  await eraseAllData(services);
  expect(await services.shiftActivity.listPendingActions()).toEqual([]);
});

it('recovers a month that is damaged again after its recovery', async () => {
  await restartAfter(() => damageMonth(services, '2025-06'));
  await recoverDamagedRecords(services, await findCopyForDamage(services));
  await saveShiftsWithCopies(LATER_DATES);

  await restartAfter(() => damageMonth(services, '2025-06+'));
  await recoverDamagedRecords(services, await findCopyForDamage(services));

  expect(await readShiftIds()).toEqual(['2025-06-10', ...LATER_DATES]);
});
