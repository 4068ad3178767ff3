import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { useModalState } from '@/components/ui/useModalState';
import { deletePayItem } from '@/features/payItems/application/payItemActions';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import { useServices } from '@/services/ServicesContext';

interface DeletePayItemButtonProps {
  item: PayItem;
  onDeleted: () => void;
}

export function DeletePayItemButton({ item, onDeleted }: DeletePayItemButtonProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const confirmModal = useModalState();
  const label = t(`payItems.delete.${item.kind}`);

  async function confirmDeletion(): Promise<void> {
    await deletePayItem(services, item.id);
    confirmModal.close();
    onDeleted();
  }

  return (
    <>
      <Button variant="dangerText" icon="trash-outline" label={label} onPress={confirmModal.open} />
      {confirmModal.isOpen && (
        <ConfirmSaveDialog
          isDestructive
          icon="trash-outline"
          title={label}
          message={t('payItems.delete.message')}
          confirmLabel={t('payItems.delete.confirm')}
          onConfirm={confirmDeletion}
          onCancel={confirmModal.close}
        />
      )}
    </>
  );
}
