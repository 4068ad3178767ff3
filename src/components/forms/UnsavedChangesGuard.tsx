import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { DiscardChangesDialog } from './DiscardChangesDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Set it after a save or a delete. The screen then closes without asking. */
  isFinished: boolean;
}

/** Asks before any kind of back navigation leaves a changed form. */
export function UnsavedChangesGuard({
  hasChanges,
  isFinished,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  if (!blockedAction) return null;
  return (
    <DiscardChangesDialog
      onCancel={() => setBlockedAction(undefined)}
      onDiscard={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
