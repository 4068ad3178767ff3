import { ImportRowError } from './importErrors';
import { PUNCH_FIELDS } from './importFields';
import type { RowReader } from './rowReader';
import { parseIntervalsCell, parseTimeCell, type TimeCellInterval } from './timeCells';

export interface Punches extends TimeCellInterval {
  unpaidBreaks: TimeCellInterval[];
}

/** With the columns In, Out, In, Out, either pair can be empty. */
function readWorkedIntervals(row: RowReader): TimeCellInterval[] {
  const intervals = row.readValue('timeRange', parseIntervalsCell, 'invalidTime');
  if (intervals) return intervals;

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

/** Reads the clock times of `row`. A gap between two worked intervals is an unpaid break. */
export function readPunches(row: RowReader): Punches | undefined {
  const [first, ...others] = readWorkedIntervals(row);
  if (!first) return undefined;
  const unpaidBreaks = parseIntervalsCell(row.getText('unpaidBreaks')) ?? [];
  let { end } = first;
  for (const interval of others) {
    unpaidBreaks.push({ start: end, end: interval.start });
    end = interval.end;
  }
  return { start: first.start, end, unpaidBreaks };
}
