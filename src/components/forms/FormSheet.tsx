import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Notice } from '@/components/ui/Notice';
import { useModalState } from '@/components/ui/useModalState';

import { DiscardChangesModal } from './DiscardChangesModal';

interface FormSheetProps extends ComponentProps<typeof BottomSheet> {
  hasChanges: boolean;
  /** Why the last save failed. It is shown above `footer`, because the sheet covers a toast. */
  error?: string;
  footer: ReactNode;
}

/** A bottom sheet that asks before it closes with changes. */
export function FormSheet({
  hasChanges,
  error,
  footer,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const confirmModal = useModalState();

  return (
    <BottomSheet
      {...sheetProps}
      onClose={hasChanges ? confirmModal.open : onClose}
      footer={
        <>
          {error ? <Notice tone="negative" message={error} /> : null}
          {footer}
        </>
      }
    >
      {children}
      {confirmModal.isOpen && (
        <DiscardChangesModal onDiscard={onClose} onCancel={confirmModal.close} />
      )}
    </BottomSheet>
  );
}
