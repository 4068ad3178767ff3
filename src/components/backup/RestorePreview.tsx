import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import type { Records } from '@/database/database.types';
import type { ValidatedBackup } from '@/features/backup/application/validateBackup';
import { countLostRecords, summarizeRecords } from '@/features/backup/domain/recordSummary';
import { useInstantFormatter } from '@/i18n/useInstantFormatter';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import { joinParts } from '@/utils/text';

import { OmissionsNotice } from './OmissionsNotice';
import { RecordSummaryCard } from './RecordSummaryCard';

/** Shows what a backup holds beside what it would replace. */
export function RestorePreview({ backup }: { backup: ValidatedBackup }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useInstantFormatter();
  const isShiftRunning = useRecords(({ runningShift }) => runningShift !== null);
  const hasEarlierUndo = useRecords(({ generation }) => generation.previous !== undefined);
  const compareWithBackup = useCallback(
    (records: Records) => {
      const { documents, shiftsByMonth, manifest } = backup;
      const backupRecords = { ...documents, shiftsByMonth };
      return {
        backupSummary: summarizeRecords(backupRecords, manifest.omissions.photoCount),
        currentSummary: summarizeRecords(records),
        lostCounts: countLostRecords(records, backupRecords),
      };
    },
    [backup],
  );
  const comparison = useRecordQuery(compareWithBackup);
  if (!comparison) return <LoadingState />;
  const { backupSummary, currentSummary, lostCounts } = comparison;
  const { shiftCount, payItemCount } = lostCounts;

  const hasCurrentData = currentSummary.jobCount > 0;
  const warning = joinParts(
    [
      shiftCount > 0 && t('backup.restore.lostShifts', { count: shiftCount }),
      payItemCount > 0 && t('backup.restore.lostPayItems', { count: payItemCount }),
      isShiftRunning && t('backup.restore.runningShift'),
      hasEarlierUndo && t('backup.restore.earlierUndo'),
    ],
    ' ',
  );

  return (
    <>
      <AppText color="textMuted">
        {t('backup.restore.createdAt', { time: formatInstant(backup.manifest.createdAtMs) })}
      </AppText>
      {warning ? <Notice tone="caution" message={warning} /> : null}
      <OmissionsNotice omissions={backup.manifest.omissions} />
      <Columns>
        <RecordSummaryCard title={t('backup.restore.inBackup')} summary={backupSummary} />
        {hasCurrentData && (
          <RecordSummaryCard title={t('backup.restore.onPhone')} summary={currentSummary} />
        )}
      </Columns>
      {hasCurrentData && <AppText color="textMuted">{t('backup.restore.replaces')}</AppText>}
    </>
  );
}
