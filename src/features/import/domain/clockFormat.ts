import { LONG_SHIFT_MINUTES } from '@/features/shifts/domain/shiftLimits';
import { type BatchOptions, mapItemsInBatches } from '@/utils/batches';
import { MINUTES_PER_DAY } from '@/utils/localTime';
import { memoizeByKey } from '@/utils/memoize';

import { listColumnIndexes } from './columnMapping';
import type { ClockFormat, ColumnMapping, CsvRow, CsvTable } from './import.types';
import { CLOCK_TIME_FIELDS } from './importFields';
import {
  lacksDayPeriod,
  parseIntervalsCell,
  parseTimeCell,
  type TimeCell,
  type TimeCellInterval,
} from './timeCells';

/** A start such as `4:00` that is earlier than this is as likely to be in the afternoon. */
const EARLIEST_USUAL_START_MINUTE = 6 * 60;

function listTimes(text: string): TimeCell[] {
  const time = parseTimeCell(text);
  return time ? [time] : (parseIntervalsCell(text) ?? []).flatMap(({ start, end }) => [start, end]);
}

/** Returns whether `interval` is doubtful on a 24-hour clock, as 11:00 to 3:00 is. */
function isAmbiguous({ start, end }: TimeCellInterval): boolean {
  const times = [start, end];
  if (times.every(lacksDayPeriod)) {
    const isEarly = start.clock === 'unknown' && start.minuteOfDay < EARLIEST_USUAL_START_MINUTE;
    return isEarly || end.minuteOfDay < start.minuteOfDay;
  }
  const minutes = (end.minuteOfDay - start.minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const hasDayPeriod = times.some(({ clock }) => clock === '12Hour');
  return times.some(lacksDayPeriod) && (hasDayPeriod || minutes > LONG_SHIFT_MINUTES);
}

/** Returns the format of the times with no AM or PM, or else a shift that the user must decide. */
export async function detectClockFormat(
  { rows }: CsvTable,
  mapping: ColumnMapping,
  options: BatchOptions,
): Promise<{ clockFormat?: ClockFormat; ambiguousTimes?: TimeCellInterval }> {
  if (mapping.includes('utcOffset')) return { clockFormat: '24Hour' };
  const columnIndexes = CLOCK_TIME_FIELDS.flatMap((field) => listColumnIndexes(mapping, field));
  const listCellTimes = memoizeByKey(listTimes);
  const listRowTimes = ({ cells }: CsvRow): TimeCell[] =>
    columnIndexes.flatMap((index) => listCellTimes(cells[index] ?? ''));
  const rowTimes = await mapItemsInBatches(rows, listRowTimes, options);

  const has24HourTime = rowTimes.some((times) =>
    times.some(({ clock }) => clock === '24Hour' || clock === 'zeroPadded'),
  );
  if (!has24HourTime) return { clockFormat: '12Hour' };
  for (const [start, ...laterTimes] of rowTimes) {
    const end = laterTimes.at(-1);
    if (start && end && isAmbiguous({ start, end })) return { ambiguousTimes: { start, end } };
  }
  return { clockFormat: '24Hour' };
}
