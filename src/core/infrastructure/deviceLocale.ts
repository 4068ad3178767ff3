import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../deviceLocale.types';

function is24HourLocale(languageTag: string): boolean {
  const format = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', timeZone: 'UTC' });
  return !format.resolvedOptions().hour12;
}

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [locale] = locales;
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: calendar.uses24hourClock ?? is24HourLocale(locale.languageTag),
    // expo-localization counts weekdays from 1.
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
  };
}
