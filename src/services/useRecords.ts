import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Records } from '@/database/database.types';
import { type CalendarMonth, type DateRange, filterMonthsInRange } from '@/utils/calendarDate';

import { useServices } from './ServicesContext';

/** `selector` must return a stored value or a primitive, never a new object. */
export function useRecords<Selection>(selector: (records: Records) => Selection): Selection {
  return useStore(useServices().database.store, selector);
}

export function useIsHistoryLoaded(): boolean {
  return useRecords((records) => records.unloadedMonths.length === 0);
}

/** Loads the months of `range` before the other months, and returns whether they are loaded. */
export function useIsRangeLoaded({ start, end }: DateRange): boolean {
  const { database } = useServices();
  const isLoaded = useRecords(
    (records) => filterMonthsInRange(records.unloadedMonths, { start, end }).length === 0,
  );
  useEffect(() => {
    if (!isLoaded) void database.loadRange({ start, end });
  }, [database, isLoaded, start, end]);
  return isLoaded;
}

export function useDamagedMonths(range: DateRange): CalendarMonth[] {
  const damagedMonths = useRecords((records) => records.damagedMonths);
  return filterMonthsInRange(damagedMonths, range);
}
