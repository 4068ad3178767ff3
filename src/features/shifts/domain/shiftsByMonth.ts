import type { CalendarMonth } from '@/utils/calendarDate';

import type { Shift } from './shift.types';

/** Stands for the shifts of a stored month that has not been read yet. */
export const UNLOADED = Symbol('unloaded');

/**
 * Completed shifts of all jobs, by the month of `date`, each month in chronological order. A month's
 * array and its shifts keep their identity until they change, so both can be cache keys.
 */
export type ShiftsByMonth = Readonly<Record<CalendarMonth, readonly Shift[] | typeof UNLOADED>>;

export type LoadedMonths = Readonly<Record<CalendarMonth, readonly Shift[]>>;

const NO_SHIFTS: readonly Shift[] = [];

/** Stops a query that would see part of a range. The database loads `months` and runs it again. */
export class UnloadedMonthsError extends Error {
  override name = 'UnloadedMonthsError';

  constructor(readonly months: readonly CalendarMonth[]) {
    super(`Months ${months.join(', ')} are not loaded; read shifts inside a record query`);
  }
}

/** Lists the stored months, oldest first. */
export function listStoredMonths(shiftsByMonth: ShiftsByMonth): CalendarMonth[] {
  return Object.keys(shiftsByMonth).sort();
}

export function listUnloadedMonths(
  shiftsByMonth: ShiftsByMonth,
  months: readonly CalendarMonth[] = Object.keys(shiftsByMonth),
): CalendarMonth[] {
  return months.filter((month) => shiftsByMonth[month] === UNLOADED);
}

/**
 * The only reader of `shiftsByMonth`. `queriedMonths` are all the months that the caller may read,
 * so that those that are missing load together.
 */
export function getMonthShifts(
  shiftsByMonth: ShiftsByMonth,
  month: CalendarMonth,
  queriedMonths?: readonly CalendarMonth[],
): readonly Shift[] {
  const shifts = shiftsByMonth[month] ?? NO_SHIFTS;
  if (shifts !== UNLOADED) return shifts;
  throw new UnloadedMonthsError(listUnloadedMonths(shiftsByMonth, queriedMonths ?? [month]));
}
