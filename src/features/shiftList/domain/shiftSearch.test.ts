import { buildShift } from '@test/builders/shifts';

import { parseSearchTerms } from '@/utils/searchText';

import { getSearchExcerpt, matchesSearchTerms } from './shiftSearch';

it.each([
  ['salao', true],
  ['SALÃO', true],
  ['  party   jose ', true],
  ["jose's", true],
  ['pártý', true],
  ['party patio', false],
  ['.*', false],
])('matches the query "%s": %s', (query, expected) => {
  const shift = buildShift({ section: 'Salão', notes: 'José’s party' });

  expect(matchesSearchTerms(shift, parseSearchTerms(query))).toBe(expected);
});

it('excerpts the words around a match in a long note', () => {
  const shift = buildShift({ section: 'Patio', notes: 'a b c d e wedding f g h i j k l m' });

  expect(getSearchExcerpt(shift, ['wedding'])).toBe('Patio · …c d e wedding f g h i j k…');
});
