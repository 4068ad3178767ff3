import { useRecords } from '@/core/storage/useRecords';
import { countShifts } from '@/features/shifts/domain/shiftQueries';

/** Counts the loaded shifts that were created or edited after `sinceMs`, or all of them. */
export function useChangedShiftCount(sinceMs = 0): number {
  return useRecords(({ shiftsByMonth }) =>
    countShifts(shiftsByMonth, (shift) => shift.updatedAtMs > sinceMs),
  );
}
