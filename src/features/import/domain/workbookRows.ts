import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';

import { type BatchOptions, completeStep, mapBatches } from '@/utils/batches';
import { MS_PER_DAY } from '@/utils/calendarDate';
import { MS_PER_HOUR } from '@/utils/localTime';
import { yieldToEventLoop } from '@/utils/scheduling';

import type { CsvRow } from './import.types';
import { ImportFileError } from './importErrors';
import { MAX_FILE_BYTES } from './importLimits';

/** A cell with only a time, or with a length, is dated from one of a workbook's two epochs. */
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
const FIRST_DATE_MS = Date.UTC(1905, 0, 1);
const XML_ENTRY_PATTERN = /\.(xml|rels)$/;

/** Returns whether `bytes` start like a zip archive, which an .xlsx file is. */
export function isWorkbook(bytes: Uint8Array): boolean {
  return [0x50, 0x4b, 3, 4].every((byte, index) => bytes[index] === byte);
}

function sumUnpackedBytes(bytes: Uint8Array): number {
  let totalBytes = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (XML_ENTRY_PATTERN.test(name)) totalBytes += originalSize;
      return false;
    },
  });
  return totalBytes;
}

/**
 * Works around two behaviours of read-excel-file. It inflates an entry over 512 KB in a Worker,
 * which Hermes lacks, so the entries are stored uncompressed. It reads an error such as `#REF!` as
 * an empty cell, which would drop an amount silently, so errors become text.
 */
function repackWorkbook(bytes: Uint8Array): Uint8Array {
  const entries = unzipSync(bytes, { filter: ({ name }) => XML_ENTRY_PATTERN.test(name) });
  for (const [name, content] of Object.entries(entries)) {
    // Latin-1 maps each byte to one character and back.
    const xml = name.includes('worksheets/') ? strFromU8(content, true) : '';
    if (xml.includes(' t="e"')) entries[name] = strToU8(xml.replaceAll(' t="e"', ' t="str"'), true);
  }
  return zipSync(entries, { level: 0 });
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

async function formatRows(data: readonly Row[], options: BatchOptions): Promise<CsvRow[]> {
  // In a column of dates with times, a whole day is midnight.
  const hasTimes = (data[0] ?? []).map((_, index) =>
    data.some((row) => isDateWithTime(row[index])),
  );
  const batches = await mapBatches(
    [...data.entries()],
    (batch) =>
      batch.map(([rowIndex, row]) => ({
        lineNumber: rowIndex + 1,
        cells: row.map((value, index) => formatValue(value, hasTimes[index] ?? false)),
      })),
    { signal: options.signal },
  );
  return batches.flat().filter(({ cells }) => cells.some(Boolean));
}

async function parseSheets(bytes: Uint8Array): Promise<{ sheet: string; data: Row[] }[]> {
  try {
    if (sumUnpackedBytes(bytes) > MAX_FILE_BYTES) throw new ImportFileError('workbookTooLarge');
    const repackedBytes = repackWorkbook(bytes);
    await yieldToEventLoop();
    return await readXlsxFile(repackedBytes);
  } catch (error) {
    throw error instanceof ImportFileError ? error : new ImportFileError('invalidWorkbook');
  }
}

/** Reads the non-empty rows of each sheet as the text that a CSV would hold. */
export async function parseWorkbookRows(
  bytes: Uint8Array,
  options: BatchOptions,
): Promise<{ name: string; rows: CsvRow[] }[]> {
  await completeStep(options, 0);
  const sheets = await parseSheets(bytes);
  const results = [];
  for (const [index, { sheet, data }] of sheets.entries()) {
    await completeStep(options, (index + 1) / sheets.length);
    results.push({ name: sheet, rows: await formatRows(data, options) });
  }
  return results;
}
