import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useNoticeSlot } from '@/components/ui/NoticeSlot';
import { useSave } from '@/core/useSave';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { useServices } from '@/services/ServicesContext';
import { useIsPermitted } from '@/services/useIsPermitted';
import { useRecords } from '@/services/useRecords';

/** Says during a shift that the phone's settings keep its timer off the lock screen. */
export function TimerOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { database, openSystemSettings, shiftActivity } = useServices();
  const { runSave } = useSave();
  const isAllowed = useIsPermitted(shiftActivity.isLockScreenTimerAllowed);
  const isRelevant = useRecords(
    ({ runningShift, settings }) => runningShift !== null && !settings.timerOffNoticeDismissed,
  );

  function dismissNotice(): void {
    void runSave(() => updateSettings(database, { timerOffNoticeDismissed: true }));
  }

  const isVisible = useNoticeSlot('timerOff', isRelevant && !isAllowed);
  if (!isVisible) return null;
  return (
    <Notice
      tone="accent"
      message={t(Platform.OS === 'ios' ? 'activity.timerOff.ios' : 'activity.timerOff.android')}
      actions={[
        { label: t('common.openPhoneSettings'), onPress: () => void openSystemSettings() },
        { label: t('activity.dismiss'), onPress: dismissNotice },
      ]}
    />
  );
}
