import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/ui/LoadingState';
import { findJobOrFirst } from '@/features/jobs/domain/usableJobs';
import { useIsHistoryLoaded, useRecords } from '@/services/useRecords';

import { ClaimPackCard } from './ClaimPackCard';
import type { ShareProps } from './ReportCard';
import { ShiftLogCard } from './ShiftLogCard';
import { TipReportCard } from './TipReportCard';
import { WorkerDetailsRow } from './WorkerDetailsRow';
import { YearReportCard } from './YearReportCard';

interface ReportListProps extends ShareProps {
  /** Puts this job's claim pack first. */
  claimJobId: string | undefined;
}

/** Memoized, so that a progress update does not recalculate the cards. */
export const ReportList = memo(function ReportList({
  claimJobId,
  onShare,
}: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const isHistoryLoaded = useIsHistoryLoaded();
  const claimJob = useRecords(({ jobs, settings }) =>
    findJobOrFirst(jobs, claimJobId ?? settings.activeJobId),
  );
  if (!isHistoryLoaded) return <LoadingState message={t('common.loadingShifts')} />;

  const claimCard = claimJob && <ClaimPackCard initialJob={claimJob} onShare={onShare} />;
  return (
    <>
      <WorkerDetailsRow />
      {claimJobId !== undefined && claimCard}
      <ShiftLogCard onShare={onShare} />
      <TipReportCard onShare={onShare} />
      <YearReportCard onShare={onShare} />
      {claimJobId === undefined && claimCard}
    </>
  );
});
