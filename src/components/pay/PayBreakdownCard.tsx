import { type ReactElement, useState } from 'react';

import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { Job } from '@/features/jobs/domain/job.types';
import {
  explainGross,
  explainPayLine,
  explainRounding,
  type PayExplanation,
} from '@/features/pay/application/payExplanations';
import { describePayLine } from '@/features/pay/application/payLineText';
import type { PayLine, PayRecords } from '@/features/pay/domain/pay.types';
import { describeTipLine, explainTipLine } from '@/features/stubs/application/tipLineText';
import type { Paycheck } from '@/features/stubs/domain/paycheck.types';
import type { TipLine } from '@/features/stubs/domain/periodTips';
import { useLocale } from '@/i18n/LocaleProvider';
import { useIsNarrow } from '@/theme/fontScale';
import { joinParts } from '@/utils/text';

import { PayExplanationModal } from './PayExplanationModal';
import { SubtotalRow } from './SubtotalRow';

interface PayBreakdownCardProps {
  job: Job;
  paycheck: Paycheck;
  /** The records that gave `paycheck`. */
  records: PayRecords;
  /** Undefined when the period has no time-clock rounding. */
  roundingEffectCents: number | undefined;
}

export function PayBreakdownCard({
  job,
  paycheck: { period, wages, tips },
  records,
  roundingEffectCents,
}: PayBreakdownCardProps): ReactElement {
  const locale = useLocale();
  const isNarrow = useIsNarrow();
  const [explanation, setExplanation] = useState<PayExplanation>();
  const { t, formatter } = locale;
  const { currency } = job;
  const context = { job, records, period, locale };

  function renderPayLine(line: PayLine, index: number): ReactElement {
    const { title, arithmetic, rateDetail } = describePayLine(line, { ...locale, currency });
    const hasArithmeticInTitle = rateDetail !== undefined && !isNarrow;
    return (
      <AmountRow
        key={index}
        title={hasArithmeticInTitle ? joinParts([title, arithmetic]) : title}
        detail={hasArithmeticInTitle ? rateDetail : joinParts([arithmetic, rateDetail], '\n')}
        amount={formatter.formatMoney(line.amountCents, currency)}
        onPress={() => setExplanation(explainPayLine(line, context))}
      />
    );
  }

  function renderTipLine(line: TipLine): ReactElement {
    return (
      <AmountRow
        key={line.kind}
        title={t(`paycheck.tipLines.${line.kind}`)}
        detail={describeTipLine(line, job, locale)}
        amount={formatter.formatMoney(line.amountCents, currency)}
        onPress={() => setExplanation(explainTipLine(line, job, locale))}
      />
    );
  }

  return (
    <Card>
      <SubtotalRow
        title={t('pay.gross')}
        amount={formatter.formatMoney(wages.grossCents, currency)}
        onPress={() => setExplanation(explainGross(wages.grossCents, context))}
      />
      {wages.lines.map(renderPayLine)}
      {roundingEffectCents !== undefined && (
        <AmountRow
          title={t('pay.rounding.title')}
          detail={t('pay.rounding.included')}
          amount={formatter.formatSignedMoney(roundingEffectCents, currency)}
          amountColor="textMuted"
          onPress={() =>
            setExplanation(explainRounding(wages.grossCents, roundingEffectCents, context))
          }
        />
      )}
      {tips.lines.length > 0 && (
        <>
          <Divider />
          <SubtotalRow
            title={t('stubs.parts.tips')}
            amount={formatter.formatMoney(tips.owedCents, currency)}
          />
          {tips.lines.map(renderTipLine)}
        </>
      )}
      {explanation && (
        <PayExplanationModal explanation={explanation} onClose={() => setExplanation(undefined)} />
      )}
    </Card>
  );
}
