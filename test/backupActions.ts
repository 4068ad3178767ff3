import { screen } from '@testing-library/react-native';

import { flushUpdates, pressControl } from '@test/userActions';

const TIMEOUT_MS = 30_000;

/** Zip and cipher work ignores fake timers, so this waits in real time for `text` to appear. */
export async function waitForText(text) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (screen.queryAllByText(text).length === 0) {
    if (performance.now() > deadlineMs) throw new Error(`No text matches ${text}`);
    await flushUpdates();
  }
}

export async function openBackupScreen() {
  await pressControl('Settings');
  await pressControl(/^Backup and restore/);
}

export async function pressCreateBackup() {
  await pressControl('Create a backup');
  await waitForText('Now save your backup');
}

export async function pickBackupFile(services, bytes) {
  services.files.setNextPickedFile('backup.shiftjar', bytes);
  await pressControl(/^Restore a backup/);
}
