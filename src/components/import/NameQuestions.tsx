import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { truncateCell } from '@/features/import/domain/cellText';
import type { ImportChoices } from '@/features/import/domain/importQuestions';
import type { UnknownRole } from '@/features/import/domain/roleAssignments';
import { deriveRoleId, getPricingRole, listRoles } from '@/features/jobs/domain/roles';

import { QuestionCard } from './QuestionCard';
import type { QuestionsProps } from './questions.types';

/** A column with more names than this holds something other than staff, such as clients. */
const MAX_WORKER_COUNT = 300;

/** Asks which worker, jobs and roles the names in the file stand for. */
export function NameQuestions({
  preview: { workerNames, assignments, unknownRoles = [] },
  choices,
  defaultJob,
  onChange,
}: QuestionsProps): ReactElement {
  const { t } = useTranslation();
  const unknownNames = assignments.filter(({ isUnknown }) => isUnknown).map(({ name }) => name);
  const nextRole = unknownRoles.find(({ key }) => !choices.roleIds?.has(key));
  const askedRoles = unknownRoles.filter(
    (role) => role === nextRole || choices.roleIds?.has(role.key),
  );

  function renderRoleQuestion({ key, name, job }: UnknownRole): ReactElement {
    const namedId = deriveRoleId(name);
    return (
      <QuestionCard
        key={key}
        label={t('importer.questions.role', { name: truncateCell(name) })}
        options={[
          ...listRoles(job).map((role) => ({ value: role.id, label: role.name ?? job.name })),
          {
            value: namedId,
            label: t('importer.questions.otherRole'),
            detail: t('importer.questions.otherRoleDetail', {
              role: getPricingRole(job, namedId).name ?? job.name,
            }),
          },
        ]}
        value={choices.roleIds?.get(key) ?? ''}
        onChange={(roleId) => onChange({ roleIds: new Map(choices.roleIds).set(key, roleId) })}
      />
    );
  }

  return (
    <>
      {workerNames && (
        <QuestionCard<ImportChoices['workerName']>
          label={t('importer.questions.workerName')}
          detail={t('importer.questions.workerNameDetail')}
          options={[
            ...workerNames
              .slice(0, MAX_WORKER_COUNT)
              .map((name) => ({ value: name, label: truncateCell(name) })),
            { value: null, label: t('importer.questions.allWorkers') },
          ]}
          value={choices.workerName}
          onChange={(workerName) => onChange({ workerName })}
        />
      )}
      {unknownNames.length > 0 && (
        <QuestionCard<ImportChoices['unknownJobAction']>
          label={t('importer.questions.unknownJobs')}
          detail={t('importer.questions.unknownJobsDetail', {
            names: truncateCell(unknownNames.join(', ')),
          })}
          options={[
            { value: 'merge', label: t('importer.questions.merge', { job: defaultJob.name }) },
            { value: 'skip', label: t('importer.questions.skip') },
          ]}
          value={choices.unknownJobAction}
          onChange={(unknownJobAction) => onChange({ unknownJobAction })}
        />
      )}
      {askedRoles.map(renderRoleQuestion)}
    </>
  );
}
