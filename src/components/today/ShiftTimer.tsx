import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useClockValue } from '@/services/useClockValue';

/** Shorter than a second, so that timer drift never skips a displayed second. */
const POLL_INTERVAL_MS = 250;

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function ShiftTimer({ startMs }: { startMs: number }): ReactElement {
  const { formatDuration } = useFormatter();
  const seconds = useClockValue(
    (clock) => Math.max(0, Math.floor((clock.getNowMs() - startMs) / 1000)),
    POLL_INTERVAL_MS,
  );
  const minutes = Math.floor(seconds / 60);
  return (
    <AppText
      role="timer"
      aria-label={formatDuration(minutes)}
      variant="timer"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {`${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}:${padToTwoDigits(seconds % 60)}`}
    </AppText>
  );
}
