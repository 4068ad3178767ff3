import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLockSetting } from '@/features/lock/application/useLockSetting';

export function LockSwitchRow(): ReactElement {
  const { t } = useTranslation();
  const { isEnabled, requestChange } = useLockSetting();
  return (
    <SwitchRow
      variant="plain"
      icon="lock-closed-outline"
      title={t('lock.setting')}
      detail={t('lock.settingDetail')}
      value={isEnabled}
      onChange={requestChange}
    />
  );
}
