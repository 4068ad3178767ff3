import type { Locale } from '@/i18n/locale';
import { TRANSLATIONS } from '@/i18n/translator';
import { normalizeText, parseSearchTerms } from '@/utils/searchText';

import { getRuleSet, listRuleSets } from '../domain/ruleSets';
import { getRuleSetName } from './ruleSetText';

const CUSTOM_RULE_SET_ID = 'custom';

interface Region {
  id: string;
  name: string;
  /** Present for a state or a province. */
  countryName: string | undefined;
  searchText: string;
}

/** Lists `currentId`, the rest of its country, the other regions and `custom`, each by name. */
export function listRegions(currentId: string, { language, t }: Locale): Region[] {
  const currentCountryCode = getRuleSet(currentId).countryCode;
  const collator = new Intl.Collator(language);

  function getSortRank({ id }: Region): number {
    if (id === currentId) return 0;
    if (id === CUSTOM_RULE_SET_ID) return 3;
    return getRuleSet(id).countryCode === currentCountryCode ? 1 : 2;
  }

  return listRuleSets()
    .map(({ id }): Region => {
      const name = getRuleSetName(id, t);
      const country = (['us', 'ca'] as const).find((prefix) => id.startsWith(`${prefix}-`));
      const countryName = country && t(`jobs.region.countries.${country}`);
      const searchNames = [name, countryName, TRANSLATIONS.en.regions.names[id], id];
      return { id, name, countryName, searchText: normalizeText(searchNames.join(' ')) };
    })
    .sort(
      (first, second) =>
        getSortRank(first) - getSortRank(second) || collator.compare(first.name, second.name),
    );
}

/** Returns the regions that contain every word of `query`, and always `custom`. */
export function searchRegions(regions: readonly Region[], query: string): Region[] {
  const terms = parseSearchTerms(query);
  return regions.filter(
    ({ id, searchText }) =>
      id === CUSTOM_RULE_SET_ID || terms.every((term) => searchText.includes(term)),
  );
}
