import type { Allowance, Premium, PremiumCondition, RuleSet } from './ruleSet.types';
import { createDayPremium, createOvertimePremium, RULE_SET_DEFAULTS } from './ruleSetParts';
import { createTimeWindow, type TimeWindow } from './timeWindow';

const AWARD_DEFAULTS = {
  ...RULE_SET_DEFAULTS,
  countryCode: 'AU',
  currency: 'AUD',
  tableId: 'au',
  variantKind: 'state',
  overtime: {
    daily: [{ hours: 11.5 }, { hours: 12, option: 'casual' }],
    weekly: [{ hours: 38 }],
    tier2: { per: 'workday', counts: 'overtimeHours', threshold: [{ hours: 2 }] },
  },
  notCounted: ['rosterOvertime'],
} satisfies Partial<RuleSet>;

const AWARD_PREMIUMS: Premium[] = [
  createOvertimePremium(1, 1.5),
  createOvertimePremium(2, 2),
  createDayPremium('sunday', 2, { tiers: [1] }),
  createDayPremium('saturday', 1.25),
  createDayPremium('sunday', 1.5),
  createDayPremium('holiday', 2.25),
  { reason: 'casual', operation: 'max', value: 1.25, options: ['casual'] },
  createDayPremium('saturday', 1.5, { options: ['casual'] }),
  createDayPremium('holiday', 2.5, { options: ['casual'] }),
];

function createAllowances(evening: TimeWindow, night: TimeWindow): Allowance[] {
  const condition: PremiumCondition = {
    effectiveFrom: '2026-07-01',
    weekdays: [1, 2, 3, 4, 5],
    tiers: [0],
    isHoliday: false,
  };
  return [
    { ...condition, kind: 'eveningAllowance', amountCents: 295, window: evening },
    { ...condition, kind: 'nightAllowance', amountCents: 442, window: night },
  ];
}

export const AUSTRALIA_RULE_SETS: RuleSet[] = [
  {
    ...AWARD_DEFAULTS,
    id: 'au-hospitality',
    statute: 'Hospitality Industry (General) Award 2020',
    premiums: [
      ...AWARD_PREMIUMS,
      createDayPremium('saturday', 2, { tiers: [1] }),
      createDayPremium('sunday', 1.75, { options: ['casual'] }),
    ],
    allowances: createAllowances(createTimeWindow(19, 24), createTimeWindow(0, 7)),
  },
  {
    ...AWARD_DEFAULTS,
    id: 'au-restaurant',
    statute: 'Restaurant Industry Award 2020',
    premiums: [
      ...AWARD_PREMIUMS,
      createDayPremium('saturday', 1.75, { tiers: [1] }),
      createDayPremium('sunday', 1.75, { options: ['casual', 'awardLevel3OrHigher'] }),
    ],
    allowances: createAllowances(createTimeWindow(22, 24), createTimeWindow(0, 6)),
  },
];
