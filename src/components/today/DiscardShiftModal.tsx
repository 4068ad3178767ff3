import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';

interface DiscardShiftModalProps {
  onDiscard: () => Promise<void>;
  onClose: () => void;
}

export function DiscardShiftModal({ onDiscard, onClose }: DiscardShiftModalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSaveDialog
      isDestructive
      icon="trash-outline"
      title={t('today.discard.title')}
      message={t('today.discard.message')}
      confirmLabel={t('today.discard.confirm')}
      onConfirm={onDiscard}
      onCancel={onClose}
    />
  );
}
