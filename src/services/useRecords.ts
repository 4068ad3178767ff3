import { useStore } from 'zustand';

import type { RecordsWithoutShifts } from '@/database/database.types';
import { type CalendarMonth, type DateRange, filterMonthsInRange } from '@/utils/calendarDate';

import { useServices } from './ServicesContext';

/** `selector` must return a stored value or a primitive, never a new object. */
export function useRecords<Selection>(
  selector: (records: RecordsWithoutShifts) => Selection,
): Selection {
  return useStore(useServices().database.store, selector);
}

export function useDamagedMonths(range: DateRange): CalendarMonth[] {
  const damagedMonths = useRecords((records) => records.damagedMonths);
  return filterMonthsInRange(damagedMonths, range);
}
