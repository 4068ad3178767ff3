export function buildDeviceLocale(overrides = {}) {
  return {
    languageTag: 'en-US',
    languageCodes: ['en'],
    regionCode: 'US',
    currencyCode: 'USD',
    decimalSeparator: '.',
    uses24HourClock: false,
    firstWeekday: 0,
    ...overrides,
  };
}
