import type { DeviceLocale } from '@/core/deviceLocale.types';

export function buildDeviceLocale(overrides = {}): DeviceLocale {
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
