import { createFakeStorage } from '@test/storage.fake';

import { FREE_ENTITLEMENT } from '../domain/billing.types';
import { entitlementCache } from './billingCaches';
import { createEntitlementStore } from './entitlementStore';

const LIFETIME = { tier: 'pro', source: 'lifetime', expiresAt: null, hasSubscription: false };
const freeBilling = { getEntitlement: async () => FREE_ENTITLEMENT };

it('keeps a purchase when an earlier refresh finishes after it', async () => {
  const store = createEntitlementStore({ billing: freeBilling, storage: createFakeStorage() });

  const refresh = store.getState().refreshEntitlement();
  store.getState().applyEntitlement(LIFETIME);
  await refresh;

  expect(store.getState().entitlement).toEqual(LIFETIME);
});

it('keeps the store’s answer when the cache is read after it', async () => {
  const storage = { ...createFakeStorage(), getItem: async () => JSON.stringify(LIFETIME) };
  const store = createEntitlementStore({ billing: freeBilling, storage });

  await store.getState().refreshEntitlement();
  await store.getState().loadCachedEntitlement();

  expect(store.getState().entitlement).toEqual(FREE_ENTITLEMENT);
});

it('replaces the cached entitlement after a refund', async () => {
  const storage = createFakeStorage();
  await entitlementCache.write(storage, LIFETIME);
  const store = createEntitlementStore({ billing: freeBilling, storage });

  await store.getState().refreshEntitlement();

  expect(await entitlementCache.read(storage)).toEqual(FREE_ENTITLEMENT);
});

it('loads the free tier when the cache cannot be read', async () => {
  const storage = { getItem: jest.fn().mockRejectedValue(new Error('read failed')) };
  const store = createEntitlementStore({ billing: freeBilling, storage });

  await store.getState().loadCachedEntitlement();

  expect(store.getState()).toMatchObject({ isLoaded: true, entitlement: FREE_ENTITLEMENT });
});
