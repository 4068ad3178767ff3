import type { Driver, Scenes } from '../driver';

async function endShiftWithTips(driver: Driver): Promise<void> {
  const { t, runDevAction, pressControl, advanceClock, enterText } = driver;
  await runDevAction('Load one shift');
  await runDevAction('Grant Pro');
  await pressControl(t('today.startShift'));
  await advanceClock(148);
  await pressControl(t('today.startBreak'));
  await advanceClock(15);
  await pressControl(t('today.endBreak'));
  await advanceClock(257);
  await pressControl(t('today.endShift'));
  await enterText(t('editor.cashTips'), '42');
  await enterText(t('editor.cardTips'), '168.50');
  await enterText(t('editor.sales'), '1050');
  await driver.page.getByLabel(t('editor.sales'), { exact: true }).blur();
}

export const scenes: Scenes = {
  editor: endShiftWithTips,
  'editor-add-free': async ({ t, runDevAction, pressControl, enterText, pickDateOrTime }) => {
    await runDevAction('Load one shift');
    await runDevAction('Return to free');
    await pressControl(t('common.addShift'));
    await pickDateOrTime(t('editor.punches.endMs.accessibilityLabel'), '10:00');
    await enterText(t('editor.cashTips'), '12,5,0');
    await pressControl(t('editor.save'));
  },
  'editor-pool': async (driver) => {
    const { t, pressControl, enterText } = driver;
    await endShiftWithTips(driver);
    await pressControl(t('editor.pool.title'));
    await enterText(t('editor.pool.total'), '880');
    await enterText(t('editor.pool.hours.teamUnits'), '28');
  },
  'editor-photo': async (driver) => {
    const { t, pressControl } = driver;
    await endShiftWithTips(driver);
    await pressControl(t('photos.add'));
    await pressControl(t('photos.camera.capture'));
    await pressControl(t('photos.position', { number: 1, total: 1 }));
  },
  'editor-history': async (driver) => {
    const { t, page, pressControl } = driver;
    await endShiftWithTips(driver);
    await pressControl(t('editor.save'));
    await page.getByRole('button', { name: `· ${t('common.hours', { hours: 7 })},` }).click();
    await pressControl(t('history.title'));
  },
};
