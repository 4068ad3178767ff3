import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useModalState } from '@/components/ui/useModalState';
import { showToast } from '@/core/toast';
import { getLastImportChanges, undoLastImport } from '@/features/import/application/importActions';
import { useInstantFormatter } from '@/i18n/useInstantFormatter';
import { useServices } from '@/services/ServicesContext';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import { joinParts } from '@/utils/text';

export function LastImportCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { formatInstant } = useInstantFormatter();
  const confirmModal = useModalState();
  const lastImport = useRecords((records) => records.lastImport);
  const { addedShifts = [], changedShifts = [] } = useRecordQuery(getLastImportChanges) ?? {};
  const shifts = [...changedShifts, ...addedShifts];
  const shiftCount = shifts.length;
  if (!lastImport || shiftCount === 0) return null;

  function openShiftsTab(): void {
    const params = { savedShiftId: shifts.at(-1)?.id };
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shifts', params }));
  }

  async function undoImport(): Promise<void> {
    await undoLastImport(services);
    showToast('success', t('importer.undo.done'));
  }

  return (
    <Card>
      <SectionLabel
        title={t('importer.last.title')}
        detail={formatInstant(lastImport.importedAtMs)}
      />
      <ListRow
        variant="plain"
        icon="checkmark"
        tone="positive"
        title={t('common.shiftCount', { count: shiftCount })}
        detail={lastImport.fileName}
      />
      <Button variant="secondary" label={t('importer.last.viewShifts')} onPress={openShiftsTab} />
      <Button variant="dangerText" label={t('importer.undo.action')} onPress={confirmModal.open} />
      {confirmModal.isOpen && (
        <ConfirmSaveDialog
          isDestructive
          icon="arrow-undo-outline"
          title={t('importer.undo.title')}
          message={joinParts(
            [
              addedShifts.length > 0 && t('importer.undo.removes', { count: addedShifts.length }),
              changedShifts.length > 0 &&
                t('importer.undo.restores', { count: changedShifts.length }),
              t('importer.undo.message'),
            ],
            ' ',
          )}
          confirmLabel={t('importer.undo.confirm')}
          onConfirm={undoImport}
          onCancel={confirmModal.close}
        />
      )}
    </Card>
  );
}
