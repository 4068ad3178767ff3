import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/forms/DateTimeFields';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { RadioGroup } from '@/components/ui/RadioGroup';
import type { JobPrompt } from '@/features/jobForm/application/useJobSave';
import {
  addRows,
  correctValues,
  dateValues,
  listScheduledRows,
  proposeFirstDay,
  removeRow,
} from '@/features/jobForm/domain/historyEdits';
import { useToday } from '@/services/useClockValue';
import type { CalendarDate } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

import { PayEffectNotice } from '../changes/PayEffectNotice';
import { useRowText } from '../changes/useRowText';

interface PayChangeModalProps extends Extract<JobPrompt, { kind: 'change' }> {
  /** The date of the stored change that the form is editing, if it is editing one. */
  changeDate: CalendarDate | undefined;
  onClose: () => void;
}

type Answer = 'dated' | 'correction' | undefined;

export function PayChangeModal({
  job,
  values,
  changeDate,
  onAnswer,
  onClose,
}: PayChangeModalProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const describeRow = useRowText(job);
  const formDate = changeDate ?? today;
  const subject = values.some(({ kind }) => kind === 'rate') ? 'rate' : 'setting';
  // A new rate is usually a raise. A new setting is as often one that was never entered.
  const newValueAnswer = subject === 'rate' ? 'dated' : undefined;
  const [answer, setAnswer] = useState<Answer>(changeDate ? 'correction' : newValueAnswer);
  const [firstDay, setFirstDay] = useState(() => proposeFirstDay(job, values, formDate));
  const [keepsScheduledRows, setKeepsScheduledRows] = useState<boolean>();

  const isDated = answer === 'dated';
  const rows = isDated ? dateValues(job, values, firstDay) : correctValues(job, values, formDate);
  const scheduledRows = isDated ? listScheduledRows(job, rows, today) : [];
  const removedRows = keepsScheduledRows === false ? scheduledRows : [];
  const newJob = removedRows.reduce(removeRow, addRows(job, rows));
  const isAnswered = answer && (scheduledRows.length === 0 || keepsScheduledRows !== undefined);

  return (
    <BottomSheet
      title={t('jobs.payChange.title')}
      onClose={onClose}
      footer={
        <>
          {answer && <PayEffectNotice newJob={newJob} />}
          <Button
            label={t('common.continue')}
            disabled={!isAnswered}
            onPress={() => onAnswer(newJob, isDated ? firstDay : formDate)}
          />
        </>
      }
    >
      {rows.map(describeRow).map(({ label, value, start }) => (
        <View key={label} accessible>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText color="textMuted">{joinParts([value, answer && start])}</AppText>
        </View>
      ))}
      <RadioGroup<Answer>
        label={t('jobs.payChange.title')}
        options={[
          {
            value: 'dated',
            label: t('jobs.payChange.dated'),
            detail: t('jobs.payChange.datedDetail'),
          },
          {
            value: 'correction',
            label: t(`jobs.payChange.corrections.${subject}.title`),
            detail: t(`jobs.payChange.corrections.${subject}.detail`),
          },
        ]}
        value={answer}
        onChange={setAnswer}
      />
      {isDated && (
        <DateField label={t('jobs.payChange.firstDay')} value={firstDay} onChange={setFirstDay} />
      )}
      {scheduledRows.length > 0 && (
        <>
          <AppText variant="bodyStrong">{t('jobs.payChange.scheduled.title')}</AppText>
          {scheduledRows.map(describeRow).map(({ label, value, start }) => (
            <AppText key={label + start} color="textMuted">
              {joinParts([label, value, start])}
            </AppText>
          ))}
          <RadioGroup<boolean | undefined>
            label={t('jobs.payChange.scheduled.title')}
            options={[
              { value: true, label: t('jobs.payChange.scheduled.keep') },
              { value: false, label: t('jobs.payChange.scheduled.remove') },
            ]}
            value={keepsScheduledRows}
            onChange={setKeepsScheduledRows}
          />
        </>
      )}
    </BottomSheet>
  );
}
