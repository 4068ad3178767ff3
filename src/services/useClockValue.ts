import { useCallback, useSyncExternalStore } from 'react';

import { type Clock, getLocalNow } from '@/core/clock';
import type { CalendarDate } from '@/utils/calendarDate';

import { useServices } from './ServicesContext';

const DEFAULT_INTERVAL_MS = 15_000;

/** Polls the clock, and renders again only when the result of `selector` changes. */
export function useClockValue<Value extends string | number | boolean>(
  selector: (clock: Clock) => Value,
  intervalMs = DEFAULT_INTERVAL_MS,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => clock.subscribe(intervalMs, listener),
    [clock, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => selector(clock));
}

export function useToday(): CalendarDate {
  return useClockValue((clock) => getLocalNow(clock).date);
}
