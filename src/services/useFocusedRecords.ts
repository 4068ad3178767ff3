import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Records, RecordsWithoutShifts } from '@/database/database.types';

import { useServices } from './ServicesContext';

/** Returns the store, or a fixed copy of it while the screen is hidden. */
export function useFocusedStore(): StoreApi<Records> {
  const { store } = useServices().database;
  const isFocused = useIsFocused();
  return useMemo(
    () => (isFocused ? store : createStore(() => store.getState())),
    [isFocused, store],
  );
}

/**
 * Like `useRecords`, but a save makes a hidden screen recalculate nothing. The screen renders with
 * the latest records when it regains focus.
 */
export function useFocusedRecords<Selection>(
  selector: (records: RecordsWithoutShifts) => Selection,
): Selection {
  return useStore(useFocusedStore(), selector);
}
