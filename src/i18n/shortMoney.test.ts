import { buildDeviceLocale } from '@test/builders/deviceLocale';

import { createLocale } from './locale';
import { formatShortMoney } from './shortMoney';

it.each([
  ['en-US', 20_449, 'USD', '$204'],
  ['en-US', 99_950, 'USD', '$1K'],
  ['en-US', 123_456, 'USD', '$1.2K'],
  ['en-US', 99_950_000, 'USD', '$1M'],
  ['en-US', -1200, 'USD', '−$12'],
  ['en-US', -20, 'USD', '$0'],
  ['en-US', 18_540_000, 'COP', '185K'],
  ['es-CO', 18_540_000, 'COP', '$185k'],
  ['es-CO', 345_000_000, 'COP', '$3,5M'],
  ['fr-FR', 9600, 'EUR', '96€'],
])('in %s, formats %i cents of %s as %s', (languageTag, cents, currency, expected) => {
  const locale = createLocale(languageTag.slice(0, 2), buildDeviceLocale({ languageTag }));

  expect(formatShortMoney(locale, cents, currency)).toBe(expected);
});
