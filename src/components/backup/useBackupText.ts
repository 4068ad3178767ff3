import { useTranslation } from 'react-i18next';

import { useServices } from '@/core/ServicesContext';
import type { RecordSummary } from '@/features/backup/domain/recordSummary';
import { useFormatter } from '@/i18n/LocaleProvider';
import { getZonedTime } from '@/utils/timeZone';

interface BackupText {
  /** ["260 shifts", "2 jobs", "14 photos"]. Photos and stubs are left out when there are none. */
  listCounts(summary: RecordSummary): string[];
  formatInstant(instantMs: number): string;
}

export function useBackupText(): BackupText {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDateTime } = useFormatter();
  return {
    listCounts: ({ shiftCount, jobCount, photoCount, stubCount }) => [
      t('common.shiftCount', { count: shiftCount }),
      t('backup.jobCount', { count: jobCount }),
      ...(photoCount > 0 ? [t('backup.photoCount', { count: photoCount })] : []),
      ...(stubCount > 0 ? [t('backup.stubCount', { count: stubCount })] : []),
    ],
    formatInstant: (instantMs) => formatDateTime(getZonedTime(instantMs, clock.getTimeZone())),
  };
}
