import type { Driver, Scenes } from '../driver';

async function openSettings({ runDevAction, pressControl, t }: Driver): Promise<void> {
  await runDevAction('Load one shift');
  await pressControl(t('settings.title'));
}

async function openPaywall(driver: Driver): Promise<void> {
  await openSettings(driver);
  await driver.pressControl(driver.t('billing.getPro'));
}

export const scenes: Scenes = {
  crash: async ({ page, runDevAction, pressControl, t }) => {
    await runDevAction('Load one shift');
    // The click on Stats deletes `Intl.DateTimeFormat`, so that its first render throws.
    await page.evaluate(() =>
      document.addEventListener('click', () => Reflect.deleteProperty(Intl, 'DateTimeFormat'), {
        capture: true,
      }),
    );
    await pressControl(t('common.tabs.Stats'));
    await page.getByText(t('common.crash.title')).waitFor();
  },
  paywall: openPaywall,
  settings: openSettings,
  reminders: async (driver) => {
    const { page, t } = driver;
    await openSettings(driver);
    await driver.pressControl(t('reminders.title'));
    await page.getByRole('switch', { name: t('reminders.tips.title') }).click();
    await page.getByRole('group', { name: t('reminders.tips.weekdays') }).waitFor();
  },
  'timer-off': async ({ page, pressControl, runDevAction, t }) => {
    await runDevAction('Turn off the lock-screen timer');
    await runDevAction('Load one shift');
    await pressControl(t('today.startShift'));
    await page.getByText(t('activity.timerOff.android')).waitFor();
  },
  'app-lock': async (driver) => {
    const { page, t } = driver;
    await openSettings(driver);
    page.once('dialog', (dialog) => void dialog.accept());
    await driver.pressControl(t('lock.setting'));
    await page.getByRole('switch', { name: t('lock.setting'), checked: true }).waitFor();
    await page.reload();
    await page.getByText(t('lock.title')).waitFor();
  },
};
