import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Storefront } from '../domain/billing.types';
import type { ProductIds } from '../domain/store.types';

const storeExtraSchema = z.object({
  monthlyProductId: z.string(),
  lifetimeProductId: z.string(),
  termsUrl: z.string().optional(),
  privacyUrl: z.string().optional(),
});

function getPlatformStorefront(subscriptionId: string): Storefront {
  if (Platform.OS === 'ios') {
    return { name: 'App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' };
  }
  const packageName = Constants.expoConfig?.android?.package;
  return {
    name: 'Google Play',
    manageUrl: `https://play.google.com/store/account/subscriptions?sku=${subscriptionId}&package=${packageName}`,
  };
}

/** Reads `extra.store` of app.config.ts. */
export function readStoreConfig(): { productIds: ProductIds; storefront: Storefront } {
  const { monthlyProductId, lifetimeProductId, ...policyUrls } = storeExtraSchema.parse(
    Constants.expoConfig?.extra?.store,
  );
  return {
    productIds: { monthly: monthlyProductId, lifetime: lifetimeProductId },
    storefront: { ...getPlatformStorefront(monthlyProductId), ...policyUrls },
  };
}
