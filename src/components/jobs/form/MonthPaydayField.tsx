import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useModalState } from '@/components/ui/useModalState';
import { useJobFormContext } from '@/features/jobForm/application/useJobForm';
import type { MonthPaydayName } from '@/features/jobForm/domain/jobDefaults';
import { listPaydayOptions, proposeMonthPayday } from '@/features/jobForm/domain/paydayOptions';
import type { MonthPayday } from '@/features/jobs/domain/terms.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import type { DateRange } from '@/utils/calendarDate';

const LAST_DAY = 31;
const DAYS_OF_MONTH = Array.from({ length: LAST_DAY }, (_, index) => index + 1);

interface MonthPaydayFieldProps {
  name: MonthPaydayName;
  payday: MonthPayday;
  /** The period that serves as the example. */
  period: DateRange;
}

/** A payday as a day of the month, and then the month in which `period` is paid. */
export function MonthPaydayField({ name, payday, period }: MonthPaydayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const { setValue } = useJobFormContext();
  const dayModal = useModalState();
  const label = t('jobs.payPeriod.payday', { period: formatDateRange(period, useToday()) });
  const { dayOfMonth } = payday;

  function selectPayday(newPayday: MonthPayday): void {
    setValue('hasOwnSchedule', true);
    setValue(`paydays.${name}`, newPayday, { shouldDirty: true });
    dayModal.close();
  }

  return (
    <>
      <SelectField
        label={label}
        valueText={
          dayOfMonth === LAST_DAY
            ? t('jobs.payPeriod.lastDay')
            : t('jobs.payPeriod.dayOfMonth', { dayOfMonth })
        }
        onPress={dayModal.open}
      />
      <SegmentedControl
        label={t('jobs.payPeriod.paydayMonth')}
        options={listPaydayOptions(period, dayOfMonth).map((option) => ({
          value: option.payday.monthOffset,
          label: formatDate(option.date, 'monthDay'),
        }))}
        value={payday.monthOffset}
        onChange={(monthOffset) => selectPayday({ monthOffset, dayOfMonth })}
      />
      {dayModal.isOpen && (
        <BottomSheet title={label} onClose={dayModal.close}>
          <ChipGroup
            label={label}
            options={DAYS_OF_MONTH.map((value) => ({
              value,
              label: value === LAST_DAY ? t('jobs.payPeriod.lastDay') : String(value),
            }))}
            value={dayOfMonth}
            onChange={(day) => selectPayday(proposeMonthPayday(period, day))}
          />
        </BottomSheet>
      )}
    </>
  );
}
