import type { i18n, TFunction } from 'i18next';

import type { DeviceLocale } from '@/core/deviceLocale.types';
import type { Language } from '@/features/settings/domain/settings.types';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import { createTranslator, findDeviceLanguage } from './translator';

export type Formatter = DateFormatter & NumberFormatter;

export interface Locale {
  language: Language;
  deviceLocale: DeviceLocale;
  translator: i18n;
  t: TFunction;
  formatter: Formatter;
}

/** The inputs of a function that describes amounts of one currency. */
export interface MoneyTextContext extends Pick<Locale, 't' | 'formatter'> {
  currency: string;
}

/** An undefined `chosenLanguage` follows the phone. */
export function createLocale(
  chosenLanguage: Language | undefined,
  deviceLocale: DeviceLocale,
): Locale {
  const language = chosenLanguage ?? findDeviceLanguage(deviceLocale.languageCodes);
  const translator = createTranslator(language);
  const formatter = {
    ...createDateFormatter(language, deviceLocale),
    ...createNumberFormatter(deviceLocale, translator.t),
  };
  return { language, deviceLocale, translator, t: translator.t, formatter };
}
