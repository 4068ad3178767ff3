import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/services/ServicesContext';
import { useIsPermitted } from '@/services/useIsPermitted';

export function NotificationsOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { notifier, openSystemSettings } = useServices();
  const isPermitted = useIsPermitted(notifier.hasPermission);

  if (isPermitted) return null;
  return (
    <Notice
      tone="caution"
      message={t('reminders.notificationsOff')}
      actions={[{ label: t('common.openPhoneSettings'), onPress: () => void openSystemSettings() }]}
    />
  );
}
