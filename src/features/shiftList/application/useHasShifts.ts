import { listLatestShifts } from '@/features/shifts/domain/shiftQueries';
import { useRecordQuery } from '@/services/useRecordQuery';

/** Returns false only when the history is known to be empty: loaded, undamaged and with no shift. */
export function useHasShifts(): boolean {
  const hasShifts = useRecordQuery(
    ({ shiftsByMonth, damagedMonths }) =>
      damagedMonths.length > 0 || listLatestShifts(shiftsByMonth, 1, () => true).length > 0,
  );
  return hasShifts ?? true;
}
