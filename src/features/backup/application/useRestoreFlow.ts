import { useState } from 'react';

import { useServices } from '@/core/ServicesContext';
import { showToast } from '@/core/toast';
import { createLocale } from '@/i18n/locale';

import { recoverBackupKey } from '../domain/backupKey';
import type { BackupFile } from './backupFile';
import { restoreBackup } from './restoreBackup';
import { type BackupTask, useBackupTask } from './useBackupTask';
import {
  deleteOpenedBackups,
  openBackup,
  type OpenedBackup,
  validateBackup,
  type ValidatedBackup,
} from './validateBackup';

export interface RestoreFlow {
  task: BackupTask;
  needsPassword: boolean;
  /** Present once the user can confirm. */
  backup: ValidatedBackup | undefined;
  pickBackup(): Promise<void>;
  submitPassword(password: string): void;
  confirmRestore(): void;
  cancelRestore(): void;
}

/** The steps of a restore: pick a file, ask for its password, validate it, confirm. */
export function useRestoreFlow(): RestoreFlow {
  const services = useServices();
  const task = useBackupTask();
  const [lockedBackup, setLockedBackup] = useState<OpenedBackup>();
  const [backup, setBackup] = useState<ValidatedBackup>();

  function cancelRestore(): void {
    task.cancelTask();
    setLockedBackup(undefined);
    setBackup(undefined);
    deleteOpenedBackups(services);
  }

  function startValidation(file: BackupFile): void {
    setLockedBackup(undefined);
    task.runTask(
      'validating',
      async (options) => {
        // The confirmation compares the backup with the whole history.
        await services.database.loadHistory();
        return validateBackup(services, file, options);
      },
      setBackup,
    );
  }

  async function pickBackup(): Promise<void> {
    if (services.systemUi.isOpen()) return;
    const pickedFile = await services.systemUi.track(() => services.files.pickFile());
    if (!pickedFile) return;
    cancelRestore();
    task.runTask(
      'validating',
      () => openBackup(services, pickedFile),
      (file) => (file.encryption && !file.key ? setLockedBackup(file) : startValidation(file)),
    );
  }

  function submitPassword(password: string): void {
    if (!lockedBackup?.encryption) return;
    const { uri, encryption } = lockedBackup;
    task.runTask(
      'unlocking',
      (options) => recoverBackupKey(password, encryption, options),
      (key) => startValidation({ uri, key }),
    );
  }

  function confirmRestore(): void {
    if (!backup) return;
    // A restore unmounts every screen and can change the language, so the task reports its success.
    task.runTask('restoring', async (options) => {
      await restoreBackup(services, backup, options);
      const locale = createLocale(backup.documents.settings.language, services.getDeviceLocale());
      services.playSuccessHaptic();
      showToast('success', locale.translator.t('backup.restore.done'));
    });
  }

  return {
    task,
    needsPassword: lockedBackup !== undefined,
    backup,
    pickBackup,
    submitPassword,
    confirmRestore,
    cancelRestore,
  };
}
