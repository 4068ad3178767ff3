import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { type Language, LANGUAGES } from '@/features/settings/domain/settings.types';

import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

export const TRANSLATIONS: Record<Language, typeof en> = { en, es, fr, pt };

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
};

/** Returns the first of the phone's languages that the app has, or English. */
export function findDeviceLanguage(languageCodes: readonly string[]): Language {
  const supported = languageCodes.flatMap(
    (code) => LANGUAGES.find((language) => language === code) ?? [],
  );
  return supported[0] ?? 'en';
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React Native renders plain text. Code that builds HTML escapes the translated result.
    interpolation: { escapeValue: false },
  });
  // The built-in `number` format constructs an Intl.NumberFormat for each distinct count.
  let numberFormat: Intl.NumberFormat | undefined;
  translator.services.formatter?.add('number', (value: number) => {
    numberFormat ??= new Intl.NumberFormat(language);
    return numberFormat.format(value);
  });
  return translator;
}
