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
import { screen } from '@testing-library/react-native';

import { setBackupPassword, writeCachedKey } from '@/features/backup/application/backupKeyCache';
import { addDays } from '@/utils/calendarDate';

const SHIFTS = ['2027-02-10', '2027-03-15', '2027-03-16'].map((date) => buildDatedShift(date));

/** Both hold the first of `SHIFTS`. */
let plainBytes, encryptedBytes;
let backupKey;

beforeAll(async () => {
  const source = await createOpenServices({ now: '2027-03-01 12:00', shifts: [SHIFTS[0]] });
  plainBytes = await createBackupBytes(source);
  backupKey = await setBackupPassword(source, 'closing shift');
  encryptedBytes = await createBackupBytes(source, backupKey);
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
    const error = Object.assign(new Error('No space'), { code: 'ERR_UNEXPECTED' });
    jest.spyOn(services.files, 'pickFile').mockRejectedValue(error);
    await pressControl(/^Restore a backup/);
    expect(screen.getByText(/^Your phone couldn’t read or store the backup/)).toBeOnTheScreen();
  });

  it('does not blame the free space for a programming error', async () => {
    jest.spyOn(services.files, 'pickFile').mockRejectedValue(new TypeError());
    await pressControl(/^Restore a backup/);
    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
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

describe('after a transfer to a new phone', () => {
  beforeEach(async () => {
    const services = await createTestServices();
    await writeCachedKey(services, backupKey);
    services.secretStore.values.clear();
    await launchApp(services);
    await openBackupScreen();
  });

  it('offers no backup without the password', () => {
    expect(screen.queryByLabelText('Create a backup')).toBeNull();
  });

  it('encrypts the next backup once the password is typed again', async () => {
    await pressControl('Type your password');
    await enterText('Password', 'closing shift');
    await pressControl('Continue');
    await waitForText('Create a backup');
    await pressCreateBackup();
    expect(screen.getByText(/You’ll need your password to open it/)).toBeOnTheScreen();
  });
});

it('counts a pay item that no backup has', async () => {
  const bonus = {
    id: 'bonus',
    jobId: 'job-1',
    kind: 'bonus',
    date: '2027-03-18',
    amountCents: 5000,
    isDiscretionary: false,
    createdAtMs: 2000,
    updatedAtMs: 2000,
  };
  await renderApp({ payItems: [bonus], settings: { lastBackupAtMs: 1000 } });
  await openBackupScreen();
  expect(screen.getByText('1 other payment isn’t backed up')).toBeOnTheScreen();
});
