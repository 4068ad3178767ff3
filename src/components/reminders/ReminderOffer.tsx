import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNoticeSlot } from '@/components/ui/NoticeSlot';
import { useSave } from '@/core/useSave';
import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import { changeReminderSettings } from '@/features/reminders/application/reminderActions';
import { isReminderOfferDue } from '@/features/reminders/application/reminderQueries';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { useServices } from '@/services/ServicesContext';
import { useRecordQuery } from '@/services/useRecordQuery';

/** Accepting turns the reminders on, and shows their days and time. */
export function ReminderOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const isPayAllowed = useIsFeatureAllowed('pay');
  const isDue = useRecordQuery(isReminderOfferDue);
  const { runSave } = useSave();

  async function acceptOffer(): Promise<void> {
    await changeReminderSettings(services, { tipsEnabled: true, paydayEnabled: isPayAllowed });
    navigation.navigate('Reminders');
  }

  function declineOffer(): Promise<void> {
    return updateSettings(services.database, { reminderOfferAnswered: true });
  }

  const isVisible = useNoticeSlot('reminderOffer', isDue === true);
  if (!isVisible) return null;
  return (
    <Notice
      tone="accent"
      message={t(isPayAllowed ? 'reminders.offer.tipsAndPayday' : 'reminders.offer.tips')}
      actions={[
        { label: t('reminders.offer.accept'), onPress: () => void runSave(acceptOffer) },
        { label: t('reminders.offer.decline'), onPress: () => void runSave(declineOffer) },
      ]}
    />
  );
}
