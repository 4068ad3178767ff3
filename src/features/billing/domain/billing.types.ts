import { z } from 'zod';

import { instantSchema } from '@/utils/localTime';

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'trial', 'pro']),
  /** Epoch milliseconds, or null when the store gives no end. */
  expiresAt: instantSchema.nullable(),
  source: z.enum(['monthly', 'lifetime', 'trial']).nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', expiresAt: null, source: null };

export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  subscribe(listener: () => void): () => void;
}
