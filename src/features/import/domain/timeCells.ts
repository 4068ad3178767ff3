import { MINUTES_PER_DAY } from '@/utils/localTime';

import { normalizeCell } from './cellText';
import { splitDateTime } from './dateCells';

const OFFSET_PATTERN = /(?:z|utc|gmt|(?:utc|gmt)?([+-])(1[0-4]|0?\d)(?::?([0-5]\d))?)$/;
/** An abbreviation such as CST names several zones, so the time before it is read as local. */
const ZONE_NAME_PATTERN =
  / \(?(?!gmt)([a-z]{1,3}[sd]t|[ecmp]t|[cew]et|brt|art|clt|cot|pet|pht)\)?$/;
const TIME_PATTERN =
  /^(\d{1,2}) ?([:h])? ?([0-5]\d)?(?::[0-5]\d(?:\.\d+)?)? ?(?:([ap])\.? ?(?:m\.?)?|h|hrs?)?$/;
const NOON_PATTERN = /^(noon|mediodia|midi|meio.dia)$/;
const MIDNIGHT_PATTERN = /^(midnight|medianoche|minuit|meia.noite)$/;
const INTERVAL_PREFIX_PATTERN = /^(from|de|das) /;
const LIST_SEPARATOR_PATTERN = /[|;/\n]|, | (?:and|y|et|e) /i;
const INTERVAL_SEPARATOR_PATTERN = /–|—| to | a | as |(?<!utc|gmt)-/;

export interface TimeCell {
  minuteOfDay: number;
  /** 5:30 is `unknown` and 05:30 is `zeroPadded`. Both could be in the evening. */
  clock: '12Hour' | '24Hour' | 'zeroPadded' | 'unknown';
  offsetMinutes: number | undefined;
}

export interface TimeCellInterval {
  start: TimeCell;
  end: TimeCell;
}

export function lacksDayPeriod({ clock }: TimeCell): boolean {
  return clock === 'unknown' || clock === 'zeroPadded';
}

/** Parses the `UTC-05:00`, `-0500` or `Z` at the end of `cell`. */
export function parseOffsetCell(cell: string): number | undefined {
  const match = OFFSET_PATTERN.exec(cell.toLowerCase());
  if (!match) return undefined;
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Parses `17:30`, `17h30`, `1730`, `5:30 PM` or `5p`, also after a date. */
export function parseTimeCell(cell: string): TimeCell | undefined {
  const normalizedText = normalizeCell(cell)
    .replace(ZONE_NAME_PATTERN, '')
    .replace(NOON_PATTERN, '12 pm')
    .replace(MIDNIGHT_PATTERN, '12 am');
  const dateTime = splitDateTime(normalizedText);
  const text = dateTime?.timeText ?? normalizedText;
  // Without a date or "UTC", the end of `09:00-13:00` is a second time.
  const offsetMinutes = dateTime || /utc|gmt/.test(text) ? parseOffsetCell(text) : undefined;
  const timeText = offsetMinutes === undefined ? text : text.replace(OFFSET_PATTERN, '').trim();
  const [, hourText, separator, minuteText = 0, dayPeriod] = TIME_PATTERN.exec(timeText) ?? [];
  if (hourText === undefined) return undefined;

  const hour = Number(hourText);
  if (hour > (dayPeriod ? 12 : 24)) return undefined;
  if (dayPeriod) {
    const minuteOfDay = ((hour % 12) + (dayPeriod === 'p' ? 12 : 0)) * 60 + Number(minuteText);
    return { minuteOfDay, clock: '12Hour', offsetMinutes };
  }
  const is24Hour = hour > 12 || hour === 0 || separator === 'h' || Boolean(dateTime);
  const minuteOfDay = (hour * 60 + Number(minuteText)) % MINUTES_PER_DAY;
  if (is24Hour) return { minuteOfDay, clock: '24Hour', offsetMinutes };
  return { minuteOfDay, clock: hourText.startsWith('0') ? 'zeroPadded' : 'unknown', offsetMinutes };
}

function parseInterval(text: string): TimeCellInterval | undefined {
  const intervalText = /\((.*)\)/.exec(text)?.[1] ?? text.replace(INTERVAL_PREFIX_PATTERN, '');
  const [start, end, ...others] = intervalText.split(INTERVAL_SEPARATOR_PATTERN).map(parseTimeCell);
  return start && end && others.length === 0 ? { start, end } : undefined;
}

/** Parses `19:00–19:30 | 21:00–21:10`, or HoursTracker's `0:30 (7:00 PM to 7:30 PM);…`. */
export function parseIntervalsCell(cell: string): TimeCellInterval[] | undefined {
  const intervals = cell
    .split(LIST_SEPARATOR_PATTERN)
    .map((text) => parseInterval(normalizeCell(text)));
  return intervals.every((interval) => interval !== undefined) ? intervals : undefined;
}
