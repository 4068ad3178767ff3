import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ALL_JOBS, JobFilter } from '@/components/jobs/JobFilter';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { LoadingState } from '@/components/ui/LoadingState';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getEarnings } from '@/features/pay/application/payQueries';
import { findRecordRange } from '@/features/pay/domain/recordRange';
import { hasEarnings } from '@/features/reports/application/monthEarnings';
import { createShiftLogCsv, createShiftLogPdf } from '@/features/reports/application/shiftLog';
import { useRangeChoice } from '@/features/reports/application/useRangeChoice';
import { listRangePresets } from '@/features/reports/domain/rangePresets';
import { useToday } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import { sumBy } from '@/utils/collections';

import { RangePicker } from './RangePicker';
import { RangeSummary } from './RangeSummary';
import { ReportCard, type ShareProps } from './ReportCard';
import { ReportContent } from './ReportContent';

export function ShiftLogCard({ onShare }: ShareProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const allJobs = useRecords((records) => records.jobs);
  const [jobChoice, setJobChoice] = useState(ALL_JOBS);
  const [includesNotes, setIncludesNotes] = useState(true);
  const jobs = allJobs.filter(({ id }) => jobChoice === ALL_JOBS || jobChoice === id);
  const historyRange = useRecordQuery((records) => findRecordRange(jobs, records));
  const rangeChoice = useRangeChoice(listRangePresets(today, historyRange));
  const { range } = rangeChoice;
  const jobEarnings = useRecordQuery((records) =>
    jobs.map((job) => getEarnings([job], records, range)),
  );
  if (!jobEarnings) return <LoadingState />;
  const scope = { jobs, range };

  return (
    <ReportCard kind="shiftLog">
      <RangePicker choice={rangeChoice}>
        {allJobs.length > 1 && (
          <JobFilter
            groupOptions={[{ value: ALL_JOBS, label: t('common.allJobs') }]}
            value={jobChoice}
            onChange={setJobChoice}
          />
        )}
      </RangePicker>
      <ReportContent range={range} isEmpty={!jobEarnings.some(hasEarnings)}>
        <RangeSummary
          range={range}
          shiftCount={sumBy(jobEarnings, (earnings) => earnings.shiftCount)}
        />
        <SwitchRow
          variant="plain"
          title={t('reports.shiftLog.includeNotes')}
          value={includesNotes}
          onChange={setIncludesNotes}
        />
        <Columns>
          <Button
            variant="tinted"
            label={t('reports.shiftLog.sharePdf')}
            onPress={() =>
              onShare((context) => createShiftLogPdf(context, { ...scope, includesNotes }))
            }
          />
          <Button
            variant="tinted"
            label={t('reports.shiftLog.shareCsv')}
            onPress={() => onShare((context) => createShiftLogCsv(context, scope))}
          />
        </Columns>
      </ReportContent>
    </ReportCard>
  );
}
