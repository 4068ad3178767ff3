import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';

import { isFeatureAllowed, type PaidFeature } from '../domain/tierPolicy';
import { useEntitlement } from './EntitlementProvider';

interface FeatureAccess {
  isAllowed: boolean;
  /** Runs `action` now, or opens the paywall and runs it on return if the feature was unlocked. */
  runWithAccess: (action?: () => void) => void;
}

export function useIsFeatureAllowed(feature: PaidFeature): boolean {
  return isFeatureAllowed(useEntitlement().tier, feature);
}

export function useFeatureAccess(feature: PaidFeature): FeatureAccess {
  const navigation = useNavigation();
  const isAllowed = useIsFeatureAllowed(feature);
  const pendingActionRef = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = undefined;
      if (isAllowed) pendingAction?.();
    }, [isAllowed]),
  );

  function runWithAccess(action?: () => void): void {
    if (isAllowed) return action?.();
    pendingActionRef.current = action;
    Keyboard.dismiss();
    navigation.navigate('Paywall', { feature });
  }

  return { isAllowed, runWithAccess };
}
