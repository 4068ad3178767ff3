import { useEffect, useState } from 'react';

import { logError } from '@/core/errorLog';
import { useServices } from '@/services/ServicesContext';

import type { BackupKey } from '../domain/backupKey';
import { type PasswordState, readPasswordState } from './backupKeyCache';

interface PasswordControls extends PasswordState {
  /** No backup may start before this is true, or it could lack its password. */
  isLoaded: boolean;
  setKey(key: BackupKey | undefined): void;
}

export function usePasswordState(): PasswordControls {
  const services = useServices();
  const [state, setState] = useState<PasswordState>();
  useEffect(() => {
    readPasswordState(services).then(setState, (error: unknown) =>
      logError('readPasswordState', error),
    );
  }, [services]);
  return {
    ...state,
    isLoaded: state !== undefined,
    setKey: (key) => setState({ encryption: key?.encryption, key }),
  };
}
