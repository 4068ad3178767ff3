import type { Entitlement } from './billing.types';

export type PaidFeature = 'pay' | 'multipleJobs' | 'tipOutRules' | 'tipPool' | 'photos' | 'reports';

export function isFeatureAllowed(tier: Entitlement['tier'], _feature: PaidFeature): boolean {
  return tier !== 'free';
}
