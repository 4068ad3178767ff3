import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

import { writeSafetyCopy } from './writeSafetyCopy';

const IDLE_DELAY_MS = 5_000;

/**
 * Updates the safety copy once the records have been unchanged for `IDLE_DELAY_MS`, and when the app
 * goes to the background. Neither launch nor a save waits for it.
 */
export function useSafetyCopyWriter(): void {
  const services = useServices();
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function scheduleCopy(): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => void writeSafetyCopy(services), IDLE_DELAY_MS);
    }

    scheduleCopy();
    const unsubscribeFromStore = services.database.store.subscribe(scheduleCopy);
    const unsubscribeFromLifecycle = services.lifecycle.subscribe((status) => {
      if (status === 'background') void writeSafetyCopy(services);
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
    };
  }, [services]);
}
