import { useEffect } from 'react';

import { logError } from '@/core/errorLog';
import { useServices } from '@/services/ServicesContext';

import { deleteOrphanPhotos } from './photoCleanup';

/** Removes, once per launch, the files that an interrupted edit left behind. */
export function useOrphanPhotoCleanup(): void {
  const services = useServices();
  useEffect(() => {
    // The next launch retries.
    deleteOrphanPhotos(services).catch((error: unknown) => logError('deleteOrphanPhotos', error));
  }, [services]);
}
