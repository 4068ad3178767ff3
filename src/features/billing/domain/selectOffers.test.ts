import {
  buildTrialOffer,
  LIFETIME_OFFER,
  MONTHLY_OFFER,
  MONTHLY_PHASE,
  PRODUCT_IDS,
} from '@test/builders/billing';

import { selectOffers } from './selectOffers';

it('lists monthly before lifetime, with the store’s prices', () => {
  expect(selectOffers([LIFETIME_OFFER, MONTHLY_OFFER], PRODUCT_IDS)).toEqual([
    {
      product: { id: 'pro.monthly', plan: 'monthly', displayPrice: '$2.99' },
      offerToken: 'base-plan',
    },
    { product: { id: 'pro.lifetime', plan: 'lifetime', displayPrice: '$29.99' }, offerToken: null },
  ]);
});

it('prefers the trial offer, and displays the price after the trial', () => {
  expect(selectOffers([MONTHLY_OFFER, buildTrialOffer()], PRODUCT_IDS)).toMatchObject([
    { product: { displayPrice: '$2.99' }, offerToken: 'trial-offer' },
  ]);
});

it.each([
  ['P1W', 7],
  ['P7D', 7],
  ['P4W2D', 30],
])('reads a free period of %s as %i days', (period, expectedDays) => {
  const [{ product }] = selectOffers([buildTrialOffer(period)], PRODUCT_IDS);

  expect(product.trialDays).toBe(expectedDays);
});

it.each([
  ['a discounted first month', [{ ...MONTHLY_PHASE, displayPrice: '$0.99' }, MONTHLY_PHASE]],
  ['a yearly base plan', [{ ...MONTHLY_PHASE, period: 'P1Y' }]],
  ['a trial that is not a number of days', buildTrialOffer('P1M').phases],
])('ignores %s', (_description, phases) => {
  const otherOffer = { ...MONTHLY_OFFER, offerToken: 'other', phases };

  expect(selectOffers([otherOffer, MONTHLY_OFFER], PRODUCT_IDS)).toMatchObject([
    { offerToken: 'base-plan' },
  ]);
});

it('omits a plan that the store does not list', () => {
  expect(selectOffers([LIFETIME_OFFER], PRODUCT_IDS)).toMatchObject([
    { product: { plan: 'lifetime' } },
  ]);
});
