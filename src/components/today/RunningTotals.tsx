import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { countBreaks, sumBreakMinutes, sumRunningTips } from '@/features/clock/domain/runningShift';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useClockValue } from '@/services/useClockValue';
import { SPACING } from '@/theme/metrics';

/** Shows the tips so far, and the count and length of the breaks, an open one included. */
export function RunningTotals({
  shift,
  currency,
}: {
  shift: RunningShift;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatter();
  const tipsCents = sumRunningTips(shift);
  const count = countBreaks(shift);
  const breakMinutes = useClockValue((clock) => sumBreakMinutes(shift, clock.getNowMs()));
  const duration =
    breakMinutes === 0 ? t('common.minutes', { minutes: 0 }) : formatDuration(breakMinutes);
  return (
    <Row wrap justify="center" gap={SPACING.gap} rowGap={0}>
      {tipsCents > 0 && (
        <AppText variant="detailStrong" color="positive">
          {t('today.tip.total', { amount: formatMoney(tipsCents, currency) })}
        </AppText>
      )}
      {count > 0 && (
        <AppText variant="detail" color="textMuted">
          {t('today.breakCount', { count, duration })}
        </AppText>
      )}
    </Row>
  );
}
