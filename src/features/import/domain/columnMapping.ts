import { hasNonZeroDigit, normalizeCell } from './cellText';
import { HEADER_ALIASES } from './headerAliases';
import type { ColumnMapping, CsvTable } from './import.types';
import { ADDITIVE_FIELDS, IMPORT_FIELDS, type ImportField } from './importFields';

/** A currency, an hour unit or a date format in brackets, as in "Tips (USD)". */
const UNIT_PATTERN =
  /[([](usd|cad|eur|gbp|aud|mxn|brl|r\$|hrs?|hours|decimal|[dmyajh]{1,4}([/:.-][dmyajh]{1,4})*)[)\]]/;
/** A column such as "Tip-out (3%)" holds amounts, unlike "Tip-out %". */
const STATED_RATE_PATTERN = /\d ?%/;
const STOP_WORD_PATTERN = /\b(of|d|de|del|des|du|do|da|la|en|em|no|con|com|par)\b/g;
const SAMPLE_CELL_COUNT = 50;

/** The fields by header key. A lower `priority` wins when two columns match one field. */
export type HeaderIndex = ReadonlyMap<string, { field: ImportField; priority: number }>;

export function toHeaderKey(header: string): string {
  return normalizeCell(header.replace(/_/g, ' '))
    .replace(UNIT_PATTERN, '')
    .replace(STATED_RATE_PATTERN, '')
    .replace(STOP_WORD_PATTERN, '')
    .replace(/[^a-z%]/g, '');
}

/** `listLabels` returns the headers that the export writes for a field, in every language. */
export function createHeaderIndex(listLabels: (field: ImportField) => string[]): HeaderIndex {
  return new Map(
    IMPORT_FIELDS.flatMap((field) => {
      const aliases = (HEADER_ALIASES[field] ?? []).flatMap((list) => list.split(','));
      return [...listLabels(field), ...aliases].map(
        (header, priority) => [toHeaderKey(header), { field, priority }] as const,
      );
    }),
  );
}

export function listColumnIndexes(mapping: ColumnMapping, field: ImportField): number[] {
  return mapping.flatMap((mappedField, index) => (mappedField === field ? [index] : []));
}

export function hasAnyField(mapping: ColumnMapping, fields: readonly ImportField[]): boolean {
  return fields.some((field) => mapping.includes(field));
}

/** Returns the index of the column that dates a row. */
export function getDateIndex(mapping: ColumnMapping): number {
  return mapping.indexOf(mapping.includes('date') ? 'date' : 'start');
}

/** Returns whether most of a column's first cells with figures pass `isValidCell`. */
export function isColumnOf(
  { rows }: CsvTable,
  columnIndex: number,
  isValidCell: (text: string) => boolean,
): boolean {
  const texts: string[] = [];
  for (const { cells } of rows) {
    const text = cells[columnIndex];
    if (text && hasNonZeroDigit(text)) texts.push(text);
    if (texts.length === SAMPLE_CELL_COUNT) break;
  }
  return texts.filter(isValidCell).length > texts.length / 2;
}

/** Gives `field` to a column, and takes it from the others unless it is additive. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | undefined,
): ColumnMapping {
  const isExclusive = field !== undefined && !ADDITIVE_FIELDS.includes(field);
  return mapping.map((mappedField, index) => {
    if (index === columnIndex) return field;
    return isExclusive && mappedField === field ? undefined : mappedField;
  });
}
