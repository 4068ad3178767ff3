import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/Card';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPayday } from '@/features/jobs/domain/payday';
import type { Earnings } from '@/features/pay/domain/pay.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/metrics';
import type { DateRange } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

interface PaySummaryCardProps {
  job: Job;
  period: DateRange;
  earnings: Earnings;
}

export function PaySummaryCard({ job, period, earnings }: PaySummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatMoney } = useFormatter();
  const { wagesCents, workedMinutes, netTipsCents } = earnings;
  const tipsKey = netTipsCents > 0 ? 'pay.summary.tips' : 'pay.summary.negativeTips';
  const paydayText = t('pay.summary.payday', {
    date: formatDate(getPayday(job, period), 'monthDay'),
  });
  const details = [
    formatDuration(workedMinutes),
    netTipsCents !== 0 && t(tipsKey, { amount: formatMoney(netTipsCents, job.currency) }),
    // No-break spaces keep the payday on one line.
    paydayText.replaceAll(' ', '\u00a0'),
  ];

  return (
    <GradientCard accessible style={styles.card}>
      <AppText variant="label" color="onAccent">
        {t('pay.summary.title')}
      </AppText>
      <AppText variant="hero" color="onAccent" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(wagesCents, job.currency)}
      </AppText>
      <AppText variant="detailStrong" color="onAccent">
        {joinParts(details)}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.screen, gap: 2 } });
