import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/core/ServicesContext';
import { useRecords } from '@/core/storage/useRecords';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { updateSettings } from '@/features/settings/application/updateSettings';

export function LockSwitchRow(): ReactElement {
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

  return (
    <SwitchRow
      variant="plain"
      icon="lock-closed-outline"
      title={t('lock.setting')}
      detail={t('lock.settingDetail')}
      value={isEnabled}
      onChange={(lockEnabled) => void runSave(() => setLockEnabled(lockEnabled))}
    />
  );
}
