import type { ReactElement } from 'react';

import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { LUNCH_START_WINDOW } from '@/features/stats/domain/shiftTotals';
import { useLocale } from '@/i18n/LocaleProvider';
import { roundMoney } from '@/utils/money';
import { joinParts } from '@/utils/text';

import { CardSummary } from './CardSummary';
import type { StatsCardProps } from './statsCard.types';

/** Compares lunch with dinner, when the period has both. */
export function DaypartCard({ stats, currency }: StatsCardProps): ReactElement | null {
  const { t, formatter } = useLocale();
  const { dayparts } = stats.tips;
  const [higher, lower] = dayparts;
  if (!higher || !lower || higher.hourlyCents <= 0) return null;

  const differenceCents =
    roundMoney(higher.hourlyCents, currency) - roundMoney(lower.hourlyCents, currency);
  const rate = formatter.formatHourlyRate(differenceCents, currency);
  const time = formatter.formatTime(LUNCH_START_WINDOW.endMinute);
  return (
    <Card>
      <CardSummary
        title={t('stats.daypart.title')}
        headline={
          differenceCents === 0
            ? t('stats.daypart.equal')
            : t(`stats.daypart.higher.${higher.daypart}`, { rate })
        }
        detail={t('stats.daypart.rule', { time })}
      />
      {dayparts.map(({ daypart, shiftCount, hourlyCents }) => (
        <AmountRow
          key={daypart}
          title={joinParts([
            t(`stats.daypart.names.${daypart}`),
            t('common.shiftCount', { count: shiftCount }),
          ])}
          amount={formatter.formatHourlyRate(hourlyCents, currency)}
        />
      ))}
    </Card>
  );
}
