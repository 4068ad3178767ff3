import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateTimeFields';
import { FormTextField } from '@/components/forms/FormFields';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Job } from '@/features/jobs/domain/job.types';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { parseShiftValues } from '@/features/shifts/application/parseShiftForm';
import type { ShiftFormValues } from '@/features/shifts/application/shiftFormSchema';
import type { EditorTarget } from '@/features/shifts/application/useEditorTarget';
import { useShiftDateSelection } from '@/features/shifts/application/useShiftDateSelection';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { createClockTime, getStartDate } from '@/features/shifts/domain/clockTime';
import type { ClockTime } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { MS_PER_MINUTE } from '@/utils/localTime';

import { AddBreakButton } from './AddBreakButton';
import { BreakRow } from './BreakRow';
import { PunchFields } from './PunchFields';
import { ShiftSwitches } from './ShiftSwitches';
import { TimeNotice } from './TimeNotice';
import { UsualBreakChip } from './UsualBreakChip';

interface TimeSectionProps {
  job: Job;
  target: EditorTarget;
}

export function TimeSection({ job, target }: TimeSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatHoursInput } = useFormatter();
  const today = useToday();
  const { control, getValues, updateValues } = useShiftForm();
  const time = useShiftFormValue(({ clockTime }) => clockTime);
  const hasClockTimes = useShiftFormValue(({ timeKind }) => timeKind === 'clock');
  const selectDate = useShiftDateSelection(job, target);
  const date = getStartDate(time);
  /** What the hours field held, until the times change, so that switching back restores it. */
  const [hiddenHours, setHiddenHours] = useState<Pick<ShiftFormValues, 'timeKind' | 'hours'>>();

  function setTime(clockTime: ClockTime): void {
    updateValues({ clockTime });
    setHiddenHours(undefined);
  }

  function switchToHours(): void {
    const workedMinutes = getWorkedMinutes(job, parseShiftValues(getValues()));
    updateValues(hiddenHours ?? { timeKind: 'duration', hours: formatHoursInput(workedMinutes) });
  }

  function switchToClockTimes(): void {
    const values = getValues();
    const shift = parseShiftValues(values);
    const minutes = getWorkedMinutes(job, shift);
    const keepsTimes = minutes === 0 || minutes === getWorkedMinutes(job, { ...shift, time });
    const resizedTime = createClockTime({
      ...time,
      endMs: time.startMs + minutes * MS_PER_MINUTE,
      breaks: [],
    });
    updateValues({ timeKind: 'clock', clockTime: keepsTimes ? time : resizedTime });
    setHiddenHours({ timeKind: values.timeKind, hours: values.hours });
  }

  return (
    <>
      <SectionLabel title={t('editor.sections.time')} />
      <Columns>
        <DateField
          label={t('editor.date')}
          value={date}
          maximumDate={date > today ? date : today}
          onChange={selectDate}
        />
        {!hasClockTimes && (
          <FormTextField
            control={control}
            name="hours"
            label={t('editor.hours')}
            keyboardType="numbers-and-punctuation"
            selectTextOnFocus
          />
        )}
      </Columns>
      {hasClockTimes && (
        <PunchFields keepsDate={date !== target.savedShift?.date} time={time} onChange={setTime} />
      )}
      <TimeNotice shiftId={target.shiftId} jobId={job.id} date={date} />
      {hasClockTimes &&
        time.breaks.map((shiftBreak, index) => (
          <BreakRow key={index} time={time} shiftBreak={shiftBreak} onChange={setTime} />
        ))}
      {hasClockTimes && !target.savedShift && time.breaks.length === 0 && (
        <UsualBreakChip jobId={job.id} time={time} onChange={setTime} />
      )}
      <Row wrap justify="space-between" rowGap={0}>
        {hasClockTimes && <AddBreakButton time={time} onChange={setTime} />}
        <Button
          variant="text"
          label={t(hasClockTimes ? 'editor.useHours' : 'editor.useClockTimes')}
          onPress={hasClockTimes ? switchToHours : switchToClockTimes}
        />
      </Row>
      <ShiftSwitches job={job} date={date} />
    </>
  );
}
