import type { Driver, Scenes } from '../driver';

async function startShift({ runDevAction, pressControl, t }: Driver): Promise<void> {
  await runDevAction('Load a year of shifts');
  await runDevAction('Grant Pro');
  await pressControl(t('today.startShift'));
}

export const scenes: Scenes = {
  'today-empty': ({ runDevAction }) => runDevAction('Load a job with no shifts'),
  today: ({ runDevAction }) => runDevAction('Load a year of shifts'),
  'today-two-jobs': async ({ runDevAction }) => {
    await runDevAction('Grant Pro');
    await runDevAction('Load a year of shifts');
    await runDevAction('Load a second job');
  },
  'today-running': async (driver) => {
    await startShift(driver);
    await driver.advanceClock(150);
    await driver.pressControl(driver.t('today.startBreak'));
    await driver.advanceClock(15);
    await driver.pressControl(driver.t('today.endBreak'));
    await driver.advanceClock(56);
  },
  'today-stale': async (driver) => {
    await startShift(driver);
    await driver.advanceClock(15 * 60);
  },
  'today-lock-screen-end': async (driver) => {
    await startShift(driver);
    await driver.advanceClock(6 * 60);
    await driver.runDevAction('Tap End on the lock screen');
  },
};
