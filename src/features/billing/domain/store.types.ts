import type { IncompleteStatus, Plan } from './billing.types';

export type ProductIds = Record<Plan, string>;

interface PricingPhase {
  displayPrice: string;
  isFree: boolean;
  /** An ISO 8601 duration such as `P1W`. Absent for a one-time product. */
  period?: string;
}

/** One way to buy a product. The stores list only the offers that the user is eligible for. */
export interface StoreOffer {
  productId: string;
  /** Present only for a Google Play subscription. */
  offerToken?: string;
  /** In billing order. The last phase has the regular price. */
  phases: PricingPhase[];
}

/** A current purchase. The stores omit expired and refunded ones, and include those in grace. */
export interface StorePurchase {
  productIds: string[];
  token: string;
  /** False while the payment is pending. */
  isPaid: boolean;
  isAcknowledged: boolean;
  purchasedAtMs: number;
  /** Google Play never reports this. */
  expiresAtMs?: number;
  /** Google Play never reports this. */
  isFreeTrial?: boolean;
}

export interface PurchaseResponse {
  status: 'completed' | 'alreadyOwned' | IncompleteStatus;
  purchases: StorePurchase[];
}
