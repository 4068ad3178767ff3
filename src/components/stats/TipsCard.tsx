import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChartLegend } from '@/components/charts/ChartLegend';
import { StackedBar } from '@/components/charts/StackedBar';
import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFormatter } from '@/i18n/LocaleProvider';

import type { StatsCardProps } from './statsCard.types';

/** Shows the tips that guests left: cash against card, and their percentage of sales. */
export function TipsCard({ stats, currency }: StatsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const { cashTipsCents, cardTipsCents, salesCents, salesPercent } = stats.tips;
  if (cashTipsCents + cardTipsCents === 0) return null;
  const cardFraction = cardTipsCents / (cashTipsCents + cardTipsCents);
  const cardPercent = Math.round(cardFraction * 100);

  return (
    <Card>
      <SectionLabel title={t('stats.tips.title')} />
      <StackedBar orientation="horizontal" accentFraction={cardFraction} style={styles.bar} />
      <ChartLegend
        neutral={{
          label: t('stats.tips.cash', { percent: formatPercent(100 - cardPercent) }),
          totalText: formatMoney(cashTipsCents, currency),
        }}
        accent={{
          label: t('stats.tips.card', { percent: formatPercent(cardPercent) }),
          totalText: formatMoney(cardTipsCents, currency),
        }}
      />
      {salesPercent !== undefined && (
        <>
          <Divider />
          <AmountRow
            title={t('stats.tips.ofSales')}
            detail={t('stats.tips.sales', { amount: formatMoney(salesCents, currency) })}
            amount={formatPercent(salesPercent, 1)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, marginVertical: 4 } });
