import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskProgress } from '@/components/ui/TaskProgress';
import type { BackupTask } from '@/features/backup/application/useBackupTask';

export function BackupProgress({ task }: { task: BackupTask }): ReactElement | null {
  const { t } = useTranslation();
  if (!task.runningName) return null;
  return (
    <TaskProgress
      label={t(`backup.progress.${task.runningName}`)}
      fraction={task.fraction}
      onCancel={task.cancelTask}
    />
  );
}
