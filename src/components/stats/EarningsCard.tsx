import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import type { ChartBar } from '@/components/charts/chart.types';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { calculateTotalCents } from '@/features/pay/domain/earnings';
import type { RangeEarnings } from '@/features/stats/domain/stats.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { formatShortMoney } from '@/i18n/shortMoney';
import { useToday } from '@/services/useClockValue';

import { CardSummary } from './CardSummary';
import type { StatsCardProps } from './statsCard.types';
import { formatBucketLabel, formatPeriodName, formatWorkedTime, NO_VALUE_TEXT } from './statsText';

export function EarningsCard({ stats, currency }: StatsCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const { formatter } = locale;
  const { bucketUnit, buckets } = stats;
  const { wagesCents, netTipsCents, reimbursementCents } = stats.earnings;
  const title = t(`stats.earningsBy.${bucketUnit}`);
  const hasRepeatedMonthName = bucketUnit === 'month' && buckets.length > 12;

  function formatAmount(cents: number): string {
    return formatter.formatMoney(cents, currency);
  }

  function createBar({ range, earnings }: RangeEarnings): ChartBar {
    const totalCents = calculateTotalCents(earnings);
    const isEmpty = earnings.shiftCount === 0 && totalCents === 0;
    const split = t('shifts.periodSplit', {
      wages: formatAmount(earnings.wagesCents),
      tips: formatAmount(earnings.netTipsCents),
    });
    const name = formatPeriodName(formatter, bucketUnit, range, today);
    return {
      label: hasRepeatedMonthName
        ? formatter.formatDate(range.start, 'shortMonthYear')
        : formatBucketLabel(formatter, bucketUnit, range),
      valueText: isEmpty ? NO_VALUE_TEXT : formatShortMoney(locale, totalCents, currency),
      description: `${name}, ${isEmpty ? t('stats.noShifts') : split}`,
      value: totalCents,
      accentFraction: totalCents > 0 ? earnings.netTipsCents / totalCents : 0,
    };
  }

  return (
    <Card>
      <CardSummary
        title={title}
        headline={t('stats.total', { amount: formatAmount(calculateTotalCents(stats.earnings)) })}
        detail={formatWorkedTime(locale, stats.earnings)}
      />
      <BarChart title={title} bars={buckets.map(createBar)} />
      <Divider />
      <ChartLegend
        neutral={{ label: t('stats.wages'), totalText: formatAmount(wagesCents) }}
        accent={{ label: t('stats.netTips'), totalText: formatAmount(netTipsCents) }}
      />
      {reimbursementCents > 0 && (
        <AppText variant="detail" color="textMuted">
          {t('shifts.reimbursement', { amount: formatAmount(reimbursementCents) })}
        </AppText>
      )}
    </Card>
  );
}
