import { previewCsv, readCsv, summarizePreview } from '@test/operations/csvImport';

import { MAX_FILE_BYTES } from '../domain/importLimits';
import { readImportFile } from './readImportFile';

const HEADER = 'Date,Hours,Tips';
const ROWS = '2026-03-13,6.5,142.50\n2026-03-14,7,1200';
const CLEAN = `${HEADER}\n${ROWS}`;

it.each([
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['CR line endings', CLEAN.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN.replace('\n', '\r\n')],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['headers in capitals', CLEAN.toUpperCase()],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n , ,\n')],
  ['a title with commas', `Tips, hours, and more\n\n${CLEAN}`],
  ['an export date above the header', `Date,2026-04-01\n${CLEAN}`],
  ['a period above the header', `From,3/1/2026,To,3/31/2026\nSent,4/1/2026\n${CLEAN}`],
  ['group names above the header', `,Hours,Tips\n${CLEAN}`],
  ['a space before each quote', `${HEADER}\n2026-03-13, "6,5", 142.50\n2026-03-14, 7, "1,200.00"`],
])('reads the same shifts from a file with %s', async (_description, text) => {
  expect(summarizePreview(await previewCsv(text))).toMatchObject({
    shiftCount: 2,
    firstDate: '2026-03-13',
    workedMinutes: 810,
    netTips: '1342.50',
  });
});

it('keeps the first row of a file with no header', async () => {
  const { table } = await readCsv(ROWS);

  expect(table).toMatchObject({
    headers: ['', '', ''],
    rows: [{ lineNumber: 1 }, { lineNumber: 2 }],
  });
});

it('counts empty lines and line breaks in a note toward line numbers', async () => {
  const { table } = await readCsv('Date,Notes\n\n2026-03-13,"a\r\nb"\n2026-03-14,c');

  expect(table.rows.map(({ lineNumber }) => lineNumber)).toEqual([3, 5]);
});

it('reads 50,000 quoted rows intact across slices', async () => {
  const { table } = await readCsv(`Date,Notes\n${'"2026-03-13","a, ""b""\nc"\n'.repeat(50_000)}`);

  const intactRows = table.rows.filter(
    ({ cells, lineNumber }, index) =>
      cells.join('|') === '2026-03-13|a, "b"\nc' && lineNumber === 2 + index * 2,
  );
  expect(intactRows.length).toBe(50_000);
});

it.each([
  ['50,001 rows', `${HEADER}\n${'2026-03-13,6,1\n'.repeat(50_001)}`, 'tooManyRows'],
  ['the first bytes of a workbook', [0x50, 0x4b, 3, 4, 0x14, 0, 0xb5, 0xff], 'invalidWorkbook'],
  ['Windows-1252 accents', Buffer.from(`Date,Durée\n${ROWS}`, 'latin1'), 'notText'],
  ['201 columns', `${HEADER}${',Note'.repeat(198)}\n${ROWS}`, 'tooManyColumns'],
  ['one long line of JSON', '{"a":1,"b":"x"},'.repeat(10_000), 'notText'],
  [
    'a quote that stays open for 10,000 rows',
    `${CLEAN},"big\n${`${ROWS}\n`.repeat(5000)}`,
    'unclosedQuote',
  ],
  ['no content', '', 'empty'],
  ['only a header', HEADER, 'empty'],
])('refuses a file with %s', async (_description, content, reason) => {
  await expect(readCsv(content)).rejects.toMatchObject({ reason });
});

it('refuses a file with an unclosed quote and names its line', async () => {
  await expect(readCsv(`${CLEAN},"big party\n${ROWS}`)).rejects.toMatchObject({
    reason: 'unclosedQuote',
    lineNumber: 3,
  });
});

it('refuses a file over 20 MB without reading it', async () => {
  const files = { readBytes: jest.fn() };
  const file = { uri: 'file:///large.csv', name: 'large.csv', sizeBytes: MAX_FILE_BYTES + 1 };

  await expect(readImportFile(files, file)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(files.readBytes).not.toHaveBeenCalled();
});

it('stops after the slice during which the signal is aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const text = `${HEADER}\n${'2026-03-13,6,1\n'.repeat(40_000)}`;

  await expect(readCsv(text, { signal: controller.signal, onProgress })).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
});
