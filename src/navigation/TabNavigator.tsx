import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';

import { PayScreen } from '@/screens/pay/PayScreen';
import { ShiftsScreen } from '@/screens/shifts/ShiftsScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './navigation.types';
import { useReminderTaps } from './useReminderTaps';
import { type ShownJobIds, ShownJobIdsContext } from './useShownJob';

const Tabs = createBottomTabNavigator<TabParamList>();

/**
 * Hidden tabs skip saves through `useFocusedRecords`. `freezeOnBlur` stays off: after a quick switch
 * it can freeze a tab before hiding it, and that tab then stays on top (react-native-screens#4518).
 */
export function TabNavigator(): ReactElement {
  const [shownJobIds] = useState<ShownJobIds>(() => new Map());
  useReminderTaps();
  return (
    <ShownJobIdsContext value={shownJobIds}>
      <Tabs.Navigator
        tabBar={(props) => <FloatingTabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Shifts" component={ShiftsScreen} />
        <Tabs.Screen name="Pay" component={PayScreen} />
        <Tabs.Screen name="Stats" component={StatsScreen} />
      </Tabs.Navigator>
    </ShownJobIdsContext>
  );
}
