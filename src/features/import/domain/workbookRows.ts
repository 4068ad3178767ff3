import readXlsxFile, { type Row } from 'read-excel-file/universal';

import { type BatchOptions, completeStep, mapItemsInBatches, scaleProgress } from '@/utils/batches';
import { MS_PER_DAY } from '@/utils/calendarDate';
import { MS_PER_HOUR } from '@/utils/localTime';

import type { CsvRow } from './import.types';
import { ImportFileError } from './importErrors';
import { unpackEntries } from './workbookEntries';
import { sliceWorkbook } from './workbookSlices';

/** A cell with only a time, or with a length, is dated from one of a workbook's two epochs. */
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
const FIRST_DATE_MS = Date.UTC(1905, 0, 1);
/** The part of the reported progress that inflating takes. */
const UNPACK_FRACTION = 0.2;

interface SheetRow {
  lineNumber: number;
  values: Row;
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

async function formatRows(rows: readonly SheetRow[], { signal }: BatchOptions): Promise<CsvRow[]> {
  // In a column of dates with times, a whole day is midnight.
  const hasTimes: boolean[] = [];
  await mapItemsInBatches(
    rows,
    ({ values }) => values.forEach((value, index) => (hasTimes[index] ||= isDateWithTime(value))),
    { signal },
  );
  return mapItemsInBatches(
    rows,
    ({ lineNumber, values }) => ({
      lineNumber,
      cells: hasTimes.map((includesTime, index) => formatValue(values[index], includesTime)),
    }),
    { signal },
  );
}

/** Returns the non-empty rows of each sheet, by its name. */
async function parseSheets(
  bytes: Uint8Array,
  options: BatchOptions,
): Promise<Map<string, SheetRow[]>> {
  const entries = await unpackEntries(bytes, scaleProgress(options, 0, UNPACK_FRACTION));
  const rowsBySheet = new Map<string, SheetRow[]>();
  for (const slice of sliceWorkbook(entries)) {
    await completeStep(scaleProgress(options, UNPACK_FRACTION, 1), slice.fraction);
    // A sheet that holds only a chart has no `data`, despite its type.
    for (const { sheet, data = [] } of await readXlsxFile(slice.bytes)) {
      const rows = rowsBySheet.get(sheet) ?? [];
      for (let index = rows.at(-1)?.lineNumber ?? 0; index < data.length; index += 1) {
        const values = data[index];
        if (values?.some((value) => value !== null)) rows.push({ lineNumber: index + 1, values });
      }
      rowsBySheet.set(sheet, rows);
    }
  }
  return rowsBySheet;
}

/** Reads the non-empty rows of each sheet as the text that a CSV would hold. */
export async function parseWorkbookRows(
  bytes: Uint8Array,
  options: BatchOptions,
): Promise<{ name: string; rows: CsvRow[] }[]> {
  const rowsBySheet = await parseSheets(bytes, options).catch((error: unknown) => {
    if (error instanceof ImportFileError || options.signal?.aborted) throw error;
    throw new ImportFileError('invalidWorkbook');
  });
  const sheets = [];
  for (const [name, rows] of rowsBySheet)
    sheets.push({ name, rows: await formatRows(rows, options) });
  return sheets;
}
