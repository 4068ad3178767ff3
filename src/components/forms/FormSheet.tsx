import { type ComponentProps, type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';

import { DiscardChangesModal } from './DiscardChangesModal';

interface FormSheetProps extends ComponentProps<typeof BottomSheet> {
  hasChanges: boolean;
}

/** A bottom sheet that asks before it closes with changes. */
export function FormSheet({
  hasChanges,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <BottomSheet {...sheetProps} onClose={hasChanges ? requestConfirmation : onClose}>
      {children}
      {isConfirming && (
        <DiscardChangesModal onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </BottomSheet>
  );
}
