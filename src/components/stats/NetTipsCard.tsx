import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFormatter } from '@/i18n/LocaleProvider';

import type { StatsCardProps } from './statsCard.types';

/** Shows how tip-outs, pools and payouts turn cash and card tips into net tips. */
export function NetTipsCard({ stats, currency }: StatsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter();
  const { cashTipsCents, cardTipsCents, tipOutCents, poolChangeCents } = stats.tips;
  const { payoutTipsCents } = stats.earnings;
  if (tipOutCents === 0 && poolChangeCents === 0 && payoutTipsCents === 0) return null;

  return (
    <Card>
      <SectionLabel title={t('stats.keptTips.title')} />
      <AmountRow
        title={t('stats.keptTips.collected')}
        amount={formatMoney(cashTipsCents + cardTipsCents, currency)}
      />
      {tipOutCents > 0 && (
        <AmountRow title={t('editor.tipOut.label')} amount={formatMoney(-tipOutCents, currency)} />
      )}
      {poolChangeCents !== 0 && (
        <AmountRow
          title={t('editor.pool.title')}
          amount={formatSignedMoney(poolChangeCents, currency)}
        />
      )}
      {payoutTipsCents > 0 && (
        <AmountRow
          title={t('payItems.kinds.tipPayout')}
          amount={formatSignedMoney(payoutTipsCents, currency)}
        />
      )}
      <Divider />
      <AmountRow
        isTotal
        title={t('stats.netTips')}
        amount={formatMoney(stats.earnings.netTipsCents, currency)}
      />
    </Card>
  );
}
