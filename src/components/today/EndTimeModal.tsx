import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeField } from '@/components/forms/DateTimeFields';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { getLocalStart, proposeEndMs } from '@/features/clock/domain/runningShift';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { countMinutesBetween } from '@/utils/localTime';
import { getNextOccurrence } from '@/utils/timeOccurrences';
import { getZonedTime } from '@/utils/timeZone';

interface EndTimeModalProps {
  shift: RunningShift;
  /** When the clock stopped, if it has. The proposed end is no later. */
  stoppedAtMs?: number;
  error: string | undefined;
  onChange: () => void;
  onConfirm: (endMs: number) => void;
  onClose: () => void;
}

/** Asks only for a time: a shift lasts at most 24 hours, so the day follows from the start. */
export function EndTimeModal({
  shift,
  stoppedAtMs,
  error,
  onChange,
  onConfirm,
  onClose,
}: EndTimeModalProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatDateTime, formatDuration } = useFormatter();
  const [endMs, setEndMs] = useState(() => proposeEndMs(shift, stoppedAtMs ?? clock.getNowMs()));
  const localEnd = getZonedTime(endMs, shift.timeZone);
  const duration = formatDuration(countMinutesBetween(shift.startMs, endMs));

  return (
    <BottomSheet
      title={t('today.endedAt')}
      onClose={onClose}
      footer={<Button label={t('today.endTime.confirm')} onPress={() => onConfirm(endMs)} />}
    >
      <AppText color="textMuted">
        {t('today.endTime.started', {
          time: formatDateTime(getLocalStart(shift), 'longWeekdayMonthDay'),
        })}
      </AppText>
      <TimeField
        label={t('today.endTime.label')}
        hint={`${formatDate(localEnd.date, 'longWeekdayMonthDay')} · ${duration}`}
        error={error}
        value={localEnd.minuteOfDay}
        onChange={(minuteOfDay) => {
          setEndMs(getNextOccurrence(minuteOfDay, shift.startMs, shift.timeZone));
          onChange();
        }}
      />
    </BottomSheet>
  );
}
