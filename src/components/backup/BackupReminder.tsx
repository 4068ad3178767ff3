import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNoticeSlot } from '@/components/ui/NoticeSlot';
import { useSave } from '@/core/useSave';
import { useIsBackupDue } from '@/features/backup/application/useIsBackupDue';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { useServices } from '@/services/ServicesContext';

export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, database } = useServices();
  const { runSave } = useSave();
  const isVisible = useNoticeSlot('backup', useIsBackupDue());

  function dismissReminder(): void {
    void runSave(() => updateSettings(database, { backupReminderDismissedAtMs: clock.getNowMs() }));
  }

  if (!isVisible) return null;
  return (
    <Notice
      tone="accent"
      message={t('backup.reminder.message')}
      actions={[
        { label: t('backup.reminder.action'), onPress: () => navigation.navigate('Backup') },
        { label: t('backup.reminder.dismiss'), onPress: dismissReminder },
      ]}
    />
  );
}
