import workerThreads from 'node:worker_threads';

import { buildWorkbook } from '@test/builders/workbook';
import { readCsv, readSheets } from '@test/operations/csvImport';
import readXlsxFile from 'read-excel-file/universal';

import { MAX_COLUMN_COUNT, MAX_FILE_BYTES } from './importLimits';
import { unpackEntries } from './workbookEntries';
import { parseWorkbookRows } from './workbookRows';
import { sliceWorkbook } from './workbookSlices';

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

it.each([
  ['2026-06-18', '2026-06-18'],
  ['2026-06-18T22:00:00', '2026-06-18 22:00'],
  ['2026-06-18T22:00:00.000Z', '2026-06-18 22:00'],
  ['17:30:00.000', '17:30'],
])('reads the ISO 8601 cell %s as %s', async (isoText, expected) => {
  const bytes = buildWorkbook({ Tips: [[0]] }, (xml) =>
    xml.replace('><v>0<', ` t="d"><v>${isoText}<`),
  );

  const [{ rows }] = await parseWorkbookRows(bytes, {});

  expect(rows[0].cells).toEqual([expected]);
});

it.each([
  ['1', '2030-06-19'],
  ['true', '2030-06-19'],
  ['false', '2026-06-18'],
])('reads a date with date1904="%s" as %s', async (flag, expected) => {
  const bytes = buildWorkbook({ Tips: [[JUNE_18]] }, (xml) =>
    xml.replace('<sheets>', `<workbookPr date1904="${flag}"/><sheets>`),
  );

  const [{ rows }] = await parseWorkbookRows(bytes, {});

  expect(rows[0].cells).toEqual([expected]);
});

it("keeps inline text that looks like a cell's type attribute", async () => {
  const bytes = buildWorkbook({ Tips: [[0]] }, (xml) =>
    xml.replace('><v>0</v>', ' t="inlineStr"><is><t>Table t="e"</t></is>'),
  );

  const [{ rows }] = await parseWorkbookRows(bytes, {});

  expect(rows[0].cells).toEqual(['Table t="e"']);
});

describe('a row far below the others', () => {
  const bytes = buildWorkbook({ Tips: [HEADERS, [JUNE_18, 80]] }, (xml) =>
    xml.replace(/( r="[A-Z]?)2"/g, (_, start) => `${start}100000"`),
  );

  it('keeps its line number', async () => {
    const [{ rows }] = await parseWorkbookRows(bytes, {});

    expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([1, 100_000]);
  });

  it('is parsed without the empty rows above it', async () => {
    const [slice] = sliceWorkbook(await unpackEntries(bytes, {}));

    const [{ data }] = await readXlsxFile(slice.bytes);

    expect(data.length).toBe(2);
  });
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

it('reads the sheets beside one that holds only a chart', async () => {
  const bytes = buildWorkbook({ Chart: [], Tips: [HEADERS, [JUNE_18, 80]] }, (xml) =>
    xml.replace('/worksheet" Target', '/chartsheet" Target'),
  );

  expect((await readSheets(bytes)).map(({ name }) => name)).toEqual(['Tips']);
});

describe('a workbook of several slices', () => {
  const createRows = (label) =>
    Array.from({ length: 3000 }, (_, index) => [`${label} ${index}`, index]);
  const rowsBySheet = { Bar: createRows('Café 🍺'), Short: [['Rate', 9]], Diner: createRows('$1') };
  const expectedSheets = Object.entries(rowsBySheet).map(([name, rows]) => ({
    name,
    rows: rows.map((cells, index) => ({ lineNumber: index + 1, cells: cells.map(String) })),
  }));

  it.each([
    ['as Excel writes it', (xml) => xml],
    ['with namespace prefixes', (xml) => xml.replace(/<(\/?)/g, '<$1x-1:')],
    ['with indentation', (xml) => xml.replaceAll('><', '>\n  <')],
    ['with no row numbers', (xml) => xml.replace(/<row r="\d+"/g, '<row')],
    ['with an empty last row', (xml) => xml.replace('</sheetData>', '<row r="9000"/>$&')],
    ['with page breaks', (xml) => xml.replace('</sheetData>', '$&<rowBreaks/>')],
    ['with formulas', (xml) => xml.replaceAll('<v>', '<f>A1&gt;2</f><v>')],
  ])('keeps every row and its line number, %s', async (_, editXml) => {
    const sheets = await parseWorkbookRows(buildWorkbook(rowsBySheet, editXml), {});

    expect(sheets).toEqual(expectedSheets);
  });

  it('gives the header a column that only the last row fills', async () => {
    const rows = [HEADERS, ...Array(3000).fill([JUNE_18, 80]), [JUNE_18, 80, 'Patio']];

    const { table } = await readCsv(buildWorkbook({ Tips: rows }));

    expect(table.headers).toEqual(['Date', 'Tips', '']);
  });

  it('reports a progress of 1 only after its last task', async () => {
    const laterTask = jest.fn();
    const onProgress = (fraction) => fraction === 1 && setTimeout(laterTask, 0);

    await parseWorkbookRows(buildWorkbook(rowsBySheet), { onProgress });

    expect(laterTask).not.toHaveBeenCalled();
  });

  it('stops between slices when it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.3 && controller.abort();

    const result = parseWorkbookRows(buildWorkbook(rowsBySheet), {
      signal: controller.signal,
      onProgress,
    });

    await expect(result).rejects.toThrow('signal was aborted at fraction 0.');
  });
});

it('counts an empty shared string in the indexes of the later ones', async () => {
  const bytes = buildWorkbook({ Tips: [['Removed', 'Patio']] }, (xml) =>
    xml.replace('<si><t>Removed</t></si>', '<si/>'),
  );

  const [{ rows }] = await parseWorkbookRows(bytes, {});

  expect(rows[0].cells).toEqual(['', 'Patio']);
});

it.each([
  ['a missing shared string', '<si><t>Tips</t></si>'],
  ['a sheet that is cut short', '</sheetData></worksheet>'],
])('refuses a workbook with %s', async (_, removedXml) => {
  const bytes = buildWorkbook({ Tips: [HEADERS, [JUNE_18, 80]] }, (xml) =>
    xml.replace(removedXml, ''),
  );

  await expect(readCsv(bytes)).rejects.toMatchObject({ reason: 'invalidWorkbook' });
});

it.each([-1, 1])('refuses an entry whose declared size is off by %d', async (difference) => {
  const bytes = Buffer.from(buildWorkbook({ Tips: [HEADERS, [JUNE_18, 80]] }));
  const sizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(bytes.readUInt32LE(sizeOffset) + difference, sizeOffset);

  await expect(readCsv(bytes)).rejects.toMatchObject({ reason: 'invalidWorkbook' });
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

it('refuses a cell past the last allowed column, also far below the header', async () => {
  const wideRow = [...Array(MAX_COLUMN_COUNT).fill(''), 'x'];
  const bytes = buildWorkbook({ Tips: [HEADERS, ...Array(100).fill([JUNE_18, 80]), wideRow] });

  await expect(readCsv(bytes)).rejects.toMatchObject({ reason: 'tooManyColumns' });
});
