import { hasNonZeroDigit, normalizeCell } from './cellText';
import type { ColumnMapping, CsvRow, CsvTable } from './import.types';

const PERIOD =
  '(daily|day|week(ly)?|month(ly)?|period|grand|d[ií]a|jour|semana|semaine|m[eê]s|mois)';
/** A whole cell such as "Subtotal:", "Weekly total" or "Total de la semaine". */
const TOTAL_LABEL_PATTERN = new RegExp(
  `^(sub-?|sous-|${PERIOD} )?tota(l|ls|les|is|ux)( (d[aeou]l? )?(la )?${PERIOD})? ?:?$`,
  'i',
);
const SUMMARY_PATTERN =
  /\b((sub)?tota(l|ls|les|is|ux)|sum|suma|somme|soma|average|avg|promedio|moyenne|media)\b/;

/** Removes repeated headers, headings, unused template rows, and rows of totals or averages. */
export function removeSummaryRows({ headers, rows }: CsvTable, mapping: ColumnMapping): CsvTable {
  const dateIndex = mapping.indexOf(mapping.includes('date') ? 'date' : 'start');
  const lastMappedIndex = mapping.findLastIndex(Boolean);

  /** A summary to the right of the table shares its rows with shifts. */
  function isSideSummary(cells: readonly string[], index: number): boolean {
    return index > lastMappedIndex && (!headers[index] || Boolean(cells[index + 1]));
  }

  function hasTotalLabel(cells: readonly string[]): boolean {
    return cells.some(
      (cell, index) => TOTAL_LABEL_PATTERN.test(cell) && !isSideSummary(cells, index),
    );
  }

  function isSummaryRow({ cells }: CsvRow): boolean {
    if (cells.every((cell, index) => cell === headers[index])) return true;
    if (!cells.some(hasNonZeroDigit) || hasTotalLabel(cells)) return true;
    const dateText = cells[dateIndex] ?? '';
    if (/^\d/.test(dateText)) return false;
    return SUMMARY_PATTERN.test(normalizeCell(dateText || (cells.find(Boolean) ?? '')));
  }

  return { headers, rows: rows.filter((row) => !isSummaryRow(row)) };
}
