import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateTimeFields';
import { FormTextField } from '@/components/forms/FormFields';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet } from '@/features/jobs/domain/terms';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { getRuleSetUsage } from '@/features/regions/domain/ruleSetUsage';
import type { EditorTarget } from '@/features/shifts/application/useEditorTarget';
import { useShiftDateSelection } from '@/features/shifts/application/useShiftDateSelection';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { getStartDate } from '@/features/shifts/domain/clockTime';
import type { ClockTime } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

import { AddBreakButton } from './AddBreakButton';
import { BreakRow } from './BreakRow';
import { PunchFields } from './PunchFields';
import { TimeNotice } from './TimeNotice';

interface TimeSectionProps {
  job: Job;
  target: EditorTarget;
}

export function TimeSection({ job, target }: TimeSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatHoursInput } = useFormatter();
  const today = useToday();
  const { control, updateValues } = useShiftForm();
  const time = useShiftFormValue(({ clockTime }) => clockTime);
  const hasClockTimes = useShiftFormValue(({ timeKind }) => timeKind === 'clock');
  const isRestDay = useShiftFormValue((values) => values.isRestDay);
  const selectDate = useShiftDateSelection(job, target);
  const date = getStartDate(time);

  function setTime(clockTime: ClockTime): void {
    updateValues({ clockTime });
  }

  function toggleTimeKind(): void {
    updateValues(
      hasClockTimes
        ? { timeKind: 'duration', hours: formatHoursInput(getWorkedMinutes(job, { time })) }
        : { timeKind: 'clock', hours: '' },
    );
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
      {hasClockTimes && <PunchFields time={time} onChange={setTime} />}
      <TimeNotice shiftId={target.shiftId} jobId={job.id} date={date} />
      {hasClockTimes &&
        time.breaks.map((shiftBreak, index) => (
          <BreakRow key={index} time={time} shiftBreak={shiftBreak} onChange={setTime} />
        ))}
      <Row wrap justify="space-between">
        {hasClockTimes && <AddBreakButton time={time} onChange={setTime} />}
        <Button
          variant="text"
          label={t(hasClockTimes ? 'editor.useHours' : 'editor.useClockTimes')}
          onPress={toggleTimeKind}
        />
      </Row>
      {getRuleSetUsage(getJobRuleSet(job, date)).usesRestDays && (
        <SwitchRow
          icon="bed-outline"
          title={t('editor.restDay.title')}
          detail={t('editor.restDay.detail')}
          value={isRestDay}
          onChange={(value) => updateValues({ isRestDay: value })}
        />
      )}
    </>
  );
}
