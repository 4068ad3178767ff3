import type { PayItem } from '@/features/payItems/domain/payItem.types';
import { listReferencedPhotoIds } from '@/features/photos/domain/photoIds';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import type { Stub } from '@/features/stubs/domain/stub.types';
import type { CalendarDate } from '@/utils/calendarDate';

interface CountedRecords {
  jobs: readonly unknown[];
  stubs: readonly Stub[];
  payItems: readonly PayItem[];
  shiftsByMonth: ShiftsByMonth;
}

interface RecordVersion {
  id: string;
  updatedAtMs: number;
}

export interface ChangeCounts {
  shiftCount: number;
  payItemCount: number;
}

export interface RecordSummary extends ChangeCounts {
  jobCount: number;
  photoCount: number;
  stubCount: number;
  lastShiftDate: CalendarDate | undefined;
}

export function summarizeRecords(records: CountedRecords, omittedPhotoCount = 0): RecordSummary {
  const shifts = listAllShifts(records.shiftsByMonth);
  return {
    jobCount: records.jobs.length,
    shiftCount: shifts.length,
    photoCount: listReferencedPhotoIds(records).length - omittedPhotoCount,
    stubCount: records.stubs.length,
    payItemCount: records.payItems.length,
    lastShiftDate: shifts.at(-1)?.date,
  };
}

function countLostVersions(
  current: readonly RecordVersion[],
  replacement: readonly RecordVersion[],
): number {
  const updateTimes = new Map(replacement.map(({ id, updatedAtMs }) => [id, updatedAtMs]));
  return current.filter(({ id, updatedAtMs }) => updatedAtMs > (updateTimes.get(id) ?? -Infinity))
    .length;
}

/** Counts the records of `current` that `replacement` lacks or has in an older version. */
export function countLostRecords(
  current: CountedRecords,
  replacement: CountedRecords,
): ChangeCounts {
  return {
    shiftCount: countLostVersions(
      listAllShifts(current.shiftsByMonth),
      listAllShifts(replacement.shiftsByMonth),
    ),
    payItemCount: countLostVersions(current.payItems, replacement.payItems),
  };
}
