import { normalizeCell } from './cellText';
import { containsDate } from './dateCells';
import { AMOUNT_HEADERS, DAY_HEADERS, HEADER_ALIASES, PAID_HOURS_HEADERS } from './headerAliases';
import type { ColumnMapping, CsvTable } from './import.types';
import { ADDITIVE_FIELDS, IMPORT_FIELDS, type ImportField, TIP_FIELDS } from './importFields';

/** A currency, an hour unit or a date format in brackets, as in "Tips (USD)". */
const UNIT_PATTERN =
  /[([](usd|cad|eur|gbp|aud|mxn|brl|r\$|hrs?|hours|decimal|[dmyajh]{1,4}([/:.-][dmyajh]{1,4})*)[)\]]/;
/** A column such as "Tip-out (3%)" holds amounts, unlike "Tip-out %". */
const STATED_RATE_PATTERN = /\d ?%/;
const STOP_WORD_PATTERN = /\b(d|de|del|des|du|do|da|la|en|em|no|con|com|par)\b/g;
/** One recipient's tip-out, as in "Bar tip-out". A percentage or a net amount is not one. */
const PARTIAL_TIP_OUT_PATTERN = /^(?!.*(%|percent|pct|rate|after|before|net|to$)).*tipout/;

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

export function hasDates({ rows }: CsvTable, columnIndex: number): boolean {
  return columnIndex >= 0 && rows.some(({ cells }) => containsDate(cells[columnIndex] ?? ''));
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

export function detectColumnMapping(table: CsvTable, headerIndex: HeaderIndex): ColumnMapping {
  const keys = table.headers.map(toHeaderKey);
  const mapping: (ImportField | undefined)[] = keys.map(() => undefined);
  const matches = keys.flatMap((key, index) => {
    const match = headerIndex.get(key);
    return match ? [{ ...match, index }] : [];
  });

  function findColumn(headers: readonly string[]): number {
    return keys.findIndex((key) => headers.map(toHeaderKey).includes(key));
  }

  const punches = matches.filter(({ field }) => field === 'start' || field === 'end');
  if (punches.map(({ field }) => field).join() === 'start,end,start,end') {
    const punchFields = ['start', 'breakStart', 'breakEnd', 'end'] as const;
    punches.forEach(({ index }, punchIndex) => (mapping[index] = punchFields[punchIndex]));
  }
  const paidHoursIndex = findColumn(PAID_HOURS_HEADERS);
  if (paidHoursIndex >= 0) mapping[paidHoursIndex] = 'hours';
  matches.sort((first, second) => first.priority - second.priority);
  for (const { field, index } of matches) {
    if (!mapping.includes(field)) mapping[index] = field;
  }

  const dayIndex = findColumn(DAY_HEADERS);
  if (!mapping.includes('date') && hasDates(table, dayIndex)) mapping[dayIndex] = 'date';
  const amountIndex = findColumn(AMOUNT_HEADERS);
  if (amountIndex >= 0 && !hasAnyField(mapping, TIP_FIELDS)) mapping[amountIndex] = 'tips';
  if (mapping.includes('tipOut')) return mapping;
  return keys.map(
    (key, index) => mapping[index] ?? (PARTIAL_TIP_OUT_PATTERN.test(key) ? 'tipOut' : undefined),
  );
}
