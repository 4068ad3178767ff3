import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BillingNotice } from '@/components/billing/BillingNotice';
import { PlanStatusRow } from '@/components/billing/PlanStatusRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { logError } from '@/core/errorLog';
import { showToast } from '@/core/toast';
import { useEntitlement } from '@/features/billing/application/EntitlementProvider';
import { useBillingActions } from '@/features/billing/application/useBillingActions';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme/ThemeProvider';

export function SubscriptionGroup(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { billing, openUrl } = useServices();
  const { source, hasSubscription } = useEntitlement();
  const { restorePurchases, activeRequest, failure } = useBillingActions();
  const { name: store, manageUrl } = billing.storefront;

  function openSubscriptions(): void {
    openUrl(manageUrl).catch((error: unknown) => {
      logError('openManageUrl', error);
      showToast('error', t('settings.linkFailed', { url: manageUrl }));
    });
  }

  return (
    <>
      <ListGroup title={t('settings.groups.plan')}>
        <PlanStatusRow />
        {source !== 'lifetime' && (
          <ListRow
            variant="plain"
            icon="sparkles-outline"
            title={t(hasSubscription ? 'billing.switchToLifetime' : 'billing.getPro')}
            onPress={() => navigation.navigate('Paywall', {})}
          />
        )}
        {hasSubscription && (
          <ListRow
            variant="plain"
            icon="card-outline"
            title={t('billing.manage')}
            onPress={openSubscriptions}
          />
        )}
        <ListRow
          variant="plain"
          icon="refresh-outline"
          title={t('billing.restore')}
          trailing={activeRequest && <ActivityIndicator color={colors.accent} />}
          onPress={restorePurchases}
        />
      </ListGroup>
      {failure && <BillingNotice failure={failure} />}
      {source === 'lifetime' && hasSubscription && (
        <Notice tone="caution" message={t('billing.cancelMonthly', { store })} />
      )}
    </>
  );
}
