import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSave } from '@/core/useSave';
import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import { changeReminderSettings } from '@/features/reminders/application/reminderActions';
import { PAYDAY_MINUTE_OF_DAY } from '@/features/reminders/domain/upcomingReminders';
import type { ReminderSettings } from '@/features/settings/domain/settings.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import { NotificationsOffNotice } from './NotificationsOffNotice';
import { TipsReminderFields } from './TipsReminderFields';

/** Each change is saved at once. */
export function ReminderCards({ settings }: { settings: ReminderSettings }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const services = useServices();
  const isPayAllowed = useIsFeatureAllowed('pay');
  const { runSave } = useSave();

  function saveChanges(changes: Partial<ReminderSettings>): void {
    void runSave(() => changeReminderSettings(services, changes));
  }

  return (
    <>
      <Card style={styles.card}>
        <SwitchRow
          variant="plain"
          icon="cash-outline"
          title={t('reminders.tips.title')}
          detail={t('reminders.tips.detail')}
          value={settings.tipsEnabled}
          onChange={(tipsEnabled) => saveChanges({ tipsEnabled })}
        />
        {settings.tipsEnabled && <TipsReminderFields settings={settings} onChange={saveChanges} />}
      </Card>
      {isPayAllowed && (
        <Card style={styles.card}>
          <SwitchRow
            variant="plain"
            icon="wallet-outline"
            title={t('reminders.payday.title')}
            detail={t('reminders.payday.detail', { time: formatTime(PAYDAY_MINUTE_OF_DAY) })}
            value={settings.paydayEnabled}
            onChange={(paydayEnabled) => saveChanges({ paydayEnabled })}
          />
        </Card>
      )}
      {(settings.tipsEnabled || settings.paydayEnabled) && <NotificationsOffNotice />}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 4, gap: 0 } });
