import { z } from 'zod';

import { instantSchema } from '@/utils/localTime';

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'trial', 'pro']),
  /** Epoch milliseconds, or null when the store gives no end. It is displayed, never enforced. */
  expiresAt: instantSchema.nullable(),
  source: z.enum(['monthly', 'lifetime', 'trial']).nullable(),
  /** Can be true with a lifetime source, because buying lifetime cancels no subscription. */
  hasSubscription: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  expiresAt: null,
  source: null,
  hasSubscription: false,
};

export type Plan = 'monthly' | 'lifetime';

export interface Product {
  id: string;
  plan: Plan;
  /** The regular price, formatted by the store in the account's currency. */
  displayPrice: string;
  /** Absent when the product has no free trial or the user has already had it. */
  trialDays?: number;
}

export type IncompleteStatus = 'pending' | 'cancelled' | 'refused' | 'unreachable';

export type BillingResult =
  { status: 'completed'; entitlement: Entitlement } | { status: IncompleteStatus };

export interface Storefront {
  name: 'App Store' | 'Google Play';
  manageUrl: string;
  termsUrl?: string;
  privacyUrl?: string;
}

export interface Billing {
  readonly storefront: Storefront;
  /** Rejects when the store gives no answer. */
  getProducts(): Promise<Product[]>;
  /** Reports a failure through `status`, and never rejects. */
  purchase(productId: string): Promise<BillingResult>;
  /** Can ask the user to sign in. Reports a failure through `status`, and never rejects. */
  restore(): Promise<BillingResult>;
  /** Rejects when the store gives no answer, so that an error is never taken for the free tier. */
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` after a renewal, a refund or the approval of a pending purchase. */
  subscribe(listener: () => void): () => void;
}
