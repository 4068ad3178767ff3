import { LAST_HOLIDAY_YEAR } from '@/features/regions/domain/data/holidays';

import type { Driver, Scenes } from '../driver';

async function openPay(
  { runDevAction, pressControl, t }: Driver,
  devAction: string,
): Promise<void> {
  await runDevAction(devAction);
  await runDevAction('Grant Pro');
  await pressControl(t('common.tabs.Pay'));
}

async function answerTipQuestion({ pressControl, t }: Driver): Promise<void> {
  await pressControl(t('paycheck.tipTerms.answers.afterShift'));
  await pressControl(t('paycheck.saveAnswer'));
}

async function openQuestions(driver: Driver): Promise<void> {
  await openPay(driver, 'Load a job with open questions');
  await answerTipQuestion(driver);
}

async function answerOakland(driver: Driver): Promise<void> {
  await openQuestions(driver);
  await driver.pressControl(driver.t('questions.region.title'));
  await driver.pressControl(driver.t('regions.variants.us-ca/oakland'));
  await driver.pressControl(driver.t('common.done'));
}

async function openQuebecPay(driver: Driver, date: string): Promise<void> {
  const { pickDateOrTime, t } = driver;
  await openPay(driver, 'Load a Québec job with hours only');
  await pickDateOrTime(t('pay.period.pickDate'), date);
}

export const scenes: Scenes = {
  questions: openQuestions,
  'questions-meal-break': async (driver) => {
    await openQuestions(driver);
    await driver.pressControl(driver.t('questions.mealBreak.title'));
  },
  'questions-minimum': async (driver) => {
    await answerOakland(driver);
    await driver.pressControl(driver.t('questions.minimum.title'));
  },
  'questions-region': async (driver) => {
    await openQuestions(driver);
    await driver.pressControl(driver.t('questions.region.title'));
  },
  'questions-workday': async (driver) => {
    await openQuestions(driver);
    await driver.pressControl(driver.t('questions.workday.title'));
  },
  'questions-time-of-day': async (driver) => {
    await openQuebecPay(driver, '2027-03-10');
    await driver.pressControl(driver.t('questions.timeOfDay.title'));
  },
  'questions-holiday-pay': async (driver) => {
    await openQuebecPay(driver, '2027-01-01');
    const [titlePrefix] = driver.t('questions.holidayPay.title', { day: '|' }).split('|');
    await driver.page.getByRole('button', { name: titlePrefix }).click();
  },
  'questions-holidays': async (driver) => {
    const year = LAST_HOLIDAY_YEAR + 1;
    await driver.page.clock.setSystemTime(`${year}-03-19T18:02:00-05:00`);
    await driver.page.reload();
    await openQuebecPay(driver, `${year}-03-10`);
    await driver.pressControl(driver.t('questions.holidays.title', { year }));
  },
  'questions-other-pay': async (driver) => {
    const { pressControl, enterText, t } = driver;
    await openPay(driver, 'Load a second job');
    await answerTipQuestion(driver);
    await pressControl(t('stubs.compare'));
    await enterText(t('stubs.form.gross'), '500');
    await enterText(t('stubs.form.otherPay'), '100');
    await pressControl(t('common.save'));
  },
  'questions-deductions': async (driver) => {
    const { pressControl, t } = driver;
    await openPay(driver, 'Load a year of shifts');
    await pressControl(t('paycheck.estimateTakeHome'));
  },
};
