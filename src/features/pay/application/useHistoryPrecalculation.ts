import { useEffect } from 'react';

import { logError } from '@/core/errorLog';
import { useServices } from '@/services/ServicesContext';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';

import type { PayRecords } from '../domain/pay.types';
import { type MonthCalculation, precalculateHistory } from './precalculateHistory';

function countStoredMonths({ shiftsByMonth }: PayRecords): number {
  return Object.keys(shiftsByMonth).length;
}

/**
 * Fills the caches of past pay in the background, and again when a job or a pay item changes or
 * months are added.
 */
export function useHistoryPrecalculation(calculateMonth: MonthCalculation): void {
  const { database } = useServices();
  const jobs = useRecords((records) => records.jobs);
  const payItems = useRecords((records) => records.payItems);
  const monthCount = useRecordQuery(countStoredMonths);

  useEffect(() => {
    const controller = new AbortController();
    precalculateHistory(database, calculateMonth, controller.signal).catch((error: unknown) =>
      logError('precalculateHistory', error),
    );
    return () => controller.abort();
  }, [database, calculateMonth, jobs, payItems, monthCount]);
}
