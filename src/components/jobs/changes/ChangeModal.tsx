import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateTimeFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useModalState } from '@/components/ui/useModalState';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { saveJob } from '@/features/jobForm/application/jobActions';
import { findValueSection } from '@/features/jobForm/application/jobSections';
import { usePayEffect } from '@/features/jobForm/application/usePayEffect';
import {
  addRows,
  dateValues,
  findNextRow,
  findReplacementRow,
  removeRow,
} from '@/features/jobForm/domain/historyEdits';
import { getRowKey, type HistoryRow, listSubjectRows } from '@/features/jobForm/domain/jobHistory';
import type { Job } from '@/features/jobs/domain/job.types';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/useClockValue';
import { addDays } from '@/utils/calendarDate';

import { PayEffectDialog } from './PayEffectDialog';
import { PayEffectNotice } from './PayEffectNotice';
import { useRowText } from './useRowText';

interface ChangeModalProps {
  job: Job;
  row: HistoryRow;
  onClose: () => void;
}

/** Moves or removes one row of a job's history, or opens the job form on its value. */
export function ChangeModal({ job, row, onClose }: ChangeModalProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const { runSave, isSaving, saveError } = useSave();
  const today = useToday();
  const describeRow = useRowText(job);
  const removeModal = useModalState();
  const [movedRow, setMovedRow] = useState(row);

  const isMoved = movedRow.effectiveFrom !== row.effectiveFrom;
  const isDateTaken =
    isMoved && listSubjectRows(job, row).some((other) => getRowKey(other) === getRowKey(movedRow));
  const jobWithoutRow = removeRow(job, row);
  const movedJob = addRows(jobWithoutRow, [movedRow]);
  const payEffect = usePayEffect(isMoved && !isDateTaken ? movedJob : job);
  const replacementRow = findReplacementRow(job, row);

  async function saveAndClose(newJob: Job): Promise<void> {
    await saveJob(database, newJob);
    onClose();
    showToast('success', t('jobs.saved'));
  }

  function editValue(): void {
    const nextDate = findNextRow(job, row)?.effectiveFrom ?? today;
    onClose();
    navigation.navigate('JobForm', {
      jobId: job.id,
      changeDate: row.effectiveFrom ?? addDays(nextDate, -1),
      openSection: findValueSection(row),
    });
  }

  return (
    <FormSheet
      title={describeRow(row).label}
      hasChanges={isMoved}
      error={saveError}
      onClose={onClose}
      footer={
        isMoved ? (
          <>
            <PayEffectNotice effect={payEffect} />
            <Button
              label={t('common.save')}
              disabled={isDateTaken}
              isLoading={isSaving || payEffect.isCalculating}
              onPress={() => void runSave(() => saveAndClose(movedJob))}
            />
          </>
        ) : (
          <>
            <Button variant="secondary" label={t('jobs.list.edit')} onPress={editValue} />
            <Button
              variant="dangerText"
              label={t('jobs.changes.remove')}
              onPress={removeModal.open}
            />
          </>
        )
      }
    >
      <AppText variant="value">{describeRow(row).value}</AppText>
      {movedRow.effectiveFrom && (
        <DateField
          label={t('jobs.payChange.firstDay')}
          error={isDateTaken ? t('jobs.errors.duplicateDate') : undefined}
          value={movedRow.effectiveFrom}
          onChange={(date) => setMovedRow(dateValues(jobWithoutRow, [row], date)[0] ?? row)}
        />
      )}
      {removeModal.isOpen && (
        <PayEffectDialog
          newJob={jobWithoutRow}
          isDestructive
          icon="trash-outline"
          title={t('jobs.changes.removeTitle', { value: describeRow(row).value })}
          message={t(
            row.effectiveFrom ? 'jobs.changes.removeMessage' : 'jobs.changes.removeFirstMessage',
            {
              value: replacementRow
                ? describeRow(replacementRow).value
                : t('jobs.changes.bundledMinimum'),
            },
          )}
          confirmLabel={t('jobs.changes.remove')}
          onConfirm={() => saveAndClose(jobWithoutRow)}
          onCancel={removeModal.close}
        />
      )}
    </FormSheet>
  );
}
