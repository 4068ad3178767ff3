import { countShifts } from '@/features/shifts/domain/shiftQueries';
import { useRecordQuery } from '@/services/useRecordQuery';

/** Counts the shifts that were created or edited after `sinceMs`, or all of them. */
export function useChangedShiftCount(sinceMs = 0): number | undefined {
  return useRecordQuery(({ shiftsByMonth }) =>
    countShifts(shiftsByMonth, (shift) => shift.updatedAtMs > sinceMs),
  );
}
