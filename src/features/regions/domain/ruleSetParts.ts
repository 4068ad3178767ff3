import type { OvertimeTier, Premium, PremiumCondition, RuleSet } from './ruleSet.types';

export const SUNDAY = 0;
export const MONDAY = 1;
export const SATURDAY = 6;

export const RULE_SET_DEFAULTS = {
  rulesDate: '2027-01-08',
  workweekStartDay: MONDAY,
  usualPayPeriod: 'weekly',
  workweekDays: 7,
  usesRegularRate: false,
  premiums: [],
  notCounted: [],
} satisfies Partial<RuleSet>;

const DAY_CONDITIONS = {
  holiday: { isHoliday: true },
  specialHoliday: { isSpecialHoliday: true },
  restDay: { isRestDay: true },
  saturday: { weekdays: [SATURDAY] },
  sunday: { weekdays: [SUNDAY] },
} satisfies Record<string, PremiumCondition>;

export function createOvertimePremium(tier: OvertimeTier, multiplier: number): Premium {
  return { operation: 'max', value: multiplier, tiers: [tier] };
}

export function createDayPremium(
  day: keyof typeof DAY_CONDITIONS,
  multiplier: number,
  condition?: PremiumCondition,
): Premium {
  return { reason: day, operation: 'max', value: multiplier, ...DAY_CONDITIONS[day], ...condition };
}
