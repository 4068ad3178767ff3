import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimeField } from '@/components/forms/DateTimeFields';
import { Chip } from '@/components/ui/Chip';
import { isAfterMidnight } from '@/features/reminders/domain/upcomingReminders';
import type { ReminderSettings } from '@/features/settings/domain/settings.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/metrics';
import { listWeekdays } from '@/utils/calendarDate';

interface TipsReminderFieldsProps {
  settings: ReminderSettings;
  onChange: (changes: Partial<ReminderSettings>) => void;
}

export function TipsReminderFields({ settings, onChange }: TipsReminderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { deviceLocale, formatter } = useLocale();
  const { tipsWeekdays, tipsMinuteOfDay } = settings;

  /** Removing the only day turns the reminder off. */
  function toggleWeekday(weekday: number): void {
    if (!tipsWeekdays.includes(weekday)) onChange({ tipsWeekdays: [...tipsWeekdays, weekday] });
    else if (tipsWeekdays.length === 1) onChange({ tipsEnabled: false });
    else onChange({ tipsWeekdays: tipsWeekdays.filter((selected) => selected !== weekday) });
  }

  return (
    <View style={styles.fields}>
      <View role="group" aria-label={t('reminders.tips.weekdays')} style={styles.weekdays}>
        {listWeekdays(deviceLocale.firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatter.formatWeekday(weekday, 'short')}
            accessibilityLabel={formatter.formatWeekday(weekday, 'long')}
            isSelected={tipsWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
      <TimeField
        label={t('reminders.tips.time')}
        hint={isAfterMidnight(tipsMinuteOfDay) ? t('reminders.tips.afterMidnight') : undefined}
        value={tipsMinuteOfDay}
        onChange={(minuteOfDay) => onChange({ tipsMinuteOfDay: minuteOfDay })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.small, paddingBottom: SPACING.gap },
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
