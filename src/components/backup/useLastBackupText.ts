import { useTranslation } from 'react-i18next';

import { useInstantFormatter } from '@/i18n/useInstantFormatter';
import { useRecords } from '@/services/useRecords';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatInstantDate } = useInstantFormatter();
  const lastBackupAtMs = useRecords(({ settings }) => settings.lastBackupAtMs);
  if (lastBackupAtMs === undefined) return t('settings.noBackup');
  return t('settings.lastBackup', { date: formatInstantDate(lastBackupAtMs) });
}
