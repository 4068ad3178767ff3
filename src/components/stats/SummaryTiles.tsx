import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateRealHourlyCents, calculateTotalCents } from '@/features/pay/domain/earnings';
import { calculateChangePercent } from '@/features/stats/domain/earningsChange';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { isDateInRange } from '@/utils/calendarDate';

import type { StatsCardProps } from './statsCard.types';
import { formatComparedRange, NO_VALUE_TEXT } from './statsText';
import { type StatTile, StatTiles } from './StatTiles';

export function SummaryTiles({ stats, currency }: StatsCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { period, earnings, comparison } = stats;
  const hourlyCents = calculateRealHourlyCents(earnings);
  const isInProgress = isDateInRange(today, period.range);

  function describeChange(): Pick<StatTile, 'detail' | 'detailColor'> {
    const percent = comparison && calculateChangePercent(comparison);
    if (!comparison || percent === undefined) {
      return { detail: t('common.shiftCount', { count: earnings.shiftCount }) };
    }
    const change = (percent > 0 ? '+' : '') + formatter.formatPercent(percent);
    const dates = formatComparedRange(formatter, period, comparison.previous.range, today);
    const detail = t('stats.change', { change, dates });
    return percent === 0
      ? { detail }
      : { detail, detailColor: percent > 0 ? 'positive' : 'negative' };
  }

  return (
    <StatTiles
      tiles={[
        {
          title: t('stats.realHourly'),
          value:
            hourlyCents === undefined
              ? NO_VALUE_TEXT
              : formatter.formatMoney(hourlyCents, currency),
          detail: t('stats.realHourlyDetail'),
        },
        {
          title:
            isInProgress && period.kind !== 'all'
              ? t(`stats.currentPeriods.${period.kind}`)
              : t('stats.earned'),
          value: formatter.formatWholeMoney(calculateTotalCents(earnings), currency),
          ...describeChange(),
        },
      ]}
    />
  );
}
