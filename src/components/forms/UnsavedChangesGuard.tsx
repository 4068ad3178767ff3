import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { DiscardChangesModal } from './DiscardChangesModal';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Set it after a save or a delete. The screen then closes without asking. */
  isFinished: boolean;
  /** Closes a finished screen. The default goes back. */
  onFinish?: () => void;
}

/** Asks before any kind of back navigation leaves a changed form. */
export function UnsavedChangesGuard({
  hasChanges,
  isFinished,
  onFinish,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  const closeScreen = useEffectEvent(() => (onFinish ?? navigation.goBack)());

  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  if (!blockedAction) return null;
  return (
    <DiscardChangesModal
      onCancel={() => setBlockedAction(undefined)}
      onDiscard={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
