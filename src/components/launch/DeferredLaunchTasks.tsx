import { useEffect } from 'react';

import { useServices } from '@/core/ServicesContext';
import { useIsHistoryLoaded } from '@/core/storage/useRecords';
import { deleteTemporaryFiles } from '@/core/temporaryFiles';
import { useOrphanPhotoCleanup } from '@/features/photos/application/useOrphanPhotoCleanup';

/** Runs the work that the first frame does not need. */
export function DeferredLaunchTasks(): null {
  const { database, files } = useServices();
  const isHistoryLoaded = useIsHistoryLoaded();

  useEffect(() => {
    if (!isHistoryLoaded) void database.loadHistory();
  }, [database, isHistoryLoaded]);

  useEffect(() => deleteTemporaryFiles(files), [files]);
  useOrphanPhotoCleanup();

  return null;
}
