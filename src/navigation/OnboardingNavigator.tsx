import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { useJobForm } from '@/features/jobForm/application/useJobForm';
import { FirstJobScreen } from '@/screens/onboarding/FirstJobScreen';
import { PayScheduleScreen } from '@/screens/onboarding/PayScheduleScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';

import type { OnboardingParamList } from './navigation.types';

const Stack = createNativeStackNavigator<OnboardingParamList>();

/** The steps share one form, so going back keeps every answer. */
export function OnboardingNavigator(): ReactElement {
  const form = useJobForm();
  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="FirstJob" component={FirstJobScreen} />
        <Stack.Screen name="PaySchedule" component={PayScheduleScreen} />
      </Stack.Navigator>
    </FormProvider>
  );
}
