import type { RuleSet } from './ruleSet.types';
import { createDayPremium, RULE_SET_DEFAULTS } from './ruleSetParts';

const CUSTOM: RuleSet = { ...RULE_SET_DEFAULTS, id: 'custom', overtime: { isContractual: true } };

/** The rule sets with no statutory overtime. */
export const CONTRACT_RULE_SETS: RuleSet[] = [
  {
    ...CUSTOM,
    id: 'gb',
    countryCode: 'GB',
    currency: 'GBP',
    variantKind: 'age',
    statute: 'National Minimum Wage Act 1998',
  },
  {
    ...CUSTOM,
    id: 'ie',
    countryCode: 'IE',
    currency: 'EUR',
    variantKind: 'age',
    statute: 'National Minimum Wage Act 2000',
    notCounted: ['holidayPay'],
  },
  {
    ...CUSTOM,
    id: 'nz',
    countryCode: 'NZ',
    currency: 'NZD',
    statute: 'Minimum Wage Act 1983; Holidays Act 2003',
    premiums: [createDayPremium('holiday', 1.5)],
  },
  CUSTOM,
];
