import { listPhotoIds } from '@/features/photos/domain/photoIds';
import { countShifts, listAllShifts } from '@/features/shifts/domain/shiftQueries';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import type { CalendarDate } from '@/utils/calendarDate';

interface CountedRecords {
  jobs: readonly unknown[];
  stubs: readonly unknown[];
  shiftsByMonth: ShiftsByMonth;
}

export interface RecordSummary {
  jobCount: number;
  shiftCount: number;
  photoCount: number;
  stubCount: number;
  lastShiftDate: CalendarDate | undefined;
}

export function summarizeRecords(records: CountedRecords, omittedPhotoCount = 0): RecordSummary {
  const shifts = listAllShifts(records.shiftsByMonth);
  return {
    jobCount: records.jobs.length,
    shiftCount: shifts.length,
    photoCount: listPhotoIds(shifts).length - omittedPhotoCount,
    stubCount: records.stubs.length,
    lastShiftDate: shifts.at(-1)?.date,
  };
}

/** Counts the shifts of `current` that `replacement` lacks or has in an older version. */
export function countLostShifts(current: ShiftsByMonth, replacement: ShiftsByMonth): number {
  const updateTimes = new Map(
    listAllShifts(replacement).map((shift) => [shift.id, shift.updatedAtMs]),
  );
  return countShifts(
    current,
    ({ id, updatedAtMs }) => updatedAtMs > (updateTimes.get(id) ?? -Infinity),
  );
}
