import { MAIN_ROLE_ID } from '@/features/jobs/domain/roles';

import { hasTips } from './netTips';
import type { PunchSource, Shift } from './shift.types';

type RequiredFields = Pick<Shift, 'id' | 'jobId' | 'date' | 'time' | 'createdAtMs'>;

/** Creates a completed shift in which every field missing from `fields` is empty. */
export function createShift(fields: RequiredFields & Partial<Shift>): Shift {
  const source: PunchSource = {
    kind: fields.importId ? 'import' : 'manual',
    enteredAtMs: fields.createdAtMs,
  };
  return {
    roleId: MAIN_ROLE_ID,
    roleChanges: [],
    isRestDay: false,
    cashTipsCents: 0,
    cardTipsCents: 0,
    tipOutCents: 0,
    tipOutOverridden: false,
    tipOutItems: [],
    serviceChargeCents: 0,
    section: '',
    notes: '',
    photos: [],
    updatedAtMs: fields.createdAtMs,
    startedRetroactively: false,
    startSource: source,
    endSource: source,
    tipsEnteredAtMs: hasTips(fields) ? fields.createdAtMs : undefined,
    history: [],
    ...fields,
  };
}
