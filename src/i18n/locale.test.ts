import { buildDeviceLocale } from '@test/builders/deviceLocale';

import { createLocale } from './locale';

const american = createLocale('en', buildDeviceLocale()).formatter;
const french = createLocale(
  'fr',
  buildDeviceLocale({
    languageTag: 'fr-FR',
    regionCode: 'FR',
    decimalSeparator: ',',
    uses24HourClock: true,
  }),
).formatter;
const week = { start: '2027-03-14', end: '2027-03-20' };

it.each([
  ['−$12.80', american.formatMoney(-1280, 'USD')],
  ['¥8,242', american.formatMoney(824167, 'JPY')],
  ['CLP 3,075.29', american.formatPreciseMoney(307529, 'CLP')],
  ['+$5.00', american.formatSignedMoney(500, 'USD')],
  ['1 234,50 €', french.formatMoney(123450, 'EUR')],
  ['1234,50', french.formatMoneyInput(123450)],
  ['38:20', american.formatHoursInput(2300)],
  ['14 h 45 min', american.formatDuration(885)],
  ['Mar 14 – 20', american.formatDateRange(week, '2027-06-01')],
  ['Mar 14 – Mar 20, 2027', american.formatDateRange(week, '2028-06-01')],
  ['14 – 20 mars', french.formatDateRange(week, '2027-06-01')],
  ['3:00 – 11:00 PM', american.formatTimeRange(900, 1380)],
  ['10:30 AM – 1:15 AM', american.formatTimeRange(630, 75)],
  ['15:00 – 23:00', french.formatTimeRange(900, 1380)],
])('formats %s', (expected, actual) => {
  expect(actual.replace(/\s/g, ' ')).toBe(expected);
});

it('formats a time with no-break spaces', () => {
  const deviceLocale = buildDeviceLocale({ regionCode: 'CA', uses24HourClock: true });
  expect(createLocale('fr', deviceLocale).formatter.formatTime(1082)).toBe('18\u00a0h\u00a002');
});

it('finds the currency symbol and its side', () => {
  expect(french.getCurrencySymbol('EUR')).toEqual({ symbol: '€', isPrefix: false });
});
