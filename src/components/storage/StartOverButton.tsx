import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EraseDataDialog } from '@/components/backup/EraseDataDialog';
import { Button } from '@/components/ui/Button';
import { useModalState } from '@/components/ui/useModalState';

/** Discards the safety copies and photos that remain of a lost store. */
export function StartOverButton(): ReactElement {
  const { t } = useTranslation();
  const confirmModal = useModalState();
  return (
    <>
      <Button
        variant="dangerText"
        label={t('storage.startOver.action')}
        onPress={confirmModal.open}
      />
      {confirmModal.isOpen && (
        <EraseDataDialog
          title={t('storage.startOver.title')}
          message={t('storage.startOver.message')}
          onCancel={confirmModal.close}
        />
      )}
    </>
  );
}
