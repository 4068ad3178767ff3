import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { useModalState } from '@/components/ui/useModalState';
import { showToast } from '@/core/toast';
import { deleteShift } from '@/features/shifts/application/shiftActions';
import { useServices } from '@/services/ServicesContext';

interface DeleteShiftButtonProps {
  shiftId: string;
  onDeleted: () => void;
}

export function DeleteShiftButton({ shiftId, onDeleted }: DeleteShiftButtonProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const confirmModal = useModalState();

  async function confirmDeletion(): Promise<void> {
    await deleteShift(services, shiftId);
    confirmModal.close();
    showToast('success', t('editor.delete.done'));
    onDeleted();
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('editor.delete.button')}
        onPress={confirmModal.open}
      />
      {confirmModal.isOpen && (
        <ConfirmSaveDialog
          isDestructive
          icon="trash-outline"
          title={t('editor.delete.title')}
          message={t('editor.delete.message')}
          confirmLabel={t('editor.delete.confirm')}
          onConfirm={confirmDeletion}
          onCancel={confirmModal.close}
        />
      )}
    </>
  );
}
