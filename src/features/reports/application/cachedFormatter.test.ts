import { buildDeviceLocale } from '@test/builders/deviceLocale';

import { createLocale } from '@/i18n/locale';

import { createCachedFormatter } from './cachedFormatter';

const AMOUNTS_CENTS = [0, 5, -0.4, -5, 99.5, 10_000, 10_007, -123_456, 100_000_001];

it.each([
  ['en-US', 'USD'],
  ['fr-CA', 'CAD'],
  ['pt-BR', 'BRL'],
  ['es-CL', 'CLP'],
  ['ar-EG', 'AED'],
])('formats money under %s in %s as the uncached formatter does', (languageTag, currency) => {
  const { formatter } = createLocale('en', buildDeviceLocale({ languageTag }));
  const formatAmounts = ({ formatMoney }) =>
    AMOUNTS_CENTS.map((cents) => formatMoney(cents, currency));

  expect(formatAmounts(createCachedFormatter(formatter))).toEqual(formatAmounts(formatter));
});
