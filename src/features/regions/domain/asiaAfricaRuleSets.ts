import type { RuleSet } from './ruleSet.types';
import { createDayPremium, createOvertimePremium, RULE_SET_DEFAULTS } from './ruleSetParts';
import { createTimeWindow } from './timeWindow';

export const ASIA_AFRICA_RULE_SETS: RuleSet[] = [
  {
    ...RULE_SET_DEFAULTS,
    id: 'ph',
    countryCode: 'PH',
    currency: 'PHP',
    usualPayPeriod: 'semimonthly',
    paysOnPeriodEnd: true,
    statute: 'Labor Code of the Philippines, Book III',
    salary: { unit: 'day', monthlyHours: 208 },
    overtime: { daily: [{ hours: 8 }] },
    premiums: [
      { operation: 'multiply', value: 1.25, tiers: [1], isPremiumDay: false },
      { operation: 'multiply', value: 1.3, tiers: [1], isPremiumDay: true },
      createDayPremium('restDay', 1.3),
      createDayPremium('specialHoliday', 1.3),
      createDayPremium('specialHoliday', 1.5, { isRestDay: true }),
      createDayPremium('holiday', 2),
      createDayPremium('holiday', 2.6, { isRestDay: true }),
      { reason: 'night', operation: 'multiply', value: 1.1, window: createTimeWindow(22, 6) },
    ],
    notCounted: ['undeclaredIslamicHolidays'],
  },
  {
    ...RULE_SET_DEFAULTS,
    id: 'za',
    countryCode: 'ZA',
    currency: 'ZAR',
    statute: 'Basic Conditions of Employment Act 75 of 1997',
    overtime: {
      daily: [{ hours: 9 }, { hours: 8, option: 'sixDayWeek' }],
      weekly: [{ hours: 45 }],
    },
    premiums: [
      createOvertimePremium(1, 1.5),
      createDayPremium('holiday', 2),
      createDayPremium('sunday', 1.5),
      createDayPremium('sunday', 2, { withoutOption: 'ordinarilyWorksSundays' }),
    ],
    usesMajorityDate: true,
  },
  {
    ...RULE_SET_DEFAULTS,
    id: 'ae',
    countryCode: 'AE',
    currency: 'AED',
    usualPayPeriod: 'monthly',
    statute: 'Federal Decree-Law No. 33 of 2021',
    salary: { unit: 'month', monthlyHours: 240 },
    overtime: { daily: [{ hours: 8 }], weekly: [{ hours: 48 }] },
    premiums: [
      createOvertimePremium(1, 1.25),
      createDayPremium('holiday', 1.5),
      createDayPremium('restDay', 1.5),
      {
        reason: 'night',
        operation: 'max',
        value: 1.5,
        tiers: [1],
        window: createTimeWindow(22, 4),
        withoutOption: 'shiftWorker',
      },
    ],
    notCounted: ['undeclaredIslamicHolidays'],
  },
];
