import { describeValue, getValueLabel } from '@/features/jobForm/application/valueText';
import type { HistoryRow } from '@/features/jobForm/domain/jobHistory';
import type { Job } from '@/features/jobs/domain/job.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

interface RowText {
  label: string;
  value: string;
  /** "From Dec 30, 2026" */
  start: string;
}

export function useRowText(job: Job): (row: HistoryRow) => RowText {
  const { t, formatter } = useLocale();
  const today = useToday();
  return (row) => {
    const { effectiveFrom } = row;
    return {
      label: getValueLabel(job, row, t),
      value: describeValue(row, {
        t,
        formatter,
        currency: job.currency,
        date: effectiveFrom ?? today,
      }),
      start: effectiveFrom
        ? t('jobs.changes.from', { date: formatter.formatDate(effectiveFrom, 'monthDayYear') })
        : t('jobs.changes.fromStart'),
    };
  };
}
