import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { Stepper } from '@/components/ui/Stepper';
import type { Stats } from '@/features/stats/domain/stats.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { addDays, type CalendarDate } from '@/utils/calendarDate';

import { formatPeriodName } from './statsText';

interface PeriodStepperProps {
  stats: Stats;
  /** Receives a day of the adjacent period. */
  onChangeDate: (date: CalendarDate) => void;
}

/** Steps between the period of the first shift and the current period. All time has no steps. */
export function PeriodStepper({ stats, onChangeDate }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { kind, range } = stats.period;
  const text = formatPeriodName(formatter, kind, range, today);
  if (kind === 'all') return <SectionLabel title={text} />;

  return (
    <Stepper
      text={text}
      previous={{
        label: t('stats.previous'),
        disabled: range.start <= stats.historyRange.start,
        onPress: () => onChangeDate(addDays(range.start, -1)),
      }}
      next={{
        label: t('stats.next'),
        disabled: range.end >= today && range.end >= stats.historyRange.end,
        onPress: () => onChangeDate(addDays(range.end, 1)),
      }}
    />
  );
}
