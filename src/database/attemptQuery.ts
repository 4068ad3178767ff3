import { UnloadedMonthsError } from '@/features/shifts/domain/shiftsByMonth';
import type { CalendarMonth } from '@/utils/calendarDate';

import type { RecordQuery, Records } from './database.types';

type QueryAttempt<Result> =
  | { result: Result; missingMonths?: undefined }
  | { result?: undefined; missingMonths: readonly CalendarMonth[] };

/** Returns the result of `query`, or the months that must load before it has one. */
export function attemptQuery<Result>(
  query: RecordQuery<Result>,
  records: Records,
): QueryAttempt<Result> {
  try {
    return { result: query(records) };
  } catch (error) {
    if (error instanceof UnloadedMonthsError) return { missingMonths: error.months };
    throw error;
  }
}
