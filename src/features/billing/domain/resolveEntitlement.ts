import { z } from 'zod';

import { instantSchema } from '@/utils/localTime';

import { type Entitlement, FREE_ENTITLEMENT } from './billing.types';
import type { ProductIds, StorePurchase } from './store.types';

/** Google Play does not report that a purchase began with a trial, so the app records it. */
export const trialRecordSchema = z.object({ purchaseToken: z.string(), endsAtMs: instantSchema });
type TrialRecord = z.infer<typeof trialRecordSchema>;

interface EntitlementInputs {
  purchases: readonly StorePurchase[];
  productIds: ProductIds;
  trialRecord: TrialRecord | undefined;
  nowMs: number;
}

function getTrialEndMs(subscription: StorePurchase, trialRecord?: TrialRecord): number | undefined {
  if (subscription.isFreeTrial) return subscription.expiresAtMs;
  return trialRecord?.purchaseToken === subscription.token ? trialRecord.endsAtMs : undefined;
}

/** A listed subscription is entitled even after its expiry date, which is how grace appears. */
export function resolveEntitlement({
  purchases,
  productIds,
  trialRecord,
  nowMs,
}: EntitlementInputs): Entitlement {
  const findPaidPurchase = (productId: string): StorePurchase | undefined =>
    purchases.find((purchase) => purchase.isPaid && purchase.productIds.includes(productId));
  const subscription = findPaidPurchase(productIds.monthly);
  const hasSubscription = subscription !== undefined;

  if (findPaidPurchase(productIds.lifetime)) {
    return { tier: 'pro', source: 'lifetime', expiresAt: null, hasSubscription };
  }
  if (!subscription) return FREE_ENTITLEMENT;

  const trialEndMs = getTrialEndMs(subscription, trialRecord);
  if (trialEndMs !== undefined && trialEndMs > nowMs) {
    return { tier: 'trial', source: 'trial', expiresAt: trialEndMs, hasSubscription };
  }
  const { expiresAtMs } = subscription;
  const expiresAt = expiresAtMs !== undefined && expiresAtMs > nowMs ? expiresAtMs : null;
  return { tier: 'pro', source: 'monthly', expiresAt, hasSubscription };
}
