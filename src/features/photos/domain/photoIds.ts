import type { Shift } from '@/features/shifts/domain/shift.types';

/** Lists the id of each photo of `shifts`, once. */
export function listPhotoIds(shifts: readonly Pick<Shift, 'photos'>[]): string[] {
  return [...new Set(shifts.flatMap(({ photos }) => photos.map(({ id }) => id)))];
}
