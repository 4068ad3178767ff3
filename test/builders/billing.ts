export const PRODUCT_IDS = { monthly: 'pro.monthly', lifetime: 'pro.lifetime' };

export const MONTHLY_PHASE = { displayPrice: '$2.99', isFree: false, period: 'P1M' };

export const MONTHLY_OFFER = {
  productId: PRODUCT_IDS.monthly,
  offerToken: 'base-plan',
  phases: [MONTHLY_PHASE],
};

export const LIFETIME_OFFER = {
  productId: PRODUCT_IDS.lifetime,
  phases: [{ displayPrice: '$29.99', isFree: false }],
};

export function buildTrialOffer(period = 'P1W') {
  return {
    productId: PRODUCT_IDS.monthly,
    offerToken: 'trial-offer',
    phases: [{ displayPrice: 'Free', isFree: true, period }, MONTHLY_PHASE],
  };
}

/** Builds a paid and acknowledged purchase of `plan`, with the token `<plan>-token`. */
export function buildPurchase(plan, overrides = {}) {
  return {
    productIds: [PRODUCT_IDS[plan]],
    token: `${plan}-token`,
    isPaid: true,
    isAcknowledged: true,
    purchasedAtMs: Date.UTC(2027, 0, 1),
    ...overrides,
  };
}
