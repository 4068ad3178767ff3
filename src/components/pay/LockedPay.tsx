import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitList } from '@/components/billing/BenefitList';
import { PaywallOffer } from '@/components/billing/PaywallOffer';
import { TabLayout, TabScrollView } from '@/components/layout/TabLayout';
import { StubHistoryRow } from '@/components/stubs/StubHistoryRow';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/Card';
import { useRecords } from '@/services/useRecords';

/** The paywall in place of the Pay tab. Stubs saved on a paid tier stay visible. */
export function LockedPay(): ReactElement {
  const { t } = useTranslation();
  const jobs = useRecords((records) => records.jobs);
  return (
    <TabLayout title={t('common.tabs.Pay')}>
      <TabScrollView>
        <GradientCard>
          <AppText variant="label" color="onAccent">
            {t('billing.pro')}
          </AppText>
          <AppText role="heading" variant="heading" color="onAccent">
            {t('pay.locked')}
          </AppText>
        </GradientCard>
        <PaywallOffer hasSubscription={false} />
        {jobs.map((job) => (
          <StubHistoryRow key={job.id} job={job} />
        ))}
        <BenefitList />
      </TabScrollView>
    </TabLayout>
  );
}
