import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeField } from '@/components/forms/DateTimeFields';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useModalState } from '@/components/ui/useModalState';
import { useSave } from '@/core/useSave';
import { correctShiftStart, discardRunningShift } from '@/features/clock/application/clockActions';
import type { ClockError } from '@/features/clock/domain/clockValidation';
import { getNearestStartMs } from '@/features/clock/domain/runningShift';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { getZonedTime } from '@/utils/timeZone';

import { DiscardShiftModal } from './DiscardShiftModal';

interface StartTimeModalProps {
  shift: RunningShift;
  onClose: () => void;
}

export function StartTimeModal({ shift, onClose }: StartTimeModalProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const services = useServices();
  const { runSave, saveError } = useSave();
  const [startMs, setStartMs] = useState(shift.startMs);
  const [clockError, setClockError] = useState<ClockError>();
  const discardModal = useModalState();
  const localStart = getZonedTime(startMs, shift.timeZone);

  function handleChange(minuteOfDay: number): void {
    setStartMs(getNearestStartMs(shift, minuteOfDay));
    setClockError(undefined);
  }

  function handleSave(): void {
    void runSave(async () => {
      const error = await correctShiftStart(services, shift, startMs);
      if (error) setClockError(error);
      else onClose();
    });
  }

  return (
    <BottomSheet
      title={t('today.startTime.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} onPress={handleSave} />
          <Button
            variant="dangerText"
            label={t('today.startTime.discard')}
            onPress={discardModal.open}
          />
        </>
      }
    >
      <TimeField
        label={t('today.startTime.label')}
        hint={formatDate(localStart.date, 'longWeekdayMonthDay')}
        error={saveError ?? (clockError && t(`today.errors.${clockError}`))}
        value={localStart.minuteOfDay}
        onChange={handleChange}
      />
      {discardModal.isOpen && (
        <DiscardShiftModal
          onDiscard={() => discardRunningShift(services, shift)}
          onClose={discardModal.close}
        />
      )}
    </BottomSheet>
  );
}
