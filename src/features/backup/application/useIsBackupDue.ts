import { useEffect, useState } from 'react';

import { countShifts } from '@/features/shifts/domain/shiftQueries';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

const REMINDER_SHIFT_COUNT = 30;

/**
 * The count reads the whole history, so neither launch nor a save runs it. It runs once the history
 * has loaded, after an import, and whenever the app goes to the background.
 */
export function useIsBackupDue(): boolean {
  const { database, lifecycle } = useServices();
  const lastImportId = useRecords(({ lastImport }) => lastImport?.id);
  const sinceMs = useRecords(({ settings }) =>
    Math.max(settings.lastBackupAtMs ?? 0, settings.backupReminderDismissedAtMs ?? 0),
  );
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    async function updateIsDue(): Promise<void> {
      const newShiftCount = await database.runQuery(({ shiftsByMonth }) =>
        countShifts(shiftsByMonth, (shift) => shift.createdAtMs > sinceMs),
      );
      setIsDue(newShiftCount >= REMINDER_SHIFT_COUNT);
    }
    const timeoutId = setTimeout(updateIsDue, 0);
    const unsubscribe = lifecycle.subscribe((status) => {
      if (status === 'background') void updateIsDue();
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [database, lifecycle, lastImportId, sinceMs]);

  return isDue;
}
