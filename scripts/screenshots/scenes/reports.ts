import type { Driver, Scenes } from '../driver';

async function openReports(driver: Driver, ...devActions: string[]): Promise<void> {
  for (const devAction of devActions) await driver.runDevAction(devAction);
  await driver.pressControl(driver.t('today.quickActions.Reports'));
}

export const scenes: Scenes = {
  reports: (driver) =>
    openReports(driver, 'Load a second job', 'Load a year of shifts', 'Grant Pro'),
  'reports-empty': (driver) => openReports(driver, 'Load a job with no shifts', 'Grant Pro'),
  'reports-locked': (driver) => openReports(driver, 'Load one shift'),
};
