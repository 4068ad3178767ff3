import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BackupScreen } from '@/screens/backup/BackupScreen';
import { PaywallScreen } from '@/screens/billing/PaywallScreen';
import { ShiftEditorScreen } from '@/screens/editor/ShiftEditorScreen';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { JobChangesScreen } from '@/screens/jobs/JobChangesScreen';
import { JobFormScreen } from '@/screens/jobs/JobFormScreen';
import { JobsScreen } from '@/screens/jobs/JobsScreen';
import { StubHistoryScreen } from '@/screens/pay/StubHistoryScreen';
import { PayItemEditorScreen } from '@/screens/payItems/PayItemEditorScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { useRecords } from '@/services/useRecords';
import { useTheme } from '@/theme/ThemeProvider';

import type { RootStackParamList } from './navigation.types';
import { OnboardingNavigator } from './OnboardingNavigator';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const hasJob = useRecords(({ jobs }) => jobs.length > 0);
  const generation = useRecords((records) => records.generation.current);
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  // The key discards every screen's state when a restore replaces the records.
  return (
    <NavigationContainer key={generation} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasJob ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Jobs" component={JobsScreen} />
            <Stack.Screen name="JobForm" component={JobFormScreen} />
            <Stack.Screen name="JobChanges" component={JobChangesScreen} />
            <Stack.Screen name="StubHistory" component={StubHistoryScreen} />
            <Stack.Screen name="Goals" component={GoalsScreen} />
            <Stack.Screen name="Reports" component={ReportsScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            {/* A modal presentation would draw these above the app lock. */}
            <Stack.Group
              screenOptions={{
                animation: isMotionReduced ? 'none' : 'slide_from_bottom',
                animationDuration: 250,
              }}
            >
              <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
              <Stack.Screen name="PayItemEditor" component={PayItemEditorScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingNavigator} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
