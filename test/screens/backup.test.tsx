import { screen } from '@testing-library/react-native';

import { setBackupPassword } from '@/features/backup/application/backupKeyCache';
import { addDays } from '@/utils/calendarDate';
import {
  openBackupScreen,
  pickBackupFile,
  pressCreateBackup,
  waitForText,
} from '@test/actions/backup';
import { enterText, flushUpdates, pressControl } from '@test/actions/controls';
import { buildDatedShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { createBackupBytes } from '@test/operations/backupBytes';
import { launchApp, renderApp, restartApp } from '@test/renderApp';
import { readStoredRecords, readStoredShifts } from '@test/storedRecords';
import { createOpenServices, createTestServices } from '@test/testServices';

const SHIFTS = ['2027-02-10', '2027-03-15', '2027-03-16'].map((date) => buildDatedShift(date));

/** Both hold the first of `SHIFTS`. */
let plainBytes, encryptedBytes;

beforeAll(async () => {
  const source = await createOpenServices({ now: '2027-03-01 12:00', shifts: [SHIFTS[0]] });
  plainBytes = await createBackupBytes(source);
  encryptedBytes = await createBackupBytes(
    source,
    await setBackupPassword(source, 'closing shift'),
  );
});

describe('creating a backup', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ shifts: SHIFTS });
    await openBackupScreen();
  });

  it('shows the date in Settings once the file is saved', async () => {
    await pressCreateBackup();
    await pressControl('Save to a folder');
    await pressControl('Back');
    expect(
      screen.getByLabelText('Backup and restore, Last backup: Mar 19, 2027'),
    ).toBeOnTheScreen();
  });

  it('records no backup when the copy fails', async () => {
    jest.spyOn(services.files, 'saveToPickedDirectory').mockRejectedValue(new Error('No space'));
    await pressCreateBackup();
    await pressControl('Save to a folder');
    expect(screen.getByText(/The file wasn’t saved there/)).toBeOnTheScreen();
    expect((await readStoredRecords(services)).settings.lastBackupAtMs).toBeUndefined();
  });

  it.each([
    ['Yes, it’s saved', parseInstant('2027-03-19 18:00')],
    ['No, try again', undefined],
  ])('dates a shared backup by the answer "%s"', async (answer, expectedMs) => {
    await pressCreateBackup();
    await pressControl('Send to another app');
    await pressControl(answer);
    expect((await readStoredRecords(services)).settings.lastBackupAtMs).toBe(expectedMs);
  });

  it('refuses a password that is typed differently the second time', async () => {
    await pressControl(/^Use a password/);
    await enterText('Password', 'closing shift');
    await enterText('Type it again', 'closing shirt');
    await pressControl('Set the password');
    expect(screen.getByText('The two passwords don’t match.')).toBeOnTheScreen();
    expect(services.secretStore.values.size).toBe(0);
  });
});

describe('restoring a backup', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ shifts: SHIFTS });
    await openBackupScreen();
  });

  it('names the shifts that would be lost before it writes anything', async () => {
    const setItem = jest.spyOn(services.storage, 'setItem');
    await pickBackupFile(services, plainBytes);
    await waitForText('Restore this backup?');
    expect(screen.getByText(/^2 shifts on this phone are missing or older/)).toBeOnTheScreen();
    expect(setItem).not.toHaveBeenCalled();
  });

  it('brings the replaced shifts back after an undo', async () => {
    await pickBackupFile(services, plainBytes);
    await waitForText('Restore this backup?');
    await pressControl('Replace my data');
    await waitForText('Backup restored');
    await openBackupScreen();
    await pressControl(/^Undo the restore/);
    await pressControl('Bring it back');
    expect(await readStoredShifts(services)).toEqual(SHIFTS);
  });

  it('accepts the right password after a wrong one', async () => {
    await pickBackupFile(services, encryptedBytes);
    await enterText('Password', 'opening shift');
    await pressControl('Open the backup');
    await waitForText('That isn’t this backup’s password. Nothing was changed.');
    await enterText('Password', 'closing shift');
    await pressControl('Open the backup');
    await waitForText('Restore this backup?');
    expect(screen.getByText('Up to Feb 10, 2027')).toBeOnTheScreen();
  });

  it('reports a picked file that the phone cannot read', async () => {
    jest.spyOn(services.files, 'pickFile').mockRejectedValue(new Error('ENOSPC'));
    await pressControl(/^Restore a backup/);
    expect(screen.getByText(/^Your phone couldn’t read or store the backup/)).toBeOnTheScreen();
  });

  it('says that a CSV file is not a backup', async () => {
    await pickBackupFile(services, Buffer.from('Date,Hours'));
    expect(screen.getByText(/^This file isn’t a Shiftjar backup/)).toBeOnTheScreen();
  });

  it('checks another file after it has refused one', async () => {
    await pickBackupFile(services, Buffer.from('Date,Hours'));
    services.files.setNextPickedFile('truncated.shiftjar', plainBytes.slice(0, 200));
    await pressControl('Choose another file');
    expect(await waitForText(/^This backup is damaged or incomplete/)).toBeOnTheScreen();
  });
});

