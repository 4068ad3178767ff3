import { normalizeCell } from './cellText';
import { hasAnyField, type HeaderIndex, isColumnOf, toHeaderKey } from './columnMapping';
import { containsDate, isYearlessDate } from './dateCells';
import type { ColumnMapping, CsvTable } from './import.types';
import { ADDITIVE_FIELDS, type ImportField, PUNCH_FIELDS, TIP_FIELDS } from './importFields';
import { parseIntervalsCell } from './timeCells';

/** Names one half of a split shift, as in "AM in" or "Début soir". */
const DAY_PART_PATTERN =
  /\b(am|pm|morning|afternoon|evening|manana|tarde|noche|matin|midi|soir|manha|noite)\b/;

/** A header that names `field` only in a file with none of `conflictingFields`. */
interface FallbackRule {
  field: ImportField;
  keyPattern: RegExp;
  conflictingFields: readonly ImportField[];
  isValidColumn?: (table: CsvTable, columnIndex: number) => boolean;
}

const FALLBACK_RULES: readonly FallbackRule[] = [
  // "Day" often holds weekdays.
  {
    field: 'date',
    keyPattern: /^(day|dia|jour)$/,
    conflictingFields: ['date'],
    isValidColumn: (table, columnIndex) =>
      isColumnOf(table, columnIndex, (text) => containsDate(text) || isYearlessDate(text)),
  },
  // "Shift" often holds a name, and "Hours" a length.
  {
    field: 'timeRange',
    keyPattern:
      /^(shift|(shift)?times?|schedule|hours|turno|horario|horas|quart|horaires?|heures)$/,
    conflictingFields: ['start', 'timeRange'],
    isValidColumn: (table, columnIndex) =>
      isColumnOf(table, columnIndex, (text) => parseIntervalsCell(text) !== undefined),
  },
  // ServerLife's second column. Further right, "Amount" is as likely to be hours times a rate.
  {
    field: 'tips',
    keyPattern: /^amount$/,
    conflictingFields: TIP_FIELDS,
    isValidColumn: (_, columnIndex) => columnIndex === 1,
  },
  // HoursTracker's tips.
  { field: 'tips', keyPattern: /^totalearningsadjustment$/, conflictingFields: TIP_FIELDS },
  // One recipient's tip-out, as in "Bar tip-out". A percentage or a net amount is not one.
  {
    field: 'tipOut',
    keyPattern: /^(?!.*(%|percent|pct|rate|after|before|net|to$)).*tipout/,
    conflictingFields: ['tipOut'],
  },
];

/** Maps the columns In, Out, In, Out, and no column of any other file. */
function mapSplitShift(headers: readonly string[], headerIndex: HeaderIndex): ColumnMapping {
  const fields = headers.map(
    (header) =>
      headerIndex.get(toHeaderKey(normalizeCell(header).replace(DAY_PART_PATTERN, '')))?.field,
  );
  const punchIndexes = fields.flatMap((field, index) =>
    field === 'start' || field === 'end' ? [index] : [],
  );
  const isSplitShift = punchIndexes.map((index) => fields[index]).join() === 'start,end,start,end';
  return headers.map((_, index) =>
    isSplitShift ? PUNCH_FIELDS[punchIndexes.indexOf(index)] : undefined,
  );
}

function mapKnownHeaders(headers: readonly string[], headerIndex: HeaderIndex): ColumnMapping {
  const mapping = [...mapSplitShift(headers, headerIndex)];
  const matches = headers.flatMap((header, index) => {
    const match = headerIndex.get(toHeaderKey(header));
    return match ? [{ ...match, index }] : [];
  });
  matches.sort((first, second) => first.priority - second.priority);
  for (const { field, index } of matches) {
    if (!mapping.includes(field)) mapping[index] = field;
  }
  return mapping;
}

export function detectColumnMapping(table: CsvTable, headerIndex: HeaderIndex): ColumnMapping {
  const keys = table.headers.map(toHeaderKey);
  const mapping = [...mapKnownHeaders(table.headers, headerIndex)];
  for (const { field, keyPattern, conflictingFields, isValidColumn } of FALLBACK_RULES) {
    if (hasAnyField(mapping, conflictingFields)) continue;
    for (const [index, key] of keys.entries()) {
      if (!keyPattern.test(key) || isValidColumn?.(table, index) === false) continue;
      mapping[index] = field;
      if (!ADDITIVE_FIELDS.includes(field)) break;
    }
  }
  return mapping;
}
