import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackScreen } from '@/components/layout/StackScreen';
import { AboutGroup } from '@/components/settings/AboutGroup';
import { DataGroup } from '@/components/settings/DataGroup';
import { PreferencesGroup } from '@/components/settings/PreferencesGroup';
import { SubscriptionGroup } from '@/components/settings/SubscriptionGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen header={<GradientHeader title={t('settings.title')} />}>
      <SubscriptionGroup />
      <PreferencesGroup />
      <DataGroup />
      <AboutGroup />
    </StackScreen>
  );
}
