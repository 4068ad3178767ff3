import type { Job } from '@/features/jobs/domain/job.types';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import { compareNewestFirst } from '@/features/payItems/domain/payItemQueries';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { DateRange } from '@/utils/calendarDate';

/** A record that has a row in the list. */
export type ListEntry = Shift | PayItem;

/** One pay period of one job. */
export interface PeriodGroup {
  job: Job;
  period: DateRange;
  /** Newest first. It is empty for a period that has only carried wages. */
  entries: ListEntry[];
}

export function isPayItem(entry: ListEntry): entry is PayItem {
  return 'kind' in entry;
}

/** Merges two lists that are newest first. A day's pay items precede its shifts. */
export function mergeEntries(shifts: readonly Shift[], payItems: readonly PayItem[]): ListEntry[] {
  return [...payItems, ...shifts].sort(compareNewestFirst);
}
