import { createContext, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useRequiredContext } from '@/core/useRequiredContext';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import { createLocale, type Formatter, type Locale } from './locale';

const LocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { getDeviceLocale } = useServices();
  const language = useRecords(({ settings }) => settings.language);
  const locale = useMemo(
    () => createLocale(language, getDeviceLocale()),
    [language, getDeviceLocale],
  );
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={locale.translator}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}

export function useFormatter(): Formatter {
  return useLocale().formatter;
}
