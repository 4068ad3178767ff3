import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet, getTerms } from '@/features/jobs/domain/terms';
import { getRuleSetUsage } from '@/features/regions/domain/ruleSetUsage';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import type { CalendarDate } from '@/utils/calendarDate';

interface ShiftSwitchProps extends Pick<ListRowProps, 'icon' | 'title' | 'detail'> {
  name: 'isRestDay' | 'missedMealBreak' | 'missedRestBreak';
}

function ShiftSwitch({ name, ...rowProps }: ShiftSwitchProps): ReactElement {
  const { updateValues } = useShiftForm();
  const isOn = useShiftFormValue((values) => values[name]);
  return (
    <SwitchRow {...rowProps} value={isOn} onChange={(value) => updateValues({ [name]: value })} />
  );
}

/** The facts about a shift that change its pay under the job's terms on `date`. */
export function ShiftSwitches({ job, date }: { job: Job; date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const ruleSet = getJobRuleSet(job, date);
  const paysMissedBreaks = ruleSet.mealBreakRule !== undefined;
  return (
    <>
      {getRuleSetUsage(ruleSet).usesRestDays && (
        <ShiftSwitch
          name="isRestDay"
          icon="bed-outline"
          title={t('editor.restDay.title')}
          detail={t('editor.restDay.detail')}
        />
      )}
      {(paysMissedBreaks || getTerms(job, date).autoMealBreak) && (
        <ShiftSwitch
          name="missedMealBreak"
          icon="restaurant-outline"
          title={t('editor.missedBreak.meal')}
          detail={t(
            paysMissedBreaks ? 'editor.missedBreak.earnsHour' : 'editor.missedBreak.restoresTime',
          )}
        />
      )}
      {paysMissedBreaks && (
        <ShiftSwitch
          name="missedRestBreak"
          icon="cafe-outline"
          title={t('editor.missedBreak.rest')}
          detail={t('editor.missedBreak.earnsHour')}
        />
      )}
    </>
  );
}
