import readXlsxFile, { type Row } from 'read-excel-file/universal';

import { type BatchOptions, completeStep, mapItemsInBatches, scaleProgress } from '@/utils/batches';
import { MS_PER_DAY } from '@/utils/calendarDate';
import { MS_PER_HOUR } from '@/utils/localTime';

import type { CsvRow } from './import.types';
import { ImportFileError } from './importErrors';
import { MAX_COLUMN_COUNT } from './importLimits';
import { unpackEntries } from './workbookEntries';
import { sliceWorkbook } from './workbookSlices';

/** A cell with only a time, or with a length, is dated from one of a workbook's two epochs. */
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
const FIRST_DATE_MS = Date.UTC(1905, 0, 1);
/** The reported progress once the entries are inflated, and once their rows are parsed. */
const UNPACKED_FRACTION = 0.2;
const PARSED_FRACTION = 0.8;

interface ParsedSheet {
  name: string;
  rows: { lineNumber: number; values: Row }[];
  /** Whether each column has a date with a time. A whole day in such a column is midnight. */
  hasTimeByColumn: boolean[];
}

/** Returns whether `bytes` start like a zip archive, which an .xlsx file is. */
export function isWorkbook(bytes: Uint8Array): boolean {
  return [0x50, 0x4b, 3, 4].every((byte, index) => bytes[index] === byte);
}

function roundToSecond(date: Date): number {
  return Math.round(date.getTime() / 1000) * 1000;
}

function isDateWithTime(value: unknown): boolean {
  if (!(value instanceof Date)) return false;
  return value.getTime() >= FIRST_DATE_MS && roundToSecond(value) % MS_PER_DAY !== 0;
}

/** A time has no leading zero, because a spreadsheet also stores a typed `4:00` as 4 AM. */
function formatDateValue(date: Date, includesTime: boolean): string {
  const instantMs = roundToSecond(date);
  if (Number.isNaN(instantMs) || instantMs < EPOCH_1900_MS) return '#NUM!';
  const isoText = new Date(instantMs).toISOString();
  if (instantMs >= FIRST_DATE_MS) return isoText.slice(0, includesTime ? 16 : 10).replace('T', ' ');
  const epochMs = instantMs >= EPOCH_1904_MS ? EPOCH_1904_MS : EPOCH_1900_MS;
  const hours = Math.floor((instantMs - epochMs) / MS_PER_HOUR);
  return `${hours}${isoText.slice(13, 19).replace(/:00$/, '')}`;
}

/** Three decimals get a fourth, so that `1.125` cannot be taken for thousands. */
function formatNumberValue(value: number): string {
  return String(Number(value.toFixed(8))).replace(/\.\d{3}$/, '$&0');
}

function formatValue(value: unknown, includesTime: boolean): string {
  if (value instanceof Date) return formatDateValue(value, includesTime);
  if (typeof value === 'number') return formatNumberValue(value);
  return String(value ?? '').replace(/\r\n?/g, '\n');
}

function formatRows(sheet: ParsedSheet, options: BatchOptions): Promise<CsvRow[]> {
  return mapItemsInBatches(
    sheet.rows,
    ({ lineNumber, values }) => ({
      lineNumber,
      cells: sheet.hasTimeByColumn.map((hasTime, index) => formatValue(values[index], hasTime)),
    }),
    options,
  );
}

function appendRow({ rows, hasTimeByColumn }: ParsedSheet, lineNumber: number, values: Row): void {
  // Every row is padded to the widest, so one stray cell in column XFD could exhaust memory.
  if (values.length > MAX_COLUMN_COUNT) throw new ImportFileError('tooManyColumns');
  rows.push({ lineNumber, values });
  values.forEach((value, index) => (hasTimeByColumn[index] ||= isDateWithTime(value)));
}

/** Returns each sheet with its non-empty rows. */
async function parseSheets(bytes: Uint8Array, options: BatchOptions): Promise<ParsedSheet[]> {
  const entries = await unpackEntries(bytes, scaleProgress(options, 0, UNPACKED_FRACTION));
  const sheetsByName = new Map<string, ParsedSheet>();
  for (const slice of sliceWorkbook(entries)) {
    await completeStep(scaleProgress(options, UNPACKED_FRACTION, PARSED_FRACTION), slice.fraction);
    // A sheet that holds only a chart has no `data`, despite its type.
    for (const { sheet: name, data = [] } of await readXlsxFile(slice.bytes)) {
      const sheet = sheetsByName.get(name) ?? { name, rows: [], hasTimeByColumn: [] };
      sheetsByName.set(name, sheet);
      slice.lineNumbers.forEach((lineNumber, index) => {
        const values = data[index];
        if (values?.some((value) => value !== null)) appendRow(sheet, lineNumber, values);
      });
    }
  }
  return [...sheetsByName.values()];
}

/** Reads the non-empty rows of each sheet as the text that a CSV would hold. */
export async function parseWorkbookRows(
  bytes: Uint8Array,
  options: BatchOptions,
): Promise<{ name: string; rows: CsvRow[] }[]> {
  const sheets = await parseSheets(bytes, options).catch((error: unknown) => {
    if (error instanceof ImportFileError || options.signal?.aborted) throw error;
    throw new ImportFileError('invalidWorkbook');
  });
  const formatOptions = scaleProgress(options, PARSED_FRACTION, 1);
  const sheetCount = sheets.length;
  const results = [];
  for (const [index, sheet] of sheets.entries()) {
    const sheetOptions = scaleProgress(formatOptions, index / sheetCount, (index + 1) / sheetCount);
    results.push({ name: sheet.name, rows: await formatRows(sheet, sheetOptions) });
  }
  return results;
}
