import {
  openBackupScreen,
  pickBackupFile,
  pressCreateBackup,
  waitForText,
} from '@test/actions/backup';
import { flushUpdates, pressControl } from '@test/actions/controls';
import { createFakeAuthenticator } from '@test/authenticator.fake';
import { buildDatedShift } from '@test/builders/shifts';
import { createBackupBytes } from '@test/operations/backupBytes';
import { launchApp, renderApp } from '@test/renderApp';
import { damageMonth, readStoredShifts } from '@test/storedRecords';
import { createOpenServices, createTestServices } from '@test/testServices';
import { screen, waitFor } from '@testing-library/react-native';

import { createDatabase } from '@/database/database';
import { listSafetyCopies } from '@/features/backup/application/safetyCopyFiles';
import { writeSafetyCopy } from '@/features/backup/application/writeSafetyCopy';

const SHIFTS = ['2027-02-10', '2027-03-15', '2027-03-16'].map((date) => buildDatedShift(date));

/** Holds the first of `SHIFTS`. */
let plainBytes;

beforeAll(async () => {
  plainBytes = await createBackupBytes(await createOpenServices({ shifts: [SHIFTS[0]] }));
});

describe('a corrupted month', () => {
  beforeEach(async () => {
    await renderApp({ damagedMonth: '2027-03', shifts: SHIFTS });
  });

  it('is named on Today beside the shifts of other months', () => {
    expect(screen.getByText(/^Affected: shifts from March 2027\./)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Feb\w* 10/)).toBeOnTheScreen();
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

describe('the safety copy', () => {
  async function launchAfterCopy(changeStore, options) {
    const services = await createOpenServices({
      now: '2027-03-18 18:00',
      shifts: SHIFTS,
      ...options,
    });
    await writeSafetyCopy(services);
    await changeStore(services);
    return launchApp({ ...services, database: createDatabase(services.storage, services.clock) });
  }

  function loseStore({ storage }) {
    storage.values.clear();
  }

  it('is written only once the app is idle', async () => {
    const { files } = await renderApp({ shifts: SHIFTS });
    await flushUpdates();
    expect(listSafetyCopies(files)).toEqual([]);
    await waitFor(() => expect(listSafetyCopies(files)).toHaveLength(1), { timeout: 30_000 });
  });

  it('is offered with its date in place of onboarding, and recovers the shifts', async () => {
    const services = await launchAfterCopy(loseStore);
    await waitForText(/^Safety copy from .*Mar 18/);
    await pressControl('Recover');
    await waitForText('Start shift');
    expect(await readStoredShifts(services)).toEqual(SHIFTS);
  });

  it('is behind the app lock that the lost store had', async () => {
    const overrides = { authenticator: createFakeAuthenticator('cancelled') };
    await launchAfterCopy(loseStore, { settings: { lockEnabled: true }, overrides });
    await waitForText('Shiftjar is locked');
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  it('is offered once the app is unlocked', async () => {
    await launchAfterCopy(loseStore, { settings: { lockEnabled: true } });
    expect(await waitForText('Recover')).toBeOnTheScreen();
  });

  it('is deleted when the user starts over', async () => {
    const { files } = await launchAfterCopy(loseStore);
    await waitForText('Start over');
    await pressControl('Start over');
    await pressControl('Erase everything');
    expect(screen.getByLabelText('Continue')).toBeOnTheScreen();
    expect(listSafetyCopies(files)).toEqual([]);
  });

  it('is not offered after the user has deleted the last job', async () => {
    await launchAfterCopy(({ database }) => database.commit(() => ({ jobs: [] })));
    expect(screen.getByLabelText('Continue')).toBeOnTheScreen();
  });

  it('recovers a damaged month from Today', async () => {
    const services = await launchAfterCopy((phone) => damageMonth(phone, '2027-02'));
    await waitForText(/A safety copy from .*Mar 18/);
    await pressControl('Recover');
    await waitForText(/^Recovered/);
    expect(await readStoredShifts(services)).toEqual(SHIFTS);
  });
});
