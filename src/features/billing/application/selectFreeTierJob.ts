import type { Database } from '@/core/storage/database.types';
import { updateSettings } from '@/features/settings/application/updateSettings';

export function selectFreeTierJob(database: Database, jobId: string): Promise<void> {
  return updateSettings(database, { freeTierJobId: jobId, activeJobId: jobId });
}
