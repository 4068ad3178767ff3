import { useTranslation } from 'react-i18next';

import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

interface LockSetting {
  isEnabled: boolean;
  /** Authenticates first. A phone with no passcode can only turn the lock off. */
  requestChange: (lockEnabled: boolean) => void;
}

export function useLockSetting(): LockSetting {
  const { t } = useTranslation();
  const { authenticator, database, systemUi } = useServices();
  const isEnabled = useRecords(({ settings }) => settings.lockEnabled);
  const { runSave } = useSave();

  async function setLockEnabled(lockEnabled: boolean): Promise<void> {
    const result = await systemUi.track(() =>
      authenticator.authenticate({
        promptMessage: t(lockEnabled ? 'lock.enablePrompt' : 'lock.disablePrompt'),
        cancelLabel: t('common.cancel'),
      }),
    );
    const isPermitted = result === 'success' || (result === 'noPasscode' && !lockEnabled);
    if (isPermitted) await updateSettings(database, { lockEnabled });
    else if (result === 'noPasscode' || result === 'failed')
      showToast('error', t(`lock.${result}`));
  }

  return {
    isEnabled,
    requestChange: (lockEnabled) => void runSave(() => setLockEnabled(lockEnabled)),
  };
}
