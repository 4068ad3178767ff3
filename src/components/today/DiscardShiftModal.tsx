import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSave } from '@/core/useSave';

interface DiscardShiftModalProps {
  onDiscard: () => Promise<void>;
  onClose: () => void;
}

export function DiscardShiftModal({ onDiscard, onClose }: DiscardShiftModalProps): ReactElement {
  const { t } = useTranslation();
  const { runSave, saveError } = useSave();
  return (
    <ConfirmDialog
      isDestructive
      icon="trash-outline"
      title={t('today.discard.title')}
      message={t('today.discard.message')}
      confirmLabel={t('today.discard.confirm')}
      error={saveError}
      onConfirm={() => void runSave(onDiscard)}
      onCancel={onClose}
    />
  );
}
