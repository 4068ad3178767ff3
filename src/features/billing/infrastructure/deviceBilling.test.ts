import {
  buildPurchase,
  buildTrialOffer,
  LIFETIME_OFFER,
  MONTHLY_OFFER,
  PRODUCT_IDS,
} from '@test/builders/billing';
import { createFakeClock } from '@test/clock.fake';
import { createFakeStorage } from '@test/storage.fake';

import { MS_PER_DAY } from '@/utils/calendarDate';

import { createDeviceBilling } from './deviceBilling';
import { loadStoreBillingModule } from './storeBillingModule';

jest.mock('./storeBillingModule', () => ({ loadStoreBillingModule: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: { store: { monthlyProductId: 'pro.monthly', lifetimeProductId: 'pro.lifetime' } },
  },
}));

const STORE_ERROR = new Error('Play Billing returned responseCode 2');
const clock = createFakeClock();
let nativeModule, storage, billing;

beforeEach(async () => {
  nativeModule = {
    getOffers: jest.fn(async () => [MONTHLY_OFFER, buildTrialOffer(), LIFETIME_OFFER]),
    purchase: jest.fn(),
    getPurchases: jest.fn(async () => []),
    acknowledgePurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => 'completed'),
    addListener: jest.fn(),
  };
  loadStoreBillingModule.mockReturnValue(nativeModule);
  storage = createFakeStorage();
  billing = createDeviceBilling({ clock, storage });
  await billing.getProducts();
});

/** Buys `plan`, with the store's sheet returning a new, unacknowledged purchase. */
function purchasePlan(plan, overrides = {}) {
  const purchase = buildPurchase(plan, {
    isAcknowledged: false,
    purchasedAtMs: clock.getNowMs(),
    ...overrides,
  });
  nativeModule.purchase.mockResolvedValue({ status: 'completed', purchases: [purchase] });
  return billing.purchase(PRODUCT_IDS[plan]);
}

describe('purchase', () => {
  it('buys the offer whose terms were displayed', async () => {
    await purchasePlan('monthly');

    expect(nativeModule.purchase).toHaveBeenCalledWith('pro.monthly', 'trial-offer');
  });

  it('acknowledges the new purchase', async () => {
    await purchasePlan('lifetime');

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['lifetime-token']]);
  });

  it('grants a paid purchase when the following query fails', async () => {
    nativeModule.getPurchases.mockRejectedValue(STORE_ERROR);

    expect(await purchasePlan('lifetime')).toMatchObject({ entitlement: { source: 'lifetime' } });
  });

  it('keeps the end of a Google Play trial across a restart', async () => {
    await purchasePlan('monthly');
    nativeModule.getPurchases.mockResolvedValue([buildPurchase('monthly')]);

    expect(await createDeviceBilling({ clock, storage }).getEntitlement()).toMatchObject({
      tier: 'trial',
      expiresAt: clock.getNowMs() + 7 * MS_PER_DAY,
    });
  });

  it('returns pro when StoreKit did not apply the displayed trial', async () => {
    const { entitlement } = await purchasePlan('monthly', { isFreeTrial: false });

    expect(entitlement.tier).toBe('pro');
  });

  it('returns pending for an unpaid purchase', async () => {
    expect(await purchasePlan('lifetime', { isPaid: false })).toEqual({ status: 'pending' });
  });

  it.each(['pending', 'cancelled', 'refused', 'unreachable'])(
    'returns the native status %s',
    async (status) => {
      nativeModule.purchase.mockResolvedValue({ status, purchases: [] });

      expect(await billing.purchase('pro.monthly')).toEqual({ status });
    },
  );

  it('grants a product that the account already owns', async () => {
    nativeModule.purchase.mockResolvedValue({ status: 'alreadyOwned', purchases: [] });
    nativeModule.getPurchases.mockResolvedValue([buildPurchase('lifetime')]);

    expect(await billing.purchase('pro.lifetime')).toMatchObject({ entitlement: { tier: 'pro' } });
  });

  it('returns unreachable when the native call rejects', async () => {
    nativeModule.purchase.mockRejectedValue(STORE_ERROR);

    expect(await billing.purchase('pro.monthly')).toEqual({ status: 'unreachable' });
  });
});

describe('getEntitlement', () => {
  it('acknowledges only the purchases that are paid and unacknowledged', async () => {
    nativeModule.getPurchases.mockResolvedValue([
      buildPurchase('monthly', { token: 'acknowledged' }),
      buildPurchase('lifetime', { token: 'pending', isPaid: false, isAcknowledged: false }),
      buildPurchase('lifetime', { token: 'paid', isAcknowledged: false }),
    ]);

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['paid']]);
  });

  describe('when the acknowledgement fails', () => {
    beforeEach(() => {
      nativeModule.getPurchases.mockResolvedValue([
        buildPurchase('lifetime', { isAcknowledged: false }),
      ]);
      nativeModule.acknowledgePurchase.mockRejectedValue(STORE_ERROR);
    });

    it('still grants the purchase', async () => {
      expect((await billing.getEntitlement()).tier).toBe('pro');
    });

    it('retries on the next call', async () => {
      await billing.getEntitlement();
      await billing.getEntitlement();

      expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
    });
  });

  it('returns the free tier after a refund', async () => {
    await purchasePlan('lifetime');
    nativeModule.getPurchases.mockResolvedValue([]);

    expect((await billing.getEntitlement()).tier).toBe('free');
  });

  it('returns pro during the grace period after a trial’s first charge fails', async () => {
    nativeModule.getPurchases.mockResolvedValue([
      buildPurchase('monthly', { isFreeTrial: true, expiresAtMs: clock.getNowMs() - MS_PER_DAY }),
    ]);

    expect((await billing.getEntitlement()).tier).toBe('pro');
  });

  it('rejects when the store gives no answer', async () => {
    nativeModule.getPurchases.mockRejectedValue(STORE_ERROR);

    await expect(billing.getEntitlement()).rejects.toBe(STORE_ERROR);
  });

  it('does not open the store’s sign-in prompt', async () => {
    await billing.getEntitlement();

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('returns the account’s entitlement', async () => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase('lifetime')]);

    expect(await billing.restore()).toMatchObject({ entitlement: { source: 'lifetime' } });
  });

  it('returns pending when the only purchase is unpaid', async () => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase('lifetime', { isPaid: false })]);

    expect(await billing.restore()).toEqual({ status: 'pending' });
  });

  it('returns cancelled when the user closes the sign-in prompt', async () => {
    nativeModule.syncPurchases.mockResolvedValue('cancelled');

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });

  it('returns unreachable when the query fails', async () => {
    nativeModule.getPurchases.mockRejectedValue(STORE_ERROR);

    expect(await billing.restore()).toEqual({ status: 'unreachable' });
  });
});

it('subscribes a listener to the native onPurchasesChanged event', () => {
  const listener = jest.fn();

  billing.subscribe(listener);

  expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
});
