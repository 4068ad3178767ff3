import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useModalState } from '@/components/ui/useModalState';
import { showToast } from '@/core/toast';
import { undoRestore } from '@/features/backup/application/restoreBackup';
import { useChangedShiftCount } from '@/features/backup/application/useChangedShiftCount';
import { useInstantFormatter } from '@/i18n/useInstantFormatter';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';
import { joinParts } from '@/utils/text';

export function UndoRestoreRow({ replacedAtMs }: { replacedAtMs: number }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const time = useInstantFormatter().formatInstant(replacedAtMs);
  const confirmModal = useModalState();
  const isShiftRunning = useRecords(({ runningShift }) => runningShift !== null);
  const changedCount = useChangedShiftCount(replacedAtMs);
  const warning = joinParts(
    [
      Boolean(changedCount) && t('backup.undo.lostShifts', { count: changedCount ?? 0 }),
      isShiftRunning && t('backup.restore.runningShift'),
    ],
    ' ',
  );

  async function confirmUndo(): Promise<void> {
    await undoRestore(services);
    showToast('success', t('backup.undo.done'));
  }

  return (
    <>
      <ListRow
        variant="plain"
        icon="arrow-undo-outline"
        title={t('backup.undo.action')}
        detail={t('backup.undo.detail', { time })}
        onPress={confirmModal.open}
      />
      {confirmModal.isOpen && (
        <ConfirmSaveDialog
          isDestructive
          icon="arrow-undo-outline"
          title={t('backup.undo.title')}
          message={t('backup.undo.message', { time })}
          confirmLabel={t('backup.undo.confirm')}
          isLoading={changedCount === undefined}
          failureKey="backup.undo.failed"
          onConfirm={confirmUndo}
          onCancel={confirmModal.close}
        >
          {warning ? <Notice tone="caution" message={warning} /> : null}
        </ConfirmSaveDialog>
      )}
    </>
  );
}
