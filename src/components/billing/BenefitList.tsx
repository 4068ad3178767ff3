import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { PaidFeature } from '@/features/billing/domain/tierPolicy';

const BENEFITS = ['pay', 'jobs', 'proof'] as const;
type Benefit = (typeof BENEFITS)[number];

const BENEFIT_ICONS: Record<Benefit, IconName> = {
  pay: 'wallet-outline',
  jobs: 'briefcase-outline',
  proof: 'document-text-outline',
};

const BENEFITS_BY_FEATURE: Record<PaidFeature, Benefit> = {
  pay: 'pay',
  multipleJobs: 'jobs',
  tipOutRules: 'jobs',
  tipPool: 'jobs',
  photos: 'proof',
  reports: 'proof',
};

/** The benefit that includes `firstFeature` is listed first. */
export function BenefitList({
  firstFeature = 'pay',
}: {
  firstFeature?: PaidFeature;
}): ReactElement {
  const { t } = useTranslation();
  const firstBenefit = BENEFITS_BY_FEATURE[firstFeature];
  const benefits = [firstBenefit, ...BENEFITS.filter((benefit) => benefit !== firstBenefit)];
  return (
    <View>
      {benefits.map((benefit) => (
        <ListRow
          key={benefit}
          variant="plain"
          icon={BENEFIT_ICONS[benefit]}
          title={t(`billing.benefits.${benefit}.title`)}
          detail={t(`billing.benefits.${benefit}.detail`)}
        />
      ))}
    </View>
  );
}
