import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import type { TakeHome } from '@/features/stubs/application/paycheckQueries';
import { useFormatter } from '@/i18n/LocaleProvider';

interface TakeHomeModalProps {
  takeHome: TakeHome;
  currency: string;
  onClose: () => void;
}

/** Explains a take-home estimate that was learned from stubs. */
export function TakeHomeModal({ takeHome, currency, onClose }: TakeHomeModalProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, formatWholeMoney } = useFormatter();
  return (
    <BottomSheet title={t('paycheck.deductions.title')} onClose={onClose}>
      <AppText variant="amount">{formatWholeMoney(takeHome.amountCents, currency)}</AppText>
      <AppText>
        {t('paycheck.deductions.learned', {
          count: takeHome.stubCount,
          percent: formatPercent(takeHome.deductionRate * 100, 1),
        })}
      </AppText>
      <AppText color="textMuted">{t('paycheck.deductions.estimate')}</AppText>
    </BottomSheet>
  );
}
