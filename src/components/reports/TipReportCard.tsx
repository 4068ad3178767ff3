import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JobFilter } from '@/components/jobs/JobFilter';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { LoadingState } from '@/components/ui/LoadingState';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { ValueRow } from '@/components/ui/ValueRow';
import { useJob } from '@/features/jobs/application/useJobs';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { getTipSummary, isUsJob, usesForm4070 } from '@/features/reports/application/tipQueries';
import { createTipReport } from '@/features/reports/application/tipReport';
import { getNextDueMonth, getTipReportDueDate } from '@/features/reports/domain/tipLines';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import { addDays, type CalendarDate, getMonth, getMonthRange } from '@/utils/calendarDate';

import { type JobCardProps, ReportCard } from './ReportCard';
import { ReportContent } from './ReportContent';

const PERIOD_KINDS = ['month', 'payPeriod'] as const;

export function TipReportCard({ initialJob, onShare }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatMoney, formatMonth } = useFormatter();
  const today = useToday();
  const hasSeveralJobs = useRecords(({ jobs }) => jobs.length > 1);
  const [jobId, setJobId] = useState(initialJob.id);
  const job = useJob(jobId) ?? initialJob;
  const [chosenKind, setChosenKind] = useState<(typeof PERIOD_KINDS)[number]>('month');
  const [chosenDate, setChosenDate] = useState<CalendarDate>();

  const isAlwaysMonthly = isUsJob(job, today);
  const periodKind = isAlwaysMonthly ? 'month' : chosenKind;
  const month = chosenDate ? getMonth(chosenDate) : getNextDueMonth(today);
  const range =
    periodKind === 'month' ? getMonthRange(month) : getPayPeriod(job, chosenDate ?? today);
  const summary = useRecordQuery((records) => getTipSummary(job, records, range));
  if (!summary) return <LoadingState />;

  return (
    <ReportCard kind="tipReport">
      {hasSeveralJobs && (
        <Row>
          <JobFilter groupOptions={[]} value={job.id} onChange={setJobId} />
        </Row>
      )}
      {!isAlwaysMonthly && (
        <ChipGroup
          label={t('pdf.dates')}
          options={PERIOD_KINDS.map((value) => ({
            value,
            label: t(`reports.tipReport.${value}.name`),
          }))}
          value={periodKind}
          onChange={setChosenKind}
        />
      )}
      <Stepper
        text={periodKind === 'month' ? formatMonth(month) : formatDateRange(range, today)}
        previous={{
          label: t(`reports.tipReport.${periodKind}.previous`),
          onPress: () => setChosenDate(addDays(range.start, -1)),
        }}
        next={{
          label: t(`reports.tipReport.${periodKind}.next`),
          onPress: () => setChosenDate(addDays(range.end, 1)),
          disabled: range.end >= today,
        }}
      />
      {usesForm4070(summary) && (
        <AppText variant="detail" color="textMuted" align="center">
          {t('reports.tipReport.due', {
            date: formatDate(getTipReportDueDate(getMonth(range.start)), 'monthDayYear'),
          })}
        </AppText>
      )}
      <ReportContent range={range} isEmpty={summary.tipRecords.length === 0}>
        <ValueRow
          label={t('pdf.netTips')}
          value={formatMoney(summary.netTipsCents, job.currency)}
        />
        <Button
          variant="tinted"
          label={t('reports.tipReport.share', { employer: summary.employer.name })}
          onPress={() => onShare((context) => createTipReport(context, summary))}
        />
      </ReportContent>
    </ReportCard>
  );
}
