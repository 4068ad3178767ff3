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

async function chooseFile(driver: Driver, content: string | Uint8Array): Promise<void> {
  const fileChooser = driver.page.waitForEvent('filechooser');
  await driver.pressControl(driver.t('importer.chooseFile'));
  const file = { name: 'Tips 2025.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

async function openPreview(driver: Driver, content: string): Promise<void> {
  await openImport(driver);
  await chooseFile(driver, content);
}

/** Imports a log of `count` shifts, and then previews an employer's export with shorter ones. */
async function openConflicts(driver: Driver, count: number): Promise<void> {
  const dates = Array.from({ length: count }, (_, index) => addDays('2025-06-02', index));
  const buildCsv = (cells: string): string =>
    ['Date,In,Out,Card tips', ...dates.map((date) => `${date},${cells}`)].join('\n');
  await openPreview(driver, buildCsv('15:52,23:14,148.50'));
  await driver.pressControl(driver.t('importer.confirm', { count }));
  await chooseFile(driver, buildCsv('16:00,23:00,144'));
}

export const scenes: Scenes = {
  import: openImport,
  'import-preview': (driver) => openPreview(driver, SPREADSHEET),
  async 'import-unreadable'(driver) {
    await openPreview(driver, SPREADSHEET);
    await driver.pressControl(driver.t('importer.groups.unreadableRows', { count: 3 }));
  },
  async 'import-questions'(driver) {
    await openPreview(
      driver,
      'Employee,Date,In,Out\nSam Ortiz,03/04/2026,11:00,3:00\nSam Ortiz,05/04/2026,10:00,14:30\nAlex Kim,05/04/2026,10:00,14:30',
    );
    await driver.pressControl('Sam Ortiz');
  },
  'import-conflicts': (driver) => openConflicts(driver, 2),
  async 'import-update'(driver) {
    await openConflicts(driver, 2);
    await driver.pressControl(driver.t('importer.conflicts.allActions.replace'));
  },
  async 'import-undo'(driver) {
    await openConflicts(driver, 2);
    await driver.pressControl(driver.t('importer.conflicts.allActions.replace'));
    await driver.pressControl(driver.t('importer.update', { count: 2 }));
    await driver.pressControl(driver.t('importer.undo.action'));
  },
  async 'import-split-shift'(driver) {
    await openPreview(driver, 'Date,Hours,Tips\n2025-06-02,10,190');
    await driver.pressControl(driver.t('importer.confirm', { count: 1 }));
    await chooseFile(
      driver,
      'Date,In,Out,Tips\n2025-06-02,11:00,15:00,50\n2025-06-02,15:30,21:20,140',
    );
    await driver.pressControl(driver.t('importer.conflicts.actions.replace'));
  },
  async 'import-conflict-list'(driver) {
    await openConflicts(driver, 9);
    await driver.pressControl(driver.t('importer.conflicts.compare'));
  },
};
