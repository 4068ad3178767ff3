import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/core/toast';
import { useServices } from '@/services/ServicesContext';

import type { BillingResult, Entitlement } from '../domain/billing.types';
import { useEntitlement, useEntitlementState } from './EntitlementProvider';

type RequestKind = 'purchase' | 'restore';

export type BillingFailure =
  'pending' | 'refused' | 'unreachable' | 'restoreFailed' | 'nothingToRestore';

interface BillingActions {
  purchaseProduct: (productId: string) => void;
  restorePurchases: () => void;
  activeRequest: RequestKind | undefined;
  /** Why the last request unlocked nothing. A request that the user cancelled has none. */
  failure: BillingFailure | undefined;
}

interface RequestOutcome {
  failure: BillingFailure | undefined;
  /** The entitlement's source after the request. `failure` is outdated once it changes. */
  source: Entitlement['source'];
}

function findFailure(kind: RequestKind, result: BillingResult): BillingFailure | undefined {
  switch (result.status) {
    case 'completed':
      return result.entitlement.tier === 'free' ? 'nothingToRestore' : undefined;
    case 'cancelled':
      return undefined;
    case 'refused':
      return kind === 'restore' ? 'restoreFailed' : 'refused';
    default:
      return result.status;
  }
}

/** Runs one request at a time. Its result is applied even if the screen has closed meanwhile. */
export function useBillingActions(): BillingActions {
  const { t } = useTranslation();
  const { billing, systemUi, playSuccessHaptic } = useServices();
  const { source } = useEntitlement();
  const applyEntitlement = useEntitlementState((state) => state.applyEntitlement);
  const isRunningRef = useRef(false);
  const [activeRequest, setActiveRequest] = useState<RequestKind>();
  const [outcome, setOutcome] = useState<RequestOutcome>();

  async function runRequest(
    kind: RequestKind,
    sendRequest: () => Promise<BillingResult>,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setActiveRequest(kind);
    setOutcome(undefined);

    const result = await systemUi.track(sendRequest);
    isRunningRef.current = false;
    setActiveRequest(undefined);
    const failure = findFailure(kind, result);
    if (result.status !== 'completed') return setOutcome({ failure, source });

    setOutcome({ failure, source: result.entitlement.source });
    applyEntitlement(result.entitlement);
    if (result.entitlement.tier !== 'free') {
      playSuccessHaptic();
      showToast('success', t('billing.unlocked'));
    }
  }

  return {
    purchaseProduct: (productId) => void runRequest('purchase', () => billing.purchase(productId)),
    restorePurchases: () => void runRequest('restore', () => billing.restore()),
    activeRequest,
    failure: outcome?.source === source ? outcome.failure : undefined,
  };
}
