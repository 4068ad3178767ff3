import { groupBy } from '@/utils/collections';

import { normalizeCell } from './cellText';
import {
  assignColumn,
  hasAnyField,
  type HeaderIndex,
  isColumnOf,
  listColumnIndexes,
  toHeaderKey,
} from './columnMapping';
import { containsDate, isYearlessDate } from './dateCells';
import type { ColumnMapping, CsvTable } from './import.types';
import {
  ADDITIVE_FIELDS,
  type ImportField,
  LENGTH_FIELDS,
  PUNCH_FIELDS,
  TIP_FIELDS,
} from './importFields';
import { parseIntervalsCell } from './timeCells';

/** Names one part of a day, as in "AM in", "Lunch tips" or "Début soir". */
const DAY_PART_PATTERN =
  /\b(am|pm|morning|afternoon|evening|night|lunch|dinner|comida|cena|almoco|jantar|manana|tarde|noche|matin|midi|soir|manha|noite)\b/;

const DATE_PART_FIELDS: readonly ImportField[] = ['dayOfMonth', 'month', 'year'];
const GRATUITY_PATTERN = /^(total)?gratuit(y|ies)$/;
const DAY_PATTERN = /^(day|dia|jour)$/;
/** Two shifts and their total. */
const MIN_GROUP_TITLE_COUNT = 3;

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
    keyPattern: DAY_PATTERN,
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
  // Beside tips, a gratuity is the one that the restaurant adds to the bill.
  {
    field: 'tips',
    keyPattern: GRATUITY_PATTERN,
    conflictingFields: ['tips', 'cardTips', 'netTips'],
  },
  { field: 'gratuity', keyPattern: GRATUITY_PATTERN, conflictingFields: ['gratuity'] },
  {
    field: 'worker',
    keyPattern: /^((first|last)name|surname|apellidos?|prenom|sobrenome)$/,
    conflictingFields: [],
  },
  // "Bartender" can also be the amount that was tipped out to one.
  {
    field: 'worker',
    keyPattern:
      /^(server|bartender|barista|driver|stylist|wait(er|ress)|person|(mese|camare)r[oa]|serveu(r|se)|garco(m|nete))$/,
    conflictingFields: ['worker'],
    isValidColumn: (table, columnIndex) =>
      !isColumnOf(table, columnIndex, (text) => !/[a-z]{3}/i.test(text)),
  },
  {
    field: 'worker',
    keyPattern: /^(employee|staff|worker|user)(id|number)$/,
    conflictingFields: ['worker'],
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

interface Column {
  field: ImportField;
  index: number;
  hasDayPart: boolean;
}

/** Lists the columns whose header occurs again, apart from the part of the day that it names. */
function listRepeatedColumns(headers: readonly string[], headerIndex: HeaderIndex): Column[] {
  const texts = headers.map((header) => normalizeCell(header.replace(/_/g, ' ')));
  // "Lunch in" ends a break, unless a "Dinner in" makes it the start of a shift.
  const hasDinner = texts.some((text) => /\b(dinner|cena|jantar)\b/.test(text));
  const columns = texts.flatMap((text, index) => {
    const isKnown = headerIndex.has(toHeaderKey(text));
    const baseText = isKnown && !hasDinner ? text : text.replace(DAY_PART_PATTERN, '');
    const field = headerIndex.get(toHeaderKey(baseText))?.field;
    const name = baseText.replace(/[^a-z]/g, '');
    return field ? [{ field, index, name, hasDayPart: baseText !== text }] : [];
  });
  const groups = groupBy(columns, ({ field, name }) =>
    PUNCH_FIELDS.includes(field) ? field : name,
  );
  return [...groups.values()]
    .flatMap((group) => {
      // Beside "Lunch tips" and "Dinner tips", "Tips" is their total.
      const dayPartColumns = group.filter(({ hasDayPart }) => hasDayPart);
      if (dayPartColumns.length > 1) return dayPartColumns;
      return group.length > 1 ? group : [];
    })
    .sort((first, second) => first.index - second.index);
}

/** Maps In, Out, In, Out as one shift with a break, and Hours, Tips, Hours, Tips as two shifts. */
function mapRepeatedColumns(headers: readonly string[], headerIndex: HeaderIndex): ColumnMapping {
  const columns = listRepeatedColumns(headers, headerIndex);
  const fields = columns.map(({ field }) => field);
  const isSplitShift = fields.join() === 'start,end,start,end';
  const hasTotal = headers.some(
    (header) => headerIndex.get(toHeaderKey(header))?.field === fields[0],
  );
  // One header that occurs twice can be the same value in two formats.
  const isRepeatedGroup =
    new Set(fields).size > 1 || (columns.every(({ hasDayPart }) => hasDayPart) && !hasTotal);

  const mapping = Array<ImportField | undefined>(headers.length).fill(undefined);
  if (!isRepeatedGroup) return mapping;
  columns.forEach(({ field, index }, position) => {
    mapping[index] = isSplitShift ? PUNCH_FIELDS[position] : field;
  });
  return mapping;
}

/** Empties the headers below "Total" in a title row such as Lunch, Dinner, Total. */
function omitTotalGroup({ headers, titleRows }: CsvTable): string[] {
  const titles = titleRows.at(-1)?.cells ?? [];
  const titleCount = titles.filter((title) => /[a-z]/i.test(title)).length;
  if (titleCount < MIN_GROUP_TITLE_COUNT) return headers;
  return headers.map((header, index) => {
    const title = titles.slice(0, index + 1).findLast(Boolean) ?? '';
    return /\btota/i.test(title) ? '' : header;
  });
}

/** Lists the fields whose one column would cover all the shifts of a line in `mapping`. */
function listLineTotalFields(mapping: ColumnMapping): ImportField[] {
  const isRepeated = (field: ImportField): boolean => listColumnIndexes(mapping, field).length > 1;
  if (!LENGTH_FIELDS.some(isRepeated)) return [];
  const timeFields: ImportField[] = ['start', ...LENGTH_FIELDS];
  return TIP_FIELDS.some(isRepeated) ? [...timeFields, 'tips', 'netTips'] : timeFields;
}

function mapKnownHeaders(table: CsvTable, headerIndex: HeaderIndex): ColumnMapping {
  const { headers } = table;
  const mapping = [...mapRepeatedColumns(omitTotalGroup(table), headerIndex)];
  const totalFields = listLineTotalFields(mapping);
  const matches = headers.flatMap((header, index) => {
    const match = headerIndex.get(toHeaderKey(header));
    return match ? [{ ...match, index }] : [];
  });
  matches.sort((first, second) => first.priority - second.priority);
  for (const { field, index } of matches) {
    if (!mapping.includes(field) && !totalFields.includes(field)) mapping[index] = field;
  }
  return mapping;
}

/** Month and Year are parts of the date only beside a column of day numbers. */
function mapDateParts(table: CsvTable, mapping: ColumnMapping): ColumnMapping {
  const dayIndex = table.headers.findIndex(
    (header, index) =>
      (mapping.includes('date')
        ? mapping[index] === 'date'
        : DAY_PATTERN.test(toHeaderKey(header))) &&
      isColumnOf(table, index, (text) => /^\d{1,2}$/.test(text)),
  );
  const hasDateParts = dayIndex >= 0 && mapping.includes('month');
  if (hasDateParts) return assignColumn(mapping, dayIndex, 'dayOfMonth');
  if (mapping.includes('dayOfMonth') && !mapping.includes('date')) return mapping;
  return mapping.map((field) => (field && DATE_PART_FIELDS.includes(field) ? undefined : field));
}

export function detectColumnMapping(table: CsvTable, headerIndex: HeaderIndex): ColumnMapping {
  const keys = table.headers.map(toHeaderKey);
  const mapping = [...mapKnownHeaders(table, headerIndex)];
  const assignedIndexes = new Set<number>();
  for (const { field, keyPattern, conflictingFields, isValidColumn } of FALLBACK_RULES) {
    if (hasAnyField(mapping, conflictingFields)) continue;
    for (const [index, key] of keys.entries()) {
      if (assignedIndexes.has(index) || !keyPattern.test(key)) continue;
      if (isValidColumn?.(table, index) === false) continue;
      mapping[index] = field;
      assignedIndexes.add(index);
      if (!ADDITIVE_FIELDS.includes(field)) break;
    }
  }
  return mapDateParts(table, mapping);
}
