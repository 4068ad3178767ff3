import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JobFilter } from '@/components/jobs/JobFilter';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { useModalState } from '@/components/ui/useModalState';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Records } from '@/database/database.types';
import { useJob } from '@/features/jobs/application/useJobs';
import { findRecordRange } from '@/features/pay/domain/recordRange';
import { createClaimPack } from '@/features/reports/application/claim/claimPack';
import {
  getClaim,
  getShortRange,
  listCountedPeriods,
} from '@/features/reports/application/claim/claimQueries';
import { useRangeChoice } from '@/features/reports/application/useRangeChoice';
import { listRangePresets } from '@/features/reports/domain/rangePresets';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';

import { ClaimDetailsModal } from './ClaimDetailsModal';
import { RangePicker } from './RangePicker';
import { type JobCardProps, ReportCard } from './ReportCard';
import { ReportContent } from './ReportContent';

export function ClaimPackCard({ initialJob, onShare }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange, formatMoney } = useFormatter();
  const today = useToday();
  const jobs = useRecords((records) => records.jobs);
  const hasWorkerName = useRecords(({ settings }) => Boolean(settings.workerName));
  const detailsModal = useModalState();
  const [jobId, setJobId] = useState(initialJob.id);
  const job = useJob(jobId) ?? initialJob;

  const countedPeriods = useRecordQuery(
    useCallback((records: Records) => listCountedPeriods(job, records), [job]),
  );
  const historyRange = useRecordQuery((records) => findRecordRange([job], records));
  const presets = listRangePresets(today, historyRange);
  const shortRange = countedPeriods && getShortRange(countedPeriods);
  const rangeChoice = useRangeChoice(
    shortRange ? [{ name: 'shortStubs', range: shortRange }, ...presets] : presets,
  );
  const claim = useRecordQuery(
    (records) => countedPeriods && getClaim(job, records, countedPeriods, rangeChoice.range),
  );
  if (!claim) return <LoadingState />;

  function sharePack(): void {
    detailsModal.close();
    onShare((context) => createClaimPack(context, job.id, rangeChoice.range));
  }

  function openPay(): void {
    const params = { jobId: job.id, date: rangeChoice.range.start };
    navigation.navigate('Tabs', { screen: 'Pay', params }, { pop: true });
  }

  return (
    <ReportCard kind="claim">
      <RangePicker choice={rangeChoice}>
        {jobs.length > 1 && <JobFilter groupOptions={[]} value={job.id} onChange={setJobId} />}
      </RangePicker>
      <ReportContent range={claim.range} isEmpty={claim.isEmpty}>
        <AppText variant="detail" color="textMuted">
          {formatDateRange(claim.range)}
        </AppText>
        {claim.comparedPeriods.length > 0 ? (
          <ValueRow
            label={t('pdf.claim.unpaidTotal')}
            value={formatMoney(claim.unpaidCents, job.currency)}
          />
        ) : (
          <Notice
            tone="caution"
            message={t('reports.claim.noStubs')}
            actions={[{ label: t('reports.claim.openPay'), onPress: openPay }]}
          />
        )}
        <Button
          label={t('reports.claim.share')}
          onPress={hasWorkerName && job.employerAddress ? sharePack : detailsModal.open}
        />
      </ReportContent>
      <AppText variant="detail" color="textMuted">
        {t('reports.claim.timeLimit')}
      </AppText>
      {detailsModal.isOpen && (
        <ClaimDetailsModal job={job} onContinue={sharePack} onClose={detailsModal.close} />
      )}
    </ReportCard>
  );
}
