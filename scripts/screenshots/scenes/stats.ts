import type { GoalKind } from '@/features/goals/domain/goal.types';

import type { Driver, Scenes } from '../driver';

const MINUTES_TO_NEXT_MONTH = 14 * 24 * 60;

async function openStats(driver: Driver, devAction = 'Load a year of shifts'): Promise<void> {
  await driver.runDevAction(devAction);
  await driver.pressControl(driver.t('common.tabs.Stats'));
}

async function openGoals({ runDevAction, pressControl, t }: Driver): Promise<void> {
  await runDevAction('Load a year of shifts');
  await pressControl(t('today.quickActions.Goals'));
}

async function setGoal(
  { pressControl, enterText, t }: Driver,
  kind: GoalKind,
  target: string,
): Promise<void> {
  await pressControl(t(`goals.set.${kind}`));
  await enterText(t(`goals.targets.${kind}`), target);
  await pressControl(t('goals.save'));
}

export const scenes: Scenes = {
  'stats-empty': (driver) => openStats(driver, 'Load a job with no shifts'),
  'stats-one-shift': (driver) => openStats(driver, 'Load one shift'),
  stats: async (driver) => {
    await openGoals(driver);
    await setGoal(driver, 'tips', '3000');
    await driver.pressControl(driver.t('common.back'));
    await driver.pressControl(driver.t('common.tabs.Stats'));
  },
  'stats-week': async (driver) => {
    await openStats(driver);
    await driver.pressControl(driver.t('stats.periods.week'));
    await driver.pressControl(driver.t('stats.previous'));
  },
  'stats-all-time': async (driver) => {
    await driver.runDevAction('Load a second job');
    await openStats(driver);
    await driver.pressControl(driver.t('stats.periods.all'));
  },
  'stats-ten-years': async (driver) => {
    await openStats(driver, 'Load ten years of shifts');
    await driver.pressControl(driver.t('stats.periods.all'));
  },
  'goals-form': async (driver) => {
    await openGoals(driver);
    await driver.pressControl(driver.t('goals.set.tips'));
  },
  'goals-new-month': async (driver) => {
    await openGoals(driver);
    await setGoal(driver, 'earnings', '2000');
    await setGoal(driver, 'tips', '3000');
    await driver.advanceClock(MINUTES_TO_NEXT_MONTH);
    await setGoal(driver, 'earnings', '3500');
  },
};
