import type { ReactElement } from 'react';

import { BenefitList } from '@/components/billing/BenefitList';
import { PaywallOffer } from '@/components/billing/PaywallOffer';
import { TabLayout, TabScrollView } from '@/components/layout/TabLayout';
import { StubHistoryRow } from '@/components/stubs/StubHistoryRow';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/Card';
import type { Job } from '@/features/jobs/domain/job.types';
import { findRecentFact } from '@/features/pay/application/recentFact';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';

/** The paywall in place of the Pay tab. Stubs saved on a paid tier stay visible. */
export function LockedPay({ job }: { job: Job }): ReactElement {
  const { t, formatter } = useLocale();
  const today = useToday();
  const fact = useFocusedRecordQuery((records) => findRecentFact(job, records, today));
  const jobs = useRecords((records) => records.jobs);
  return (
    <TabLayout title={t('common.tabs.Pay')}>
      <TabScrollView>
        <GradientCard>
          <AppText variant="label" color="onAccent">
            {t('billing.pro')}
          </AppText>
          <AppText role="heading" variant="heading" color="onAccent">
            {fact
              ? t(`paycheck.facts.${fact.kind}.${fact.week}`, {
                  duration: formatter.formatDuration(fact.minutes),
                })
              : t('pay.locked')}
          </AppText>
          {fact && <AppText color="onAccent">{t('pay.locked')}</AppText>}
        </GradientCard>
        <PaywallOffer hasSubscription={false} />
        {jobs.map((listedJob) => (
          <StubHistoryRow key={listedJob.id} job={listedJob} />
        ))}
        <BenefitList />
      </TabScrollView>
    </TabLayout>
  );
}
