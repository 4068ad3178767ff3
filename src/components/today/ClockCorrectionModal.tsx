import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeField } from '@/components/forms/DateTimeFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { useModalState } from '@/components/ui/useModalState';
import { useSave } from '@/core/useSave';
import {
  correctRunningShift,
  discardRunningShift,
} from '@/features/clock/application/clockActions';
import { describeClockError } from '@/features/clock/application/clockErrorText';
import type { ClockError } from '@/features/clock/domain/clockValidation';
import { moveStart } from '@/features/clock/domain/runningShift';
import { createBreak } from '@/features/shifts/domain/clockTime';
import type { Break, RunningShift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { getNearestOccurrence } from '@/utils/timeOccurrences';
import { getZonedTime } from '@/utils/timeZone';

import { DiscardShiftModal } from './DiscardShiftModal';

interface ClockCorrectionModalProps {
  shift: RunningShift;
  onClose: () => void;
}

/** Corrects the times of the running shift. During a break, that break comes first. */
export function ClockCorrectionModal({ shift, onClose }: ClockCorrectionModalProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const services = useServices();
  const { runSave, saveError } = useSave();
  const [draft, setDraft] = useState(shift);
  const [clockError, setClockError] = useState<ClockError>();
  const discardModal = useModalState();
  const { timeZone } = shift;

  function renderTime(
    label: string,
    instantMs: number,
    getDraft: (newMs: number) => RunningShift,
  ): ReactElement {
    const { date, minuteOfDay } = getZonedTime(instantMs, timeZone);
    function handleChange(pickedMinute: number): void {
      if (pickedMinute !== minuteOfDay)
        setDraft(getDraft(getNearestOccurrence(pickedMinute, instantMs, timeZone)));
      setClockError(undefined);
    }
    return (
      <TimeField
        label={label}
        hint={formatDate(date, 'longWeekdayMonthDay')}
        value={minuteOfDay}
        onChange={handleChange}
      />
    );
  }

  function renderBreak({ startMs, endMs }: Break, index: number): ReactElement {
    const replaceBreak = (newBreak: Break): RunningShift => ({
      ...draft,
      breaks: draft.breaks.map((other, otherIndex) => (otherIndex === index ? newBreak : other)),
    });
    return (
      <Columns key={index}>
        {renderTime(t('editor.break.start'), startMs, (newMs) =>
          replaceBreak(createBreak(newMs, endMs)),
        )}
        {renderTime(t('editor.break.end'), endMs, (newMs) =>
          replaceBreak(createBreak(startMs, newMs)),
        )}
      </Columns>
    );
  }

  async function saveDraft(): Promise<void> {
    const error = draft === shift ? undefined : await correctRunningShift(services, draft);
    if (error) setClockError(error);
    else onClose();
  }

  return (
    <FormSheet
      title={t('today.startTime.title')}
      hasChanges={draft !== shift}
      error={saveError ?? (clockError && describeClockError(clockError, t))}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} onPress={() => void runSave(saveDraft)} />
          <Button
            variant="dangerText"
            label={t('today.startTime.discard')}
            onPress={discardModal.open}
          />
        </>
      }
    >
      {draft.breakStartMs !== undefined &&
        renderTime(t('today.currentBreakStart'), draft.breakStartMs, (breakStartMs) => ({
          ...draft,
          breakStartMs,
        }))}
      {renderTime(t('today.startTime.label'), draft.startMs, (startMs) =>
        moveStart(draft, startMs, services.clock.getNowMs()),
      )}
      {draft.breaks.map(renderBreak)}
      {discardModal.isOpen && (
        <DiscardShiftModal
          onDiscard={() => discardRunningShift(services, shift)}
          onClose={discardModal.close}
        />
      )}
    </FormSheet>
  );
}
