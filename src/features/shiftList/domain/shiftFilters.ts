import type { Shift } from '@/features/shifts/domain/shift.types';
import { type CalendarDate, type CalendarMonth, getMonth } from '@/utils/calendarDate';
import { parseSearchTerms } from '@/utils/searchText';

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

/** Changes only the filters that exclude `shift`. */
export function includeShift(filters: ShiftFilters, shift: Shift): ShiftFilters {
  const { jobId, searchText, calendar } = filters;
  return {
    jobId: jobId === shift.jobId ? jobId : undefined,
    searchText: matchesSearchTerms(shift, parseSearchTerms(searchText)) ? searchText : '',
    calendar: { month: getMonth(shift.date), date: calendar.date ? shift.date : undefined },
  };
}
