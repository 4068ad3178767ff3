import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import type { BackupKey } from '../domain/backupKey';
import { readCachedKey } from './backupKeyCache';

interface CachedKey {
  /** No backup may start before this is true, or it would lack its password. */
  isLoaded: boolean;
  key: BackupKey | undefined;
  setKey(key: BackupKey | undefined): void;
}

export function useCachedKey(): CachedKey {
  const services = useServices();
  const [cache, setCache] = useState<Pick<CachedKey, 'key'>>();
  useEffect(() => {
    void readCachedKey(services).then((key) => setCache({ key }));
  }, [services]);
  return { isLoaded: cache !== undefined, key: cache?.key, setKey: (key) => setCache({ key }) };
}
