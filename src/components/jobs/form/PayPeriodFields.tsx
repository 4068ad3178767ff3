import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/forms/DateTimeFields';
import { Chip } from '@/components/ui/Chip';
import { useToday } from '@/core/useClockValue';
import { getAnchorFieldName } from '@/features/jobs/application/jobFormSchema';
import { useJobField } from '@/features/jobs/application/useJobForm';
import { type PayPeriodKind, payPeriodKindSchema } from '@/features/jobs/domain/job.types';
import { getPayday, getPaydayRange, getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { useFormatter } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/metrics';
import { type CalendarDate, countDaysBetween } from '@/utils/calendarDate';

import { PeriodPreview } from './PeriodPreview';

export function PayPeriodFields(): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const payPeriod = useJobField('payPeriod');
  const anchor = useJobField(getAnchorFieldName(payPeriod.value));
  const paydayOffset = useJobField('paydayOffsetDays');
  const [pickedStart, setPickedStart] = useState<CalendarDate>();
  const schedule = {
    payPeriod: payPeriod.value,
    periodAnchor: anchor.value,
    paydayOffsetDays: paydayOffset.value,
  };
  const period = getPayPeriod(schedule, pickedStart ?? today);
  const paydayRange = getPaydayRange(payPeriod.value, period);

  function selectKind(kind: PayPeriodKind): void {
    if (kind === payPeriod.value) return;
    payPeriod.onChange(kind);
    // A payday inside the period belongs to the previous kind, whose period may be longer.
    paydayOffset.onChange(Math.max(0, paydayOffset.value));
  }

  function selectStart(date: CalendarDate): void {
    anchor.onChange(date);
    setPickedStart(date);
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('jobs.sections.payPeriod.title')} style={styles.kinds}>
        {payPeriodKindSchema.options.map((kind) => (
          <View key={kind} style={styles.kind}>
            <Chip
              role="radio"
              label={t(`jobs.payPeriod.kinds.${kind}`)}
              isSelected={kind === payPeriod.value}
              onPress={() => selectKind(kind)}
            />
          </View>
        ))}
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
        onChange={(date) => paydayOffset.onChange(countDaysBetween(period.end, date))}
      />
      <PeriodPreview schedule={schedule} />
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small, rowGap: 2 },
  kind: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
