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
  'shifts-calendar': openCalendar,
};
