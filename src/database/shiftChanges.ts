import type { Shift } from '@/features/shifts/domain/shift.types';
import { compareShifts } from '@/features/shifts/domain/shiftQueries';
import {
  getMonthShifts,
  type LoadedMonths,
  type ShiftsByMonth,
} from '@/features/shifts/domain/shiftsByMonth';
import { type CalendarMonth, getMonth } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';

interface ShiftChanges {
  /** Every month that loses or gains a shift. */
  months: readonly CalendarMonth[];
  removedShiftIds: ReadonlySet<string>;
  addedShifts: readonly Shift[];
}

/** Keeps one shift per id: the one with the latest `updatedAtMs`, or the last of those. */
export function removeDuplicateShifts(shifts: readonly Shift[]): Shift[] {
  const shiftsById = new Map<string, Shift>();
  for (const shift of shifts) {
    const duplicate = shiftsById.get(shift.id);
    if (!duplicate || duplicate.updatedAtMs <= shift.updatedAtMs) shiftsById.set(shift.id, shift);
  }
  return [...shiftsById.values()];
}

/** Returns the new contents of `changes.months`. */
export function applyShiftChanges(
  shiftsByMonth: ShiftsByMonth,
  changes: ShiftChanges,
): LoadedMonths {
  const addedByMonth = groupBy(removeDuplicateShifts(changes.addedShifts), (shift) =>
    getMonth(shift.date),
  );
  return Object.fromEntries(
    changes.months.map((month) => {
      const keptShifts = getMonthShifts(shiftsByMonth, month).filter(
        ({ id }) => !changes.removedShiftIds.has(id),
      );
      return [month, [...keptShifts, ...(addedByMonth.get(month) ?? [])].sort(compareShifts)];
    }),
  );
}
