import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useModalState } from '@/components/ui/useModalState';
import type { Job } from '@/features/jobs/domain/job.types';
import type { TakeHome } from '@/features/stubs/application/paycheckQueries';
import type { Paycheck } from '@/features/stubs/domain/paycheck.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

import { DeductionFormModal } from './DeductionFormModal';
import { TakeHomeModal } from './TakeHomeModal';

interface PaySummaryCardProps {
  job: Job;
  paycheck: Paycheck;
  takeHome: TakeHome | undefined;
}

export function PaySummaryCard({ job, paycheck, takeHome }: PaySummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatWholeMoney } = useFormatter();
  const modal = useModalState();
  const { payday, beforeTaxCents, tips } = paycheck;
  const isTakenByTax = takeHome?.amountCents === 0 && beforeTaxCents > 0 && tips.takenHomeCents > 0;
  const takeHomeText = takeHome
    ? t('paycheck.takeHome', { amount: formatWholeMoney(takeHome.amountCents, job.currency) })
    : t('paycheck.estimateTakeHome');

  return (
    <GradientCard style={styles.card}>
      <View accessible>
        <AppText variant="label" color="onAccent">
          {t('paycheck.title', { date: formatDate(payday, 'monthDay') })}
        </AppText>
        <AppText variant="hero" color="onAccent" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(beforeTaxCents, job.currency)}
        </AppText>
      </View>
      {tips.missingTerm || tips.hasUnsplitTips ? (
        <AppText variant="bodyStrong" color="onAccent">
          {t(tips.missingTerm ? 'paycheck.withoutCardTips' : 'paycheck.withoutUnsplitTips')}
        </AppText>
      ) : (
        <Touchable label={takeHomeText} onPress={modal.open} style={styles.takeHome}>
          <AppText variant="bodyStrong" color="onAccent">
            {takeHomeText}
          </AppText>
          <Icon name="chevron-forward" size={16} color="onAccent" />
        </Touchable>
      )}
      {isTakenByTax && (
        <AppText variant="detail" color="onAccent">
          {t('paycheck.takenByTax', { amount: formatMoney(tips.takenHomeCents, job.currency) })}
        </AppText>
      )}
      {modal.isOpen &&
        (takeHome?.stubCount ? (
          <TakeHomeModal takeHome={takeHome} currency={job.currency} onClose={modal.close} />
        ) : (
          <DeductionFormModal job={job} onClose={modal.close} />
        ))}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.screen, gap: 2 },
  takeHome: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -SPACING.gap,
    paddingVertical: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
