import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { logError } from '@/core/errorLog';
import type { Services } from '@/services/services.types';

import { type Entitlement, FREE_ENTITLEMENT } from '../domain/billing.types';
import { entitlementCache } from './billingCaches';

export interface EntitlementState {
  entitlement: Entitlement;
  /** False until the cache or the store has answered. */
  isLoaded: boolean;
  loadCachedEntitlement(): Promise<void>;
  /** Keeps the last entitlement when the store gives no answer. */
  refreshEntitlement(): Promise<void>;
  /** Applies the result of a purchase or a restore. */
  applyEntitlement(entitlement: Entitlement): void;
}

export function createEntitlementStore({
  billing,
  storage,
}: Pick<Services, 'billing' | 'storage'>): StoreApi<EntitlementState> {
  let lastRequestId = 0;
  let appliedRequestId = 0;

  return createStore((setState, getState) => {
    /** A refresh that starts before a purchase can finish after it, and must not undo it. */
    function applyUnlessStale(requestId: number, entitlement: Entitlement): void {
      if (requestId < appliedRequestId) return;
      appliedRequestId = requestId;
      const state = getState();
      if (state.isLoaded && shallow(state.entitlement, entitlement)) return;
      setState({ entitlement, isLoaded: true });
      void entitlementCache.write(storage, entitlement);
    }

    return {
      entitlement: FREE_ENTITLEMENT,
      isLoaded: false,
      async loadCachedEntitlement() {
        const entitlement = (await entitlementCache.read(storage)) ?? FREE_ENTITLEMENT;
        if (!getState().isLoaded) setState({ entitlement, isLoaded: true });
      },
      async refreshEntitlement() {
        const requestId = ++lastRequestId;
        const entitlement = await billing
          .getEntitlement()
          .catch((error: unknown) => logError('getEntitlement', error));
        if (entitlement) applyUnlessStale(requestId, entitlement);
      },
      applyEntitlement: (entitlement) => applyUnlessStale(++lastRequestId, entitlement),
    };
  });
}
