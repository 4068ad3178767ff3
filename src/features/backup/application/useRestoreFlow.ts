import { useState } from 'react';

import { deletePickedFile } from '@/core/temporaryFiles';
import { showToast } from '@/core/toast';
import { createLocale } from '@/i18n/locale';
import { useServices } from '@/services/ServicesContext';

import { recoverBackupKey } from '../domain/backupKey';
import type { BackupFile } from './backupFile';
import { recoverDamagedRecords } from './recoverDamagedRecords';
import { restoreBackup } from './restoreBackup';
import { type BackupTask, useBackupTask } from './useBackupTask';
import {
  deleteOpenedBackups,
  openBackup,
  type OpenedBackup,
  validateBackup,
  type ValidatedBackup,
} from './validateBackup';

const RESTORE_OPERATIONS = { restore: restoreBackup, recover: recoverDamagedRecords };
type RestoreMode = keyof typeof RESTORE_OPERATIONS;

export interface RestoreFlow {
  task: BackupTask;
  needsPassword: boolean;
  /** Present once the user can confirm. */
  backup: ValidatedBackup | undefined;
  pickBackup(): Promise<void>;
  submitPassword(password: string): Promise<void>;
  confirmRestore(mode: RestoreMode): Promise<void>;
  resetFlow(): void;
}

/** The steps of a restore: pick a file, ask for its password, validate it, confirm. */
export function useRestoreFlow(): RestoreFlow {
  const services = useServices();
  const { database, files, systemUi } = services;
  const task = useBackupTask();
  const [lockedBackup, setLockedBackup] = useState<OpenedBackup>();
  const [backup, setBackup] = useState<ValidatedBackup>();

  function resetFlow(): void {
    task.cancelTask();
    setLockedBackup(undefined);
    setBackup(undefined);
    deleteOpenedBackups(services);
  }

  async function runValidation(file: BackupFile): Promise<void> {
    setLockedBackup(undefined);
    const validatedBackup = await task.runTask('validating', async (options) => {
      // The confirmation compares the backup with the whole history.
      await database.loadHistory();
      return validateBackup(services, file, options);
    });
    if (validatedBackup) setBackup(validatedBackup);
  }

  async function pickBackup(): Promise<void> {
    if (systemUi.isOpen()) return;
    const pickedFile = await systemUi.track(() => files.pickFile()).catch(task.reportFailure);
    if (!pickedFile) return;
    resetFlow();
    const file = await task.runTask('validating', () => openBackup(services, pickedFile));
    deletePickedFile(files);
    if (!file) return;
    if (file.encryption && !file.key) setLockedBackup(file);
    else await runValidation(file);
  }

  async function submitPassword(password: string): Promise<void> {
    if (!lockedBackup?.encryption) return;
    const { uri, encryption } = lockedBackup;
    const key = await task.runTask('unlocking', (options) =>
      recoverBackupKey(password, encryption, options),
    );
    if (key) await runValidation({ uri, key });
  }

  async function confirmRestore(mode: RestoreMode): Promise<void> {
    if (!backup) return;
    // A restore unmounts every screen and can change the language, so the task reports its success.
    await task.runTask('restoring', async (options) => {
      await RESTORE_OPERATIONS[mode](services, backup, options);
      resetFlow();
      const { language } = database.store.getState().settings;
      const { t } = createLocale(language, services.getDeviceLocale());
      services.playSuccessHaptic();
      showToast('success', t(`backup.${mode}.done`));
    });
  }

  const needsPassword = lockedBackup !== undefined;
  return { task, needsPassword, backup, pickBackup, submitPassword, confirmRestore, resetFlow };
}
