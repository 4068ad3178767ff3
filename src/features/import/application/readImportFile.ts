import type { Files, PickedFile } from '@/core/files.types';
import { TRANSLATIONS } from '@/i18n/translator';
import type { BatchOptions } from '@/utils/batches';

import { createHeaderIndex } from '../domain/columnMapping';
import { parseCsvTable } from '../domain/csvTable';
import { detectColumnMapping } from '../domain/detectColumns';
import type { ColumnMapping, CsvTable } from '../domain/import.types';
import { ImportFileError } from '../domain/importErrors';
import { MAX_FILE_BYTES } from '../domain/importLimits';

export interface ImportFile {
  name: string;
  table: CsvTable;
  detectedMapping: ColumnMapping;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('notText');
  }
}

/** Rejects with an `ImportFileError` when the file is refused. */
export async function readImportFile(
  files: Pick<Files, 'readBytes'>,
  file: PickedFile,
  options: BatchOptions = {},
): Promise<ImportFile> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new ImportFileError('tooLarge');
  const text = decodeText(await files.readBytes(file.uri));
  const headerIndex = createHeaderIndex((field) =>
    Object.values(TRANSLATIONS).map(({ importer }) => importer.fields[field]),
  );
  const table = await parseCsvTable(text, headerIndex, options);
  return { name: file.name, table, detectedMapping: detectColumnMapping(table, headerIndex) };
}
