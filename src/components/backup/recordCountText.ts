import type { TFunction } from 'i18next';

import type { RecordSummary } from '@/features/backup/domain/recordSummary';

/** Returns ["260 shifts", "2 jobs", "14 photos"]. A photo or stub count of 0 is omitted. */
export function formatRecordCounts(
  { shiftCount, jobCount, photoCount, stubCount }: RecordSummary,
  t: TFunction,
): string[] {
  return [
    t('common.shiftCount', { count: shiftCount }),
    t('backup.jobCount', { count: jobCount }),
    ...(photoCount > 0 ? [t('backup.photoCount', { count: photoCount })] : []),
    ...(stubCount > 0 ? [t('backup.stubCount', { count: stubCount })] : []),
  ];
}
