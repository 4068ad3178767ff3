import type { Job } from '@/features/jobs/domain/job.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { CalendarDate, DateRange } from '@/utils/calendarDate';

import type { PayBreakdown, PayRecords } from '../pay.types';

/** A question about the job's terms or holidays on `date`. */
export interface JobQuestion {
  kind: 'region' | 'holidays' | 'workday';
  date: CalendarDate;
  /** What an answer could change in the gross. Only that of `workday` has a sign. */
  amountCents: number;
  /** For `region`, the signed change in the gross under each answer that was calculated. */
  answerChangesCents?: number[];
}

export interface MinimumQuestion {
  kind: 'minimum';
  /** The period's first day on which the minimum of `roleId` is unconfirmed. */
  date: CalendarDate;
  roleId: string;
  /** The wages that could not be checked. */
  amountCents: number;
}

interface ShiftQuestion<Kind> {
  kind: Kind;
  shifts: Shift[];
  /** What an answer could add to the gross. */
  amountCents: number;
}

export type BreakQuestionKind = 'mealBreak' | 'shortBreaks';
export type ShiftQuestionKind = BreakQuestionKind | 'timeOfDay';
export type BreakQuestion = ShiftQuestion<BreakQuestionKind>;
export type TimeOfDayQuestion = ShiftQuestion<'timeOfDay'>;

export interface HolidayPayQuestion {
  kind: 'holidayPay';
  date: CalendarDate;
  /** The days whose earnings give `amountCents`. */
  lookbackRange: DateRange;
  /** True when the first of those weeks has no shift, so `amountCents` may be wrong or 0. */
  isLogShort: boolean;
  amountCents: number;
}

/** Something that can change a period's pay and that only the user knows. */
export type OpenQuestion =
  JobQuestion | MinimumQuestion | BreakQuestion | TimeOfDayQuestion | HolidayPayQuestion;

export interface PeriodContext {
  job: Job;
  records: PayRecords;
  period: DateRange;
  getBreakdown(range: DateRange): PayBreakdown;
  getNetTipsCents(range: DateRange): number;
}

export interface QuestionContext extends PeriodContext {
  /** The job's shifts that started in `period`, oldest first. */
  shifts: readonly Shift[];
  /** Those, and the other shifts that the period's pay depends on. */
  requiredShifts: readonly Shift[];
  /** Returns what the period's gross gains under `job`, with `editedShifts` replacing their originals. */
  calculateChangeCents(job: Job, editedShifts?: readonly Shift[]): number;
}
