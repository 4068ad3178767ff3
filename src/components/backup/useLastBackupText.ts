import { useTranslation } from 'react-i18next';

import { useServices } from '@/core/ServicesContext';
import { useRecords } from '@/core/storage/useRecords';
import { useFormatter } from '@/i18n/LocaleProvider';
import { getZonedTime } from '@/utils/timeZone';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatter();
  const lastBackupAtMs = useRecords(({ settings }) => settings.lastBackupAtMs);
  if (lastBackupAtMs === undefined) return t('settings.noBackup');
  const { date } = getZonedTime(lastBackupAtMs, clock.getTimeZone());
  return t('settings.lastBackup', { date: formatDate(date, 'monthDayYear') });
}
