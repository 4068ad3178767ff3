import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '../ServicesContext';
import type { Records } from './database.types';

function skipSubscription(): () => void {
  return () => {};
}

/**
 * Like `useRecords`, but subscribes only while the screen is focused, so that a save does not
 * render a hidden screen. The screen renders with the latest records when it regains focus.
 */
export function useFocusedRecords<Selection>(selector: (records: Records) => Selection): Selection {
  const { store } = useServices().database;
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
