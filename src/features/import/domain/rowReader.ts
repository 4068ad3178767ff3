import { unescapeFormula } from '@/features/csvExport/domain/formulaEscape';
import { sumBy } from '@/utils/collections';
import { MAX_CENTS } from '@/utils/money';

import { isBlankCell, normalizeCell } from './cellText';
import { listColumnIndexes } from './columnMapping';
import type { ColumnMapping, CsvRow, FileConventions, RowErrorReason } from './import.types';
import { ImportRowError } from './importErrors';
import { IMPORT_FIELDS, type ImportField } from './importFields';
import { parseAmountCell } from './numberCells';

const TRUE_PATTERN = /^(yes|si|oui|sim|true|y|x|1)$/;

type ColumnIndexes = ReadonlyMap<ImportField, readonly number[]>;

/** Reads one row by field. A blank cell is undefined, and an invalid one throws `ImportRowError`. */
export interface RowReader {
  conventions: FileConventions;
  /** Readers of the lines below that hold only another break of this shift. */
  breakLines: RowReader[];
  hasColumn(field: ImportField): boolean;
  getText(field: ImportField): string;
  createError(reason: RowErrorReason, field: ImportField): ImportRowError;
  readValue<Value>(
    field: ImportField,
    parse: (text: string) => Value | undefined,
    reason: RowErrorReason,
  ): Value | undefined;
  /** Adds the columns of `field`. Only net tips can be negative, and a tip-out has either sign. */
  readCents(field: ImportField): number | undefined;
  /** A blank cell is false. Returns undefined only when the file has no such column. */
  readBoolean(field: ImportField): boolean | undefined;
}

export function indexColumns(mapping: ColumnMapping): ColumnIndexes {
  return new Map(IMPORT_FIELDS.map((field) => [field, listColumnIndexes(mapping, field)]));
}

export function createRowReader(
  { cells, breakLines = [] }: Pick<CsvRow, 'cells' | 'breakLines'>,
  columnIndexes: ColumnIndexes,
  conventions: FileConventions,
): RowReader {
  function hasColumn(field: ImportField): boolean {
    return columnIndexes.get(field)?.[0] !== undefined;
  }

  function getText(field: ImportField): string {
    const index = columnIndexes.get(field)?.[0];
    return index === undefined ? '' : unescapeFormula(cells[index] ?? '');
  }

  function createError(reason: RowErrorReason, field: ImportField): ImportRowError {
    return new ImportRowError(reason, { field, text: getText(field) });
  }

  function parseCents(field: ImportField, text: string): number {
    const cents = parseAmountCell(text, conventions.separatorRole);
    if (cents === undefined) throw new ImportRowError('invalidAmount', { field, text });
    if (field === 'tipOut') return Math.abs(cents);
    if (cents < 0 && field !== 'netTips') {
      throw new ImportRowError('negativeAmount', { field, text });
    }
    return cents;
  }

  return {
    conventions,
    breakLines: breakLines.map((line) =>
      createRowReader({ cells: line }, columnIndexes, conventions),
    ),
    hasColumn,
    getText,
    createError,
    readValue(field, parse, reason) {
      const text = getText(field);
      if (isBlankCell(text)) return undefined;
      const value = parse(text);
      if (value === undefined) throw createError(reason, field);
      return value;
    },
    readCents(field) {
      const texts = (columnIndexes.get(field) ?? [])
        .map((index) => cells[index] ?? '')
        .filter((text) => !isBlankCell(text));
      if (texts.length === 0) return undefined;
      const cents = sumBy(texts, (text) => parseCents(field, text));
      if (cents > MAX_CENTS) throw createError('invalidAmount', field);
      return cents;
    },
    readBoolean: (field) =>
      hasColumn(field) ? TRUE_PATTERN.test(normalizeCell(getText(field))) : undefined,
  };
}
