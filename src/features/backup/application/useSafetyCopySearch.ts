import { useEffect, useState } from 'react';

import { logError } from '@/core/errorLog';
import { useServices } from '@/services/ServicesContext';

import type { BackupServices } from './backupServices.types';
import type { ValidatedBackup } from './validateBackup';

interface SafetyCopySearch {
  isSearching: boolean;
  copy?: ValidatedBackup;
}

/** Runs `findCopy` once, after the component has mounted. */
export function useSafetyCopySearch(
  findCopy: (services: BackupServices) => Promise<ValidatedBackup | undefined>,
): SafetyCopySearch {
  const services = useServices();
  const [search, setSearch] = useState<SafetyCopySearch>({ isSearching: true });
  useEffect(() => {
    findCopy(services).then(
      (copy) => setSearch({ isSearching: false, copy }),
      (error: unknown) => {
        logError('findSafetyCopy', error);
        setSearch({ isSearching: false });
      },
    );
  }, [services, findCopy]);
  return search;
}
