import type { Shift } from '@/features/shifts/domain/shift.types';
import {
  getMonthShifts,
  listStoredMonths,
  type ShiftsByMonth,
} from '@/features/shifts/domain/shiftsByMonth';
import type { CalendarMonth } from '@/utils/calendarDate';
import { yieldToEventLoop } from '@/utils/scheduling';

const BATCH_SHIFT_COUNT = 250;

/** Calls `onMonth` for each month, oldest first, and lets input run between batches of shifts. */
export async function forEachMonth(
  shiftsByMonth: ShiftsByMonth,
  onMonth: (month: CalendarMonth, shifts: readonly Shift[]) => void | Promise<void>,
): Promise<void> {
  let batchShiftCount = 0;
  for (const month of listStoredMonths(shiftsByMonth)) {
    if (batchShiftCount >= BATCH_SHIFT_COUNT) {
      await yieldToEventLoop();
      batchShiftCount = 0;
    }
    const shifts = getMonthShifts(shiftsByMonth, month);
    await onMonth(month, shifts);
    batchShiftCount += shifts.length;
  }
}
