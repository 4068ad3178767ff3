import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { listRecoverableShifts } from '@/features/backup/application/recoverDamagedRecords';
import type { RestoreFlow } from '@/features/backup/application/useRestoreFlow';
import type { ValidatedBackup } from '@/features/backup/application/validateBackup';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';

import { BackupProgress } from './BackupProgress';
import { ExistingPasswordForm } from './ExistingPasswordForm';
import { RestorePreview } from './RestorePreview';

interface ConfirmButtonsProps {
  backup: ValidatedBackup;
  onConfirm: RestoreFlow['confirmRestore'];
}

function ConfirmButtons({ backup, onConfirm }: ConfirmButtonsProps): ReactElement {
  const { t } = useTranslation();
  const hasJobs = useRecords(({ jobs }) => jobs.length > 0);
  const recoverableCount = useRecordQuery(
    (records) => listRecoverableShifts(records, backup).length,
  );

  if (recoverableCount === undefined) return <LoadingState />;
  if (!hasJobs) {
    return <Button label={t('backup.restore.confirm')} onPress={() => onConfirm('restore')} />;
  }
  return (
    <>
      {recoverableCount > 0 && (
        <Button
          label={t('backup.recover.action', { count: recoverableCount })}
          onPress={() => onConfirm('recover')}
        />
      )}
      <Button
        variant={recoverableCount > 0 ? 'dangerText' : 'danger'}
        label={t('backup.restore.replace')}
        onPress={() => onConfirm('restore')}
      />
    </>
  );
}

/** One sheet serves every step, so that it does not close and open again between them. */
export function RestoreModal({ flow }: { flow: RestoreFlow }): ReactElement | null {
  const { t } = useTranslation();
  const { task, needsPassword, backup } = flow;

  function renderFooter(): ReactElement | null {
    if (needsPassword) return null;
    if (task.runningName) return <BackupProgress task={task} />;
    if (backup) return <ConfirmButtons backup={backup} onConfirm={flow.confirmRestore} />;
    return <Button label={t('backup.restore.pickAgain')} onPress={flow.pickBackup} />;
  }

  if (!task.runningName && !task.failure && !needsPassword && !backup) return null;
  return (
    <BottomSheet
      title={t(backup ? 'backup.restore.confirmTitle' : 'backup.restore.action')}
      onClose={flow.resetFlow}
      footer={renderFooter()}
    >
      {task.failure && (
        <Notice
          tone="negative"
          message={`${t(`backup.errors.${task.failure}`)} ${t('backup.restore.unchanged')}`}
        />
      )}
      {needsPassword && !task.failure && (
        <AppText color="textMuted">{t('backup.restore.passwordPrompt')}</AppText>
      )}
      {needsPassword && (
        <ExistingPasswordForm
          task={task}
          submitLabel={t('backup.restore.unlock')}
          onSubmit={flow.submitPassword}
        />
      )}
      {backup && <RestorePreview backup={backup} />}
    </BottomSheet>
  );
}
