import { readFile } from 'node:fs/promises';

import type { Driver, Scenes } from '../driver';

const PASSWORD = 'closing shift';

async function openBackupScreen({ pressControl, t }: Driver): Promise<void> {
  await pressControl(t('settings.title'));
  await pressControl(t('settings.backup'));
}

async function openBackupWithShifts(driver: Driver): Promise<void> {
  await driver.runDevAction('Load a year of shifts');
  await openBackupScreen(driver);
}

async function downloadBackup({ page, pressControl, t }: Driver): Promise<Buffer> {
  await pressControl(t('backup.create.action'));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(t('backup.create.save')),
  ]);
  return readFile(await download.path());
}

async function pickBackup({ page, pressControl, t }: Driver, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(t('backup.restore.action')),
  ]);
  await chooser.setFiles({ name: 'backup.shiftjar', mimeType: 'application/octet-stream', buffer });
}

async function enterNewPassword(driver: Driver): Promise<void> {
  const { enterText, pressControl, t } = driver;
  await openBackupWithShifts(driver);
  await pressControl(t('backup.password.switch'));
  await enterText(t('backup.password.label'), PASSWORD);
  await enterText(t('backup.password.repeat'), PASSWORD);
}

async function previewRestore(driver: Driver): Promise<void> {
  await openBackupWithShifts(driver);
  const buffer = await downloadBackup(driver);
  await driver.runDevAction('Load a second job');
  await pickBackup(driver, buffer);
}

async function corruptValue({ page }: Driver, key: string): Promise<void> {
  await page.evaluate((storageKey) => localStorage.setItem(storageKey, '[{'), `shiftjar/1/${key}`);
  await page.reload();
}

export const scenes: Scenes = {
  backup: openBackupWithShifts,
  'backup-password': enterNewPassword,
  'backup-restore': previewRestore,
  'storage-erase': async ({ pressControl, runDevAction, t }) => {
    await runDevAction('Load one shift');
    await pressControl(t('settings.title'));
    await pressControl(t('backup.erase.action'));
  },
  'storage-damaged-month': async (driver) => {
    await driver.runDevAction('Load a year of shifts');
    await corruptValue(driver, 'shifts/2027-02');
    await driver.page.getByText(driver.t('storage.damaged.title')).waitFor();
  },
  'storage-failure': async (driver) => {
    await corruptValue(driver, 'schemaVersion');
    await driver.pressControl(driver.t('common.retry'));
  },
};
