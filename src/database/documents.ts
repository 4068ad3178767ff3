import { z } from 'zod';

import { activityLogSchema, EMPTY_ACTIVITY_LOG } from '@/features/clock/domain/activityLog.types';
import { goalSchema } from '@/features/goals/domain/goal.types';
import { lastImportSchema } from '@/features/import/domain/lastImport.types';
import { jobSchema } from '@/features/jobs/domain/job.types';
import { payItemSchema } from '@/features/payItems/domain/payItem.types';
import { DEFAULT_SETTINGS, settingsSchema } from '@/features/settings/domain/settings.types';
import { runningShiftSchema } from '@/features/shifts/domain/shift.types';
import { stubSchema } from '@/features/stubs/domain/stub.types';

/** Every stored record except completed shifts. Each property is one storage key. */
export const documentsSchema = z.object({
  jobs: z.array(jobSchema),
  settings: settingsSchema,
  runningShift: runningShiftSchema.nullable(),
  // Compiled, because launch waits for these two and they grow with every pay period.
  stubs: z.compile(z.array(stubSchema)),
  payItems: z.compile(z.array(payItemSchema)),
  goals: z.array(goalSchema),
  lastImport: lastImportSchema.nullable(),
  activityLog: activityLogSchema,
});
export type Documents = z.infer<typeof documentsSchema>;
export type DocumentName = keyof Documents;

export const DOCUMENT_NAMES = documentsSchema.keyof().options;

export const EMPTY_DOCUMENTS: Documents = {
  jobs: [],
  settings: DEFAULT_SETTINGS,
  runningShift: null,
  stubs: [],
  payItems: [],
  goals: [],
  lastImport: null,
  activityLog: EMPTY_ACTIVITY_LOG,
};
