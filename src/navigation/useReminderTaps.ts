import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { CoverContext } from '@/components/ui/CoverHost';
import { logError } from '@/core/errorLog';
import { findTipsEditor } from '@/features/reminders/application/reminderActions';
import {
  type ReminderSubject,
  reminderSubjectSchema,
} from '@/features/reminders/domain/reminder.types';
import type { Services } from '@/services/services.types';
import { useServices } from '@/services/ServicesContext';

import type { RootScreenProps } from './navigation.types';

type TabsNavigation = RootScreenProps<'Tabs'>['navigation'];

async function openSubject(
  services: Services,
  navigation: TabsNavigation,
  subject: ReminderSubject,
): Promise<void> {
  // An open editor can hold typed text.
  if (navigation.getState().routes.some(({ name }) => name === 'ShiftEditor')) return;

  if (subject.kind === 'payday') {
    const params = { jobId: subject.jobId, date: subject.periodStart };
    navigation.popTo('Tabs', { screen: 'Pay', params });
    return;
  }
  const editorParams = await findTipsEditor(services, subject.date);
  if (editorParams) navigation.navigate('ShiftEditor', editorParams);
  else navigation.popTo('Tabs', { screen: 'Today' });
}

/** Opens the screen that a tapped reminder is about. The tap waits while the app is locked. */
export function useReminderTaps(): void {
  const services = useServices();
  const navigation = useNavigation<TabsNavigation>();
  const isCovered = useContext(CoverContext) !== null;

  useEffect(() => {
    if (isCovered) return undefined;
    return services.notifier.subscribeToTaps((data) => {
      const subject = reminderSubjectSchema.safeParse(data).data;
      if (!subject) return;
      openSubject(services, navigation, subject).catch((error: unknown) =>
        logError('openReminder', error),
      );
    });
  }, [services, navigation, isCovered]);
}
