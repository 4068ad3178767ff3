import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import type { DistanceByUnit, Stats } from '@/features/stats/domain/stats.types';
import type { Formatter } from '@/i18n/locale';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

import { CardSummary } from './CardSummary';
import { formatPeriodName, NO_VALUE_TEXT } from './statsText';

/** Returns text such as "70.5 mi + 12 km". It is empty when every unit's total is 0. */
function formatDistance({ formatNumber }: Formatter, distance: DistanceByUnit): string {
  return Object.entries(distance)
    .filter(([, value]) => value > 0)
    .map(([unit, value]) => `${formatNumber(value)} ${unit}`)
    .join(' + ');
}

export function DistanceCard({
  stats: { period, distance },
}: {
  stats: Stats;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const yearText = formatDistance(formatter, distance.yearTotal);
  const periodText = formatDistance(formatter, distance.periodTotal);
  if (yearText === '' && periodText === '') return null;
  const periodName = formatPeriodName(formatter, period.kind, period.range, today);
  const showsPeriod = periodText !== '' && period.kind !== 'year';

  return (
    <Card>
      <CardSummary
        title={t('stats.distance', { year: distance.year })}
        headline={yearText || NO_VALUE_TEXT}
        detail={showsPeriod ? `${periodName} · ${periodText}` : undefined}
      />
    </Card>
  );
}
