import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { formatJobName } from '@/features/csvExport/domain/jobNames';
import { truncateCell } from '@/features/import/domain/cellText';
import type { JobAssignment } from '@/features/import/domain/jobAssignments';
import { useRecords } from '@/services/useRecords';

/** A column with more names than this holds something other than jobs, such as clients. */
const MAX_FIELD_COUNT = 20;

interface JobAssignmentFieldsProps {
  assignments: readonly JobAssignment[];
  onChange: (key: string, jobId: string | null) => void;
}

export function JobAssignmentFields({
  assignments,
  onChange,
}: JobAssignmentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const jobs = useRecords((records) => records.jobs);
  const [openAssignment, setOpenAssignment] = useState<JobAssignment>();
  const jobOptions = jobs.map((job) => ({ value: job.id, label: formatJobName(job, jobs) }));
  const skipOption = { value: null, label: t('importer.notImported') };

  function getLabel({ name }: JobAssignment): string {
    return name
      ? t('importer.namedDestination', { name: truncateCell(name) })
      : t('importer.destination');
  }

  return (
    <>
      {assignments.slice(0, MAX_FIELD_COUNT).map((assignment) => (
        <SelectField
          key={assignment.key}
          label={getLabel(assignment)}
          valueText={assignment.job ? formatJobName(assignment.job, jobs) : skipOption.label}
          onPress={() => setOpenAssignment(assignment)}
        />
      ))}
      {openAssignment && (
        <ChoiceSheet<string | null>
          label={getLabel(openAssignment)}
          options={assignments.length > 1 ? [...jobOptions, skipOption] : jobOptions}
          value={openAssignment.job?.id ?? null}
          onChange={(jobId) => onChange(openAssignment.key, jobId)}
          onClose={() => setOpenAssignment(undefined)}
        />
      )}
    </>
  );
}
