import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Product } from '@/features/billing/domain/billing.types';
import { useServices } from '@/services/ServicesContext';

interface PurchaseButtonProps {
  product: Product;
  isLoading: boolean;
  onPress: () => void;
}

/** The button, with the price, renewal and cancellation terms that both stores require beside it. */
export function PurchaseButton({ product, isLoading, onPress }: PurchaseButtonProps): ReactElement {
  const { t } = useTranslation();
  const { storefront } = useServices().billing;
  const offerKind = product.trialDays ? 'trial' : product.plan;
  const terms = { price: product.displayPrice, days: product.trialDays, store: storefront.name };
  return (
    <>
      <Button
        label={t(`billing.purchase.${offerKind}`, terms)}
        isLoading={isLoading}
        onPress={onPress}
      />
      <AppText variant="detail" color="textMuted" align="center">
        {t(`billing.disclosures.${offerKind}`, terms)}
      </AppText>
    </>
  );
}
