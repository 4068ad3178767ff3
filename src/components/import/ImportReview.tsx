import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackLayout } from '@/components/layout/StackLayout';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { commitImport } from '@/features/import/application/importActions';
import type { ImportFile } from '@/features/import/application/readImportFile';
import { useImportPreview } from '@/features/import/application/useImportPreview';
import { truncateCell } from '@/features/import/domain/cellText';
import { hasAnyField } from '@/features/import/domain/columnMapping';
import { TIP_FIELDS } from '@/features/import/domain/importFields';
import type { ImportChoices } from '@/features/import/domain/previewImport';
import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import { useServices } from '@/services/ServicesContext';

import { ColumnList } from './ColumnList';
import { ImportQuestions } from './ImportQuestions';
import { ImportSummaryCard } from './ImportSummaryCard';
import { JobAssignmentFields } from './JobAssignmentFields';
import { UnreadableRowsCard } from './UnreadableRowsCard';

interface ImportReviewProps {
  header: ReactNode;
  file: ImportFile;
  defaultJob: Job;
  onClose: () => void;
}

export function ImportReview({
  header,
  file,
  defaultJob,
  onClose,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { runSave, isSaving } = useSave();
  const [choices, setChoices] = useState<ImportChoices>({ mapping: file.detectedMapping });
  const { preview, progress } = useImportPreview(file.table, choices, defaultJob);
  const plan = preview?.plan;
  const newRows = plan?.newRows ?? [];
  const count = newRows.length;
  const hasUnsplitTips =
    hasAnyField(choices.mapping, ['tips', 'netTips']) &&
    !hasAnyField(choices.mapping, ['cashTips', 'cardTips']);

  const updateChoices = useCallback((changes: Partial<ImportChoices>) => {
    setChoices((current) => ({ ...current, ...changes }));
  }, []);

  async function confirmImport(): Promise<void> {
    if (!(await runSave(() => commitImport(services, file.name, newRows)))) return;
    services.playSuccessHaptic();
    showToast('success', t('importer.imported', { count }));
    onClose();
  }

  const footer =
    progress !== undefined ? (
      <TaskProgress label={t('importer.checking')} fraction={progress} onCancel={onClose} />
    ) : (
      <>
        <Button
          label={count > 0 ? t('importer.confirm', { count }) : t('importer.title')}
          disabled={count === 0}
          isLoading={isSaving}
          onPress={confirmImport}
        />
        <Button variant="text" label={t('common.cancel')} disabled={isSaving} onPress={onClose} />
      </>
    );

  return (
    <StackLayout header={header} footer={footer}>
      {preview && (
        <>
          <ImportQuestions
            preview={preview}
            choices={choices}
            defaultJob={defaultJob}
            onChange={updateChoices}
          />
          <JobAssignmentFields
            assignments={preview.assignments}
            onChange={(key, jobId) =>
              updateChoices({ jobIds: new Map(choices.jobIds).set(key, jobId) })
            }
          />
        </>
      )}
      {plan && <ImportSummaryCard plan={plan} />}
      {!hasAnyField(choices.mapping, TIP_FIELDS) &&
        newRows.some(({ job, values }) => getTerms(job, values.date).tipped) && (
          <Notice tone="caution" message={t('importer.summary.noTips')} />
        )}
      {hasUnsplitTips && count > 0 && (
        <Notice tone="accent" message={t('importer.summary.unsplitTips')} />
      )}
      {plan && plan.ignoredHeaders.length > 0 && (
        <Notice
          tone="caution"
          message={t('importer.summary.ignoredColumns', {
            headers: plan.ignoredHeaders.map(truncateCell).join(', '),
          })}
        />
      )}
      {plan && plan.unreadableRows.length > 0 && <UnreadableRowsCard rows={plan.unreadableRows} />}
      <ColumnList table={file.table} mapping={choices.mapping} onChange={updateChoices} />
    </StackLayout>
  );
}
