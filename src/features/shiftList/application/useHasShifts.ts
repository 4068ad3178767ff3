import { useRecords } from '@/services/useRecords';

/** Returns false only when the history is known to be empty: loaded, undamaged and with no shift. */
export function useHasShifts(): boolean {
  return useRecords(
    ({ shiftsByMonth, unloadedMonths, damagedMonths }) =>
      unloadedMonths.length > 0 ||
      damagedMonths.length > 0 ||
      Object.values(shiftsByMonth).some((shifts) => shifts.length > 0),
  );
}
