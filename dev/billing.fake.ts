import {
  type Billing,
  type Entitlement,
  FREE_ENTITLEMENT,
} from '@/features/billing/domain/billing.types';

interface FakeBilling extends Billing {
  setTier(tier: Entitlement['tier']): void;
}

export function createFakeBilling({ tier }: Pick<Entitlement, 'tier'>): FakeBilling {
  const listeners = new Set<() => void>();
  let entitlement = { ...FREE_ENTITLEMENT, tier };
  return {
    getEntitlement: async () => entitlement,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setTier(newTier) {
      entitlement = { ...entitlement, tier: newTier };
      listeners.forEach((listener) => listener());
    },
  };
}
