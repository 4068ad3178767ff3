import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';

import { useSave } from '@/core/useSave';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface ConfirmSaveDialogProps extends Omit<ConfirmDialogProps, 'error' | 'onConfirm'> {
  /** The dialog shows a spinner until this settles, and an error if it rejects. */
  onConfirm: () => Promise<unknown>;
  /** Replaces the default error message. */
  failureKey?: ParseKeys;
}

/** Confirms a write and runs it. A running write cannot be stopped, so Cancel is then ignored. */
export function ConfirmSaveDialog({
  onConfirm,
  onCancel,
  failureKey,
  isLoading,
  ...dialogProps
}: ConfirmSaveDialogProps): ReactElement {
  const { runSave, isSaving, saveError } = useSave(failureKey);

  function cancelUnlessSaving(): void {
    if (!isSaving) onCancel();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={isSaving || isLoading}
      error={saveError}
      onConfirm={() => void runSave(onConfirm)}
      onCancel={cancelUnlessSaving}
    />
  );
}
