import { createTranslator, findDeviceLanguage, TRANSLATIONS } from './translator';

/** Replaces each string with the sorted names of its placeholders. `count` may be spelled out. */
function mapToPlaceholders(node) {
  if (typeof node !== 'string') {
    return Object.fromEntries(
      Object.entries(node).map(([key, child]) => [key, mapToPlaceholders(child)]),
    );
  }
  const names = [...node.matchAll(/{{(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

it.each(['es', 'fr', 'pt'])('has the English keys and placeholders in %s', (language) => {
  expect(mapToPlaceholders(TRANSLATIONS[language])).toEqual(mapToPlaceholders(TRANSLATIONS.en));
});

it('has a no-break space before each French question mark, semicolon and colon', () => {
  const violations = JSON.stringify(TRANSLATIONS.fr).match(/[^"]*[^\u00a0"](?:[?;]|: )/g);
  expect(violations).toBeNull();
});

it('treats 0 as singular in French without a native Intl.PluralRules', () => {
  expect(createTranslator('fr').t('common.shiftCount', { count: 0 })).toBe('0 quart');
});

it.each([
  [['de', 'pt', 'en'], 'pt'],
  [['de'], 'en'],
])('maps the phone languages %j to %s', (languageCodes, expected) => {
  expect(findDeviceLanguage(languageCodes)).toBe(expected);
});

it('constructs one Intl.NumberFormat for any number of counts', () => {
  const { t } = createTranslator('en');
  const constructFormat = jest.spyOn(Intl, 'NumberFormat');

  const texts = [1000, 2000].map((total) =>
    t('sample', { defaultValue: '{{total, number}}', total }),
  );

  expect([texts, constructFormat.mock.calls.length]).toEqual([['1,000', '2,000'], 1]);
  constructFormat.mockRestore();
});
