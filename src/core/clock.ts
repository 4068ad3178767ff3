import type { LocalTime } from '@/utils/localTime';
import { getZonedTime } from '@/utils/timeZone';

export interface Clock {
  getNowMs(): number;
  /** Returns the phone's current zone: an IANA name, or a fixed offset such as `GMT+05:30`. */
  getTimeZone(): string;
  /** Calls `listener` every `intervalMs` and on return to the foreground, until unsubscribed. */
  subscribe(intervalMs: number, listener: () => void): () => void;
}

export function getLocalNow(clock: Clock): LocalTime {
  return getZonedTime(clock.getNowMs(), clock.getTimeZone());
}
