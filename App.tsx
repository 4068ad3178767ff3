import { type ReactElement, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ShiftActivitySync } from '@/components/activity/ShiftActivitySync';
import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { ToastHost } from '@/components/feedback/ToastHost';
import { DeferredLaunchTasks } from '@/components/launch/DeferredLaunchTasks';
import { LaunchGate } from '@/components/launch/LaunchGate';
import { LockProvider } from '@/components/lock/LockProvider';
import { CoverHost } from '@/components/ui/CoverHost';
import { connectErrorLog } from '@/core/errorLog';
import { EntitlementProvider } from '@/features/billing/application/EntitlementProvider';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services.types';
import { ServicesContext } from '@/services/ServicesContext';
import { ThemeProvider } from '@/theme/ThemeProvider';

function AppContent(): ReactElement {
  return (
    <EntitlementProvider>
      <LaunchGate>
        <ErrorBoundary>
          <LockProvider>
            <CoverHost>
              <RootNavigator />
              <ToastHost />
            </CoverHost>
          </LockProvider>
          <ShiftActivitySync />
          <DeferredLaunchTasks />
        </ErrorBoundary>
      </LaunchGate>
    </EntitlementProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  // A layout effect runs before the effects that open the database.
  useLayoutEffect(() => connectErrorLog(services), [services]);
  // Android mounts the app again in a recreated activity, with the same services.
  useLayoutEffect(() => services.systemUi.reset(), [services]);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <LocaleProvider>
              <ThemeProvider>
                <AppContent />
              </ThemeProvider>
            </LocaleProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
