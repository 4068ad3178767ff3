import type { Services } from '@/core/services.types';

import { createShift } from '../domain/createShift';
import { applyShiftEdit } from '../domain/editHistory';
import type { Shift, ShiftValues } from '../domain/shift.types';
import { getOverlapRange } from '../domain/shiftQueries';
import { findTimeError, type ShiftTimeError } from '../domain/shiftValidation';

export interface ShiftReference {
  shiftId: string;
  /** Undefined for a shift that is not stored yet. */
  savedShift: Shift | undefined;
}

/** Creates or edits the shift. Resolves to the reason for a refusal, if any. */
export async function saveShift(
  { database, clock }: Services,
  { shiftId, savedShift }: ShiftReference,
  values: ShiftValues,
): Promise<ShiftTimeError | undefined> {
  const nowMs = clock.getNowMs();
  const shift = savedShift
    ? applyShiftEdit(savedShift, values, nowMs)
    : createShift({ ...values, id: shiftId, createdAtMs: nowMs });

  await database.loadRange(getOverlapRange(shift.date));
  const error = findTimeError(database.store.getState(), shift);
  if (!error) await database.commit(() => ({ savedShifts: [shift] }));
  return error;
}

export function deleteShift({ database }: Services, shiftId: string): Promise<void> {
  return database.commit(() => ({ deletedShiftIds: [shiftId] }));
}
