import { Fragment, type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { LoadingState } from '@/components/ui/LoadingState';
import { Stepper } from '@/components/ui/Stepper';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Records } from '@/database/database.types';
import { listEmployerYears } from '@/features/reports/application/yearQueries';
import { createYearReport } from '@/features/reports/application/yearReport';
import {
  CALENDAR_YEAR_START,
  formatReportYear,
  getReportYear,
  listYearStarts,
  type YearStart,
} from '@/features/reports/domain/reportYears';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import { addDays } from '@/utils/calendarDate';

import { ReportCard, type ShareProps } from './ReportCard';
import { ReportContent } from './ReportContent';

export function YearReportCard({ onShare }: ShareProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const today = useToday();
  const yearStarts = listYearStarts(
    useRecords((records) => records.jobs),
    today,
  );
  const [yearStart, setYearStart] = useState(CALENDAR_YEAR_START);
  const [date, setDate] = useState(today);
  const year = useMemo(() => getReportYear(yearStart, date), [yearStart, date]);
  const employers = useRecordQuery(
    useCallback((records: Records) => listEmployerYears(records, year), [year]),
  );
  if (!employers) return <LoadingState />;

  function getYearStartLabel(start: YearStart): string {
    if (start === CALENDAR_YEAR_START) return t('reports.year.calendarYear');
    return t('reports.year.taxYear', {
      date: formatDate(getReportYear(start, today).start, 'monthDay'),
    });
  }

  return (
    <ReportCard kind="year">
      {yearStarts.length > 1 && (
        <ChipGroup
          label={t('pdf.dates')}
          options={yearStarts.map((value) => ({ value, label: getYearStartLabel(value) }))}
          value={yearStart}
          onChange={setYearStart}
        />
      )}
      <Stepper
        text={formatReportYear(year)}
        previous={{
          label: t('reports.year.previous'),
          onPress: () => setDate(addDays(year.start, -1)),
        }}
        next={{
          label: t('reports.year.next'),
          onPress: () => setDate(addDays(year.end, 1)),
          disabled: year.end >= today,
        }}
      />
      <ReportContent range={year} isEmpty={employers.length === 0}>
        {employers.map(({ key, name, currency, total, qualifiedOvertime }) => (
          <Fragment key={key}>
            <AppText variant="rowTitle">{name}</AppText>
            <ValueRow label={t('pdf.wages')} value={formatMoney(total.wagesCents, currency)} />
            <ValueRow label={t('pdf.netTips')} value={formatMoney(total.netTipsCents, currency)} />
            {qualifiedOvertime && (
              <ValueRow
                label={t('reports.year.qualifiedOvertime')}
                value={formatMoney(qualifiedOvertime.premiumCents, currency)}
              />
            )}
          </Fragment>
        ))}
        {employers.some((employer) => employer.qualifiedOvertime) && (
          <AppText variant="detail" color="textMuted">
            {t('reports.year.w2Hint')}
          </AppText>
        )}
        <Button
          variant="tinted"
          label={t('reports.year.share', { year: formatReportYear(year) })}
          onPress={() => onShare((context) => createYearReport(context, employers, year))}
        />
      </ReportContent>
    </ReportCard>
  );
}
