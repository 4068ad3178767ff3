import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { StorageFailure } from '@/components/storage/StorageFailure';
import { useIsStoreLost } from '@/features/backup/application/useIsStoreLost';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';
import { FONT_ASSETS } from '@/theme/typography';

/** Keeps the splash screen up until the fonts and the latest records are loaded. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const { database } = useServices();
  const status = useRecords((records) => records.status);
  const isStoreLost = useIsStoreLost();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    void database.open();
  }, [database]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return status === 'ready' && !isStoreLost ? children : <StorageFailure />;
}
