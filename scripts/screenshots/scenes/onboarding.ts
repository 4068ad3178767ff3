import type { Driver, Scenes } from '../driver';

async function enterFirstJob({ pressControl, enterText, t }: Driver): Promise<void> {
  await pressControl(t('common.continue'));
  await enterText(t('jobs.name'), 'Harbor Grill');
  await enterText(t('jobs.employer'), 'Harbor Grill LLC');
  await enterText(t('jobs.rate.beforeTips'), '12.96');
}

async function previewChicago(driver: Driver): Promise<void> {
  const { enterText, pressControl, t } = driver;
  await enterFirstJob(driver);
  await pressControl(t('regions.picker.label'));
  await enterText(t('regions.picker.search'), 'Chicago');
  await pressControl('Chicago');
}

async function chooseChicago(driver: Driver): Promise<void> {
  await previewChicago(driver);
  await driver.pressControl(driver.t('regions.picker.confirm', { name: 'Chicago' }));
}

export const scenes: Scenes = {
  'onboarding-welcome': async () => {},
  'onboarding-job': chooseChicago,
  'onboarding-region': previewChicago,
  'onboarding-pay-schedule': async (driver) => {
    await chooseChicago(driver);
    await driver.pressControl(driver.t('common.continue'));
    await driver.pressControl(driver.t('jobs.payPeriod.kinds.semimonthly'));
  },
};
