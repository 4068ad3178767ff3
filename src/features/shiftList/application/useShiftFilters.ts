import { useState } from 'react';

import { attemptQuery } from '@/database/attemptQuery';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import { findShift } from '@/features/shifts/domain/shiftQueries';
import { useServices } from '@/services/ServicesContext';

import type { ListEntry } from '../domain/periodGroups';
import { includeEntry, type ShiftFilters } from '../domain/shiftFilters';

export interface ShiftListParams {
  savedShiftId?: string;
  savedPayItemId?: string;
}

function findSavedEntry(
  records: PayRecords,
  { savedShiftId, savedPayItemId }: ShiftListParams,
): ListEntry | undefined {
  return savedShiftId
    ? findShift(records.shiftsByMonth, savedShiftId)
    : records.payItems.find(({ id }) => id === savedPayItemId);
}

interface ShiftFilterState {
  filters: ShiftFilters;
  updateFilters: (changes: Partial<ShiftFilters>) => void;
}

/** Holds the filters of the Shifts tab. Each new `params` object adjusts them once. */
export function useShiftFilters(params: ShiftListParams | undefined): ShiftFilterState {
  const { database } = useServices();
  const [filters, setFilters] = useState<ShiftFilters>({ searchText: '', calendar: {} });
  const [previousParams, setPreviousParams] = useState(params);

  if (params && params !== previousParams) {
    setPreviousParams(params);
    const { result: entry } = attemptQuery(
      (records) => findSavedEntry(records, params),
      database.store.getState(),
    );
    if (entry) setFilters(includeEntry(filters, entry));
  }

  return { filters, updateFilters: (changes) => setFilters({ ...filters, ...changes }) };
}
