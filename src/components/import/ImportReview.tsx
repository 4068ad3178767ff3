import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackLayout } from '@/components/layout/StackLayout';
import { Button } from '@/components/ui/Button';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { commitImport } from '@/features/import/application/importActions';
import type { ImportSheet } from '@/features/import/application/readImportFile';
import { useImportPreview } from '@/features/import/application/useImportPreview';
import type { ImportChoices } from '@/features/import/domain/importQuestions';
import type { PlanRequest } from '@/features/import/domain/planImport';
import { findSavedChoices } from '@/features/import/domain/savedLayouts';
import type { Job } from '@/features/jobs/domain/job.types';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import { ColumnList } from './ColumnList';
import { ColumnNotice } from './ColumnNotice';
import { ColumnQuestions } from './ColumnQuestions';
import { ConflictsCard } from './ConflictsCard';
import { FormatQuestions } from './FormatQuestions';
import { ImportSummaryCard } from './ImportSummaryCard';
import { JobAssignmentFields } from './JobAssignmentFields';
import { LineGroups } from './LineGroups';
import { NameQuestions } from './NameQuestions';
import { SampleShifts } from './SampleShifts';

interface ImportReviewProps {
  header: ReactNode;
  /** Shown above the other questions. */
  sheetQuestion: ReactNode;
  fileName: string;
  sheet: ImportSheet;
  defaultJob: Job;
  onClose: () => void;
}

export function ImportReview({
  header,
  sheetQuestion,
  fileName,
  sheet: { table, detectedMapping },
  defaultJob,
  onClose,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { runSave, isSaving } = useSave();
  const layouts = useRecords(({ settings }) => settings.importLayouts);
  const [choices, setChoices] = useState<ImportChoices>(
    () => findSavedChoices(layouts ?? [], table.headers) ?? { mapping: detectedMapping },
  );
  const [conflictActions, setConflictActions] = useState<PlanRequest['conflictActions']>(new Map());
  const { preview, plan, progress } = useImportPreview(table, choices, conflictActions, defaultJob);
  const count = plan ? plan.newRows.length + plan.replacements.length : 0;

  const updateChoices = useCallback((changes: Partial<ImportChoices>) => {
    setChoices((current) => ({ ...current, ...changes }));
  }, []);

  async function saveImport(): Promise<void> {
    const isSaved =
      plan && (await commitImport(services, { fileName, headers: table.headers, choices, plan }));
    if (!isSaved) {
      showToast('error', t('importer.outdated'));
      return;
    }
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
          onPress={() => runSave(saveImport)}
        />
        <Button variant="text" label={t('common.cancel')} disabled={isSaving} onPress={onClose} />
      </>
    );
  const questionProps = preview && { preview, choices, defaultJob, onChange: updateChoices };

  return (
    <StackLayout header={header} footer={footer}>
      {sheetQuestion}
      {questionProps && (
        <>
          <NameQuestions {...questionProps} />
          <FormatQuestions {...questionProps} />
          <ColumnQuestions {...questionProps} />
          <JobAssignmentFields
            assignments={questionProps.preview.assignments}
            onChange={(key, jobId) =>
              updateChoices({ jobIds: new Map(choices.jobIds).set(key, jobId) })
            }
          />
        </>
      )}
      {plan && (
        <>
          {(plan.newRows.length > 0 || plan.conflicts.length === 0) && (
            <ImportSummaryCard plan={plan} />
          )}
          {plan.conflicts.length > 0 && (
            <ConflictsCard plan={plan} actions={conflictActions} onChange={setConflictActions} />
          )}
          <ColumnNotice plan={plan} mapping={choices.mapping} />
          <LineGroups plan={plan} />
          <SampleShifts plan={plan} />
        </>
      )}
      <ColumnList table={table} mapping={choices.mapping} onChange={updateChoices} />
    </StackLayout>
  );
}
