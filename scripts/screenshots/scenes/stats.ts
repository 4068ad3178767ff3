import type { GoalKind } from '@/features/goals/domain/goal.types';

import type { Driver, Scenes } from '../driver';

const MINUTES_TO_NEXT_MONTH = 14 * 24 * 60;

async function openStats(driver: Driver): Promise<void> {
  await driver.runDevAction('Load a year of shifts');
  await driver.pressControl(driver.t('common.tabs.Stats'));
}

async function openGoals({ runDevAction, pressControl, t }: Driver): Promise<void> {
  await runDevAction('Load a year of shifts');
  await runDevAction('Grant Pro');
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
  stats: async (driver) => {
    await openGoals(driver);
    await setGoal(driver, 'tips', '3000');
    await driver.pressControl(driver.t('common.back'));
    await driver.pressControl(driver.t('common.tabs.Stats'));
  },
  'stats-all-time': async (driver) => {
    await driver.runDevAction('Load a second job');
    await openStats(driver);
    await driver.pressControl(driver.t('stats.periods.all'));
  },
  goals: async (driver) => {
    await openGoals(driver);
    await setGoal(driver, 'earnings', '2000');
    await setGoal(driver, 'tips', '3000');
    await driver.advanceClock(MINUTES_TO_NEXT_MONTH);
    await setGoal(driver, 'earnings', '3500');
  },
};
