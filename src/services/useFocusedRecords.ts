import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';

import type { Records } from '@/database/database.types';

import { useServices } from './ServicesContext';

/**
 * Like `useRecords`, but a hidden screen reads a fixed copy of the records, so that a save makes it
 * recalculate nothing. The screen renders with the latest records when it regains focus.
 */
export function useFocusedRecords<Selection>(selector: (records: Records) => Selection): Selection {
  const { store } = useServices().database;
  const isFocused = useIsFocused();
  const source = useMemo(
    () => (isFocused ? store : createStore(() => store.getState())),
    [isFocused, store],
  );
  return useStore(source, selector);
}
