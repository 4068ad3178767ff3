import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { useModalState } from '@/components/ui/useModalState';
import { showToast } from '@/core/toast';
import { setJobArchived } from '@/features/jobForm/application/jobActions';
import type { Job } from '@/features/jobs/domain/job.types';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import { JobActionChip } from './JobActionChip';

export function ArchiveJobChip({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const hasRunningShift = useRecords(({ runningShift }) => runningShift?.jobId === job.id);
  const confirmModal = useModalState();

  function requestArchive(): void {
    if (hasRunningShift) showToast('info', t('jobs.archive.shiftRunning'));
    else confirmModal.open();
  }

  return (
    <>
      <JobActionChip
        job={job}
        icon="archive-outline"
        label={t('jobs.archive.button')}
        onPress={requestArchive}
      />
      {confirmModal.isOpen && (
        <ConfirmSaveDialog
          icon="archive-outline"
          title={t('jobs.archive.title', { name: job.name })}
          message={t('jobs.archive.message')}
          confirmLabel={t('jobs.archive.confirm')}
          onConfirm={() => setJobArchived(database, job.id, true)}
          onCancel={confirmModal.close}
        />
      )}
    </>
  );
}
