import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface DiscardChangesModalProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesModal({
  onDiscard,
  onCancel,
}: DiscardChangesModalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      icon="create-outline"
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
