import type { BaseServices } from '@/core/services.types';

import { type Billing, FREE_ENTITLEMENT } from '../domain/billing.types';

export function createDeviceBilling(_services: BaseServices): Billing {
  return { getEntitlement: async () => FREE_ENTITLEMENT, subscribe: () => () => undefined };
}
