import type { Driver, Scenes } from '../driver';

async function enterFirstJob({ pressControl, enterText, t }: Driver): Promise<void> {
  await pressControl(t('common.continue'));
  await enterText(t('jobs.name'), 'Harbor Grill');
  await enterText(t('jobs.employer'), 'Harbor Grill LLC');
  await enterText(t('jobs.rate.beforeTips'), '2.13');
}

async function previewAlaska(driver: Driver): Promise<void> {
  await enterFirstJob(driver);
  await driver.pressControl(driver.t('regions.picker.label'));
  await driver.pressControl(driver.t('regions.names.us-ak'));
}

export const scenes: Scenes = {
  'onboarding-welcome': async () => {},
  'onboarding-job': enterFirstJob,
  'onboarding-region': previewAlaska,
  'onboarding-pay-schedule': async (driver) => {
    await enterFirstJob(driver);
    await driver.pressControl(driver.t('common.continue'));
  },
};
