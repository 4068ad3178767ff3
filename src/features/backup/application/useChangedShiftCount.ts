import { countShifts } from '@/features/shifts/domain/shiftQueries';
import { useRecords } from '@/services/useRecords';

/** Counts the loaded shifts that were created or edited after `sinceMs`, or all of them. */
export function useChangedShiftCount(sinceMs = 0): number {
  return useRecords(({ shiftsByMonth }) =>
    countShifts(shiftsByMonth, (shift) => shift.updatedAtMs > sinceMs),
  );
}
