import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/forms/DateTimeFields';
import { Chip } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { getAnchorFieldName } from '@/features/jobForm/application/jobFormSchema';
import { useJobField, useJobValue } from '@/features/jobForm/application/useJobForm';
import { proposePaydayOffsetDays } from '@/features/jobForm/domain/jobDefaults';
import { getPayday, getPaydayOffsetDays, getPaydayRange } from '@/features/jobs/domain/payday';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { type PayPeriodKind, payPeriodKindSchema } from '@/features/jobs/domain/terms.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import type { CalendarDate } from '@/utils/calendarDate';

import { PeriodPreview } from './PeriodPreview';

export function PayPeriodFields(): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const ruleSetId = useJobValue('ruleSetId');
  const payPeriod = useJobField('payPeriod');
  const anchor = useJobField(getAnchorFieldName(payPeriod.value));
  const paydayOffset = useJobField('paydayOffsetDays');
  const [pickedStart, setPickedStart] = useState<CalendarDate>();
  const periods = { ruleSetId, payPeriod: payPeriod.value, periodAnchor: anchor.value };
  const schedule = {
    ...periods,
    paydayOffsetDays: paydayOffset.value ?? proposePaydayOffsetDays(periods),
  };
  const period = getPayPeriod(schedule, pickedStart ?? today);
  const paydayRange = getPaydayRange(payPeriod.value, period);

  function selectKind(kind: PayPeriodKind): void {
    if (kind === payPeriod.value) return;
    payPeriod.onChange(kind);
    // A payday inside the period belongs to the previous kind, whose period may be longer.
    if (schedule.paydayOffsetDays < 0) paydayOffset.onChange(null);
  }

  function selectStart(date: CalendarDate): void {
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
      <DateField
        label={t('jobs.payPeriod.payday', { period: formatDateRange(period, today) })}
        value={getPayday(schedule, period)}
        minimumDate={paydayRange.start}
        maximumDate={paydayRange.end}
        onChange={(date) =>
          paydayOffset.onChange(getPaydayOffsetDays(payPeriod.value, period, date))
        }
      />
      <PeriodPreview schedule={schedule} />
    </>
  );
}
