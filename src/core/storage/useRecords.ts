import { useEffect } from 'react';
import { useStore } from 'zustand';

import { type DateRange, getMonth } from '@/utils/calendarDate';

import { useServices } from '../ServicesContext';
import type { Records } from './database.types';

/** `selector` must return a stored value or a primitive, never a new object. */
export function useRecords<Selection>(selector: (records: Records) => Selection): Selection {
  return useStore(useServices().database.store, selector);
}

export function useIsHistoryLoaded(): boolean {
  return useRecords((records) => records.unloadedMonths.length === 0);
}

/** Loads the months of `range` ahead of the rest of the history, and reports when they are in. */
export function useIsRangeLoaded({ start, end }: DateRange): boolean {
  const { database } = useServices();
  const isLoaded = useRecords((records) =>
    records.unloadedMonths.every((month) => month < getMonth(start) || month > getMonth(end)),
  );
  useEffect(() => {
    if (!isLoaded) void database.loadRange({ start, end });
  }, [database, isLoaded, start, end]);
  return isLoaded;
}
