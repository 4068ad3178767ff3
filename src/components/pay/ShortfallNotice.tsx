import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Job } from '@/features/jobs/domain/job.types';
import type { PayBreakdown } from '@/features/pay/domain/pay.types';
import { useFormatter } from '@/i18n/LocaleProvider';

interface ShortfallNoticeProps {
  job: Job;
  breakdown: PayBreakdown;
}

export function ShortfallNotice({ job, breakdown }: ShortfallNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = useFormatter().formatMoney(breakdown.shortfallCents, job.currency);
  const isRateTooLow = breakdown.lines.some((line) => line.kind === 'belowMinimum');
  const checkRateAction = {
    label: t('pay.shortfall.checkRate'),
    onPress: () => navigation.navigate('JobForm', { jobId: job.id, openSection: 'rates' }),
  };
  return (
    <Notice
      tone="caution"
      title={t('pay.shortfall.title', { amount })}
      message={t(isRateTooLow ? 'pay.shortfall.lowRate' : 'pay.shortfall.lowTips')}
      actions={isRateTooLow ? [checkRateAction] : []}
    />
  );
}
