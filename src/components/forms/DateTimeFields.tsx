import type { ReactElement } from 'react';

import { useModalState } from '@/components/ui/useModalState';
import { useFormatter } from '@/i18n/LocaleProvider';
import type { DateTimePickerProps } from '@/services/services.types';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/useClockValue';
import { useIsNarrow } from '@/theme/fontScale';
import { type CalendarDate, getYear } from '@/utils/calendarDate';
import type { LocalTime } from '@/utils/localTime';

import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

/** Fills the half of the picker's value that a field does not edit. */
const REFERENCE_TIME: LocalTime = { date: '2020-01-15', minuteOfDay: 720 };

interface PickerFieldProps extends FieldProps {
  valueText: string;
  picker: Omit<DateTimePickerProps, 'title' | 'onCancel'>;
}

function PickerField({ picker, ...fieldProps }: PickerFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const pickerModal = useModalState();
  const isNarrow = useIsNarrow();

  function handleConfirm(value: LocalTime): void {
    pickerModal.close();
    picker.onConfirm(value);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={picker.mode === 'date' && !isNarrow ? 'calendar-outline' : null}
        onPress={pickerModal.open}
      />
      {pickerModal.isOpen && (
        <DateTimePicker
          {...picker}
          title={fieldProps.label}
          onConfirm={handleConfirm}
          onCancel={pickerModal.close}
        />
      )}
    </>
  );
}

interface DateFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'> {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatDate } = useFormatter();
  const isCurrentYear = getYear(useToday()) === getYear(value);
  return (
    <PickerField
      {...fieldProps}
      valueText={formatDate(value, isCurrentYear ? 'weekdayMonthDay' : 'weekdayMonthDayYear')}
      picker={{
        mode: 'date',
        value: { ...REFERENCE_TIME, date: value },
        minimumDate,
        maximumDate,
        onConfirm: ({ date }) => onChange(date),
      }}
    />
  );
}

interface TimeFieldProps extends FieldProps {
  /** Minutes since midnight. */
  value: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { formatTime } = useFormatter();
  return (
    <PickerField
      {...fieldProps}
      valueText={formatTime(value)}
      picker={{
        mode: 'time',
        value: { ...REFERENCE_TIME, minuteOfDay: value },
        onConfirm: ({ minuteOfDay }) => onChange(minuteOfDay),
      }}
    />
  );
}
