import type { BaseServices, Services } from '@/services/services.types';
import { parseJson } from '@/utils/json';

import { createFakeBilling, fakeAccountSchema, type FakeBehavior } from '../billing.fake';
import type { DevAction } from '../dev.types';

const ACCOUNT_KEY = 'dev/storeAccount';

const BEHAVIORS_BY_LABEL: Record<string, FakeBehavior> = {
  'Store: work normally': {},
  'Store: refuse purchases': { status: 'refused' },
  'Store: answer after 5 s': { delayMs: 5000 },
  'Store: be unreachable': { status: 'unreachable' },
  'Store: leave purchases pending': { status: 'pending' },
};

interface DevBilling extends Pick<Services, 'billing'> {
  actions: DevAction[];
}

export async function createDevBilling({ clock, storage }: BaseServices): Promise<DevBilling> {
  const billing = createFakeBilling({
    clock,
    tier: 'free',
    savedAccount: parseJson(await storage.getItem(ACCOUNT_KEY), fakeAccountSchema),
    onAccountChange: (account) => void storage.setItem(ACCOUNT_KEY, JSON.stringify(account)),
  });
  return {
    billing,
    actions: [
      { label: 'Grant Pro', run: () => billing.setTier('pro') },
      { label: 'Return to free', run: () => billing.setTier('free') },
      { label: 'Expire the trial', run: billing.expireTrial },
      ...Object.entries(BEHAVIORS_BY_LABEL).map(([label, behavior]) => ({
        label,
        run: () => billing.setBehavior(behavior),
      })),
      { label: 'Store: approve the pending purchase', run: billing.approvePendingPurchase },
    ],
  };
}
