import { z } from 'zod';

export const activityLogSchema = z.object({ appliedActionIds: z.array(z.string()) });

export const EMPTY_ACTIVITY_LOG: z.infer<typeof activityLogSchema> = { appliedActionIds: [] };
