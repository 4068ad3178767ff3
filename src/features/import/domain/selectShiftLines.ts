import { type BatchOptions, mapItemsInBatches } from '@/utils/batches';
import { joinParts } from '@/utils/text';

import { hasNonZeroDigit, normalizeCell } from './cellText';
import { getDateIndex, listColumnIndexes } from './columnMapping';
import type { ColumnMapping, CsvRow, CsvTable, SkippedRow, SkipReason } from './import.types';
import { type ImportField, LABEL_FIELDS, TIP_FIELDS } from './importFields';
import { parseAmountCell, parseHoursCell } from './numberCells';

const MAX_SUMMED_ROW_COUNT = 62;
const BREAK_LINE_FIELDS: readonly ImportField[] = [
  ...LABEL_FIELDS,
  'date',
  'breakName',
  'breakStart',
  'breakEnd',
  'unpaidBreaks',
  'breakMinutes',
];
const DAY_PATTERN = /daily|day|d[ií]a|jour/i;
const PERIOD = `(${DAY_PATTERN.source}|week(ly)?|month(ly)?|period|grand|semana|semaine|m[eê]s|mois)`;
/** A whole cell such as "Subtotal:", "Weekly total" or "Total de la semaine". */
const TOTAL_LABEL_PATTERN = new RegExp(
  `^(sub-?|sous-|${PERIOD} )?tota(l|ls|les|is|ux)( (d[aeou]l? )?(la )?${PERIOD})? ?:?$`,
  'i',
);
const SUMMARY_PATTERN =
  /\b((sub)?tota(l|ls|les|is|ux)|sum|suma|somme|soma|average|avg|promedio|moyenne|media)\b/;

export interface ShiftLine extends CsvRow {
  /** The name on this line, or else the nearest one above it. */
  workerName: string;
}

/** Returns whether the hours and tips of `row` all add up the same two or more rows just above it. */
function isSumOfPreviousRows(
  row: CsvRow,
  previousRows: readonly CsvRow[],
  mapping: ColumnMapping,
): boolean {
  const listValues = ({ cells }: CsvRow): number[] =>
    mapping.map((field, index) => {
      const text = cells[index] ?? '';
      if (!field || !row.cells[index]) return 0;
      if (field === 'hours') return parseHoursCell(text) ?? 0;
      return TIP_FIELDS.includes(field) ? (parseAmountCell(text, 'thousands') ?? 0) : 0;
    });
  let remainders = listValues(row);
  if (!remainders.some(Boolean)) return false;
  return [...previousRows].reverse().some((previousRow, rowIndex) => {
    const values = listValues(previousRow);
    remainders = remainders.map((remainder, index) => remainder - (values[index] ?? 0));
    // Each row is rounded to the minute and the cent.
    return rowIndex > 0 && remainders.every((remainder) => Math.abs(remainder) <= rowIndex);
  });
}

/**
 * Removes repeated headers, headings, unused template rows, and rows of totals or averages, and
 * attaches each line that holds only a break to the row above it.
 */
export async function selectShiftLines(
  { headers, titleRows, rows: allRows }: CsvTable,
  mapping: ColumnMapping,
  options: BatchOptions,
): Promise<{ rows: ShiftLine[]; skippedRows: SkippedRow[] }> {
  const dateIndex = getDateIndex(mapping);
  const lastMappedIndex = mapping.findLastIndex(Boolean);
  const workerIndexes = listColumnIndexes(mapping, 'worker');
  let workerName = '';
  const rows: ShiftLine[] = [];
  const skippedRows = titleRows.map(({ lineNumber }): SkippedRow => ({
    lineNumber,
    reason: 'heading',
  }));

  /** A summary to the right of the table shares its rows with shifts. */
  function isSideSummary(cells: readonly string[], index: number): boolean {
    return index > lastMappedIndex && (!headers[index] || Boolean(cells[index + 1]));
  }

  function isTotal(row: CsvRow): boolean {
    const { cells } = row;
    const dateText = cells[dateIndex] ?? '';
    const labelIndex = cells.findIndex(
      (cell, index) => TOTAL_LABEL_PATTERN.test(cell) && !isSideSummary(cells, index),
    );
    if (labelIndex >= 0) {
      // A shift's own text, such as the note "day total", can look like a label.
      const isShiftText =
        hasNonZeroDigit(dateText) && LABEL_FIELDS.some((field) => field === mapping[labelIndex]);
      const isDayTotal = DAY_PATTERN.test(cells[labelIndex] ?? '');
      const previousRows = rows
        .slice(-MAX_SUMMED_ROW_COUNT)
        .filter((other) => !isDayTotal || other.cells[dateIndex] === dateText);
      return !isShiftText || isSumOfPreviousRows(row, previousRows, mapping);
    }
    if (/^\d/.test(dateText)) return false;
    return SUMMARY_PATTERN.test(normalizeCell(dateText || (cells.find(Boolean) ?? '')));
  }

  function isBreakLine({ cells }: CsvRow): boolean {
    const previousRow = rows.at(-1);
    const breakText = cells[mapping.indexOf('breakStart')] || cells[mapping.indexOf('breakName')];
    if (!previousRow || !breakText) return false;
    const isSameDay = !cells[dateIndex] || cells[dateIndex] === previousRow.cells[dateIndex];
    return (
      isSameDay &&
      mapping.every(
        (field, index) =>
          !field || BREAK_LINE_FIELDS.includes(field) || !hasNonZeroDigit(cells[index] ?? ''),
      )
    );
  }

  function isHeader({ cells }: CsvRow): boolean {
    return cells.every((cell, index) => cell === headers[index]);
  }

  function findSkipReason(row: CsvRow): SkipReason | undefined {
    if (isHeader(row) || !row.cells.some(hasNonZeroDigit)) return 'heading';
    if (isTotal(row)) return 'total';
    return isBreakLine(row) ? 'breakLine' : undefined;
  }

  function appendRow(row: CsvRow): void {
    const reason = findSkipReason(row);
    if (reason !== 'total' && !isHeader(row)) {
      const nameParts = workerIndexes.map((index) => row.cells[index]);
      workerName = joinParts(nameParts, ' ') || workerName;
    }
    if (reason) skippedRows.push({ lineNumber: row.lineNumber, reason });
    else rows.push({ ...row, breakLines: [], workerName });
    if (reason === 'breakLine') rows.at(-1)?.breakLines?.push(row.cells);
  }

  await mapItemsInBatches(allRows, appendRow, options);
  return { rows, skippedRows };
}
