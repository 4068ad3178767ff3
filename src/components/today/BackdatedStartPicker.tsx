import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { getLocalNow } from '@/core/clock';
import { useInstantFormatter } from '@/i18n/useInstantFormatter';
import { useServices } from '@/services/ServicesContext';
import type { LocalTime } from '@/utils/localTime';
import { getLatestOccurrence } from '@/utils/timeOccurrences';
import { getZonedTime } from '@/utils/timeZone';

interface BackdatedStartPickerProps {
  onConfirm: (startMs: number) => void;
  onCancel: () => void;
}

/** Picks a start in the past 24 hours. A time later than now means yesterday, so it is confirmed. */
export function BackdatedStartPicker({
  onConfirm,
  onCancel,
}: BackdatedStartPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useInstantFormatter();
  const { clock, DateTimePicker } = useServices();
  const [unconfirmedStartMs, setUnconfirmedStartMs] = useState<number>();

  function handlePick({ minuteOfDay }: LocalTime): void {
    const startMs = getLatestOccurrence(minuteOfDay, clock.getNowMs(), clock.getTimeZone());
    const isToday = getZonedTime(startMs, clock.getTimeZone()).date === getLocalNow(clock).date;
    if (isToday) onConfirm(startMs);
    else setUnconfirmedStartMs(startMs);
  }

  if (unconfirmedStartMs === undefined) {
    return (
      <DateTimePicker
        mode="time"
        title={t('today.startedAt')}
        value={getLocalNow(clock)}
        onConfirm={handlePick}
        onCancel={onCancel}
      />
    );
  }
  return (
    <ConfirmDialog
      icon="time-outline"
      title={t('today.startedYesterday.title')}
      message={t('today.startedYesterday.message', {
        time: formatInstant(unconfirmedStartMs, 'longWeekdayMonthDay'),
      })}
      confirmLabel={t('today.startedYesterday.confirm')}
      onConfirm={() => onConfirm(unconfirmedStartMs)}
      onCancel={onCancel}
    />
  );
}
