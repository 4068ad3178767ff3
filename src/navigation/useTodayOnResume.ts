import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/services/ServicesContext';
import { MS_PER_HOUR } from '@/utils/localTime';

const BACKGROUND_TIMEOUT_MS = MS_PER_HOUR;

/** Leaves the focused tab for Today after a long time in the background, so Start stays one tap. */
export function useTodayOnResume(): void {
  const navigation = useNavigation();
  const { clock, lifecycle } = useServices();

  useFocusEffect(
    useCallback(() => {
      let deadlineMs = Infinity;
      return lifecycle.subscribe((status) => {
        if (status === 'background') deadlineMs = clock.getNowMs() + BACKGROUND_TIMEOUT_MS;
        if (status !== 'active') return;
        if (clock.getNowMs() >= deadlineMs) navigation.navigate('Tabs', { screen: 'Today' });
        deadlineMs = Infinity;
      });
    }, [navigation, clock, lifecycle]),
  );
}
