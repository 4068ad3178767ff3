import type { Plan, Product } from './billing.types';
import type { ProductIds, StoreOffer } from './store.types';

const DAYS_PER_WEEK = 7;

/** The period of each plan's regular price. */
const PLAN_PERIODS: Record<Plan, string | undefined> = { monthly: 'P1M', lifetime: undefined };

export interface SelectedOffer {
  product: Product;
  offerToken: string | null;
}

/** Returns undefined unless `offer` is a free phase of days or weeks, then the regular price. */
function getTrialDays({ phases }: StoreOffer): number | undefined {
  const [firstPhase] = phases;
  if (phases.length !== 2 || !firstPhase?.isFree) return undefined;
  const match = /^P(?:(\d+)W)?(?:(\d+)D)?$/.exec(firstPhase.period ?? '');
  if (!match) return undefined;
  const [, weeks = 0, days = 0] = match;
  return Number(weeks) * DAYS_PER_WEEK + Number(days);
}

function selectOffer(
  offers: readonly StoreOffer[],
  plan: Plan,
  id: string,
): SelectedOffer | undefined {
  const candidates = offers.filter(
    ({ productId, phases }) => productId === id && phases.at(-1)?.period === PLAN_PERIODS[plan],
  );
  const offer =
    candidates.find((candidate) => getTrialDays(candidate) !== undefined) ??
    candidates.find(({ phases }) => phases.length === 1);
  const regularPhase = offer?.phases.at(-1);
  if (!offer || !regularPhase) return undefined;
  return {
    product: { id, plan, displayPrice: regularPhase.displayPrice, trialDays: getTrialDays(offer) },
    offerToken: offer.offerToken ?? null,
  };
}

/**
 * Selects each plan's free trial, or else its regular price. Other offers are ignored, because the
 * paywall would not state their terms.
 */
export function selectOffers(
  offers: readonly StoreOffer[],
  productIds: ProductIds,
): SelectedOffer[] {
  return [
    selectOffer(offers, 'monthly', productIds.monthly),
    selectOffer(offers, 'lifetime', productIds.lifetime),
  ].filter((offer) => offer !== undefined);
}
