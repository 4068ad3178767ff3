import { buildPurchase, PRODUCT_IDS } from '@test/builders/billing';

import { FREE_ENTITLEMENT } from './billing.types';
import { resolveEntitlement } from './resolveEntitlement';

const PAST_MS = Date.UTC(2027, 2, 18);
const NOW_MS = Date.UTC(2027, 2, 19);
const FUTURE_MS = Date.UTC(2027, 2, 20);

function resolvePurchases(purchases, trialRecord) {
  return resolveEntitlement({ purchases, productIds: PRODUCT_IDS, trialRecord, nowMs: NOW_MS });
}

it.each([
  ['no purchase', []],
  ['a pending payment', [buildPurchase('lifetime', { isPaid: false })]],
  ['an unknown product', [buildPurchase('monthly', { productIds: ['other'] })]],
])('returns the free tier for %s', (_description, purchases) => {
  expect(resolvePurchases(purchases)).toEqual(FREE_ENTITLEMENT);
});

it('returns pro until the expiry of a paid subscription', () => {
  expect(resolvePurchases([buildPurchase('monthly', { expiresAtMs: FUTURE_MS })])).toEqual({
    tier: 'pro',
    source: 'monthly',
    expiresAt: FUTURE_MS,
    hasSubscription: true,
  });
});

it('returns pro without an expiry for a subscription in its grace period', () => {
  const subscription = buildPurchase('monthly', { expiresAtMs: PAST_MS });

  expect(resolvePurchases([subscription])).toMatchObject({ tier: 'pro', expiresAt: null });
});

it('ranks lifetime above a subscription that still runs', () => {
  expect(resolvePurchases([buildPurchase('monthly'), buildPurchase('lifetime')])).toEqual({
    tier: 'pro',
    source: 'lifetime',
    expiresAt: null,
    hasSubscription: true,
  });
});

it('returns the trial that StoreKit reports', () => {
  const subscription = buildPurchase('monthly', { isFreeTrial: true, expiresAtMs: FUTURE_MS });

  expect(resolvePurchases([subscription])).toMatchObject({ tier: 'trial', expiresAt: FUTURE_MS });
});

describe('a trial record for Google Play', () => {
  const subscription = buildPurchase('monthly');
  const trialRecord = { purchaseToken: subscription.token, endsAtMs: FUTURE_MS };

  it('gives the trial tier until its end', () => {
    expect(resolvePurchases([subscription], trialRecord)).toMatchObject({
      tier: 'trial',
      expiresAt: FUTURE_MS,
    });
  });

  it('gives pro after its end', () => {
    expect(resolvePurchases([subscription], { ...trialRecord, endsAtMs: PAST_MS }).tier).toBe(
      'pro',
    );
  });

  it('does not apply to a purchase with another token', () => {
    expect(resolvePurchases([{ ...subscription, token: 'other' }], trialRecord).tier).toBe('pro');
  });

  it('grants nothing once the store omits the purchase', () => {
    expect(resolvePurchases([], trialRecord)).toEqual(FREE_ENTITLEMENT);
  });
});
