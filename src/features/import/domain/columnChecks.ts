import { MAX_SHIFT_MINUTES } from '@/features/shifts/domain/shiftLimits';

import { hasNonZeroDigit } from './cellText';
import { isColumnOf, listColumnIndexes, toHeaderKey } from './columnMapping';
import type { ColumnMapping, CsvTable } from './import.types';
import type { ImportField } from './importFields';
import { parseHoursCell } from './numberCells';
import { parseIntervalsCell, parseTimeCell } from './timeCells';

/** Header keys whose figures cannot change a shift's hours or tips: ratios, wages, labels and repeats. */
const IRRELEVANT_HEADER_PATTERNS = [
  /%|per(h|cent)|avg|average|running|ytd|(tips|propinas|pourboires|gorjetas)(por)?h(rs?|our|ora|eure)?$/,
  /hourly|wage|salai?r|sueldo|rate$|^(daily|total)?(earnings|income)$|^adjustments$|timeadjustment/,
  /^(day|week|month|year|dia|semana|mes|ano|jour|semaine|mois|annee|id|type|tipo|tags|covers)$/,
  /^(job|employee|shift)(external)?((gu)?id|code|number)$|^location$/,
  /^(regular|overtime|total)pay$|laborcost$|^(totalhours|paidbreaktime|breakduration|break(start|end)date)$/,
];
const TIME_HEADER_PATTERN = /time|tiempo|temps|tempo|min|dur/;
const TOTAL_HEADER_PATTERN = /tota|gross|paid|payable/;

/** A column that may or may not include another, as "Tips" beside "Cash tips". */
export interface AmbiguousTotal {
  columnIndex: number;
  header: string;
  partHeader: string;
  /** The column's field if it does not include the part. */
  separateField: ImportField;
}

function hasNumbers({ rows }: CsvTable, columnIndex: number): boolean {
  return rows.some(({ cells }) => hasNonZeroDigit(cells[columnIndex] ?? ''));
}

function findAmbiguousTotal(
  table: CsvTable,
  mapping: ColumnMapping,
  fields: Record<'total' | 'part' | 'otherPart', ImportField>,
): AmbiguousTotal | undefined {
  const columnIndex = mapping.indexOf(fields.total);
  const header = table.headers[columnIndex];
  if (!header || TOTAL_HEADER_PATTERN.test(toHeaderKey(header))) return undefined;
  const partIndex = listColumnIndexes(mapping, fields.part).find((index) =>
    hasNumbers(table, index),
  );
  if (partIndex === undefined || mapping.includes(fields.otherPart)) return undefined;
  const partHeader = table.headers[partIndex] ?? '';
  return { columnIndex, header, partHeader, separateField: fields.otherPart };
}

export function findAmbiguousTips(
  table: CsvTable,
  mapping: ColumnMapping,
): AmbiguousTotal | undefined {
  return (
    findAmbiguousTotal(table, mapping, {
      total: 'tips',
      part: 'cashTips',
      otherPart: 'cardTips',
    }) ??
    findAmbiguousTotal(table, mapping, { total: 'tips', part: 'cardTips', otherPart: 'cashTips' })
  );
}

export function findAmbiguousOvertime(
  table: CsvTable,
  mapping: ColumnMapping,
): AmbiguousTotal | undefined {
  return findAmbiguousTotal(table, mapping, {
    total: 'hours',
    part: 'overtimeHours',
    otherPart: 'regularHours',
  });
}

function isIgnoredColumn(table: CsvTable, mapping: ColumnMapping, index: number): boolean {
  const key = toHeaderKey(table.headers[index] ?? '');
  const isIrrelevant = IRRELEVANT_HEADER_PATTERNS.some((pattern) => pattern.test(key));
  return !mapping[index] && !isIrrelevant && hasNumbers(table, index);
}

/** Lists the headers of the columns that have figures but no field. */
export function listIgnoredHeaders(table: CsvTable, mapping: ColumnMapping): string[] {
  return table.headers.filter((header, index) => header && isIgnoredColumn(table, mapping, index));
}

function canBeTime(text: string): boolean {
  const isLength = (parseHoursCell(text) ?? Infinity) <= MAX_SHIFT_MINUTES;
  const isClockTime = /\D/.test(text) && Boolean(parseTimeCell(text) ?? parseIntervalsCell(text));
  return isLength || isClockTime;
}

/** Returns whether a column with no field could hold hours, minutes or clock times. */
export function hasPossibleTimeColumn(table: CsvTable, mapping: ColumnMapping): boolean {
  return table.headers.some(
    (header, index) =>
      isIgnoredColumn(table, mapping, index) &&
      (TIME_HEADER_PATTERN.test(toHeaderKey(header)) || isColumnOf(table, index, canBeTime)),
  );
}
