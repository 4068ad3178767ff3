import type { Entitlement } from './billing.types';

const PAID_FEATURES = [
  'pay',
  'multipleJobs',
  'tipOutRules',
  'tipPool',
  'photos',
  'reports',
] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

const FEATURES_BY_TIER: Record<Entitlement['tier'], readonly PaidFeature[]> = {
  free: [],
  trial: PAID_FEATURES,
  pro: PAID_FEATURES,
};

export function isFeatureAllowed(tier: Entitlement['tier'], feature: PaidFeature): boolean {
  return FEATURES_BY_TIER[tier].includes(feature);
}
