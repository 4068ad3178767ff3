import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { AboutGroup } from '@/components/settings/AboutGroup';
import { DataGroup } from '@/components/settings/DataGroup';
import { PreferencesGroup } from '@/components/settings/PreferencesGroup';
import { SubscriptionGroup } from '@/components/settings/SubscriptionGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout header={<GradientHeader title={t('settings.title')} />}>
      <SubscriptionGroup />
      <PreferencesGroup />
      <DataGroup />
      <AboutGroup />
    </StackLayout>
  );
}
