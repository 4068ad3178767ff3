import { useEffect, useState } from 'react';

import { logError } from '@/core/errorLog';

import { useServices } from './ServicesContext';

/**
 * Reads a permission, and again on each return from the phone's settings. It is true until
 * `readPermission` resolves, which must keep its identity.
 */
export function useIsPermitted(readPermission: () => Promise<boolean>): boolean {
  const { lifecycle } = useServices();
  const [isPermitted, setIsPermitted] = useState(true);

  useEffect(() => {
    function updatePermission(): void {
      readPermission().then(setIsPermitted, (error: unknown) => logError('readPermission', error));
    }
    updatePermission();
    return lifecycle.subscribe((status) => {
      if (status === 'active') updatePermission();
    });
  }, [lifecycle, readPermission]);

  return isPermitted;
}
