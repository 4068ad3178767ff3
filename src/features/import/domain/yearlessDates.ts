import { countDaysBetween } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { memoizeByKey } from '@/utils/memoize';

import { isColumnOf } from './columnMapping';
import { appendYear, isYearlessDate, LEAP_YEAR, parseDateCell } from './dateCells';
import type { ColumnMapping, CsvTable, DateOrder } from './import.types';

const DAYS_PER_LEAP_YEAR = 366;
/** A row that is out of order by up to this much was entered late, and starts no new year. */
const MAX_OUT_OF_ORDER_DAYS = 45;
const MAX_LATE_ROW_COUNT = 3;

/** Returns the first date of a file whose dates have no year, such as `9/23` or `07-Sep`. */
export function findYearlessDate(table: CsvTable, mapping: ColumnMapping): string | undefined {
  const dateIndex = mapping.indexOf('date');
  if (!isColumnOf(table, dateIndex, isYearlessDate)) return undefined;
  return table.rows.map(({ cells }) => cells[dateIndex] ?? '').find(isYearlessDate);
}

/** Lists the days from the previous date to each row's date, as if all were in one year. */
function listDaySteps(texts: readonly string[], dateOrder: DateOrder | undefined): number[] {
  const parseDate = (text: string): string | undefined =>
    parseDateCell(appendYear(text, LEAP_YEAR), dateOrder);
  const dates = texts.map(memoizeByKey(parseDate));
  let previousDate = dates[0];
  return dates.map((date) => {
    const days = previousDate && date ? countDaysBetween(previousDate, date) : 0;
    previousDate = date ?? previousDate;
    return days;
  });
}

/** Returns whether the rows from `rowIndex` return to the previous date, as in 1/2, 12/31, 1/3. */
function isLateEntry(daySteps: readonly number[], rowIndex: number, direction: number): boolean {
  const nextSteps = daySteps.slice(rowIndex, rowIndex + MAX_LATE_ROW_COUNT + 1);
  const daysAhead = sumBy(nextSteps, (days) => days * direction);
  return daysAhead >= 0 && daysAhead <= MAX_OUT_OF_ORDER_DAYS;
}

/**
 * Appends `firstYear` to the first date. The year changes where a date jumps against the direction
 * of the file, which lists either its oldest or its newest shift first.
 */
export function appendYears(
  table: CsvTable,
  mapping: ColumnMapping,
  firstYear: number,
  dateOrder?: DateOrder,
): CsvTable {
  const { rows } = table;
  const dateIndex = mapping.indexOf('date');
  const daySteps = listDaySteps(
    rows.map(({ cells }) => cells[dateIndex] ?? ''),
    dateOrder,
  );
  // A step of over half a year could go either way, as December 31 to January 1 does.
  const netForwardSteps = sumBy(daySteps, (days) =>
    Math.abs(days) > DAYS_PER_LEAP_YEAR / 2 ? 0 : Math.sign(days),
  );
  const direction = netForwardSteps < 0 ? -1 : 1;
  const needsYear = memoizeByKey(isYearlessDate);
  let year = firstYear;
  const datedRows = rows.map((row, rowIndex) => {
    const daysAhead = (daySteps[rowIndex] ?? 0) * direction;
    if (daysAhead < -MAX_OUT_OF_ORDER_DAYS) year += direction;
    const isNearlyOneYear = daysAhead > DAYS_PER_LEAP_YEAR - MAX_OUT_OF_ORDER_DAYS;
    if (isNearlyOneYear && isLateEntry(daySteps, rowIndex, direction)) year -= direction;
    return {
      ...row,
      cells: row.cells.map((cell, index) =>
        index === dateIndex && needsYear(cell) ? appendYear(cell, year) : cell,
      ),
    };
  });
  return { ...table, rows: datedRows };
}
