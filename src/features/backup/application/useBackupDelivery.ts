import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@/core/errorLog';
import { showToast } from '@/core/toast';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { useServices } from '@/services/ServicesContext';

import type { CreatedBackup } from './createBackup';

const MIME_TYPE = 'application/octet-stream';

export interface BackupDelivery {
  /** `unconfirmed`: the share sheet has closed, and only the user knows whether it sent the file. */
  status: 'idle' | 'saving' | 'unconfirmed' | 'failed';
  saveToDirectory(backup: CreatedBackup): Promise<void>;
  shareBackup(backup: CreatedBackup): Promise<void>;
  confirmDelivery(backup: CreatedBackup): Promise<void>;
  resetDelivery(): void;
}

/** Saves or shares a backup. `lastBackupAtMs` is set only once a copy is known to exist. */
export function useBackupDelivery(onDelivered: () => void): BackupDelivery {
  const { t } = useTranslation();
  const { database, files, playSuccessHaptic, systemUi } = useServices();
  const [status, setStatus] = useState<BackupDelivery['status']>('idle');

  async function confirmDelivery({ manifest }: CreatedBackup): Promise<void> {
    // The copy exists even if its date cannot be stored, so delivery still succeeds.
    await updateSettings(database, { lastBackupAtMs: manifest.createdAtMs }).catch(
      (error: unknown) => logError('storeBackupDate', error),
    );
    setStatus('idle');
    onDelivered();
    playSuccessHaptic();
    showToast('success', t('backup.create.saved'));
  }

  return {
    status,
    confirmDelivery,
    resetDelivery: () => setStatus('idle'),
    async saveToDirectory(backup) {
      if (systemUi.isOpen()) return;
      setStatus('saving');
      try {
        const isSaved = await systemUi.track(() => files.saveToPickedDirectory(backup.file.uri));
        if (isSaved) await confirmDelivery(backup);
        else setStatus('idle');
      } catch (error) {
        logError('saveBackup', error);
        setStatus('failed');
      }
    },
    async shareBackup(backup) {
      if (systemUi.isOpen()) return;
      try {
        await systemUi.track(() => files.shareFile(backup.file.uri, MIME_TYPE));
        setStatus('unconfirmed');
      } catch (error) {
        logError('shareBackup', error);
        setStatus('failed');
      }
    },
  };
}
