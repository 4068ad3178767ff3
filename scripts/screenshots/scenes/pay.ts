import type { Driver, Scenes } from '../driver';

async function openPay(driver: Driver, devAction = 'Load a year of shifts'): Promise<void> {
  await driver.runDevAction(devAction);
  await driver.runDevAction('Grant Pro');
  await driver.pressControl(driver.t('common.tabs.Pay'));
}

async function openStubHistory(driver: Driver): Promise<void> {
  await openPay(driver, 'Load shifts and pay stubs');
  await driver.pressControl(driver.t('stubs.history.title'));
}

export const scenes: Scenes = {
  'pay-locked': async ({ runDevAction, pressControl, t }) => {
    await runDevAction('Load one shift');
    await pressControl(t('common.tabs.Pay'));
  },
  pay: async (driver) => {
    await openPay(driver, 'Load shifts and pay stubs');
    await driver.pressControl(driver.t('pay.period.next'));
  },
  'pay-tip-question': (driver) => openPay(driver, 'Load a second job'),
  'pay-line': async (driver) => {
    await openPay(driver);
    await driver.page
      .getByRole('button', { name: driver.t('pay.lines.regular') })
      .first()
      .click();
  },
  'pay-stub-form': async (driver) => {
    await openPay(driver);
    await driver.pressControl(driver.t('stubs.compare'));
    await driver.enterText(driver.t('stubs.form.gross'), '1200');
    await driver.enterText(driver.t('stubs.form.tipsOwed'), '900');
  },
  'pay-stub-unchecked': async (driver) => {
    await openPay(driver, 'Load a second job');
    await driver.pressControl(driver.t('stubs.compare'));
    await driver.enterText(driver.t('stubs.form.gross'), '900');
    await driver.pressControl(driver.t('common.save'));
  },
  'pay-stub-history': openStubHistory,
  'pay-stub-short': async (driver) => {
    await openStubHistory(driver);
    await driver.page
      .getByRole('button', { name: /–.*, −/ })
      .first()
      .click();
    await driver.pressControl(driver.t('stubs.history.showPeriod'));
  },
};
