import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';
import { deviceLifecycle } from './deviceLifecycle';

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  subscribe(intervalMs, listener) {
    const intervalId = setInterval(listener, intervalMs);
    const unsubscribeFromLifecycle = deviceLifecycle.subscribe(listener);
    return () => {
      clearInterval(intervalId);
      unsubscribeFromLifecycle();
    };
  },
};
