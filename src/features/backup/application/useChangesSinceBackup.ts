import type { Records } from '@/database/database.types';
import { countShifts } from '@/features/shifts/domain/shiftQueries';
import { useRecordQuery } from '@/services/useRecordQuery';

import type { ChangeCounts } from '../domain/recordSummary';

function countChangesSinceBackup({ settings, shiftsByMonth, payItems }: Records): ChangeCounts {
  const isChanged = ({ updatedAtMs }: { updatedAtMs: number }): boolean =>
    updatedAtMs > (settings.lastBackupAtMs ?? 0);
  return {
    shiftCount: countShifts(shiftsByMonth, isChanged),
    payItemCount: payItems.filter(isChanged).length,
  };
}

/** Counts the shifts and pay items that were created or edited after the last backup. */
export function useChangesSinceBackup(): ChangeCounts | undefined {
  return useRecordQuery(countChangesSinceBackup);
}