it('counts the shifts that no backup has before all data is erased', async () => {
  await renderApp({ shifts: [buildDatedShift('2027-03-15')] });
  await pressControl('Settings');
  await pressControl('Erase all data');
  expect(screen.getByText(/1 shift isn’t backed up/)).toBeOnTheScreen();
});

it('returns to onboarding after all data is erased', async () => {
  const services = await renderApp({ shifts: SHIFTS });
  await pressControl('Settings');
  await pressControl('Erase all data');
  await pressControl('Erase everything');
  expect(screen.getByLabelText('Restore a backup')).toBeOnTheScreen();
  expect(await readStoredRecords(services)).toMatchObject({ jobs: [], shifts: [] });
});

describe('the reminder', () => {
  const dailyShifts = Array.from({ length: 30 }, (_, index) =>
    buildDatedShift(addDays('2026-06-01', index)),
  );

  async function renderWithReminder(options) {
    const services = await renderApp({ shifts: dailyShifts, ...options });
    await flushUpdates();
    return services;
  }

  it('is hidden at 29 shifts since the last backup', async () => {
    await renderWithReminder({ settings: { lastBackupAtMs: parseInstant('2026-06-01 20:00') } });
    expect(screen.queryByText('Back up now')).toBeNull();
  });

  it('appears at 30 new shifts', async () => {
    await renderWithReminder();
    expect(screen.getByText('Back up now')).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const services = await renderWithReminder();
    await pressControl('Later');
    await restartApp(services);
    await flushUpdates();
    expect(screen.queryByText('Back up now')).toBeNull();
  });
});

describe('a corrupted month', () => {
  beforeEach(async () => {
    await renderApp({ damagedMonth: '2027-03', shifts: SHIFTS });
  });

  it('is named on Today beside the shifts of other months', () => {
    expect(screen.getByText(/^Affected: shifts from March 2027\./)).toBeOnTheScreen();
    expect(screen.getByText(/Feb 10/)).toBeOnTheScreen();
  });

  it('is no longer named on Today after the notice is dismissed', async () => {
    await pressControl('Got it');
    expect(screen.queryByText(/^Affected:/)).toBeNull();
  });

  it('is named as missing from a new backup, also after its notice is dismissed', async () => {
    await pressControl('Got it');
    await openBackupScreen();
    await pressCreateBackup();
    expect(screen.getByText(/^Left out .*: shifts from March 2027\./)).toBeOnTheScreen();
  });
});

it('recovers a corrupted month from a backup and keeps the newer shifts', async () => {
  const services = await renderApp({ damagedMonth: '2027-02', shifts: SHIFTS });
  await pressControl('Restore a backup');
  await pickBackupFile(services, plainBytes);
  await waitForText('Restore this backup?');
  await pressControl('Recover only the unreadable shift');
  await waitForText('Shifts recovered');
  expect(await readStoredShifts(services)).toEqual(SHIFTS);
});

describe('a store that cannot be opened', () => {
  async function launchWithSchemaVersion(text) {
    const services = await createTestServices();
    await services.storage.setItem('shiftjar/1/schemaVersion', text);
    return launchApp(services);
  }

  it('asks for an update when a newer version wrote it', async () => {
    await launchWithSchemaVersion('99');
    expect(screen.getByText('Update Shiftjar')).toBeOnTheScreen();
  });

  it('opens on a retry once it is readable', async () => {
    const { storage } = await launchWithSchemaVersion('{');
    await storage.setItem('shiftjar/1/schemaVersion', '1');
    await pressControl('Try again');
    expect(screen.getByLabelText('Start shift')).toBeOnTheScreen();
  });

  it('can be replaced by a backup', async () => {
    await pickBackupFile(await launchWithSchemaVersion('{'), plainBytes);
    await waitForText('Restore this backup?');
    await pressControl('Restore');
    expect(await waitForText('Start shift')).toBeOnTheScreen();
  });
});
