import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JobFilter } from '@/components/jobs/JobFilter';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import { useJob } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { createClaimPack } from '@/features/reports/application/claim/claimPack';
import {
  getClaim,
  getShortRange,
  listCountedPeriods,
} from '@/features/reports/application/claim/claimQueries';
import { useRangeChoice } from '@/features/reports/application/useRangeChoice';
import { listRangePresets } from '@/features/reports/domain/rangePresets';
import { findHistoryRange } from '@/features/shifts/domain/shiftQueries';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useRecords } from '@/services/useRecords';

import { RangePicker } from './RangePicker';
import { RangeSummary } from './RangeSummary';
import { ReportCard, type ShareProps } from './ReportCard';
import { ReportContent } from './ReportContent';

interface ClaimPackCardProps extends ShareProps {
  initialJob: Job;
}

export function ClaimPackCard({ initialJob, onShare }: ClaimPackCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const today = useToday();
  const jobs = useRecords((records) => records.jobs);
  const stubs = useRecords((records) => records.stubs);
  const shiftsByMonth = useRecords((records) => records.shiftsByMonth);
  const [jobId, setJobId] = useState(initialJob.id);
  const job = useJob(jobId) ?? initialJob;

  const countedPeriods = useMemo(
    () => listCountedPeriods(job, { shiftsByMonth, stubs }),
    [job, shiftsByMonth, stubs],
  );
  const presets = listRangePresets(today, findHistoryRange([job], shiftsByMonth));
  const shortRange = getShortRange(countedPeriods);
  const rangeChoice = useRangeChoice(
    shortRange ? [{ name: 'shortStubs', range: shortRange }, ...presets] : presets,
  );
  const claim = getClaim(job, shiftsByMonth, countedPeriods, rangeChoice.range);

  function openPay(): void {
    const params = { jobId: job.id, date: claim.range.start };
    navigation.navigate('Tabs', { screen: 'Pay', params }, { pop: true });
  }

  return (
    <ReportCard kind="claim">
      <RangePicker choice={rangeChoice}>
        {jobs.length > 1 && <JobFilter groupOptions={[]} value={job.id} onChange={setJobId} />}
      </RangePicker>
      <ReportContent range={claim.range} isEmpty={claim.shifts.length === 0}>
        <RangeSummary range={claim.range} shiftCount={claim.shifts.length} />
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
          onPress={() => onShare((context) => createClaimPack(context, claim))}
        />
      </ReportContent>
    </ReportCard>
  );
}
