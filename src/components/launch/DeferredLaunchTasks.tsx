import { useEffect } from 'react';

import { logError } from '@/core/errorLog';
import { deleteTemporaryFiles } from '@/core/temporaryFiles';
import { migrateCachedKey } from '@/features/backup/application/backupKeyCache';
import { deleteDiscardedData } from '@/features/backup/application/generationCleanup';
import { useSafetyCopyWriter } from '@/features/backup/application/useSafetyCopyWriter';
import type { MonthCalculation } from '@/features/pay/application/precalculateHistory';
import { useHistoryPrecalculation } from '@/features/pay/application/useHistoryPrecalculation';
import { useOrphanPhotoCleanup } from '@/features/photos/application/useOrphanPhotoCleanup';
import { useReminderSchedule } from '@/features/reminders/application/useReminderSchedule';
import { precalculateStats } from '@/features/stats/application/statsQueries';
import { precalculateStubs } from '@/features/stubs/application/stubQueries';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

/** Calls each cached query that a screen runs over the whole history. */
const calculateMonth: MonthCalculation = (job, records, monthRange) => {
  precalculateStats(job, records, monthRange);
  precalculateStubs(job, records, monthRange);
};

/** Runs the work that the first frame does not need. */
export function DeferredLaunchTasks(): null {
  const services = useServices();
  const { database, files } = services;
  const generation = useRecords((records) => records.generation.current);

  useEffect(() => {
    void database.loadHistory().then(() => deleteDiscardedData(services));
  }, [services, database, generation]);

  useEffect(() => {
    migrateCachedKey(services).catch((error: unknown) => logError('migrateCachedKey', error));
  }, [services]);

  useEffect(() => deleteTemporaryFiles(files), [files]);
  useHistoryPrecalculation(calculateMonth);
  useOrphanPhotoCleanup();
  useSafetyCopyWriter();
  useReminderSchedule();

  return null;
}
