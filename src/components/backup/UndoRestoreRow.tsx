import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useModalState } from '@/components/ui/useModalState';
import { showToast } from '@/core/toast';
import type { PreviousGeneration } from '@/database/generations';
import { swapGenerations } from '@/features/backup/application/restoreBackup';
import { useInstantFormatter } from '@/i18n/useInstantFormatter';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

/** Undoes the last restore or, after that, switches back to the restored data. */
export function UndoRestoreRow({ previous }: { previous: PreviousGeneration }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const time = useInstantFormatter().formatInstant(previous.replacedAtMs);
  const confirmModal = useModalState();
  const isShiftRunning = useRecords(({ runningShift }) => runningShift !== null);
  const direction = previous.isRestored ? 'redo' : 'undo';

  async function confirmSwap(): Promise<void> {
    await swapGenerations(services);
    showToast('success', t(`backup.${direction}.done`));
  }

  return (
    <>
      <ListRow
        variant="plain"
        icon={`arrow-${direction}-outline`}
        title={t(`backup.${direction}.action`)}
        detail={t('backup.undo.detail', { time })}
        onPress={confirmModal.open}
      />
      {confirmModal.isOpen && (
        <ConfirmSaveDialog
          icon={`arrow-${direction}-outline`}
          title={t(`backup.${direction}.title`)}
          message={t('backup.undo.message', { time })}
          confirmLabel={t('backup.undo.confirm')}
          failureKey="backup.undo.failed"
          onConfirm={confirmSwap}
          onCancel={confirmModal.close}
        >
          {isShiftRunning && <Notice tone="caution" message={t('backup.restore.runningShift')} />}
        </ConfirmSaveDialog>
      )}
    </>
  );
}
