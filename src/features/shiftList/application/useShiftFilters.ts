import { useState } from 'react';

import { attemptQuery } from '@/database/attemptQuery';
import { findShift } from '@/features/shifts/domain/shiftQueries';
import { useServices } from '@/services/ServicesContext';

import { includeShift, type ShiftFilters } from '../domain/shiftFilters';

export interface ShiftListParams {
  savedShiftId?: string;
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

  if (params?.savedShiftId && params !== previousParams) {
    setPreviousParams(params);
    const { savedShiftId } = params;
    const { result: shift } = attemptQuery(
      ({ shiftsByMonth }) => findShift(shiftsByMonth, savedShiftId),
      database.store.getState(),
    );
    if (shift) setFilters(includeShift(filters, shift));
  }

  return { filters, updateFilters: (changes) => setFilters({ ...filters, ...changes }) };
}
