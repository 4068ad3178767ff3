import { logError } from '@/core/errorLog';
import type { BaseServices } from '@/services/services.types';
import { MS_PER_DAY } from '@/utils/calendarDate';

import { trialRecordCache } from '../application/billingCaches';
import type { Billing, BillingResult, Entitlement } from '../domain/billing.types';
import { resolveEntitlement } from '../domain/resolveEntitlement';
import { type SelectedOffer, selectOffers } from '../domain/selectOffers';
import type { StorePurchase } from '../domain/store.types';
import { loadStoreBillingModule } from './storeBillingModule';
import { readStoreConfig } from './storeConfig';

const UNREACHABLE: BillingResult = { status: 'unreachable' };

function reportUnreachable(error: unknown): BillingResult {
  logError('callStore', error);
  return UNREACHABLE;
}

export function createDeviceBilling({ clock, storage }: BaseServices): Billing {
  const nativeModule = loadStoreBillingModule();
  const { productIds, storefront } = readStoreConfig();
  /** A purchase uses the offer whose terms `getProducts` last returned for display. */
  let displayedOffers: SelectedOffer[] = [];

  /** Google Play refunds a paid purchase that is not acknowledged within three days. */
  function acknowledgePurchases(purchases: readonly StorePurchase[]): void {
    for (const { isPaid, isAcknowledged, token } of purchases) {
      // The purchase stays unacknowledged after a failure, so the next refresh retries.
      if (isPaid && !isAcknowledged)
        nativeModule
          .acknowledgePurchase(token)
          .catch((error: unknown) => logError('acknowledgePurchase', error));
    }
  }

  async function processPurchases(purchases: readonly StorePurchase[]): Promise<Entitlement> {
    acknowledgePurchases(purchases);
    const trialRecord = await trialRecordCache.read(storage);
    return resolveEntitlement({ purchases, productIds, trialRecord, nowMs: clock.getNowMs() });
  }

  /** `newPurchase` counts even if the store's list omits it or cannot be read. */
  async function listPurchasesIncluding(newPurchase?: StorePurchase): Promise<StorePurchase[]> {
    if (!newPurchase) return nativeModule.getPurchases();
    const listedPurchases = await nativeModule.getPurchases().catch((error: unknown) => {
      logError('getPurchases', error);
      return [];
    });
    return [newPurchase, ...listedPurchases.filter(({ token }) => token !== newPurchase.token)];
  }

  async function purchaseOffer({ product, offerToken }: SelectedOffer): Promise<BillingResult> {
    const {
      status,
      purchases: [newPurchase],
    } = await nativeModule.purchase(product.id, offerToken);
    if (status !== 'completed' && status !== 'alreadyOwned') return { status };

    if (newPurchase && product.trialDays && newPurchase.isFreeTrial === undefined) {
      const endsAtMs = newPurchase.purchasedAtMs + product.trialDays * MS_PER_DAY;
      await trialRecordCache.write(storage, { purchaseToken: newPurchase.token, endsAtMs });
    }

    const purchases = await listPurchasesIncluding(newPurchase);
    const productPurchase = purchases.find((purchase) => purchase.productIds.includes(product.id));
    if (!productPurchase) return { status: 'refused' };
    if (!productPurchase.isPaid) return { status: 'pending' };
    return { status: 'completed', entitlement: await processPurchases(purchases) };
  }

  async function restorePurchases(): Promise<BillingResult> {
    const status = await nativeModule.syncPurchases();
    if (status !== 'completed') return { status };

    const purchases = await nativeModule.getPurchases();
    const entitlement = await processPurchases(purchases);
    const isPending = entitlement.tier === 'free' && purchases.some(({ isPaid }) => !isPaid);
    return isPending ? { status: 'pending' } : { status, entitlement };
  }

  return {
    storefront,
    getEntitlement: async () => processPurchases(await nativeModule.getPurchases()),
    async getProducts() {
      const offers = await nativeModule.getOffers(productIds.monthly, productIds.lifetime);
      displayedOffers = selectOffers(offers, productIds);
      return displayedOffers.map(({ product }) => product);
    },
    async purchase(productId) {
      const offer = displayedOffers.find(({ product }) => product.id === productId);
      return offer ? purchaseOffer(offer).catch(reportUnreachable) : { status: 'refused' };
    },
    restore: () => restorePurchases().catch(reportUnreachable),
    subscribe(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
