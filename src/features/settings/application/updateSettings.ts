import type { Database } from '@/database/database.types';

import type { Settings } from '../domain/settings.types';

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.commit(({ settings }) => ({ settings: { ...settings, ...changes } }));
}
