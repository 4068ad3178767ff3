import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadingState } from '@/components/ui/LoadingState';
import type { Plan, Product } from '@/features/billing/domain/billing.types';
import { SPACING } from '@/theme/metrics';

import { BillingNotice } from './BillingNotice';
import { PlanCard } from './PlanCard';

interface PlanListProps {
  /** Undefined while loading. */
  products: readonly Product[] | undefined;
  selectedPlan: Plan | undefined;
  disabled: boolean;
  onSelect: (plan: Plan) => void;
  onRetry: () => void;
}

export function PlanList({
  products,
  selectedPlan,
  disabled,
  onSelect,
  onRetry,
}: PlanListProps): ReactElement {
  const { t } = useTranslation();
  if (!products) return <LoadingState message={t('billing.loadingPrices')} />;
  if (products.length === 0) {
    return (
      <BillingNotice
        failure="unreachable"
        actions={[{ label: t('common.retry'), onPress: onRetry }]}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('billing.choosePlan')} style={styles.list}>
      {products.map((product) => (
        <PlanCard
          key={product.id}
          product={product}
          isSelected={product.plan === selectedPlan}
          disabled={disabled}
          onPress={() => onSelect(product.plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.gap } });
