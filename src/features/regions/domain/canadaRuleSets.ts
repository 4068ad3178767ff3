import type { RuleSet } from './ruleSet.types';
import { createDayPremium, createOvertimePremium, RULE_SET_DEFAULTS, SUNDAY } from './ruleSetParts';

const CANADA_DEFAULTS = {
  ...RULE_SET_DEFAULTS,
  countryCode: 'CA',
  currency: 'CAD',
  workweekStartDay: SUNDAY,
  usualPayPeriod: 'biweekly',
} satisfies Partial<RuleSet>;

export const CANADA_RULE_SETS: RuleSet[] = [
  {
    ...CANADA_DEFAULTS,
    id: 'ca-on',
    statute: 'Employment Standards Act, 2000',
    overtime: { weekly: [{ hours: 44 }], excludesHolidays: true },
    holidayPay: {
      lookbackDays: 28,
      lookbackEnd: 'workweek',
      includes: 'wageSupplement',
      divisor: 20,
    },
    premiums: [createOvertimePremium(1, 1.5), createDayPremium('holiday', 1.5)],
  },
  {
    ...CANADA_DEFAULTS,
    id: 'ca-qc',
    statute: 'Loi sur les normes du travail',
    overtime: { weekly: [{ hours: 40 }] },
    holidayPay: { lookbackDays: 28, lookbackEnd: 'workweek', includes: 'netTips', divisor: 20 },
    premiums: [createOvertimePremium(1, 1.5)],
  },
  {
    ...CANADA_DEFAULTS,
    id: 'ca-bc',
    statute: 'Employment Standards Act, RSBC 1996, c. 113',
    overtime: {
      daily: [{ hours: 8 }],
      weekly: [{ hours: 40 }],
      tier2: { per: 'workday', counts: 'workedHours', threshold: [{ hours: 12 }] },
    },
    holidayPay: {
      lookbackDays: 30,
      lookbackEnd: 'holiday',
      includes: 'paidLeave',
      minPaidDays: 15,
    },
    premiums: [
      createOvertimePremium(1, 1.5),
      createOvertimePremium(2, 2),
      createDayPremium('holiday', 1.5),
    ],
  },
  {
    ...CANADA_DEFAULTS,
    id: 'ca-ab',
    statute: 'Employment Standards Code, RSA 2000, c. E-9',
    overtime: { daily: [{ hours: 8 }], weekly: [{ hours: 44 }], excludesHolidays: true },
    holidayPay: {
      lookbackDays: 28,
      lookbackEnd: 'holiday',
      regularWeekday: { minCount: 5, weekCount: 9 },
    },
    premiums: [createOvertimePremium(1, 1.5), createDayPremium('holiday', 1.5)],
  },
];
