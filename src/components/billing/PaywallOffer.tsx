import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useBillingActions } from '@/features/billing/application/useBillingActions';
import { useProducts } from '@/features/billing/application/useProducts';
import type { Plan } from '@/features/billing/domain/billing.types';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/metrics';

import { BillingNotice } from './BillingNotice';
import { PaywallLinks } from './PaywallLinks';
import { PlanList } from './PlanList';
import { PurchaseButton } from './PurchaseButton';

/** The plans and their controls. A subscriber is offered only the lifetime plan. */
export function PaywallOffer({ hasSubscription }: { hasSubscription: boolean }): ReactElement {
  const { t } = useTranslation();
  const { storefront } = useServices().billing;
  const { products, reloadProducts } = useProducts();
  const { purchaseProduct, restorePurchases, activeRequest, failure } = useBillingActions();
  const [selectedPlan, setSelectedPlan] = useState<Plan>();
  const offeredProducts = products?.filter(({ plan }) => plan === 'lifetime' || !hasSubscription);
  const product =
    offeredProducts?.find(({ plan }) => plan === selectedPlan) ?? offeredProducts?.[0];
  const isFailureInPlanList = failure === 'unreachable' && offeredProducts?.length === 0;

  return (
    <>
      <PlanList
        products={offeredProducts}
        selectedPlan={product?.plan}
        disabled={activeRequest !== undefined}
        onSelect={setSelectedPlan}
        onRetry={reloadProducts}
      />
      {hasSubscription && (
        <Notice tone="caution" message={t('billing.cancelMonthly', { store: storefront.name })} />
      )}
      <View style={styles.footer}>
        {failure && !isFailureInPlanList && <BillingNotice failure={failure} />}
        {product && (
          <PurchaseButton
            product={product}
            isLoading={activeRequest === 'purchase'}
            onPress={() => purchaseProduct(product.id)}
          />
        )}
        <PaywallLinks isRestoring={activeRequest === 'restore'} onRestore={restorePurchases} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', paddingTop: SPACING.small, gap: SPACING.small },
});
