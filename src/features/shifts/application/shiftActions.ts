import { commitUnlessRefused } from '@/database/commitUnlessRefused';
import type { Records } from '@/database/database.types';
import { findRole } from '@/features/jobs/domain/roles';
import type { Services } from '@/services/services.types';

import { createShift } from '../domain/createShift';
import { getDefaultRoleId } from '../domain/defaultRole';
import { applyShiftEdit } from '../domain/editHistory';
import type { Shift, ShiftValues } from '../domain/shift.types';
import { findShift } from '../domain/shiftQueries';
import { findShiftError, type ShiftTimeError } from '../domain/shiftValidation';

export interface ShiftReference {
  shiftId: string;
  /** The shift as it was when the editor opened. Undefined for a new shift. */
  savedShift: Shift | undefined;
}

/** Replaces a role that the job form deleted while the editor was open beneath it. */
function replaceOutdatedRole(
  { jobs, shiftsByMonth }: Records,
  { jobId, roleId }: ShiftValues,
  storedShift: Shift | undefined,
): string {
  const job = jobs.find(({ id }) => id === jobId);
  if (!job || findRole(job, roleId) || storedShift?.roleId === roleId) return roleId;
  return getDefaultRoleId(job, shiftsByMonth);
}

/** Creates or edits the shift. Resolves to the reason for a refusal, if any. */
export function saveShift(
  { database, clock }: Services,
  { shiftId, savedShift }: ShiftReference,
  formValues: ShiftValues,
): Promise<ShiftTimeError | undefined> {
  const nowMs = clock.getNowMs();
  return commitUnlessRefused<ShiftTimeError>(database, (records) => {
    const storedShift = savedShift && findShift(records.shiftsByMonth, shiftId);
    const values = { ...formValues, roleId: replaceOutdatedRole(records, formValues, storedShift) };
    const shift = storedShift
      ? { ...applyShiftEdit(storedShift, values, nowMs), hasProvisionalTips: undefined }
      : createShift({ ...values, id: shiftId, createdAtMs: nowMs });
    return findShiftError(records, shift) ?? { savedShifts: [shift] };
  });
}

export function deleteShift({ database }: Services, shiftId: string): Promise<void> {
  return database.commit(() => ({ deletedShiftIds: [shiftId] }));
}
