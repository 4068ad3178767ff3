import type { Driver, Scenes } from '../driver';

async function enterFirstJob({ pressControl, enterText, t }: Driver, rate = '2.13'): Promise<void> {
  await pressControl(t('common.continue'));
  await enterText(t('jobs.name'), 'Harbor Grill');
  await enterText(t('jobs.employer'), 'Harbor Grill LLC');
  await enterText(t('jobs.rate.beforeTips'), rate);
}

export const scenes: Scenes = {
  'onboarding-welcome': async () => {},
  'onboarding-job': (driver) => enterFirstJob(driver),
  'onboarding-region': async (driver) => {
    await enterFirstJob(driver);
    await driver.pressControl(driver.t('jobs.region.label'));
    await driver.pressControl(driver.t('regions.names.us-ak'));
  },
  'onboarding-pay-schedule': async (driver) => {
    await enterFirstJob(driver);
    await driver.pressControl(driver.t('common.continue'));
  },
  'onboarding-lower-minimum': async (driver) => {
    await enterFirstJob(driver, '2');
    await driver.pressControl(driver.t('common.continue'));
    await driver.pressControl(driver.t('onboarding.finish'));
    await driver.pressControl(driver.t('jobs.yes'));
  },
};
