import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { useModalState } from '@/components/ui/useModalState';
import { deleteJob } from '@/features/jobForm/application/jobActions';
import type { Job } from '@/features/jobs/domain/job.types';
import { useServices } from '@/services/ServicesContext';

import { JobActionChip } from './JobActionChip';

export function DeleteJobChip({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const confirmModal = useModalState();

  return (
    <>
      <JobActionChip
        job={job}
        icon="trash-outline"
        label={t('jobs.delete.button')}
        onPress={confirmModal.open}
      />
      {confirmModal.isOpen && (
        <ConfirmSaveDialog
          isDestructive
          icon="trash-outline"
          title={t('jobs.delete.title', { name: job.name })}
          message={t('jobs.delete.message')}
          confirmLabel={t('jobs.delete.confirm')}
          onConfirm={() => deleteJob(database, job.id)}
          onCancel={confirmModal.close}
        />
      )}
    </>
  );
}
