import type { TFunction } from 'i18next';

import type { ChangeCounts, RecordSummary } from '@/features/backup/domain/recordSummary';

/** Returns ["260 shifts", "2 jobs", "14 photos"]. A count of 0 is omitted after the first two. */
export function formatRecordCounts(
  { shiftCount, jobCount, photoCount, stubCount, payItemCount }: RecordSummary,
  t: TFunction,
): string[] {
  return [
    t('common.shiftCount', { count: shiftCount }),
    t('backup.jobCount', { count: jobCount }),
    ...(photoCount > 0 ? [t('backup.photoCount', { count: photoCount })] : []),
    ...(stubCount > 0 ? [t('backup.stubCount', { count: stubCount })] : []),
    ...(payItemCount > 0 ? [t('backup.payItemCount', { count: payItemCount })] : []),
  ];
}

/** Returns one line for each kind of record that has changes which no backup holds. */
export function formatChangeCounts(
  { shiftCount, payItemCount }: ChangeCounts,
  t: TFunction,
): string[] {
  return [
    ...(shiftCount > 0 ? [t('backup.changedShifts', { count: shiftCount })] : []),
    ...(payItemCount > 0 ? [t('backup.changedPayItems', { count: payItemCount })] : []),
  ];
}
