import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';

import type { DeviceLocale } from '@/core/deviceLocale.types';
import { useRequiredContext } from '@/core/useRequiredContext';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import { createLocale, type Formatter, type Locale } from './locale';

const LocaleContext = createContext<Locale | null>(null);

/** The app keeps running while the user changes the phone's region or clock format. */
function useDeviceLocale(): DeviceLocale {
  const { getDeviceLocale, lifecycle } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale);
  useEffect(
    () =>
      lifecycle.subscribe((status) => {
        if (status !== 'active') return;
        const latestLocale = getDeviceLocale();
        const hasChanged = JSON.stringify(latestLocale) !== JSON.stringify(deviceLocale);
        if (hasChanged) setDeviceLocale(latestLocale);
      }),
    [lifecycle, getDeviceLocale, deviceLocale],
  );
  return deviceLocale;
}

export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const deviceLocale = useDeviceLocale();
  const language = useRecords(({ settings }) => settings.language);
  const locale = useMemo(() => createLocale(language, deviceLocale), [language, deviceLocale]);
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
