import { type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { StackLayout } from '@/components/layout/StackLayout';
import type { ImportSheet } from '@/features/import/application/readImportFile';
import { useImportPreview } from '@/features/import/application/useImportPreview';
import type { ImportChoices } from '@/features/import/domain/importQuestions';
import type { PlanRequest } from '@/features/import/domain/planImport';
import { findSavedChoices } from '@/features/import/domain/savedLayouts';
import type { Job } from '@/features/jobs/domain/job.types';
import { useRecords } from '@/services/useRecords';

import { ColumnList } from './ColumnList';
import { ColumnNotice } from './ColumnNotice';
import { ColumnQuestions } from './ColumnQuestions';
import { ConflictsCard } from './ConflictsCard';
import { FormatQuestions } from './FormatQuestions';
import { ImportFooter } from './ImportFooter';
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
  const layouts = useRecords(({ settings }) => settings.importLayouts);
  const [choices, setChoices] = useState<ImportChoices>(
    () => findSavedChoices(layouts ?? [], table.headers) ?? { mapping: detectedMapping },
  );
  const [conflictActions, setConflictActions] = useState<PlanRequest['conflictActions']>(new Map());
  const { preview, plan, progress } = useImportPreview(table, choices, conflictActions, defaultJob);

  const updateChoices = useCallback((changes: Partial<ImportChoices>) => {
    setChoices((current) => ({ ...current, ...changes }));
  }, []);

  const footer = (
    <ImportFooter
      request={plan && { fileName, headers: table.headers, choices, plan }}
      progress={progress}
      onClose={onClose}
    />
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
