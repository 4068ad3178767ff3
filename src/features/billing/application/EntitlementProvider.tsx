import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '@/core/useRequiredContext';
import { useServices } from '@/services/ServicesContext';

import type { Entitlement } from '../domain/billing.types';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';

const EntitlementContext = createContext<StoreApi<EntitlementState> | null>(null);

/** Renders `children` once the cached entitlement is read, so that a paying user sees no locks. */
export function EntitlementProvider({ children }: PropsWithChildren): ReactElement {
  const { billing, storage, lifecycle } = useServices();
  const [store] = useState(() => createEntitlementStore({ billing, storage }));
  const isLoaded = useStore(store, (state) => state.isLoaded);

  useEffect(() => {
    const { loadCachedEntitlement, refreshEntitlement } = store.getState();
    void loadCachedEntitlement();
    void refreshEntitlement();
    const unsubscribeFromBilling = billing.subscribe(() => void refreshEntitlement());
    // Neither store sends an event for a refund or an expiry that happened in the background.
    const unsubscribeFromLifecycle = lifecycle.subscribe((status) => {
      if (status === 'active') void refreshEntitlement();
    });
    return () => {
      unsubscribeFromBilling();
      unsubscribeFromLifecycle();
    };
  }, [store, billing, lifecycle]);

  return <EntitlementContext value={store}>{isLoaded && children}</EntitlementContext>;
}

export function useEntitlementState<Selection>(
  selector: (state: EntitlementState) => Selection,
): Selection {
  return useStore(useRequiredContext(EntitlementContext, 'EntitlementContext'), selector);
}

export function useEntitlement(): Entitlement {
  return useEntitlementState((state) => state.entitlement);
}
