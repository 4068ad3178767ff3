import { SHORT_BREAK_MINUTES } from '@/features/shifts/domain/shiftLimits';
import { MINUTES_PER_DAY } from '@/utils/localTime';

import { isBlankCell, normalizeCell } from './cellText';
import { ImportRowError } from './importErrors';
import { type ImportField, PUNCH_FIELDS } from './importFields';
import { parseBreakLengthCell } from './numberCells';
import type { RowReader } from './rowReader';
import { parseIntervalsCell, parseTimeCell, type TimeCellInterval } from './timeCells';

const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;
const UNPAID_NAME_PATTERN = /\b(un|not |no |non[ -]|nao |sin |sem )(paid|pag|paye|remuner)/;
const PAID_NAME_PATTERN = /\b(paid|pag|paye|remuner)/;

export interface BreakCells extends TimeCellInterval {
  paid: boolean;
}

export interface Punches extends TimeCellInterval {
  breaks: BreakCells[];
}

/** Returns the length of `interval` on a 12-hour clock: 5:00 to 1:00 is 8 hours. */
export function countHalfDayMinutes({ start, end }: TimeCellInterval): number {
  const minutes = (end.minuteOfDay - start.minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_HALF_DAY;
  return minutes || MINUTES_PER_HALF_DAY;
}

/** A break with no name is unpaid. Where the name does not say, the row's unpaid total may. */
function isPaidBreak(row: RowReader, breakName: string, interval: TimeCellInterval): boolean {
  const name = normalizeCell(breakName);
  if (isBlankCell(name) || UNPAID_NAME_PATTERN.test(name)) return false;
  if (PAID_NAME_PATTERN.test(name)) return true;
  const minutes = countHalfDayMinutes(interval);
  const unpaidMinutes = parseBreakLengthCell(row.getText('unpaidBreaks')) ?? Infinity;
  // A time clock's total counts seconds, so it can be a minute off.
  if (Math.abs(minutes - unpaidMinutes) <= 1) return false;
  return minutes > unpaidMinutes || minutes <= SHORT_BREAK_MINUTES;
}

function readBreakLine(row: RowReader, line: RowReader): BreakCells[] {
  const start = line.readValue('breakStart', parseTimeCell, 'invalidTime');
  const end = line.readValue('breakEnd', parseTimeCell, 'invalidTime');
  if (!start && !end) return [];
  if (!start || !end) throw new ImportRowError('invalidBreak');
  return [{ start, end, paid: isPaidBreak(row, line.getText('breakName'), { start, end }) }];
}

function readBreakList(row: RowReader, field: ImportField, paid: boolean): BreakCells[] {
  const text = row.getText(field);
  const intervals = text ? parseIntervalsCell(text) : undefined;
  return (intervals ?? []).map((interval) => ({ ...interval, paid }));
}

/** With the columns In, Out, In, Out, either pair can be empty. */
function readWorkedIntervals(row: RowReader): TimeCellInterval[] {
  const intervals = row.readValue('timeRange', parseIntervalsCell, 'invalidTime');
  if (intervals) return intervals;
  if (!row.hasColumn('start') || !row.hasColumn('end')) return [];

  const [firstIn, firstOut, lastIn, lastOut] = PUNCH_FIELDS.map((field) =>
    row.readValue(field, parseTimeCell, 'invalidTime'),
  );
  const pairs =
    firstOut || lastIn
      ? [
          { start: firstIn, end: firstOut },
          { start: lastIn, end: lastOut },
        ]
      : [{ start: firstIn, end: lastOut }];
  return pairs.flatMap(({ start, end }) => {
    if (start && end) return [{ start, end }];
    if (start || end) throw new ImportRowError(firstIn && lastOut ? 'invalidBreak' : 'missingTime');
    return [];
  });
}

/** Reads the clock times of `row`. A gap between two worked intervals is a break. */
export function readPunches(row: RowReader): Punches | undefined {
  const [first, ...others] = readWorkedIntervals(row);
  if (!first) return undefined;
  const breaks = [
    ...readBreakList(row, 'unpaidBreaks', false),
    ...readBreakList(row, 'paidBreaks', true),
    ...row.breakLines.flatMap((line) => readBreakLine(row, line)),
  ];
  let { end } = first;
  for (const interval of others) {
    const gap = { start: end, end: interval.start };
    breaks.push({ ...gap, paid: isPaidBreak(row, row.getText('breakName'), gap) });
    end = interval.end;
  }
  return { start: first.start, end, breaks };
}
