import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/forms/DateTimeFields';
import { Chip } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { getAnchorFieldName } from '@/features/jobForm/application/jobFormSchema';
import {
  useJobField,
  useJobFormContext,
  useJobValue,
} from '@/features/jobForm/application/useJobForm';
import { createPaySchedule } from '@/features/jobForm/domain/jobDefaults';
import { getPaydayRange, getSchedulePayday } from '@/features/jobs/domain/payday';
import { getSchedulePeriod } from '@/features/jobs/domain/payPeriod';
import { type PayPeriodKind, payPeriodKindSchema } from '@/features/jobs/domain/terms.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { type CalendarDate, countDaysBetween, getMonth } from '@/utils/calendarDate';

import { MonthPaydayField } from './MonthPaydayField';
import { PeriodPreview } from './PeriodPreview';

export function PayPeriodFields(): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const ruleSetId = useJobValue('region.ruleSetId');
  const payPeriod = useJobField('payPeriod');
  const anchor = useJobField(getAnchorFieldName(payPeriod.value));
  const paydayOffset = useJobField('paydays.paydayOffsetDays');
  const { setValue } = useJobFormContext();
  const [pickedStart, setPickedStart] = useState<CalendarDate>();
  const schedule = createPaySchedule(
    { ruleSetId, kind: payPeriod.value, periodAnchor: anchor.value },
    useJobValue('paydays'),
  );
  const period = getSchedulePeriod(schedule, pickedStart ?? today);
  const paydayRange = getPaydayRange(payPeriod.value, period);

  function selectKind(kind: PayPeriodKind): void {
    setValue('hasOwnSchedule', true);
    payPeriod.onChange(kind);
  }

  function selectPayday(date: CalendarDate): void {
    setValue('hasOwnSchedule', true);
    paydayOffset.onChange(countDaysBetween(period.end, date));
  }

  function selectStart(date: CalendarDate): void {
    setValue('hasOwnSchedule', true);
    anchor.onChange(date);
    setPickedStart(date);
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('jobs.sections.payPeriod.title')}>
        <Columns>
          {payPeriodKindSchema.options.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={t(`jobs.payPeriod.kinds.${kind}`)}
              isSelected={kind === payPeriod.value}
              onPress={() => selectKind(kind)}
            />
          ))}
        </Columns>
      </View>
      {payPeriod.value !== 'semimonthly' && (
        <DateField
          label={t('jobs.payPeriod.firstDay')}
          value={period.start}
          onChange={selectStart}
        />
      )}
      {schedule.kind === 'semimonthly' && (
        <>
          <MonthPaydayField
            name="firstHalfPayday"
            payday={schedule.firstHalfPayday}
            period={getSchedulePeriod(schedule, `${getMonth(today)}-01`)}
          />
          <MonthPaydayField
            name="secondHalfPayday"
            payday={schedule.secondHalfPayday}
            period={getSchedulePeriod(schedule, `${getMonth(today)}-16`)}
          />
        </>
      )}
      {schedule.kind === 'monthly' && (
        <MonthPaydayField name="payday" payday={schedule.payday} period={period} />
      )}
      {'paydayOffsetDays' in schedule && (
        <DateField
          label={t('jobs.payPeriod.payday', { period: formatDateRange(period, today) })}
          value={getSchedulePayday(schedule, period.end)}
          minimumDate={paydayRange.start}
          maximumDate={paydayRange.end}
          onChange={selectPayday}
        />
      )}
      <PeriodPreview schedule={schedule} />
    </>
  );
}
