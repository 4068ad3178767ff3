import { NativeModule, requireNativeModule } from 'expo';

import type { IncompleteStatus } from '../domain/billing.types';
import type { PurchaseResponse, StoreOffer, StorePurchase } from '../domain/store.types';

type StoreBillingEvents = { onPurchasesChanged: () => void };

/** The Swift and Kotlin code in modules/store-billing. */
declare class StoreBillingModule extends NativeModule<StoreBillingEvents> {
  /** Omits a product id that the store does not know. */
  getOffers(subscriptionId: string, oneTimeProductId: string): Promise<StoreOffer[]>;
  purchase(productId: string, offerToken: string | null): Promise<PurchaseResponse>;
  /** Rejects unless the store answered for both product types. */
  getPurchases(): Promise<StorePurchase[]>;
  acknowledgePurchase(token: string): Promise<void>;
  syncPurchases(): Promise<'completed' | IncompleteStatus>;
}

export function loadStoreBillingModule(): StoreBillingModule {
  return requireNativeModule<StoreBillingModule>('StoreBilling');
}
