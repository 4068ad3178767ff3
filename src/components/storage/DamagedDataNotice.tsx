import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { Notice } from '@/components/ui/Notice';
import { useModalState } from '@/components/ui/useModalState';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { findCopyForDamage } from '@/features/backup/application/findSafetyCopy';
import {
  listUnresolvedDamage,
  recoverDamagedRecords,
} from '@/features/backup/application/recoverDamagedRecords';
import { useSafetyCopySearch } from '@/features/backup/application/useSafetyCopySearch';
import type { ValidatedBackup } from '@/features/backup/application/validateBackup';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { useInstantFormatter } from '@/i18n/useInstantFormatter';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import { useDamageText } from './useDamageText';

function UnresolvedDamageNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { runSave } = useSave();
  const { formatInstant } = useInstantFormatter();
  const months = useRecords((records) => records.damagedMonths);
  const documents = useRecords((records) => records.damagedDocuments);
  const damageIds = useRecords((records) => records.damageIds);
  const items = useDamageText({ months, documents });
  const { isSearching, copy } = useSafetyCopySearch(findCopyForDamage);
  const discardModal = useModalState();

  function dismissDamage(): Promise<void> {
    return updateSettings(services.database, { dismissedDamage: [...damageIds] });
  }

  async function recoverRecords(backup: ValidatedBackup): Promise<void> {
    const isSaved = await runSave(() => recoverDamagedRecords(services, backup));
    if (isSaved) showToast('success', t('storage.safetyCopy.done'));
  }

  if (!copy) {
    const actions = [
      { label: t('backup.restore.action'), onPress: () => navigation.navigate('Backup') },
      { label: t('storage.damaged.dismiss'), onPress: () => void runSave(dismissDamage) },
    ];
    return (
      <Notice
        tone="caution"
        title={t('storage.damaged.title')}
        message={t('storage.damaged.message', { items })}
        actions={isSearching ? [] : actions}
      />
    );
  }
  return (
    <>
      <Notice
        tone="caution"
        title={t('storage.damaged.title')}
        message={t('storage.safetyCopy.offer', {
          items,
          time: formatInstant(copy.manifest.createdAtMs),
        })}
        actions={[
          { label: t('storage.safetyCopy.recover'), onPress: () => void recoverRecords(copy) },
          { label: t('storage.safetyCopy.discard'), onPress: discardModal.open },
        ]}
      />
      {discardModal.isOpen && (
        <ConfirmSaveDialog
          isDestructive
          icon="trash-outline"
          title={t('storage.safetyCopy.discardTitle')}
          message={t('storage.safetyCopy.discardMessage')}
          confirmLabel={t('storage.safetyCopy.discardConfirm')}
          onConfirm={dismissDamage}
          onCancel={discardModal.close}
        />
      )}
    </>
  );
}

export function DamagedDataNotice(): ReactElement | null {
  const damageKey = useRecords((records) => listUnresolvedDamage(records).join());
  // The key starts a new search for a safety copy whenever the damage changes.
  return damageKey ? <UnresolvedDamageNotice key={damageKey} /> : null;
}
