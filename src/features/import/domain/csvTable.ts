import Papa from 'papaparse';

import type { BatchOptions } from '@/utils/batches';

import { type HeaderIndex, toHeaderKey } from './columnMapping';
import { parseCsvRows } from './csvRows';
import { containsDate } from './dateCells';
import type { CsvRow, CsvTable } from './import.types';
import { ImportFileError } from './importErrors';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './importLimits';

/** The comma is last, so that decimal commas lose a tie. */
const DELIMITERS = ['\t', ';', '|', ','];
/** The header is searched for in this many rows. */
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_LENGTH = 16 * 1024;
const MIN_HEADER_COUNT = 2;
const KNOWN_HEADER_SCORE = 1000;

function findMaxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

function countKnownHeaders(cells: readonly string[], headerIndex: HeaderIndex): number {
  return cells.filter((cell) => headerIndex.has(toHeaderKey(cell))).length;
}

/** Ranks rows by their known headers, and then by their non-empty cells. */
function getHeaderScore(cells: readonly string[], headerIndex: HeaderIndex): number {
  return countKnownHeaders(cells, headerIndex) * KNOWN_HEADER_SCORE + cells.filter(Boolean).length;
}

/** Papa Parse's own detection counts cells, so a title or decimal commas mislead it. */
function detectDelimiter(text: string, headerIndex: HeaderIndex): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const bestDelimiter = findMaxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT });
    const splitRows = data.filter((cells) => cells.length > 1);
    return Math.max(0, ...splitRows.map((cells) => getHeaderScore(cells, headerIndex)));
  });
  return bestDelimiter ?? ',';
}

/** Finds the header among the titles, export details and group names above the first shift. */
function findHeaderRow(rows: readonly CsvRow[], headerIndex: HeaderIndex): CsvRow | undefined {
  // In "From, 3/1/2026, To, 3/31/2026", each known header is only the label of a date.
  const firstHeaderIndex = rows.findIndex(
    ({ cells }) =>
      countKnownHeaders(cells, headerIndex) - cells.filter(containsDate).length >= MIN_HEADER_COUNT,
  );
  const firstShiftIndex = rows.findIndex(
    ({ cells }, index) => index > firstHeaderIndex && cells.some(containsDate),
  );
  const candidates = rows
    .slice(0, firstShiftIndex < 0 ? undefined : firstShiftIndex)
    .filter(({ cells }) => cells.filter(Boolean).length >= MIN_HEADER_COUNT);
  return findMaxBy(candidates, ({ cells }) => getHeaderScore(cells, headerIndex));
}

/** Splits `allRows` at their header. Throws an `ImportFileError` when they pass a limit. */
export function createTable(allRows: readonly CsvRow[], headerIndex: HeaderIndex): CsvTable {
  const sampleRows = allRows.slice(0, SAMPLE_ROW_COUNT);
  if (sampleRows.some(({ cells }) => cells.findLastIndex(Boolean) >= MAX_COLUMN_COUNT)) {
    throw new ImportFileError('tooManyColumns');
  }
  const headerRow = findHeaderRow(sampleRows, headerIndex);
  const headerRowIndex = headerRow ? allRows.indexOf(headerRow) : -1;
  const rows = allRows.slice(headerRowIndex + 1);
  if (rows.length > MAX_ROW_COUNT) throw new ImportFileError('tooManyRows');

  const columnCount = Math.max(0, ...sampleRows.map(({ cells }) => cells.length));
  return {
    headers: headerRow?.cells ?? Array<string>(columnCount).fill(''),
    titleRows: allRows.slice(0, Math.max(0, headerRowIndex)),
    rows,
  };
}

/** Rejects with an `ImportFileError` when `fileText` is too large or wrongly quoted. */
export async function parseCsvTable(
  fileText: string,
  headerIndex: HeaderIndex,
  options: BatchOptions,
): Promise<CsvTable> {
  // Papa Parse drops a byte-order mark that starts a slice, which would move its cursor.
  const text = fileText.replace(/\r\n?/g, '\n').replaceAll(Papa.BYTE_ORDER_MARK, '');
  const allRows = await parseCsvRows(text, {
    ...options,
    delimiter: detectDelimiter(text, headerIndex),
    maxRowCount: MAX_ROW_COUNT + SAMPLE_ROW_COUNT,
  });
  return createTable(allRows, headerIndex);
}
