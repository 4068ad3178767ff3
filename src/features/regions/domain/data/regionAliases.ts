import type { RuleSetId } from '../ruleSetIds';
import type { VariantSeriesId } from '../variants';

/** For the countries whose states or provinces each have a rule set. */
export const COUNTRY_ALIASES = { us: ['united states', 'usa', 'eeuu', 'eua'], ca: ['canada'] };

/** Short forms and other names that the search accepts. */
export const REGION_ALIASES: Partial<Record<RuleSetId | VariantSeriesId, readonly string[]>> = {
  us: COUNTRY_ALIASES.us,
  'us-ca/los-angeles': ['la', 'hollywood'],
  'us-ca/los-angeles-county': ['la county'],
  'us-ca/san-francisco': ['sf'],
  'us-ca/west-hollywood': ['weho'],
  'us-dc': ['district of columbia'],
  'us-la': ['nola', 'new orleans'],
  'us-md/prince-georges-county': ['pg county'],
  'us-mn/minneapolis': ['mpls'],
  'us-mn/saint-paul': ['st paul'],
  'us-nm/albuquerque': ['abq'],
  'us-nv': ['vegas', 'las vegas'],
  'us-ny/long-island': ['li', 'nassau county', 'suffolk county'],
  'us-ny/new-york-city': ['nyc', 'manhattan', 'brooklyn', 'queens', 'the bronx', 'staten island'],
  'us-or/portland-metro': ['pdx'],
  'us-pa': ['philly'],
  'au/act': ['act', 'canberra'],
  'au/nsw': ['nsw', 'sydney'],
  'au/nt': ['nt', 'darwin'],
  'au/qld': ['qld', 'brisbane'],
  'au/sa': ['sa', 'adelaide'],
  'au/tas': ['hobart'],
  'au/vic': ['melbourne'],
  'au/wa': ['wa', 'perth'],
  ae: ['uae', 'eau', 'dubai', 'abu dhabi'],
  do: ['dr', 'rd'],
  gb: ['uk', 'great britain', 'england', 'scotland', 'wales', 'northern ireland'],
  mx: ['cdmx', 'mexico city', 'ciudad de mexico'],
  'mx/northern-border-zone': ['tijuana', 'mexicali', 'ciudad juarez'],
  'ph/metro-manila': ['ncr'],
};
