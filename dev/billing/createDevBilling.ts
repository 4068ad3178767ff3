import type { BaseServices, Services } from '@/core/services.types';

import { createFakeBilling } from '../billing.fake';
import type { DevAction } from '../dev.types';

interface DevBilling extends Pick<Services, 'billing'> {
  actions: DevAction[];
}

export async function createDevBilling(_services: BaseServices): Promise<DevBilling> {
  const billing = createFakeBilling({ tier: 'free' });
  return {
    billing,
    actions: [
      { label: 'Grant Pro', run: () => billing.setTier('pro') },
      { label: 'Return to free', run: () => billing.setTier('free') },
    ],
  };
}
