import type { Driver, Scenes } from '../driver';

/** Starts a shift at the job that has two roles, and adds a tip to it. */
async function startTippedShift(driver: Driver): Promise<void> {
  const { advanceClock, enterText, pressControl, runDevAction, t } = driver;
  await runDevAction('Load a year of shifts');
  await runDevAction('Load a second job');
  await runDevAction('Grant Pro');
  await pressControl(t('today.startShift'));
  await pressControl(t('today.tip.add'));
  await enterText(t('today.tip.amount'), '86');
  await pressControl(t('today.tip.kinds.card'));
  await advanceClock(221);
}

export const scenes: Scenes = {
  'clock-tips': startTippedShift,
  'clock-add-tip': async (driver) => {
    await startTippedShift(driver);
    await driver.pressControl(driver.t('today.tip.add'));
  },
  'clock-correction': async (driver) => {
    await startTippedShift(driver);
    await driver.pressControl(driver.t('today.startBreak'));
    await driver.page.getByLabel(driver.t('today.endBreak')).waitFor();
    await driver.pressControl(driver.t('today.startTime.title'));
  },
  'clock-late-end': async (driver) => {
    const { advanceClock, pressControl, t } = driver;
    await startTippedShift(driver);
    await pressControl(t('today.switchRole'));
    await pressControl('Barback');
    await advanceClock(600);
    await pressControl(t('today.endShift'));
  },
};
