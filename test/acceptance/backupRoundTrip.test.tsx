import {
  openBackupScreen,
  pickBackupFile,
  pressCreateBackup,
  waitForText,
} from '@test/actions/backup';
import { enterText, pressControl } from '@test/actions/controls';
import { buildDatedShift } from '@test/builders/shifts';
import { launchApp, renderApp } from '@test/renderApp';
import { readUserData } from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';
import { screen } from '@testing-library/react-native';

import { createFakeFiles } from '../../dev/files.fake';

const PASSWORD = 'closing shift 42';
const SHIFTS = [
  buildDatedShift('2025-06-10', { photoCount: 2 }),
  buildDatedShift('2027-03-15', { photoCount: 1 }),
];

let oldInstall;

beforeEach(async () => {
  oldInstall = await launchApp(await createOpenServices({ shifts: SHIFTS, tier: 'free' }));
  await openBackupScreen();
});

/** The new install has an empty store, an empty secure store and another document directory. */
async function saveBackupAndPickInNewInstall() {
  await pressCreateBackup();
  await pressControl('Save to a folder');
  screen.unmount();
  const files = createFakeFiles('file:///other-container');
  const newInstall = await renderApp({ jobs: [], tier: 'free', overrides: { files } });
  await pickBackupFile(newInstall, oldInstall.files.savedFiles[0].bytes);
  return newInstall;
}

async function confirmRestore(newInstall) {
  await waitForText('Restore this backup?');
  await pressControl('Restore');
  await waitForText('Backup restored');
  return readUserData(newInstall);
}

it('a plain backup returns every shift and photo to a new install', async () => {
  const restoredData = await confirmRestore(await saveBackupAndPickInNewInstall());
  expect(restoredData.shifts).toEqual(SHIFTS);
  expect(restoredData).toEqual(await readUserData(oldInstall));
});

it('an encrypted backup returns every shift and photo with its password', async () => {
  await pressControl(/^Use a password/);
  await enterText('Password', PASSWORD);
  await enterText('Type it again', PASSWORD);
  await pressControl('Set the password');
  await waitForText('Change the password');

  const newInstall = await saveBackupAndPickInNewInstall();
  await enterText('Password', PASSWORD);
  await pressControl('Open the backup');

  const restoredData = await confirmRestore(newInstall);
  expect(restoredData.shifts).toEqual(SHIFTS);
  expect(restoredData).toEqual(await readUserData(oldInstall));
});
