import { useRecords } from '@/core/storage/useRecords';
import type { CalendarMonth, DateRange } from '@/utils/calendarDate';

import { filterMonthsInRange } from '../domain/monthFilter';

export function useDamagedMonths(range: DateRange): CalendarMonth[] {
  const damagedMonths = useRecords((records) => records.damagedMonths);
  return filterMonthsInRange(damagedMonths, range);
}
