import type { ComponentProps, ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { useModalState } from '@/components/ui/useModalState';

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
  const confirmModal = useModalState();

  return (
    <BottomSheet {...sheetProps} onClose={hasChanges ? confirmModal.open : onClose}>
      {children}
      {confirmModal.isOpen && (
        <DiscardChangesModal onDiscard={onClose} onCancel={confirmModal.close} />
      )}
    </BottomSheet>
  );
}
