import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useRecords } from '@/core/storage/useRecords';
import type { RestoreFlow } from '@/features/backup/application/useRestoreFlow';

import { RestorePreview } from './RestorePreview';
import { TaskProgress } from './TaskProgress';
import { UnlockBackupForm } from './UnlockBackupForm';

/** One sheet for every step, because iOS cannot present a modal while another is closing. */
export function RestoreModal({ flow }: { flow: RestoreFlow }): ReactElement | null {
  const { t } = useTranslation();
  const hasCurrentData = useRecords(({ jobs }) => jobs.length > 0);
  const { task, needsPassword, backup } = flow;

  function renderFooter(): ReactElement | null {
    if (needsPassword) return null;
    if (task.runningName) return <TaskProgress task={task} />;
    if (!backup) return <Button label={t('backup.restore.pickAgain')} onPress={flow.pickBackup} />;
    return (
      <Button
        variant={hasCurrentData ? 'danger' : 'primary'}
        label={t(hasCurrentData ? 'backup.restore.replace' : 'backup.restore.confirm')}
        onPress={flow.confirmRestore}
      />
    );
  }

  if (!task.runningName && !task.failure && !needsPassword && !backup) return null;
  return (
    <BottomSheet
      title={t(backup ? 'backup.restore.confirmTitle' : 'backup.restore.action')}
      onClose={flow.cancelRestore}
      footer={renderFooter()}
    >
      {task.failure && (
        <Notice
          tone="negative"
          message={`${t(`backup.errors.${task.failure}`)} ${t('backup.restore.unchanged')}`}
        />
      )}
      {needsPassword && <UnlockBackupForm flow={flow} />}
      {backup && <RestorePreview backup={backup} />}
    </BottomSheet>
  );
}
