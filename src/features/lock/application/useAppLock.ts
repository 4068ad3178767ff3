import { useCallback, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { AppStatus } from '@/core/appLifecycle.types';
import { showToast } from '@/core/toast';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import { createLockState, reduceLockState } from '../domain/lockState';

interface AppLock {
  isLocked: boolean;
  /** Also true for an unlocked app that is not active, as in the app switcher. */
  isContentHidden: boolean;
  hasFailed: boolean;
  requestUnlock: () => Promise<void>;
}

/** `isForced` turns the lock on whatever the stored settings say. */
export function useAppLock(isForced = false): AppLock {
  const { t } = useTranslation();
  const { authenticator, clock, database, lifecycle, systemUi } = useServices();
  const isEnabled = useRecords(({ settings }) => settings.lockEnabled) || isForced;
  const [{ phase, appStatus }, dispatch] = useReducer(reduceLockState, isEnabled, createLockState);

  useEffect(() => {
    function dispatchStatus(status: AppStatus): void {
      dispatch({
        type: status,
        nowMs: clock.getNowMs(),
        isLockEnabled: database.store.getState().settings.lockEnabled || isForced,
        // An iOS system sheet never sends the app to the background, so there the user has left.
        isCausedBySystemUi: Platform.OS === 'android' && systemUi.isOpen(),
      });
    }
    dispatchStatus(lifecycle.getStatus());
    return lifecycle.subscribe(dispatchStatus);
  }, [clock, database, isForced, lifecycle, systemUi]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    authenticator.setAppSwitcherHidden(true);
    return () => authenticator.setAppSwitcherHidden(false);
  }, [authenticator, isEnabled]);

  const requestUnlock = useCallback(async () => {
    dispatch({ type: 'promptOpened' });
    const result = await authenticator.authenticate({
      promptMessage: t('lock.unlockPrompt'),
      cancelLabel: t('common.cancel'),
    });
    dispatch({ type: 'promptClosed', nowMs: clock.getNowMs(), result });
    if (result === 'noPasscode') showToast('info', t('lock.noPasscode'));
  }, [authenticator, clock, t]);

  // A widget action can launch the app in the background, where no prompt can be shown.
  const shouldPrompt = isEnabled && phase === 'promptDue' && appStatus === 'active';
  useEffect(() => {
    if (shouldPrompt) void requestUnlock();
  }, [shouldPrompt, requestUnlock]);

  const isLocked = isEnabled && phase !== 'unlocked';
  return {
    isLocked,
    isContentHidden: isLocked || (isEnabled && appStatus !== 'active'),
    hasFailed: phase === 'failed',
    requestUnlock,
  };
}
