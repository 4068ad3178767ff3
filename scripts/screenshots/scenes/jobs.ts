import type { JobSection } from '@/features/jobForm/application/jobSections';

import type { Driver, Scenes } from '../driver';

async function openJobs(
  { runDevAction, pressControl, t }: Driver,
  tierAction: string,
): Promise<void> {
  await runDevAction('Load a job with no shifts');
  await runDevAction('Load a second job');
  await runDevAction(tierAction);
  await pressControl(t('today.quickActions.Jobs'));
}

async function openJobForm(driver: Driver, section?: JobSection): Promise<void> {
  const { pressControl, t } = driver;
  await openJobs(driver, 'Grant Pro');
  await pressControl(`${t('jobs.list.edit')}, Harbor Grill`);
  if (section) await pressControl(t(`jobs.sections.${section}.title`));
}

async function saveBackdatedRaise(driver: Driver): Promise<void> {
  const { enterText, pickDateOrTime, pressControl, runDevAction, t } = driver;
  await runDevAction('Load a year of shifts');
  await pressControl(t('today.quickActions.Jobs'));
  await pressControl(`${t('jobs.list.edit')}, Harbor Grill`);
  await enterText(t('jobs.rate.beforeTips'), '3.50');
  await pressControl(t('jobs.form.save'));
  await pickDateOrTime(t('jobs.payChange.firstDay'), '2027-03-01');
}

async function openChanges(driver: Driver): Promise<void> {
  const { pressControl, t } = driver;
  await saveBackdatedRaise(driver);
  await pressControl(t('common.continue'));
  await pressControl(`${t('jobs.list.edit')}, Harbor Grill`);
  await pressControl(t('jobs.changes.title'));
}

export const scenes: Scenes = {
  jobs: (driver) => openJobs(driver, 'Return to free'),
  'job-form': (driver) => openJobForm(driver),
  'job-form-raise': async (driver) => {
    await openJobForm(driver);
    await driver.enterText(driver.t('jobs.rate.beforeTips'), '3.50');
    await driver.pressControl(driver.t('jobs.form.save'));
  },
  'job-form-past-pay': saveBackdatedRaise,
  'job-changes': openChanges,
  'job-change': async (driver) => {
    await openChanges(driver);
    await driver.pressControl(driver.t('jobs.rate.hourly'));
    await driver.pressControl(driver.t('jobs.changes.remove'));
  },
  'job-form-rates': async (driver) => {
    await openJobForm(driver, 'rates');
    await driver.enterText(driver.t('jobs.minimums.minWage.label'), '12');
  },
  'job-form-extras': async (driver) => {
    const { pressControl, t } = driver;
    await openJobForm(driver, 'extras');
    await pressControl(t('jobs.distance.title'));
    await pressControl(t('jobs.deliveries'));
    await pressControl(t('jobs.commission.title'));
  },
  'job-form-tip-outs': (driver) => openJobForm(driver, 'tipOuts'),
  'job-form-time-clock': async (driver) => {
    const { pressControl, t } = driver;
    await openJobForm(driver, 'extras');
    await pressControl(t('jobs.sections.timeClock.title'));
    await pressControl(t('common.minutes', { minutes: 15 }));
    await pressControl(t('jobs.mealBreak.title'));
    await pressControl(t('jobs.sections.workweek.title'));
  },
};
