import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { describePayLine } from '@/features/pay/application/payLineText';
import type { PayBreakdown, PayLine } from '@/features/pay/domain/pay.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { joinParts } from '@/utils/text';

interface PayBreakdownCardProps {
  currency: string;
  breakdown: PayBreakdown;
  /** Undefined when the period has no time-clock rounding. */
  roundingEffectCents: number | undefined;
  cardTipsCents: number;
  onPressLine: (line: PayLine) => void;
  onPressGross: () => void;
  onPressRounding: () => void;
}

export function PayBreakdownCard({
  currency,
  breakdown,
  roundingEffectCents,
  cardTipsCents,
  onPressLine,
  onPressGross,
  onPressRounding,
}: PayBreakdownCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <SectionLabel title={t('pay.breakdown')} />
      {breakdown.lines.map((line, index) => {
        const text = describePayLine(line, { t, formatter, currency });
        return (
          <AmountRow
            key={index}
            title={joinParts([text.title, text.arithmetic])}
            detail={text.rateDetail}
            amount={formatter.formatMoney(line.amountCents, currency)}
            onPress={() => onPressLine(line)}
          />
        );
      })}
      <Divider />
      <AmountRow
        isTotal
        title={t('pay.gross')}
        amount={formatter.formatMoney(breakdown.grossCents, currency)}
        onPress={onPressGross}
      />
      {roundingEffectCents !== undefined && (
        <AmountRow
          title={t('pay.rounding.title')}
          detail={t('pay.rounding.included')}
          amount={formatter.formatSignedMoney(roundingEffectCents, currency)}
          amountColor="textMuted"
          onPress={onPressRounding}
        />
      )}
      {cardTipsCents > 0 && (
        <AmountRow
          title={t('editor.cardTips')}
          detail={t('pay.cardTipsDetail')}
          amount={formatter.formatMoney(cardTipsCents, currency)}
          amountColor="textMuted"
        />
      )}
    </Card>
  );
}
