import { buildDeviceLocale } from '@test/builders/deviceLocale';

import { createLocale } from '@/i18n/locale';

import { listRegions, searchRegions } from './regionSearch';

function findRegionIds(query, { language = 'en', currentId = 'us' } = {}) {
  const regions = listRegions(currentId, createLocale(language, buildDeviceLocale()));
  return searchRegions(regions, query).map((region) => region.id);
}

it.each([
  ['quebec', 'en', ['ca-qc']],
  [' PERÚ ', 'en', ['pe']],
  ['bresil', 'fr', ['br']],
  ['new york', 'es', ['us-ny']],
  ['tx', 'en', ['us-tx']],
  ['canada', 'en', ['ca-ab', 'ca-bc', 'ca-on', 'ca-qc']],
  ['germany', 'en', []],
])('finds for "%s" in %s the regions %j, then custom', (query, language, expected) => {
  expect(findRegionIds(query, { language })).toEqual([...expected, 'custom']);
});

it('lists the current region first, then the rest of its country', () => {
  const regionIds = findRegionIds('', { currentId: 'ca-on' });
  expect(regionIds.slice(0, 4)).toEqual(['ca-on', 'ca-ab', 'ca-bc', 'ca-qc']);
});
