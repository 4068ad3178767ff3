import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFeatureAccess } from '@/features/billing/application/useFeatureAccess';
import type { Job } from '@/features/jobs/domain/job.types';
import type { StubHistory } from '@/features/stubs/application/stubQueries';
import { useFormatter } from '@/i18n/LocaleProvider';

interface UnpaidTotalCardProps {
  job: Job;
  history: StubHistory;
}

export function UnpaidTotalCard({ job, history }: UnpaidTotalCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { runWithAccess } = useFeatureAccess('reports');
  const countedPeriods = history.periods.filter((period) => period.isCounted);
  const shortPeriods = countedPeriods.filter(({ comparison }) => comparison.outcome === 'short');
  const hasShortPeriod = shortPeriods.length > 0;

  return (
    <Card>
      <SectionLabel title={t('stubs.history.unpaid')} />
      <AppText variant="amount" color={hasShortPeriod ? 'negative' : 'positive'}>
        {formatMoney(history.unpaidCents, job.currency)}
      </AppText>
      <AppText color="textMuted">
        {hasShortPeriod
          ? t('stubs.history.shortCount', {
              short: shortPeriods.length,
              total: countedPeriods.length,
            })
          : t('stubs.history.noneShort')}
      </AppText>
      {hasShortPeriod && (
        <Button
          icon="document-text-outline"
          label={t('stubs.history.claimPack')}
          onPress={() =>
            runWithAccess(() => navigation.navigate('Reports', { claimJobId: job.id }))
          }
        />
      )}
    </Card>
  );
}
