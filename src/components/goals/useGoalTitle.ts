import { useTranslation } from 'react-i18next';

import type { GoalKey } from '@/features/goals/domain/goal.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { getYear } from '@/utils/calendarDate';

/** Returns text such as "March tips goal". It includes any year but the current one. */
export function useGoalTitle({ kind, month }: GoalKey): string {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const style = getYear(month) === getYear(useToday()) ? 'longMonth' : 'monthYear';
  return t(`goals.titles.${kind}`, { month: formatMonth(month, style) });
}
