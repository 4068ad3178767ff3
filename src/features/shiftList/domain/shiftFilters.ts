import { type CalendarDate, type CalendarMonth, getMonth } from '@/utils/calendarDate';
import { parseSearchTerms } from '@/utils/searchText';

import { isPayItem, type ListEntry } from './periodGroups';
import { matchesSearchTerms } from './shiftSearch';

export interface CalendarSelection {
  /** Defaults to the current month. */
  month?: CalendarMonth;
  date?: CalendarDate;
}

export interface ShiftFilters {
  /** Defaults to all jobs. */
  jobId?: string;
  searchText: string;
  calendar: CalendarSelection;
}

/** Changes only the filters that exclude `entry`. */
export function includeEntry(filters: ShiftFilters, entry: ListEntry): ShiftFilters {
  const { jobId, searchText, calendar } = filters;
  return {
    jobId: jobId === entry.jobId ? jobId : undefined,
    searchText:
      !isPayItem(entry) && matchesSearchTerms(entry, parseSearchTerms(searchText))
        ? searchText
        : '',
    calendar: { month: getMonth(entry.date), date: calendar.date ? entry.date : undefined },
  };
}
