import { addDays } from '@/utils/calendarDate';

import type { Driver, Scenes } from '../driver';

const SHIFT_COUNT = 148;
const SPREADSHEET = [
  'Date,Hours,Cash,Credit tips,Tip out,Daily total,Notes',
  ...Array.from({ length: SHIFT_COUNT }, (_, index) => {
    const [cash, card] = [20 + (index % 7) * 6, 95.5 + (index % 11) * 9];
    const date = addDays('2025-01-03', index * 2);
    return [date, 5.5 + (index % 4), cash, card, 12, cash + card, index ? '' : 'Patio'].join();
  }),
  '2025-11-31,6,20,110,12',
  '2025-12-02,double,45,210,20',
  '2025-12-04,7,ask Sam,130,12',
  '2025-12-05,,30,140,12',
].join('\n');

async function openImport(driver: Driver): Promise<void> {
  await driver.runDevAction('Load one shift');
  await driver.pressControl(driver.t('settings.title'));
  await driver.pressControl(driver.t('settings.import'));
}

async function pickFile(driver: Driver, content: string | Uint8Array): Promise<void> {
  await openImport(driver);
  const fileChooser = driver.page.waitForEvent('filechooser');
  await driver.pressControl(driver.t('importer.chooseFile'));
  const file = { name: 'Tips 2025.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

export const scenes: Scenes = {
  import: openImport,
  'import-preview': (driver) => pickFile(driver, SPREADSHEET),
  'import-questions': (driver) =>
    pickFile(driver, 'Date,Job,Hours,Tips\n03/04/2026,Pizza,6,100\n05/04/2026,Catering,7,120'),
};
