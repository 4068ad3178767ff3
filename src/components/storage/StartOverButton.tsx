import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { useModalState } from '@/components/ui/useModalState';
import { eraseAllData } from '@/features/backup/application/eraseAllData';
import { useServices } from '@/services/ServicesContext';

/** Discards the safety copies and photos that remain of a lost store. */
export function StartOverButton(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const confirmModal = useModalState();
  return (
    <>
      <Button
        variant="dangerText"
        label={t('storage.startOver.action')}
        onPress={confirmModal.open}
      />
      {confirmModal.isOpen && (
        <ConfirmSaveDialog
          isDestructive
          icon="trash-outline"
          title={t('storage.startOver.title')}
          message={t('storage.startOver.message')}
          confirmLabel={t('backup.erase.confirm')}
          failureKey="backup.erase.failed"
          onConfirm={() => eraseAllData(services)}
          onCancel={confirmModal.close}
        />
      )}
    </>
  );
}
