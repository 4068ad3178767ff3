import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/ui/AmountRow';
import {
  areMinutesEqual,
  type FigureComparison,
  isShort,
  type StubComparison,
} from '@/features/stubs/domain/compareStub';
import { useFormatter } from '@/i18n/LocaleProvider';

interface StubDifferencesProps {
  comparison: StubComparison;
  hasOtherPay: boolean;
  currency: string;
}

/** One row for each figure of a stub, with its signed difference from the expected figure. */
export function StubDifferences({
  comparison,
  hasOtherPay,
  currency,
}: StubDifferencesProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney, formatDuration, formatSignedDuration } = useFormatter();
  const { grossCents, workedMinutes, overtimeMinutes, tipsCents } = comparison;
  const grossKey = tipsCents ? 'stubs.table.grossLessTips' : 'stubs.table.gross';

  function renderHours(
    title: string,
    { stub, expected, difference }: FigureComparison,
  ): ReactElement {
    return (
      <AmountRow
        title={title}
        detail={t('stubs.table.figures', {
          stub: formatDuration(stub),
          expected: formatDuration(expected),
        })}
        amount={formatSignedDuration(difference)}
        amountColor={difference < 0 && !areMinutesEqual(stub, expected) ? 'negative' : undefined}
      />
    );
  }

  return (
    <>
      <AmountRow
        title={t(hasOtherPay ? 'stubs.table.grossForWork' : grossKey)}
        detail={t('stubs.table.figures', {
          stub: formatMoney(grossCents.stub, currency),
          expected: formatMoney(grossCents.expected, currency),
        })}
        amount={formatSignedMoney(grossCents.difference, currency)}
        amountColor={isShort(grossCents.difference) ? 'negative' : undefined}
      />
      {workedMinutes && renderHours(t('stubs.form.hours'), workedMinutes)}
      {overtimeMinutes && renderHours(t('stubs.form.overtime'), overtimeMinutes)}
      {tipsCents && (
        <AmountRow
          title={t('stubs.table.tips')}
          detail={t('stubs.table.tipFigures', {
            stub: formatMoney(tipsCents.stub, currency),
            expected: formatMoney(tipsCents.expected, currency),
            tips: t(`stubs.tipBases.${tipsCents.basis}`),
          })}
          amount={formatSignedMoney(tipsCents.difference, currency)}
          amountColor={isShort(tipsCents.difference) ? 'negative' : undefined}
        />
      )}
    </>
  );
}
