import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { useModalState } from '@/components/ui/useModalState';
import { showToast } from '@/core/toast';
import { deleteStub } from '@/features/stubs/application/stubActions';
import { useServices } from '@/services/ServicesContext';

export function RemoveStubButton({ stubId }: { stubId: string }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const confirmModal = useModalState();

  async function removeStub(): Promise<void> {
    await deleteStub(services, stubId);
    showToast('success', t('stubs.remove.done'));
  }

  return (
    <>
      <Button variant="dangerText" label={t('stubs.remove.button')} onPress={confirmModal.open} />
      {confirmModal.isOpen && (
        <ConfirmSaveDialog
          isDestructive
          icon="trash-outline"
          title={t('stubs.remove.title')}
          message={t('stubs.remove.message')}
          confirmLabel={t('stubs.remove.confirm')}
          onConfirm={removeStub}
          onCancel={confirmModal.close}
        />
      )}
    </>
  );
}
