import type { Driver, Scenes } from '../driver';

async function searchRegion({ pressControl, enterText, t }: Driver, query: string): Promise<void> {
  await pressControl(t('common.continue'));
  await enterText(t('jobs.name'), 'Harbor Grill');
  await enterText(t('jobs.rate.beforeTips'), '12.96');
  await pressControl(t('regions.picker.label'));
  await enterText(t('regions.picker.search'), query);
}

async function chooseRegion(driver: Driver, name: string): Promise<void> {
  await searchRegion(driver, name);
  await driver.page.getByRole('radio', { name }).first().click();
  await driver.pressControl(driver.t('regions.picker.confirm', { name }));
}

export const scenes: Scenes = {
  'region-search': async (driver) => {
    await searchRegion(driver, 'LA');
    await driver.pressControl(driver.t('regions.variants.us-ca/los-angeles'));
  },
  'region-unlisted': (driver) => searchRegion(driver, 'Houston'),
  'region-variant': (driver) => chooseRegion(driver, driver.t('regions.names.us-il')),
  'region-city': (driver) => chooseRegion(driver, driver.t('regions.variants.us-il/chicago')),
  'region-option': (driver) =>
    chooseRegion(driver, driver.t('regions.variants.us-ny/new-york-city')),
  'region-holidays': async ({ runDevAction, pressControl, enterText, t }) => {
    const name = t('regions.names.ca-qc');
    await runDevAction('Load a job with no shifts');
    await pressControl(t('today.quickActions.Jobs'));
    await pressControl(`${t('jobs.list.edit')}, Harbor Grill`);
    await pressControl(t('regions.picker.label'));
    await enterText(t('regions.picker.search'), name);
    await pressControl(name);
    await pressControl(t('regions.picker.confirm', { name }));
    await pressControl(t('jobs.sections.differentials.title'));
    await pressControl(t('regions.holidays.title'));
  },
};
