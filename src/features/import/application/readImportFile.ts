import { logError } from '@/core/errorLog';
import type { Files, PickedFile } from '@/core/files.types';
import { TRANSLATIONS } from '@/i18n/translator';
import type { BatchOptions } from '@/utils/batches';

import { createHeaderIndex, type HeaderIndex, isColumnOf } from '../domain/columnMapping';
import { createTable, parseCsvTable } from '../domain/csvTable';
import { containsDate, isYearlessDate } from '../domain/dateCells';
import { detectColumnMapping } from '../domain/detectColumns';
import type { ColumnMapping, CsvTable } from '../domain/import.types';
import { ImportFileError } from '../domain/importErrors';
import { MAX_FILE_BYTES } from '../domain/importLimits';
import { isWorkbook, parseWorkbookRows } from '../domain/workbookRows';

export interface ImportSheet {
  /** Empty for a CSV. */
  name: string;
  table: CsvTable;
  detectedMapping: ColumnMapping;
}

export interface ImportFile {
  name: string;
  /** The sheets that have dates or, with none, every sheet that has rows. Never empty. */
  sheets: ImportSheet[];
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    logError('decodeImportText', error);
    throw new ImportFileError('notText');
  }
}

async function parseTables(
  bytes: Uint8Array,
  headerIndex: HeaderIndex,
  options: BatchOptions,
): Promise<Omit<ImportSheet, 'detectedMapping'>[]> {
  if (!isWorkbook(bytes)) {
    return [{ name: '', table: await parseCsvTable(decodeText(bytes), headerIndex, options) }];
  }
  const sheets = await parseWorkbookRows(bytes, options);
  return sheets.map(({ name, rows }) => ({ name, table: createTable(rows, headerIndex) }));
}

function hasDates({ table, detectedMapping }: ImportSheet): boolean {
  return (
    detectedMapping.includes('dayOfMonth') ||
    isColumnOf(table, detectedMapping.indexOf('date'), isYearlessDate) ||
    table.headers.some((_, index) => isColumnOf(table, index, containsDate))
  );
}

/** Rejects with an `ImportFileError` when the file is refused. */
export async function readImportFile(
  files: Pick<Files, 'readBytes'>,
  file: PickedFile,
  options: BatchOptions = {},
): Promise<ImportFile> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new ImportFileError('tooLarge');
  const headerIndex = createHeaderIndex((field) =>
    Object.values(TRANSLATIONS).map(({ importer }) => importer.fields[field]),
  );
  const sheets = (await parseTables(await files.readBytes(file.uri), headerIndex, options))
    .filter(({ table }) => table.rows.length > 0)
    .map((sheet) => ({ ...sheet, detectedMapping: detectColumnMapping(sheet.table, headerIndex) }));
  if (sheets.length === 0) throw new ImportFileError('empty');
  const datedSheets = sheets.filter(hasDates);
  return { name: file.name, sheets: datedSheets.length > 0 ? datedSheets : sheets };
}
