import type { ParseKeys } from 'i18next';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from './errorLog';
import { StorageError, ValueTooLargeError } from './storage/storageErrors';
import { showToast } from './toast';

interface SaveControls {
  /**
   * Runs `write`, unless an earlier one is still running, so a double tap saves once. Resolves to
   * true after a successful write. A failure shows a toast and sets `saveError`.
   */
  runSave: (write: () => Promise<unknown>) => Promise<boolean>;
  isSaving: boolean;
  /** The translated reason why the last write failed. */
  saveError: string | undefined;
}

function getFailureKey(error: unknown): ParseKeys {
  if (error instanceof ValueTooLargeError) return 'common.monthFull';
  return error instanceof StorageError ? 'common.saveFailed' : 'common.unexpectedSaveError';
}

/** `failureKey` replaces the message that the error's class would select. */
export function useSave(failureKey?: ParseKeys): SaveControls {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string>();

  const runSave = useCallback(
    async (write: () => Promise<unknown>) => {
      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      setIsSaving(true);
      setSaveError(undefined);
      try {
        await write();
        return true;
      } catch (error) {
        logError('runSave', error);
        const message = t(failureKey ?? getFailureKey(error));
        setSaveError(message);
        showToast('error', message);
        return false;
      } finally {
        isRunningRef.current = false;
        setIsSaving(false);
      }
    },
    [t, failureKey],
  );

  return { runSave, isSaving, saveError };
}
