import type { RuleSet, Threshold } from './ruleSet.types';
import { US_STATE_IDS, type UsStateId } from './ruleSetIds';
import { createOvertimePremium, MONDAY, RULE_SET_DEFAULTS, SUNDAY } from './ruleSetParts';

const WEEKLY_40: Threshold = [{ hours: 40 }];
const DAILY_8_OR_10: Threshold = [{ hours: 8 }, { hours: 10, option: 'compressedSchedule' }];

const FEDERAL: RuleSet = {
  ...RULE_SET_DEFAULTS,
  id: 'us',
  countryCode: 'US',
  currency: 'USD',
  statute: 'Fair Labor Standards Act, 29 U.S.C. §§ 203(m), 206, 207',
  workweekStartDay: SUNDAY,
  usesRegularRate: true,
  paysShortBreaks: true,
  overtime: { weekly: WEEKLY_40 },
  premiums: [createOvertimePremium(1, 1.5), createOvertimePremium(2, 2)],
};

const STATE_OVERRIDES: Partial<Record<UsStateId, Partial<RuleSet>>> = {
  'us-ak': {
    statute: 'Alaska Wage and Hour Act, AS 23.10.060',
    overtime: { daily: DAILY_8_OR_10, weekly: WEEKLY_40 },
  },
  'us-ca': {
    statute: 'California Labor Code § 510; IWC Wage Order 5',
    overtime: {
      daily: DAILY_8_OR_10,
      weekly: WEEKLY_40,
      tier2: { per: 'workday', counts: 'workedHours', threshold: [{ hours: 12 }] },
      seventhDay: { tier2AfterHours: 8 },
    },
    hasSplitShiftPremium: true,
    mealBreakRule: { minutes: 30, deadlineHours: [5, 10] },
    forbidsCardFee: true,
    notCounted: ['flatSumBonuses'],
  },
  'us-co': {
    statute: 'COMPS Order, 7 CCR 1103-1',
    overtime: { daily: [{ hours: 12 }], consecutive: [{ hours: 12 }], weekly: WEEKLY_40 },
    notCounted: ['mealAndRestPremiums'],
  },
  'us-ct': { notCounted: ['seventhDay'] },
  'us-hi': { tipCreditMarginCents: 700 },
  'us-ky': {
    statute: 'Kentucky Revised Statutes 337.050, 337.285',
    overtime: { weekly: WEEKLY_40, seventhDay: { onlyOverWeeklyHours: 40 } },
  },
  'us-ma': { hasPerShiftTipCredit: true, forbidsCardFee: true },
  'us-me': { forbidsCardFee: true },
  'us-mn': { forbidsCardFee: true, notCounted: ['mealAndRestPremiums'] },
  'us-nj': { forbidsCardFee: true },
  'us-nv': {
    statute: 'Nevada Revised Statutes 608.018',
    overtime: {
      daily: DAILY_8_OR_10,
      weekly: WEEKLY_40,
      rollingWorkday: { exemptMinimumMultiple: 1.5 },
    },
  },
  'us-ny': {
    hasHospitalityOnlyTipCredit: true,
    maxSpreadHours: 10,
    notCounted: ['untippedWorkLimit'],
  },
  'us-or': {
    statute: 'Oregon Revised Statutes 653.025, 653.261',
    notCounted: ['mealAndRestPremiums'],
  },
  'us-pa': { forbidsCardFee: true },
  'us-wa': { notCounted: ['mealAndRestPremiums'] },
};

function createStateRuleSet(id: UsStateId): RuleSet {
  return {
    ...FEDERAL,
    id,
    federalTableId: FEDERAL.id,
    ...STATE_OVERRIDES[id],
  };
}

export const US_RULE_SETS: RuleSet[] = [
  { ...FEDERAL, isFederal: true },
  ...US_STATE_IDS.map(createStateRuleSet),
  {
    ...createStateRuleSet('us-or'),
    id: 'us-or-manufacturing',
    tableId: 'us-or',
    statute: 'Oregon Revised Statutes 652.020',
    overtime: { daily: [{ hours: 10 }], weekly: WEEKLY_40 },
  },
  {
    ...FEDERAL,
    id: 'us-pr',
    countryCode: 'PR',
    statute: 'Ley 379 de 1948; Ley 289 de 1946',
    workweekStartDay: MONDAY,
    federalTableId: FEDERAL.id,
    overtime: { daily: DAILY_8_OR_10, weekly: WEEKLY_40, seventhDay: {} },
  },
  {
    ...FEDERAL,
    id: 'us-8-80',
    tableId: FEDERAL.id,
    statute: 'Fair Labor Standards Act, 29 U.S.C. § 207(j)',
    workweekDays: 14,
    overtime: { daily: [{ hours: 8 }], weekly: [{ hours: 80 }] },
  },
];
