import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { Stepper } from '@/components/ui/Stepper';
import { ValueRow } from '@/components/ui/ValueRow';
import { createTipReport } from '@/features/reports/application/tipReport';
import { listEmployers } from '@/features/reports/domain/employers';
import { getNextDueMonth, getTipReportDueDate } from '@/features/reports/domain/tipLines';
import { getMonthShifts } from '@/features/shifts/domain/shiftsByMonth';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';
import { addMonths, getMonth, getMonthRange } from '@/utils/calendarDate';

import { ReportCard, type ShareProps } from './ReportCard';
import { ReportContent } from './ReportContent';

export function TipReportCard({ onShare }: ShareProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatMonth } = useFormatter();
  const today = useToday();
  const [month, setMonth] = useState(getNextDueMonth(today));
  const employers = useRecordQuery(({ jobs, shiftsByMonth }) =>
    listEmployers(jobs, getMonthShifts(shiftsByMonth, month)),
  );
  if (!employers) return <LoadingState />;

  return (
    <ReportCard kind="tipReport">
      <Stepper
        text={formatMonth(month)}
        previous={{
          label: t('reports.tipReport.previous'),
          onPress: () => setMonth(addMonths(month, -1)),
        }}
        next={{
          label: t('reports.tipReport.next'),
          onPress: () => setMonth(addMonths(month, 1)),
          disabled: month >= getMonth(today),
        }}
      />
      <AppText variant="detail" color="textMuted" align="center">
        {t('reports.tipReport.due', {
          date: formatDate(getTipReportDueDate(month), 'monthDayYear'),
        })}
      </AppText>
      <ReportContent range={getMonthRange(month)} isEmpty={employers.length === 0}>
        {employers.map((employer) => (
          <Fragment key={employer.key}>
            <ValueRow
              label={t('pdf.netTips')}
              value={formatMoney(employer.netTipsCents, employer.currency)}
            />
            <Button
              variant="tinted"
              label={t('reports.tipReport.share', { employer: employer.name })}
              onPress={() => onShare((context) => createTipReport(context, employer, month))}
            />
          </Fragment>
        ))}
      </ReportContent>
    </ReportCard>
  );
}
