import { hasNonZeroDigit } from './cellText';
import { toHeaderKey } from './columnMapping';
import type { ColumnMapping, CsvTable } from './import.types';

/** Parts of a header key that name tips, a tip-out, a break or more hours. */
const RELEVANT_HEADER_PATTERNS = [
  /tip(?![ol])|grat|propina|pourboire|gorjeta|caixinha|debit|venmo|zelle|cashapp|^pix/,
  /^bar$|^bartender|^barback|^busser|^host|^runner|^kitchen|takehome/,
  /break|lunch|meal|comida|almuerzo|descanso|paus[ae]|repas|almoco|intervalo/,
  /overtime|^ot$|hours|hrs|horas|heures/,
];
/** A ratio, or a figure that the imported columns already give. */
const DERIVED_HEADER_PATTERN =
  /%|per(h|cent)|avg|average|running|ytd|hourly|wage|salai?r|tipout|(tips|propinas|pourboires|gorjetas)(por)?h(rs?|our|ora|eure)?$/;
const TOTAL_HEADER_PATTERN = /tota|gross/;

/** A column such as "Tips" beside "Cash tips", which may or may not include the cash. */
export interface AmbiguousTips {
  columnIndex: number;
  header: string;
  partHeader: string;
  /** The column's field if it does not include the part. */
  separateField: 'cashTips' | 'cardTips';
}

export function findAmbiguousTips(
  { headers }: CsvTable,
  mapping: ColumnMapping,
): AmbiguousTips | undefined {
  const columnIndex = mapping.indexOf('tips');
  const header = headers[columnIndex];
  const hasCash = mapping.includes('cashTips');
  const hasOnePart = hasCash !== mapping.includes('cardTips');
  if (!header || !hasOnePart || TOTAL_HEADER_PATTERN.test(toHeaderKey(header))) return undefined;
  return {
    columnIndex,
    header,
    partHeader: headers[mapping.indexOf(hasCash ? 'cashTips' : 'cardTips')] ?? '',
    separateField: hasCash ? 'cardTips' : 'cashTips',
  };
}

/** Lists the headers of the columns that have no field, but whose figures could change the totals. */
export function listIgnoredHeaders({ headers, rows }: CsvTable, mapping: ColumnMapping): string[] {
  const mappedKeys = headers.filter((_, index) => mapping[index]).map(toHeaderKey);
  return headers.filter((header, index) => {
    const key = toHeaderKey(header);
    if (mapping[index] || !key || DERIVED_HEADER_PATTERN.test(key)) return false;
    const isRelevant =
      mappedKeys.includes(key) || RELEVANT_HEADER_PATTERNS.some((pattern) => pattern.test(key));
    return isRelevant && rows.some(({ cells }) => hasNonZeroDigit(cells[index] ?? ''));
  });
}
