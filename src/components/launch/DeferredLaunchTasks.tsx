import { useEffect } from 'react';

import { deleteTemporaryFiles } from '@/core/temporaryFiles';
import { deleteDiscardedData } from '@/features/backup/application/generationCleanup';
import { useOrphanPhotoCleanup } from '@/features/photos/application/useOrphanPhotoCleanup';
import { useServices } from '@/services/ServicesContext';
import { useIsHistoryLoaded } from '@/services/useRecords';

/** Runs the work that the first frame does not need. */
export function DeferredLaunchTasks(): null {
  const services = useServices();
  const { database, files } = services;
  const isHistoryLoaded = useIsHistoryLoaded();

  useEffect(() => {
    if (isHistoryLoaded) void deleteDiscardedData(services);
    else void database.loadHistory();
  }, [services, database, isHistoryLoaded]);

  useEffect(() => deleteTemporaryFiles(files), [files]);
  useOrphanPhotoCleanup();

  return null;
}
