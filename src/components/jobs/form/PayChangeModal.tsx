import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/forms/DateTimeFields';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { RadioGroup } from '@/components/ui/RadioGroup';
import type { JobPrompt } from '@/features/jobForm/application/useJobSave';
import { usePayEffect } from '@/features/jobForm/application/usePayEffect';
import {
  applyRows,
  correctValues,
  dateValues,
  findNextRow,
  listScheduledRows,
  proposeFirstDay,
  removeRow,
} from '@/features/jobForm/domain/historyEdits';
import { getSubject, type HistoryRow } from '@/features/jobForm/domain/jobHistory';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { addDays } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

import { PayEffectNotice } from '../changes/PayEffectNotice';
import { useRowText } from '../changes/useRowText';

interface PayChangeModalProps extends Extract<JobPrompt, { kind: 'change' }> {
  /** True when the form was opened on a row of the Changes list. */
  editsStoredChange: boolean;
  onClose: () => void;
}

type Answer = 'dated' | 'correction' | undefined;

export function PayChangeModal({
  job,
  values,
  formDate,
  editsStoredChange,
  onAnswer,
  onClose,
}: PayChangeModalProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const describeRow = useRowText(job);
  const subject = values.some(({ kind }) => kind === 'rate') ? 'rate' : 'setting';
  // A new rate is usually a raise. A new setting is as often one that was never entered.
  const newValueAnswer = subject === 'rate' ? 'dated' : undefined;
  const [answer, setAnswer] = useState<Answer>(editsStoredChange ? 'correction' : newValueAnswer);
  const [firstDay, setFirstDay] = useState(() => proposeFirstDay(job, values, formDate));
  const [keepsScheduledRows, setKeepsScheduledRows] = useState<boolean>();

  const isDated = answer === 'dated';
  const rows = isDated ? dateValues(job, values, firstDay) : correctValues(job, values, formDate);
  const scheduledRows = isDated ? listScheduledRows(job, rows, today) : [];
  const removedRows = keepsScheduledRows === false ? scheduledRows : [];
  const newJob = removedRows.reduce(removeRow, applyRows(job, rows));
  const payEffect = usePayEffect(answer ? newJob : job);
  const isAnswered = answer && (scheduledRows.length === 0 || keepsScheduledRows !== undefined);
  const lastStartDate =
    rows
      .flatMap((row) => row.effectiveFrom ?? [])
      .sort()
      .at(-1) ?? firstDay;

  /** A later change ends `row`, so the value that the user typed may not be today's. */
  function describeEnd(row: HistoryRow): string | undefined {
    const nextDate = findNextRow(newJob, row)?.effectiveFrom;
    return (
      nextDate &&
      t('jobs.changes.until', { date: formatDate(addDays(nextDate, -1), 'monthDayYear') })
    );
  }

  function renderRow(row: HistoryRow): ReactElement {
    const { label, value, start } = describeRow(row);
    return (
      <View key={getSubject(row)} accessible>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText color="textMuted">
          {joinParts(answer ? [value, start, describeEnd(row)] : [value])}
        </AppText>
      </View>
    );
  }

  return (
    <BottomSheet
      title={t('jobs.payChange.title')}
      onClose={onClose}
      footer={
        <>
          {answer && <PayEffectNotice effect={payEffect} />}
          <Button
            label={t('common.continue')}
            disabled={!isAnswered}
            isLoading={payEffect.isCalculating}
            onPress={() => onAnswer(newJob, isDated ? lastStartDate : formDate)}
          />
        </>
      }
    >
      {rows.map(renderRow)}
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
