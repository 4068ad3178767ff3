import type { RuleSet } from './ruleSet.types';
import type { RuleSetId } from './ruleSetIds';
import { getRuleSet, listRuleSets } from './ruleSets';

interface DeviceRegion {
  regionCode: string | null;
  currencyCode: string | null;
  languageCodes: readonly string[];
  timeZone: string;
}

interface RegionProposal {
  /** A rule set with `isFederal` supplies a new job's other defaults, but is not preselected. */
  ruleSetId: string;
  currency: string;
}

/** Time zones whose users nearly all work under one rule set. */
const TIME_ZONE_RULE_SETS: Partial<Record<string, RuleSetId>> = {
  'America/Anchorage': 'us-ak',
  'America/Phoenix': 'us-az',
  'Pacific/Honolulu': 'us-hi',
  'America/Puerto_Rico': 'us-pr',
  'America/Vancouver': 'ca-bc',
  'America/Edmonton': 'ca-ab',
  'America/Montreal': 'ca-qc',
};

function proposeRuleSet({ regionCode, languageCodes, timeZone }: DeviceRegion): RuleSet {
  const zoneRuleSetId = TIME_ZONE_RULE_SETS[timeZone];
  if (zoneRuleSetId?.startsWith(`${regionCode?.toLowerCase()}-`)) return getRuleSet(zoneRuleSetId);

  // Canada has no national rule set, and Ontario and Québec share a time zone.
  if (regionCode === 'CA') {
    if (timeZone !== 'America/Toronto') return getRuleSet('custom');
    return getRuleSet(languageCodes[0] === 'fr' ? 'ca-qc' : 'ca-on');
  }
  return (
    listRuleSets().find(({ countryCode }) => countryCode === regionCode) ?? getRuleSet('custom')
  );
}

export function proposeRegion(device: DeviceRegion): RegionProposal {
  const ruleSet = proposeRuleSet(device);
  return { ruleSetId: ruleSet.id, currency: ruleSet.currency ?? device.currencyCode ?? 'USD' };
}
