import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { CoverContext } from '@/components/ui/CoverHost';
import { useAppLock } from '@/features/lock/application/useAppLock';

import { LockCard } from './LockCard';
import { PrivacyCover } from './PrivacyCover';

/** Blocks the input that a cover cannot: the keyboard and Android's back button. */
function useInputBlock(isBlocked: boolean): void {
  useEffect(() => {
    if (!isBlocked) return undefined;
    Keyboard.dismiss();
    const subscriptions = [
      // A screen that opens behind the lock can focus a field.
      Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss()),
      BackHandler.addEventListener('hardwareBackPress', () => true),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isBlocked]);
}

interface LockProviderProps extends PropsWithChildren {
  /** Turns the lock on whatever the stored settings say. */
  isForced?: boolean;
}

export function LockProvider({ children, isForced }: LockProviderProps): ReactElement {
  const { isLocked, isContentHidden, hasFailed, requestUnlock } = useAppLock(isForced);
  useInputBlock(isLocked);

  const cover = isContentHidden ? (
    <PrivacyCover>
      {isLocked && <LockCard hasFailed={hasFailed} onUnlock={() => void requestUnlock()} />}
    </PrivacyCover>
  ) : null;
  return <CoverContext value={cover}>{children}</CoverContext>;
}
