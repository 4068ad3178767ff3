import type { Shift } from './shift.types';

type RequiredFields = Pick<Shift, 'id' | 'jobId' | 'date' | 'time' | 'createdAtMs'>;

/** Creates a completed shift in which every field missing from `fields` is empty. */
export function createShift(fields: RequiredFields & Partial<Shift>): Shift {
  return {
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
    history: [],
    ...fields,
  };
}
