import { STANDARD_COLUMNS } from '@/features/csvExport/domain/exportColumns';
import { type BatchOptions, mapItemsInBatches } from '@/utils/batches';
import { getYear } from '@/utils/calendarDate';
import { groupBy, sumBy } from '@/utils/collections';
import { HOURS_PER_DAY } from '@/utils/localTime';

import { getDateIndex, listColumnIndexes } from './columnMapping';
import { type DateCandidate, listDateCandidates, splitDateTime } from './dateCells';
import type { ColumnMapping, CsvRow, CsvTable, DateOrder } from './import.types';
import { HOURS_FIELDS, IMPORT_FIELDS, type ImportField, TIP_FIELDS } from './importFields';
import { getHundredths, parseAmountCell, parseDecimalCell } from './numberCells';

const DATE_ORDERS: readonly DateOrder[] = ['monthFirst', 'dayFirst', 'yearFirst'];
const QUARTER_HOUR_FRACTIONS = [0, 25, 50];
const OWN_EXPORT_FIELDS = IMPORT_FIELDS.filter((field) =>
  STANDARD_COLUMNS.some((column) => column === field),
);
const HOURS_HEADER_PATTERN = /hour|hrs|hora|heure/i;
const AMOUNT_FIELDS: readonly ImportField[] = [
  ...TIP_FIELDS,
  'tipOut',
  'sales',
  'serviceCharge',
  'gratuity',
  'poolTotal',
];

export interface AmbiguousDate {
  text: string;
  candidates: DateCandidate[];
}

export interface AmbiguousAmount {
  text: string;
  /** The amount if its separator groups thousands. */
  thousandsCents: number;
}

export function isOwnExport(mapping: ColumnMapping): boolean {
  return OWN_EXPORT_FIELDS.every((field) => mapping.includes(field));
}

/** Lists each text that the columns of `fields` hold, once. */
function listDistinctCells(
  { rows }: CsvTable,
  mapping: ColumnMapping,
  fields: readonly ImportField[],
): string[] {
  const texts = new Set<string>();
  for (const index of fields.flatMap((field) => listColumnIndexes(mapping, field))) {
    for (const { cells } of rows) texts.add(cells[index] ?? '');
  }
  return [...texts];
}

/** Read year first, `13/03/26` and `14/03/26` would be a year apart, so that order is removed. */
function removeImplausibleYearFirst(cells: readonly AmbiguousDate[]): readonly AmbiguousDate[] {
  const isYearLast = ({ order }: DateCandidate): boolean => order !== 'yearFirst';
  const countYears = (dates: readonly DateCandidate[]): number =>
    new Set(dates.map(({ date }) => getYear(date))).size;
  const candidates = cells.flatMap((cell) => cell.candidates);
  const yearFirstCount = countYears(candidates.filter((candidate) => !isYearLast(candidate)));
  if (yearFirstCount <= countYears(candidates.filter(isYearLast))) return cells;
  return cells.map((cell) => ({ ...cell, candidates: cell.candidates.filter(isYearLast) }));
}

/** Returns the only order that fits every date or, with none, a date that the user must decide. */
export async function detectDateOrder(
  table: CsvTable,
  mapping: ColumnMapping,
  options: BatchOptions,
): Promise<{ dateOrder?: DateOrder; ambiguousDate?: AmbiguousDate }> {
  const allCells = await mapItemsInBatches(
    listDistinctCells(table, mapping, ['date', 'start', 'end', 'endDate']),
    (text) => ({ text, candidates: listDateCandidates(text) }),
    options,
  );
  const cells = removeImplausibleYearFirst(allCells).filter(
    ({ candidates }) => candidates[0]?.order,
  );
  const fittingOrders = DATE_ORDERS.filter((dateOrder) =>
    cells.every(({ candidates }) => candidates.some(({ order }) => order === dateOrder)),
  );
  if (fittingOrders.length === 1) return { dateOrder: fittingOrders[0] };
  return {
    ambiguousDate: cells.find(({ candidates }) =>
      candidates.some(({ date }) => date !== candidates[0]?.date),
    ),
  };
}

/** Finds an amount such as `1.500`, unless the file's decimals all use the other separator. */
export function findAmbiguousAmount(
  table: CsvTable,
  mapping: ColumnMapping,
): AmbiguousAmount | undefined {
  const amounts = listDistinctCells(table, mapping, AMOUNT_FIELDS);
  const numbers = [...amounts, ...listDistinctCells(table, mapping, HOURS_FIELDS)];
  const decimalSeparators = new Set(
    numbers.flatMap((text) => /([.,])\d{1,2}\D*$/.exec(text)?.[1] ?? []),
  );
  for (const text of amounts) {
    const separator = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/.exec(text)?.[1];
    if (!separator || (decimalSeparators.size === 1 && !decimalSeparators.has(separator))) continue;
    const thousandsCents = parseAmountCell(text, 'thousands');
    if (thousandsCents !== undefined) return { text, thousandsCents };
  }
  return undefined;
}

/** Finds hours such as `7.30`, if every fraction in the column could be a clock's 5-minute mark. */
export function findAmbiguousHours(table: CsvTable, mapping: ColumnMapping): string | undefined {
  const texts = listDistinctCells(table, mapping, HOURS_FIELDS);
  const getFraction = (text: string): number => getHundredths(parseDecimalCell(text) ?? 0);
  const canBeMinutes = texts.map(getFraction).every((value) => value < 60 && value % 5 === 0);
  if (!canBeMinutes || isOwnExport(mapping)) return undefined;
  return texts.find((text) => !QUARTER_HOUR_FRACTIONS.includes(getFraction(text)));
}

/** Finds a number in the Hours column that could be minutes, because its day passes 24 hours. */
export function findAmbiguousDuration(table: CsvTable, mapping: ColumnMapping): string | undefined {
  const hoursIndex = mapping.indexOf('hours');
  const dateIndex = getDateIndex(mapping);
  if (hoursIndex < 0 || isOwnExport(mapping)) return undefined;
  const getHours = ({ cells }: CsvRow): number => parseDecimalCell(cells[hoursIndex] ?? '') ?? 0;
  const rowsByDay = groupBy(table.rows, ({ cells }) => {
    const text = cells[dateIndex] ?? '';
    return splitDateTime(text.toLowerCase())?.dateText ?? text;
  });
  rowsByDay.delete('');
  const longDays = [...rowsByDay.values()].filter((rows) => sumBy(rows, getHours) > HOURS_PER_DAY);
  // Under a header that names the unit, a few such days are typing errors.
  const namesHours = HOURS_HEADER_PATTERN.test(table.headers[hoursIndex] ?? '');
  if (namesHours && longDays.length <= Math.max(1, rowsByDay.size / 2)) return undefined;
  return longDays[0]?.find(getHours)?.cells[hoursIndex];
}
