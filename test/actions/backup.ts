import { pressControl } from '@test/actions/controls';
import { screen } from '@testing-library/react-native';

/** In fake time. Zip work takes many event loop turns, and each poll of 50 ms allows one. */
const ZIP_TIMEOUT_MS = 30_000;

export async function waitForText(text) {
  return screen.findByText(text, {}, { timeout: ZIP_TIMEOUT_MS });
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
