import type { Photo } from '@/features/shifts/domain/shift.types';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';

interface PhotoOwner {
  photos: readonly Photo[];
}

interface RecordsWithPhotos {
  shiftsByMonth: ShiftsByMonth;
  stubs: readonly PhotoOwner[];
}

/** Lists the id of each photo of `owners`, once. */
export function listPhotoIds(owners: readonly PhotoOwner[]): string[] {
  return [...new Set(owners.flatMap(({ photos }) => photos.map(({ id }) => id)))];
}

/** Lists every photo that a record refers to: what a backup holds, and what cleanup keeps. */
export function listReferencedPhotoIds({ shiftsByMonth, stubs }: RecordsWithPhotos): string[] {
  return listPhotoIds([...listAllShifts(shiftsByMonth), ...stubs]);
}
