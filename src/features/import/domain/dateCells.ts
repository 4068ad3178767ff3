import { addDays, type CalendarDate, calendarDateSchema } from '@/utils/calendarDate';

import { normalizeCell } from './cellText';
import type { DateOrder } from './import.types';

/** Month names and their abbreviations in the four languages, January first. */
const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^mar(ch|zo|s|co)?$/,
  /^a[pbv]r/,
  /^ma[yi]o?$/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[cu]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];
const WEEKDAY_PATTERN =
  /^(mon(day)?$|tue|wed|thu|fri|sat|sun|lun|mar|mie|jue|vie|sab|dom|mer|jeu|ven|sam|dim|seg|ter|qua|qui|sex|feira)/;
const TRAILING_TIME_PATTERN = /^(.*?\d)(?:t|,? (?:at |as? |a las )?)(\d{1,2}(?::| ?h ?)\d{2}.*)$/;
const YEAR_FIRST_PATTERN = /^\D*(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})\D*$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const NUMERIC_PATTERN = /^\D*(\d{1,2})([-/. ])(\d{1,2})\2(\d{4}|\d{2})\D*$/;
/** A spreadsheet saves an unformatted date as the days since `SERIAL_EPOCH`. */
const SERIAL_PATTERN = /^[345]\d{4}$/;
const SERIAL_EPOCH = '1899-12-30';
/** Every month and day, February 29 included, is valid in this year. */
export const LEAP_YEAR = 2024;

/** One date that a cell can mean. It has no `order` when the spelling allows only one. */
export interface DateCandidate {
  date: CalendarDate;
  order?: DateOrder;
}

/** Splits normalized `text` such as `8/21/26 4:40 pm`. Returns undefined when it is not both. */
export function splitDateTime(text: string): { dateText: string; timeText: string } | undefined {
  const [, dateText, timeText] = TRAILING_TIME_PATTERN.exec(text) ?? [];
  return dateText && timeText ? { dateText, timeText } : undefined;
}

function listValidCandidates(year = '', month = '', day = '', order?: DateOrder): DateCandidate[] {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isValid = /^(19|20)/.test(date) && calendarDateSchema.safeParse(date).success;
  return isValid ? [{ date, order }] : [];
}

/** Returns 1 for January, and 0 when `word` is not a month. */
function getMonthNumber(word: string): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1;
}

function listNamedMonthCandidates(text: string, words: readonly string[]): DateCandidate[] {
  // "mar" is also Tuesday in Spanish and French, and a weekday comes before the month.
  const month = words.map(getMonthNumber).findLast((monthNumber) => monthNumber > 0);
  const [first, second, ...others] = text.match(/\d+/g) ?? [];
  if (!month || !first || others.length > 0) return [];
  return first.length === 4
    ? listValidCandidates(first, String(month), second)
    : listValidCandidates(second, String(month), first);
}

/** Lists the valid dates that `cell` can mean. A weekday or a time in it is ignored. */
export function listDateCandidates(cell: string): DateCandidate[] {
  const normalizedText = normalizeCell(cell);
  const text = splitDateTime(normalizedText)?.dateText ?? normalizedText;
  const words = (text.match(/[a-z]{3,}/g) ?? []).filter((word) => word !== 'del');
  // Any other word, as in "Week ending 3/15/2026", makes the cell something other than one day.
  if (words.some((word) => !getMonthNumber(word) && !WEEKDAY_PATTERN.test(word))) return [];

  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirstMatch)
    return listValidCandidates(yearFirstMatch[1], yearFirstMatch[2], yearFirstMatch[3]);
  if (SERIAL_PATTERN.test(text)) return [{ date: addDays(SERIAL_EPOCH, Number(text)) }];

  const numericMatch = NUMERIC_PATTERN.exec(text);
  if (!numericMatch) return listNamedMonthCandidates(text, words);
  const [, first, , second, third] = numericMatch;
  const canStartWithYear = /^\d\d[-/]\d\d[-/]\d\d$/.test(text);
  return [
    ...listValidCandidates(third, first, second, 'monthFirst'),
    ...listValidCandidates(third, second, first, 'dayFirst'),
    ...(canStartWithYear ? listValidCandidates(first, second, third, 'yearFirst') : []),
  ];
}

export function containsDate(cell: string): boolean {
  return listDateCandidates(cell).length > 0;
}

/** Appends `year` to a cell such as `9/23` or `Sep 23`, with the cell's own separator. */
export function appendYear(cell: string, year: number): string {
  return `${cell}${/\d([-/.])\d/.exec(cell)?.[1] ?? ' '}${year}`;
}

export function isYearlessDate(cell: string): boolean {
  return !containsDate(cell) && containsDate(appendYear(cell, LEAP_YEAR));
}

/** `dateOrder` may be undefined only for a file in which no cell can mean two dates. */
export function parseDateCell(
  cell: string,
  dateOrder: DateOrder | undefined,
): CalendarDate | undefined {
  return listDateCandidates(cell).find(({ order }) => !order || !dateOrder || order === dateOrder)
    ?.date;
}
