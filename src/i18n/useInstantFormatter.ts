import { useServices } from '@/services/ServicesContext';
import { getZonedTime } from '@/utils/timeZone';

import type { DateStyle } from './dateFormatter';
import { useFormatter } from './LocaleProvider';

interface InstantFormatter {
  formatInstant(instantMs: number, style?: DateStyle): string;
  formatInstantDate(instantMs: number): string;
}

/** Formats instants in the phone's current time zone. A shift's times use the shift's own zone. */
export function useInstantFormatter(): InstantFormatter {
  const { clock } = useServices();
  const { formatDate, formatDateTime } = useFormatter();
  return {
    formatInstant: (instantMs, style) =>
      formatDateTime(getZonedTime(instantMs, clock.getTimeZone()), style),
    formatInstantDate: (instantMs) =>
      formatDate(getZonedTime(instantMs, clock.getTimeZone()).date, 'monthDayYear'),
  };
}
