import type { TFunction } from 'i18next';

import type { Locale } from '@/i18n/locale';
import { TRANSLATIONS } from '@/i18n/translator';
import { parseSearchTerms } from '@/utils/searchText';

import { COUNTRY_ALIASES, REGION_ALIASES } from '../domain/data/regionAliases';
import type { Region } from '../domain/region.types';
import type { RuleSet } from '../domain/ruleSet.types';
import { getRuleSet, listRuleSets } from '../domain/ruleSets';
import { listVariants } from '../domain/variants';
import { getRuleSetName } from './ruleSetText';

export interface RegionEntry extends Region {
  name: string;
  /** The state of a city, or the country of a state. */
  parentName: string | undefined;
  /** The words of each name and short form of the entry itself. */
  ownNames: string[][];
  /** The words of the names of its state and its country. */
  parentWords: string[];
}

/** Reads "L.A." as one word and "Chicago,IL" as two. */
function parseWords(text: string): string[] {
  return parseSearchTerms(text.replace(/[.'’]/g, '').replace(/[,()/-]/g, ' '));
}

/** Lists the entry of `ruleSet`, then one for each place inside it. */
function listRuleSetEntries({ id, variantKind }: RuleSet, t: TFunction): RegionEntry[] {
  const english = TRANSLATIONS.en.regions;
  const name = getRuleSetName(id, t);
  const country = (['us', 'ca'] as const).find((prefix) => id.startsWith(`${prefix}-`));
  const countryName = country && t(`regions.countries.${country}`);
  const code = id.replace(`${country}-`, '');
  const entry: RegionEntry = {
    ruleSetId: id,
    name,
    parentName: countryName,
    ownNames: [name, english.names[id], code, ...(REGION_ALIASES[id] ?? [])].map(parseWords),
    parentWords:
      country && countryName ? [countryName, ...COUNTRY_ALIASES[country]].flatMap(parseWords) : [],
  };
  const places = variantKind === 'age' ? [] : listVariants(id);
  const placeEntries = places.map(({ id: variantId, seriesId }): RegionEntry => {
    const placeName = t(`regions.variants.${seriesId}`);
    const aliases = REGION_ALIASES[seriesId] ?? [];
    return {
      ruleSetId: id,
      variantId,
      name: placeName,
      parentName: name,
      ownNames: [placeName, english.variants[seriesId], ...aliases].map(parseWords),
      parentWords: [name, english.names[id], code].flatMap(parseWords),
    };
  });
  return [entry, ...placeEntries];
}

/** Lists every city, state and country by name: those of `countryCode` first, and `custom` last. */
export function listRegions(countryCode: string | undefined, locale: Locale): RegionEntry[] {
  const collator = new Intl.Collator(locale.language);

  function getSortRank({ ruleSetId }: RegionEntry): number {
    const ruleSet = getRuleSet(ruleSetId);
    if (ruleSet.countryCode === undefined) return 2;
    return ruleSet.countryCode === countryCode ? 0 : 1;
  }

  return listRuleSets()
    .flatMap((ruleSet) => listRuleSetEntries(ruleSet, locale.t))
    .sort(
      (first, second) =>
        getSortRank(first) - getSortRank(second) || collator.compare(first.name, second.name),
    );
}

/** Ranks a whole name or short form first, a city before a state; then states before cities. */
function getMatchRank({ ownNames, variantId }: RegionEntry, terms: readonly string[]): number {
  const isExactMatch = ownNames.some((words) => words.join(' ') === terms.join(' '));
  if (isExactMatch) return variantId ? 0 : 1;
  return variantId ? 3 : 2;
}

/** Returns the entries in which every word of `query` starts a word, best match first. */
export function searchRegions(entries: readonly RegionEntry[], query: string): RegionEntry[] {
  const terms = parseWords(query);
  if (terms.length === 0) return [];
  return entries
    .filter(({ ownNames, parentWords }) => {
      const words = [...ownNames.flat(), ...parentWords];
      return terms.every((term) => words.some((word) => word.startsWith(term)));
    })
    .sort((first, second) => getMatchRank(first, terms) - getMatchRank(second, terms));
}
