import { getCalendars } from 'expo-localization';

import { isSupportedTimeZone, toFixedTimeZone } from '@/utils/timeZone';

import type { Clock } from '../clock';
import { deviceLifecycle } from './deviceLifecycle';

/** A zone that Intl does not know is replaced with the phone's current offset. */
function getTimeZone(): string {
  const [{ timeZone }] = getCalendars();
  if (timeZone && isSupportedTimeZone(timeZone)) return timeZone;
  return toFixedTimeZone(-new Date().getTimezoneOffset());
}

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone,
  subscribe(intervalMs, listener) {
    const intervalId = setInterval(listener, intervalMs);
    const unsubscribeFromLifecycle = deviceLifecycle.subscribe(listener);
    return () => {
      clearInterval(intervalId);
      unsubscribeFromLifecycle();
    };
  },
};
