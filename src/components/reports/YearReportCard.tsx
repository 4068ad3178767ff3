import { Fragment, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { Stepper } from '@/components/ui/Stepper';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Records } from '@/database/database.types';
import { listEmployerYears } from '@/features/reports/application/yearQueries';
import { createYearReport } from '@/features/reports/application/yearReport';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';
import { getYear, getYearRange } from '@/utils/calendarDate';

import { ReportCard, type ShareProps } from './ReportCard';
import { ReportContent } from './ReportContent';

export function YearReportCard({ onShare }: ShareProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(currentYear);
  const employers = useRecordQuery(
    useCallback((records: Records) => listEmployerYears(records, year), [year]),
  );
  if (!employers) return <LoadingState />;

  return (
    <ReportCard kind="year">
      <Stepper
        text={String(year)}
        previous={{ label: t('reports.year.previous'), onPress: () => setYear(year - 1) }}
        next={{
          label: t('reports.year.next'),
          onPress: () => setYear(year + 1),
          disabled: year >= currentYear,
        }}
      />
      <ReportContent range={getYearRange(year)} isEmpty={employers.length === 0}>
        {employers.map(({ key, name, currency, netTipsCents, qualifiedOvertime }) => (
          <Fragment key={key}>
            <AppText variant="rowTitle">{name}</AppText>
            <ValueRow label={t('pdf.netTips')} value={formatMoney(netTipsCents, currency)} />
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
          label={t('reports.year.share', { year })}
          onPress={() => onShare((context) => createYearReport(context, employers, year))}
        />
      </ReportContent>
    </ReportCard>
  );
}
