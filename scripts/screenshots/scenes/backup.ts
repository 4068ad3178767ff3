import { readFile } from 'node:fs/promises';

import type { Driver, Scenes } from '../driver';

const PASSWORD = 'closing shift';
/** Longer than the idle time after which the app writes a safety copy. */
const SAFETY_COPY_WAIT_MS = 8_000;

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

async function loadShiftsWithSafetyCopy({ page, runDevAction }: Driver): Promise<void> {
  await runDevAction('Load a year of shifts');
  await page.waitForTimeout(SAFETY_COPY_WAIT_MS);
}

export const scenes: Scenes = {
  backup: openBackupWithShifts,
  'backup-password': enterNewPassword,
  'backup-password-lost': async (driver) => {
    const { page, pressControl, t } = driver;
    await enterNewPassword(driver);
    await pressControl(t('backup.password.confirm'));
    await page.getByText(t('backup.password.change')).waitFor();
    // The browser's secret store is in memory, so a reload acts as a transfer to a new phone.
    await page.reload();
    await openBackupScreen(driver);
  },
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
  'storage-copy-for-month': async (driver) => {
    await loadShiftsWithSafetyCopy(driver);
    await corruptValue(driver, 'shifts/2027-02');
    await driver.page.getByText(driver.t('storage.safetyCopy.discard')).waitFor();
  },
  'storage-copy-for-store': async (driver) => {
    const { page, t } = driver;
    await loadShiftsWithSafetyCopy(driver);
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await page.getByText(t('storage.safetyCopy.recover'), { exact: true }).waitFor();
  },
  'storage-problem-report': async (driver) => {
    await driver.runDevAction('Load one shift');
    await corruptValue(driver, 'goals');
    await driver.pressControl(driver.t('settings.title'));
    await driver.pressControl(driver.t('settings.problem.title'));
  },
  'storage-failure': async (driver) => {
    await corruptValue(driver, 'schemaVersion');
    await driver.pressControl(driver.t('common.retry'));
  },
};
