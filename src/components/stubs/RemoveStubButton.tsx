import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useModalState } from '@/components/ui/useModalState';
import { useServices } from '@/core/ServicesContext';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { deleteStub } from '@/features/stubs/application/stubActions';

export function RemoveStubButton({ stubId }: { stubId: string }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { runSave, saveError } = useSave();
  const confirmModal = useModalState();

  async function removeStub(): Promise<void> {
    const isRemoved = await runSave(() => deleteStub(services, stubId));
    if (isRemoved) showToast('success', t('stubs.remove.done'));
  }

  return (
    <>
      <Button variant="dangerText" label={t('stubs.remove.button')} onPress={confirmModal.open} />
      {confirmModal.isOpen && (
        <ConfirmDialog
          isDestructive
          icon="trash-outline"
          title={t('stubs.remove.title')}
          message={t('stubs.remove.message')}
          confirmLabel={t('stubs.remove.confirm')}
          error={saveError}
          onConfirm={() => void removeStub()}
          onCancel={confirmModal.close}
        />
      )}
    </>
  );
}
