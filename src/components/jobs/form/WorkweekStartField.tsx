import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/forms/DateTimeFields';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { getAnchorFieldName } from '@/features/jobForm/application/jobFormSchema';
import { useJobField, useJobValue } from '@/features/jobForm/application/useJobForm';
import { proposeWorkweekStartDay } from '@/features/jobForm/domain/jobDefaults';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { useLocale } from '@/i18n/LocaleProvider';
import { listWeekdays } from '@/utils/calendarDate';

/** A 7-day workweek starts on a weekday. A 14-day one starts on the pay period's anchor. */
export function WorkweekStartField(): ReactElement {
  const { t } = useTranslation();
  const { formatter, deviceLocale } = useLocale();
  const ruleSetId = useJobValue('region.ruleSetId');
  const payPeriod = useJobValue('payPeriod');
  const anchor = useJobField(getAnchorFieldName(payPeriod));
  const savedDay = useJobValue('savedWorkweekStartDay');
  const startDay = useJobField('workweekStartDay');

  if (getRuleSet(ruleSetId).workweekDays === 14) {
    const hint = payPeriod === 'semimonthly' ? undefined : t('jobs.workweek.movesPayPeriod');
    return <DateField label={t('jobs.workweek.fourteenDayStart')} hint={hint} {...anchor} />;
  }

  const proposedDay = proposeWorkweekStartDay(
    { ruleSetId, kind: payPeriod, periodAnchor: anchor.value },
    savedDay,
  );
  const options = listWeekdays(deviceLocale.firstWeekday).map((weekday) => ({
    value: weekday,
    label: formatter.formatWeekday(weekday, 'short'),
  }));
  return (
    <View>
      <SectionLabel title={t('jobs.workweek.startDay')} />
      <ChipGroup
        label={t('jobs.workweek.startDay')}
        options={options}
        value={startDay.value ?? proposedDay}
        onChange={startDay.onChange}
      />
    </View>
  );
}
