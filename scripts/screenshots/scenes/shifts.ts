import type { PayItem } from '@/features/payItems/domain/payItem.types';

import type { Driver, Scenes } from '../driver';

async function openShifts(driver: Driver, devAction = 'Load a year of shifts'): Promise<void> {
  await driver.runDevAction(devAction);
  await driver.pressControl(driver.t('common.tabs.Shifts'));
}

async function openCalendar(driver: Driver): Promise<void> {
  await openShifts(driver);
  await driver.pressControl(driver.t('shifts.views.calendar'));
}

async function openPayItem(driver: Driver, kind: PayItem['kind']): Promise<void> {
  await openShifts(driver);
  await driver.pressControl(driver.t('common.addShift'));
  await driver.pressControl(driver.t('payItems.notAShift'));
  await driver.pressControl(driver.t(`payItems.kinds.${kind}`));
}

export const scenes: Scenes = {
  'shifts-empty': (driver) => openShifts(driver, 'Load a job with no shifts'),
  shifts: openShifts,
  'shifts-calendar': openCalendar,
  'shifts-add-while-running': async (driver) => {
    await driver.runDevAction('Load one shift');
    await driver.pressControl(driver.t('today.startShift'));
    await driver.pressControl(driver.t('shifts.addTipOrShift'));
  },
  'shifts-saved': async (driver) => {
    await openCalendar(driver);
    await driver.pressControl(driver.t('common.addShift'));
    await driver.enterText(driver.t('editor.cashTips'), '320');
    await driver.pressControl(driver.t('editor.save'));
  },
  'shifts-paid-leave': async (driver) => {
    await openPayItem(driver, 'paidLeave');
    await driver.enterText(driver.t('payItems.hours'), '8');
  },
  'shifts-payout': (driver) => openPayItem(driver, 'tipPayout'),
  'shifts-payout-saved': async (driver) => {
    await openPayItem(driver, 'tipPayout');
    await driver.enterText(driver.t('payItems.amount'), '300');
    await driver.pressControl(driver.t('payItems.onPaycheck'));
    await driver.pressControl(driver.t('common.save'));
  },
};
