import { z } from 'zod';

import { calendarDateSchema } from '@/utils/calendarDate';
import { recordIdSchema } from '@/utils/recordId';

/** What a reminder is about. It travels in the notification, and comes back with a tap. */
export const reminderSubjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('tips'), date: calendarDateSchema }),
  z.object({ kind: z.literal('payday'), jobId: recordIdSchema, periodStart: calendarDateSchema }),
]);
export type ReminderSubject = z.infer<typeof reminderSubjectSchema>;

export interface Reminder {
  fireAtMs: number;
  subject: ReminderSubject;
}
