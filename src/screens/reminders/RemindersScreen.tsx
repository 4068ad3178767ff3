import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { ReminderCards } from '@/components/reminders/ReminderCards';
import { LoadingState } from '@/components/ui/LoadingState';
import { getReminderSettings } from '@/features/reminders/application/reminderQueries';
import { useRecordQuery } from '@/services/useRecordQuery';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useRecordQuery(getReminderSettings);
  return (
    <StackLayout header={<GradientHeader title={t('reminders.title')} />}>
      {settings ? <ReminderCards settings={settings} /> : <LoadingState />}
    </StackLayout>
  );
}
