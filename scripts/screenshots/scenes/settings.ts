import { BARTENDER_JOB, SERVER_JOB } from '../../../dev/samples/sampleJobs';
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
  paywall: openPaywall,
  'paywall-pending': async (driver) => {
    await driver.runDevAction('Store: leave purchases pending');
    await openPaywall(driver);
    await driver.pressControl(driver.t('billing.purchase.trial'));
  },
  'paywall-unreachable': async (driver) => {
    await driver.runDevAction('Store: be unreachable');
    await openPaywall(driver);
  },
  settings: openSettings,
  'settings-trial': async (driver) => {
    await openPaywall(driver);
    await driver.pressControl(driver.t('billing.purchase.trial'));
  },
  'trial-lapsed': async ({ runDevAction, pressControl, t }) => {
    await runDevAction('Load a second job');
    await runDevAction('Load one shift');
    await runDevAction('Grant Pro');
    await pressControl(t('today.chooseJob', { name: SERVER_JOB.name }));
    await pressControl(BARTENDER_JOB.name);
    await runDevAction('Expire the trial');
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
