import { z } from 'zod';

export const jobOptionSchema = z.enum([
  'compressedSchedule',
  'casual',
  'awardLevel3OrHigher',
  'commerceOrServices',
  'nonSundayRestDay',
  'sixDayWeek',
  'ordinarilyWorksSundays',
  'shiftWorker',
  'outsideHospitality',
  'voluntarySplitShifts',
  'restDayIncluded',
]);
export type JobOption = z.infer<typeof jobOptionSchema>;

export const contractOvertimeSchema = z.object({
  dailyMinutes: z.int().positive().optional(),
  weeklyMinutes: z.int().positive().optional(),
  multiplier: z.number().min(1),
});

/** The terms of a job that a rule set's thresholds and premiums depend on. */
export interface OvertimeSettings {
  options: readonly JobOption[];
  contractOvertime?: z.infer<typeof contractOvertimeSchema>;
}
