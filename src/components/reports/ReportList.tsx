import { memo, type ReactElement } from 'react';

import { findJobOrFirst } from '@/features/jobs/domain/usableJobs';
import { useRecords } from '@/services/useRecords';

import { ClaimPackCard } from './ClaimPackCard';
import { IncomeProofCard } from './IncomeProofCard';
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
}: ReportListProps): ReactElement | null {
  const initialJob = useRecords(({ jobs, settings }) =>
    findJobOrFirst(jobs, claimJobId ?? settings.activeJobId),
  );
  if (!initialJob) return null;

  const claimCard = <ClaimPackCard initialJob={initialJob} onShare={onShare} />;
  return (
    <>
      <WorkerDetailsRow />
      {claimJobId !== undefined && claimCard}
      <ShiftLogCard onShare={onShare} />
      <TipReportCard initialJob={initialJob} onShare={onShare} />
      <YearReportCard onShare={onShare} />
      <IncomeProofCard initialJob={initialJob} onShare={onShare} />
      {claimJobId === undefined && claimCard}
    </>
  );
});
