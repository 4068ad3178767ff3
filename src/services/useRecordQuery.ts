import { useEffect, useMemo } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { attemptQuery } from '@/database/attemptQuery';
import type { RecordQuery, Records } from '@/database/database.types';

import { useServices } from './ServicesContext';
import { useFocusedStore } from './useFocusedRecords';

function useStoreQuery<Result>(
  store: StoreApi<Records>,
  query: RecordQuery<Result>,
): Result | undefined {
  const { database } = useServices();
  const records = useStore(store);
  const { result, missingMonths } = useMemo(() => attemptQuery(query, records), [query, records]);
  useEffect(() => {
    if (missingMonths) void database.loadMonths(missingMonths);
  }, [database, missingMonths]);
  return result;
}

/**
 * Returns the result of `query`, or undefined while a month that it reads is loading. It runs again
 * when the records or `query` change, so wrap a slow query in `useCallback`.
 */
export function useRecordQuery<Result>(query: RecordQuery<Result>): Result | undefined {
  return useStoreQuery(useServices().database.store, query);
}

/** Like `useRecordQuery`, for a screen that must not recalculate while it is hidden. */
export function useFocusedRecordQuery<Result>(query: RecordQuery<Result>): Result | undefined {
  return useStoreQuery(useFocusedStore(), query);
}
