import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import type { ChartBar } from '@/components/charts/chart.types';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/i18n/LocaleProvider';
import { formatShortMoney } from '@/i18n/shortMoney';
import { listWeekdays } from '@/utils/calendarDate';

import { CardSummary } from './CardSummary';
import type { StatsCardProps } from './statsCard.types';
import { formatTipRate, NO_VALUE_TEXT } from './statsText';

interface WeekdayCardProps extends StatsCardProps {
  firstWeekday: number;
}

export function WeekdayCard({
  stats,
  currency,
  firstWeekday,
}: WeekdayCardProps): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatWeekday } = locale.formatter;
  const { weekdays, bestWeekday } = stats.tips;
  if (!bestWeekday) return null;

  function createBar(weekday: number): ChartBar {
    const rate = weekdays.find((candidate) => candidate.weekday === weekday);
    const rateText = rate ? formatTipRate(locale, rate, currency) : t('stats.noShifts');
    return {
      label: formatWeekday(weekday, 'short'),
      valueText: rate ? formatShortMoney(locale, rate.hourlyCents, currency) : NO_VALUE_TEXT,
      description: `${formatWeekday(weekday, 'long')}, ${rateText}`,
      value: rate?.hourlyCents ?? 0,
      accentFraction: rate === bestWeekday ? 1 : 0,
    };
  }

  return (
    <Card>
      <CardSummary
        title={t('stats.weekday.title')}
        headline={t(weekdays.length > 1 ? 'stats.weekday.best' : 'stats.weekday.only', {
          weekday: formatWeekday(bestWeekday.weekday, 'long'),
        })}
        detail={formatTipRate(locale, bestWeekday, currency)}
      />
      <BarChart title={t('stats.weekday.title')} bars={listWeekdays(firstWeekday).map(createBar)} />
    </Card>
  );
}
