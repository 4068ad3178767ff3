import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/ui/Stepper';
import { useModalState } from '@/components/ui/useModalState';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/useClockValue';
import { addDays, type CalendarDate, type DateRange } from '@/utils/calendarDate';

const NOON_MINUTE = 720;

interface PeriodSelectorProps {
  period: DateRange;
  /** Receives a date in the selected period. */
  onChange: (date: CalendarDate) => void;
}

export function PeriodSelector({ period, onChange }: PeriodSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const dates = useFormatter().formatDateRange(period, useToday());
  const pickerModal = useModalState();
  return (
    <>
      <Stepper
        text={dates}
        previous={{
          label: t('pay.period.previous'),
          onPress: () => onChange(addDays(period.start, -1)),
        }}
        next={{ label: t('pay.period.next'), onPress: () => onChange(addDays(period.end, 1)) }}
        textAction={{ label: t('pay.period.pickDate'), onPress: pickerModal.open }}
      />
      {pickerModal.isOpen && (
        <DateTimePicker
          mode="date"
          title={t('pay.period.pickDate')}
          value={{ date: period.start, minuteOfDay: NOON_MINUTE }}
          onCancel={pickerModal.close}
          onConfirm={({ date }) => {
            pickerModal.close();
            onChange(date);
          }}
        />
      )}
    </>
  );
}
