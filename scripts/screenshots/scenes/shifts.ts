import type { Driver, Scenes } from '../driver';

async function openShifts(driver: Driver, devAction = 'Load a year of shifts'): Promise<void> {
  await driver.runDevAction(devAction);
  await driver.pressControl(driver.t('common.tabs.Shifts'));
}

async function openCalendar(driver: Driver): Promise<void> {
  await openShifts(driver);
  await driver.pressControl(driver.t('shifts.views.calendar'));
}

export const scenes: Scenes = {
  'shifts-empty': (driver) => openShifts(driver, 'Load a job with no shifts'),
  shifts: openShifts,
  'shifts-search': async (driver) => {
    await driver.runDevAction('Load a second job');
    await openShifts(driver);
    await driver.enterText(driver.t('shifts.search.label'), 'patio');
  },
  'shifts-calendar': openCalendar,
  'shifts-calendar-day': async (driver) => {
    await driver.runDevAction('Load a second job');
    await openCalendar(driver);
    const workedDays = driver.page.getByLabel(driver.t('common.shiftCount', { count: 1 }));
    await workedDays.nth(3).click();
  },
};
