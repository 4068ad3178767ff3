import { buildDeviceLocale } from '@test/builders/deviceLocale';

import { createLocale } from '@/i18n/locale';

import { listRegions, searchRegions } from './regionSearch';

function listEntries(countryCode, language = 'en') {
  return listRegions(countryCode, createLocale(language, buildDeviceLocale()));
}

function getEntryId({ ruleSetId, variantId }) {
  return variantId ? `${ruleSetId}/${variantId}` : ruleSetId;
}

function findEntryIds(query, language) {
  return searchRegions(listEntries('US', language), query).map(getEntryId);
}

it.each([
  ['Chicago', 'en', ['us-il/chicago']],
  ['chicago,IL', 'en', ['us-il/chicago']],
  ['San José', 'en', ['us-ca/san-jose']],
  ['St. Paul', 'en', ['us-mn/saint-paul']],
  ["prince george's", 'en', ['us-md/prince-georges-county']],
  ['NYC', 'fr', ['us-ny/new-york-city']],
  ['quebec', 'en', ['ca-qc']],
  [' PERÚ ', 'en', ['pe']],
  ['bresil', 'fr', ['br']],
  ['tx', 'en', ['us-tx']],
  ['sydney', 'en', ['au-hospitality/nsw', 'au-restaurant/nsw']],
  ['illinois', 'en', ['us-il', 'us-il/chicago', 'us-il/cook-county']],
  ['canada', 'en', ['ca-ab', 'ca-bc', 'ca-on', 'ca-qc']],
  ['houston', 'en', []],
  ['apprentice', 'en', []],
])('finds for "%s" in %s the entries %j', (query, language, expected) => {
  expect(findEntryIds(query, language)).toEqual(expected);
});

it.each([
  ['L.A.', 'en', ['us-ca/los-angeles', 'us-la']],
  ['new york', 'es', ['us-ny', 'us-ny/new-york-city']],
  ['mexico', 'en', ['mx', 'us-nm']],
])('ranks first for "%s" in %s the entries %j', (query, language, expected) => {
  expect(findEntryIds(query, language).slice(0, 2)).toEqual(expected);
});

it('lists the given country first and custom last', () => {
  const entryIds = listEntries('CA').map(getEntryId);

  expect(entryIds.slice(0, 4)).toEqual(['ca-ab', 'ca-bc', 'ca-on', 'ca-qc']);
  expect(entryIds.at(-1)).toBe('custom');
});
