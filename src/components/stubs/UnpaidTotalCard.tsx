import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Job } from '@/features/jobs/domain/job.types';
import type { StubHistory } from '@/features/stubs/application/stubQueries';
import { useFormatter } from '@/i18n/LocaleProvider';

import { ClaimPackButton } from './ClaimPackButton';

interface UnpaidTotalCardProps {
  job: Job;
  history: StubHistory;
}

export function UnpaidTotalCard({ job, history }: UnpaidTotalCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const countedPeriods = history.periods.filter((period) => period.isCounted);
  const shortPeriods = countedPeriods.filter(({ comparison }) => comparison.outcome === 'short');
  const hasShortPeriod = shortPeriods.length > 0;
  const uncheckedCount = countedPeriods.filter(
    ({ comparison }) => comparison.uncheckedReasons.length > 0,
  ).length;
  const zeroColor = uncheckedCount > 0 ? 'textPrimary' : 'positive';

  return (
    <Card>
      <SectionLabel title={t('stubs.history.unpaid')} />
      <AppText variant="amount" color={hasShortPeriod ? 'negative' : zeroColor}>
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
      {uncheckedCount > 0 && (
        <AppText color="caution">
          {t('stubs.history.uncheckedCount', { count: uncheckedCount })}
        </AppText>
      )}
      {hasShortPeriod && <ClaimPackButton jobId={job.id} variant="primary" />}
    </Card>
  );
}
