import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Job } from '@/features/jobs/domain/job.types';
import type { PayBreakdown } from '@/features/pay/domain/pay.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

interface ShortfallNoticeProps {
  job: Job;
  breakdown: PayBreakdown;
}

export function ShortfallNotice({ job, breakdown }: ShortfallNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = useFormatter().formatMoney(breakdown.shortfallCents, job.currency);
  const today = useToday();
  const title = t('pay.shortfall.title', { amount });

  function openRates(): void {
    navigation.navigate('JobForm', { jobId: job.id, openSection: 'rates' });
  }

  if (breakdown.shortfallCents > breakdown.tipDependentTopUpCents) {
    return (
      <Notice
        tone="caution"
        title={title}
        message={t('pay.shortfall.lowRate')}
        actions={[{ label: t('pay.shortfall.checkRate'), onPress: openRates }]}
      />
    );
  }
  // Tips earned before a workweek ends can still cover its shortfall.
  const isFinal = breakdown.weeks.some((week) => week.shortfallCents > 0 && week.range.end < today);
  const message = t(isFinal ? 'pay.shortfall.lowTips' : 'pay.shortfall.lowTipsSoFar');
  return <Notice tone="caution" title={title} message={message} />;
}
