import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useModalState } from '@/components/ui/useModalState';
import { getLocalNow } from '@/core/clock';
import { useJobField } from '@/features/jobForm/application/useJobForm';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import type { CalendarDate } from '@/utils/calendarDate';

export function HolidayListField({ name }: { name: 'holidays' | 'specialHolidays' }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { DateTimePicker, clock } = useServices();
  const { value: dates, onChange } = useJobField(name);
  const pickerModal = useModalState();
  const addLabel = t(`jobs.${name}.add`);

  function addDate(date: CalendarDate): void {
    pickerModal.close();
    onChange([...new Set([...dates, date])].sort());
  }

  function renderDate(date: CalendarDate): ReactElement {
    const dateText = formatDate(date, 'monthDayYear');
    return (
      <Chip
        key={date}
        isSelected
        label={dateText}
        accessibilityLabel={t('jobs.remove', { name: dateText })}
        trailingIcon="close"
        onPress={() => onChange(dates.filter((otherDate) => otherDate !== date))}
      />
    );
  }

  return (
    <View>
      <SectionLabel title={t(`jobs.${name}.title`)} />
      {name === 'holidays' && (
        <AppText variant="detail" color="textMuted">
          {t('jobs.holidays.hint')}
        </AppText>
      )}
      <Row wrap rowGap={0}>
        {dates.map(renderDate)}
        <Chip icon="add" label={addLabel} onPress={pickerModal.open} />
      </Row>
      {pickerModal.isOpen && (
        <DateTimePicker
          mode="date"
          title={addLabel}
          value={getLocalNow(clock)}
          onConfirm={({ date }) => addDate(date)}
          onCancel={pickerModal.close}
        />
      )}
    </View>
  );
}
