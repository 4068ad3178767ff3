import workerThreads from 'node:worker_threads';

import { buildWorkbook } from '@test/builders/workbook';
import { readCsv, readSheets } from '@test/operations/csvImport';

import { MAX_FILE_BYTES } from './importLimits';

const HEADERS = ['Date', 'Tips'];
const JUNE_18 = { serial: 46_191 };

it.each([
  [JUNE_18, '2026-06-18'],
  [{ serial: 46_191.708333333 }, '2026-06-18 17:00'],
  [{ serial: 0.21875 }, '5:15'],
  [{ serial: 1.25 }, '30:00'],
  [0.1 + 0.2, '0.3'],
  [1.125, '1.1250'],
  ['#REF!', '#REF!'],
])('reads the cell %j as %s', async (value, expected) => {
  const { table } = await readCsv(buildWorkbook({ Tips: [HEADERS, [JUNE_18, value]] }));

  expect(table.rows[0].cells[1]).toBe(expected);
});

it('reads a whole day as midnight in a column of dates with times', async () => {
  const { table } = await readCsv(
    buildWorkbook({ Tips: [HEADERS, [JUNE_18, 1], [{ serial: 46_192.5 }, 1]] }),
  );

  expect(table.rows[0].cells[0]).toBe('2026-06-18 00:00');
});

it('offers only the sheets that have dates', async () => {
  const rows = [HEADERS, [JUNE_18, 80]];

  const sheets = await readSheets(
    buildWorkbook({
      Rates: [
        ['Role', 'Rate'],
        ['Server', 9],
      ],
      June: rows,
      Empty: [],
      July: rows,
    }),
  );

  expect(sheets.map(({ name }) => name)).toEqual(['June', 'July']);
});

it('reads a sheet of over 512 KB without a Worker, which Hermes lacks', async () => {
  const postMessage = jest.spyOn(workerThreads.Worker.prototype, 'postMessage');

  const { table } = await readCsv(
    buildWorkbook({ Tips: [HEADERS, ...Array(8000).fill([JUNE_18, 80])] }),
  );

  expect(table.rows).toHaveLength(8000);
  expect(postMessage).not.toHaveBeenCalled();
});

it('refuses a workbook by its declared unpacked size', async () => {
  const bytes = buildWorkbook({ Tips: [HEADERS, [JUNE_18, 'x'.repeat(MAX_FILE_BYTES)]] });

  await expect(readCsv(bytes)).rejects.toMatchObject({ reason: 'workbookTooLarge' });
});

it('refuses a sheet of 50,001 rows', async () => {
  const bytes = buildWorkbook({ Tips: [HEADERS, ...Array(50_001).fill([JUNE_18])] });

  await expect(readCsv(bytes)).rejects.toMatchObject({ reason: 'tooManyRows' });
});
