import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeField } from '@/components/forms/DateTimeFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { getMinuteOfDay } from '@/features/shifts/domain/clockTime';
import {
  moveBreak,
  setBreakEnd,
  setBreaks,
  setBreakStart,
} from '@/features/shifts/domain/clockTimeEdits';
import { proposeBreak } from '@/features/shifts/domain/proposedTimes';
import type { Break } from '@/features/shifts/domain/shift.types';
import { findBreakError } from '@/features/shifts/domain/shiftValidation';
import { useFormatter } from '@/i18n/LocaleProvider';
import { countMinutesBetween } from '@/utils/localTime';

import type { ClockTimeProps } from './PunchFields';

interface BreakModalProps extends ClockTimeProps {
  /** One of `time.breaks`. Absent: the sheet adds a break. */
  editedBreak?: Break;
  onClose: () => void;
}

export function BreakModal({
  time,
  editedBreak,
  onChange,
  onClose,
}: BreakModalProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [changedBreak, setChangedBreak] = useState<Break>();
  // The proposed end of a new break follows its start.
  const [isEndChosen, setIsEndChosen] = useState(editedBreak !== undefined);
  const shiftBreak = changedBreak ?? editedBreak ?? proposeBreak(time);
  const otherBreaks = time.breaks.filter((other) => other !== editedBreak);
  const error = findBreakError(setBreaks(time, otherBreaks), shiftBreak);
  const duration = formatDuration(countMinutesBetween(shiftBreak.startMs, shiftBreak.endMs));

  function selectEnd(minuteOfDay: number): void {
    setIsEndChosen(true);
    setChangedBreak(setBreakEnd(time, shiftBreak, minuteOfDay));
  }

  function confirmBreaks(breaks: Break[]): void {
    onChange(setBreaks(time, breaks));
    onClose();
  }

  return (
    <FormSheet
      title={t('editor.break.title')}
      hasChanges={changedBreak !== undefined}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('common.done')}
            disabled={error !== undefined}
            onPress={() => confirmBreaks([...otherBreaks, shiftBreak])}
          />
          {editedBreak && (
            <Button
              variant="dangerText"
              label={t('editor.break.remove')}
              onPress={() => confirmBreaks(otherBreaks)}
            />
          )}
        </>
      }
    >
      <Columns>
        <TimeField
          label={t('editor.break.start')}
          value={getMinuteOfDay(time, shiftBreak.startMs)}
          onChange={(minuteOfDay) =>
            setChangedBreak(
              (isEndChosen ? setBreakStart : moveBreak)(time, shiftBreak, minuteOfDay),
            )
          }
        />
        <TimeField
          label={t('editor.break.end')}
          value={getMinuteOfDay(time, shiftBreak.endMs)}
          onChange={selectEnd}
        />
      </Columns>
      {error ? (
        <Notice tone="negative" message={t(`editor.errors.${error}`)} />
      ) : (
        <AppText color="textMuted">
          {`${duration} · ${t(shiftBreak.paid ? 'editor.break.paid' : 'editor.break.unpaid')}`}
        </AppText>
      )}
    </FormSheet>
  );
}
