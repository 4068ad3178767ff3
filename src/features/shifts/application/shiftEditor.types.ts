import type { CalendarDate } from '@/utils/calendarDate';

import type { ShiftDraft } from './shiftDrafts';

type ShiftEditorMode =
  | { mode: 'edit'; shiftId: string; focusTips?: boolean }
  | { mode: 'add'; date?: CalendarDate; jobId?: string }
  | { mode: 'recover'; draft: ShiftDraft };

/** A save or a delete leads to the Shifts tab, unless `returnsToCaller` is set. */
export type ShiftEditorParams = ShiftEditorMode & { returnsToCaller?: boolean };
