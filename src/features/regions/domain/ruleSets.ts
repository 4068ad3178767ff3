import { ASIA_AFRICA_RULE_SETS } from './asiaAfricaRuleSets';
import { AUSTRALIA_RULE_SETS } from './australiaRuleSets';
import { CANADA_RULE_SETS } from './canadaRuleSets';
import { CONTRACT_RULE_SETS } from './contractRuleSets';
import { LATIN_AMERICA_RULE_SETS } from './latinAmericaRuleSets';
import type { NotCounted, RuleSet } from './ruleSet.types';
import { US_RULE_SETS } from './usRuleSets';

export const NOT_COUNTED_EVERYWHERE: readonly NotCounted[] = [
  'fixedSalaries',
  'collectiveAgreements',
  'hourBanks',
  'multiWeekAveraging',
  'callInPay',
  'specialMinimums',
  'localHolidays',
];

const RULE_SETS = [
  ...US_RULE_SETS,
  ...CANADA_RULE_SETS,
  ...LATIN_AMERICA_RULE_SETS,
  ...AUSTRALIA_RULE_SETS,
  ...ASIA_AFRICA_RULE_SETS,
  ...CONTRACT_RULE_SETS,
];
const RULE_SETS_BY_ID = new Map<string, RuleSet>(RULE_SETS.map((ruleSet) => [ruleSet.id, ruleSet]));

/** Lists every rule set. The first one of a country is its default, and `custom` is last. */
export function listRuleSets(): readonly RuleSet[] {
  return RULE_SETS;
}

export function getRuleSet(ruleSetId: string): RuleSet {
  const ruleSet = RULE_SETS_BY_ID.get(ruleSetId);
  if (!ruleSet) throw new Error(`ruleSetId must name a bundled rule set, received "${ruleSetId}"`);
  return ruleSet;
}
