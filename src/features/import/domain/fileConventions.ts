import { type BatchOptions, mapBatches } from '@/utils/batches';

import { listColumnIndexes } from './columnMapping';
import { type DateCandidate, listDateCandidates } from './dateCells';
import type { ColumnMapping, CsvTable, DateOrder } from './import.types';
import { type ImportField, TIP_FIELDS } from './importFields';
import { parseAmountCell } from './numberCells';
import { parseTimeCell } from './timeCells';

const DATE_ORDERS: readonly DateOrder[] = ['monthFirst', 'dayFirst', 'yearFirst'];
const AMOUNT_FIELDS: readonly ImportField[] = [
  ...TIP_FIELDS,
  'tipOut',
  'sales',
  'serviceCharge',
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

/** Lists each text that the columns of `fields` hold, once. */
export function listDistinctCells(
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

/** Returns the only order that fits every date or, with none, a date that the user must decide. */
export async function detectDateOrder(
  table: CsvTable,
  mapping: ColumnMapping,
  options: BatchOptions,
): Promise<{ dateOrder?: DateOrder; ambiguousDate?: AmbiguousDate }> {
  const batches = await mapBatches(
    listDistinctCells(table, mapping, ['date', 'start', 'end', 'endDate']),
    (texts) => texts.map((text) => ({ text, candidates: listDateCandidates(text) })),
    options,
  );
  const cells = batches.flat().filter(({ candidates }) => candidates[0]?.order);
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
  const numbers = [...amounts, ...listDistinctCells(table, mapping, ['hours'])];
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

export function detect24HourClock(table: CsvTable, mapping: ColumnMapping): boolean {
  return (
    mapping.includes('utcOffset') ||
    listDistinctCells(table, mapping, ['start', 'end']).some(
      (text) => !/m\.?$/i.test(text) && parseTimeCell(text)?.clock === '24Hour',
    )
  );
}
