import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BenefitList } from '@/components/billing/BenefitList';
import { PaywallOffer } from '@/components/billing/PaywallOffer';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { useEntitlement } from '@/features/billing/application/EntitlementProvider';
import type { RootScreenProps } from '@/navigation/navigation.types';
import { SPACING } from '@/theme/metrics';

/** The button and its terms scroll with the plans: at large text sizes they fill a small screen. */
export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const entitlement = useEntitlement();
  const [initialEntitlement] = useState(entitlement);
  const hasNewPurchase =
    entitlement.tier !== 'free' && entitlement.source !== initialEntitlement.source;

  useEffect(() => {
    if (hasNewPurchase) navigation.goBack();
  }, [hasNewPurchase, navigation]);

  return (
    <>
      <GradientHeader
        title={t('billing.title')}
        subtitle={t('billing.pro')}
        dismissKind="close"
        isStacked
      />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.small }]}
      >
        <BenefitList firstFeature={route.params.feature} />
        <PaywallOffer hasSubscription={initialEntitlement.hasSubscription} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.small,
    gap: SPACING.small,
  },
});
