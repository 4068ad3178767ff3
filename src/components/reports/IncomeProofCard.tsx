import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { LoadingState } from '@/components/ui/LoadingState';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Records } from '@/database/database.types';
import { createIncomeProof } from '@/features/reports/application/incomeProof';
import { getIncome, getIncomeRange } from '@/features/reports/application/incomeQueries';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';

import { type JobCardProps, ReportCard } from './ReportCard';
import { ReportContent } from './ReportContent';

const MONTH_COUNTS = [3, 6, 12] as const;

export function IncomeProofCard({ initialJob, onShare }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney } = useFormatter();
  const today = useToday();
  const jobs = useRecords((records) => records.jobs);
  const currencies = [...new Set(jobs.map((job) => job.currency))];
  const [currency, setCurrency] = useState(initialJob.currency);
  const [monthCount, setMonthCount] = useState<number>(MONTH_COUNTS[0]);
  const income = useRecordQuery(
    useCallback(
      (records: Records) =>
        getIncome(records, { currency, range: getIncomeRange(today, monthCount) }),
      [currency, monthCount, today],
    ),
  );
  if (!income) return <LoadingState />;

  return (
    <ReportCard kind="income">
      <ChipGroup
        label={t('pdf.dates')}
        options={MONTH_COUNTS.map((count) => ({
          value: count,
          label: t('reports.income.months', { monthCount: count }),
        }))}
        value={monthCount}
        onChange={setMonthCount}
      />
      {currencies.length > 1 && (
        <ChipGroup
          label={t('reports.income.currency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setCurrency}
        />
      )}
      <ReportContent
        range={income.range}
        isEmpty={income.jobs.length === 0}
        emptyText={t('reports.income.empty')}
      >
        <AppText variant="detail" color="textMuted">
          {formatDateRange(income.range)}
        </AppText>
        <ValueRow
          label={t('reports.income.average')}
          value={formatMoney(income.monthlyAverageCents, currency)}
        />
        <Button
          variant="tinted"
          label={t('reports.income.share')}
          onPress={() => onShare((context) => createIncomeProof(context, income))}
        />
      </ReportContent>
    </ReportCard>
  );
}
