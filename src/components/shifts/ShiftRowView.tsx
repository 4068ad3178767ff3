import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import { calculateRealHourlyCents, calculateTotalCents } from '@/features/pay/domain/earnings';
import type { Earnings } from '@/features/pay/domain/pay.types';
import { formatClockTimes } from '@/features/shifts/application/shiftText';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useIsNarrowerThan } from '@/theme/fontScale';
import { joinParts } from '@/utils/text';

/** Below this window width at the default text size, the text needs the icon's space. */
const MIN_WIDTH_FOR_ICON = 350;

export interface ShiftRowViewProps {
  shift: Shift;
  job: Job;
  earnings: Earnings;
  showsJob?: boolean;
  /** A last line, such as the text that a search matched. */
  excerpt?: string;
  onPress?: () => void;
}

/** Draws a shift from its props alone, so that the shift need not be stored. */
export function ShiftRowView({
  shift,
  job,
  earnings,
  showsJob = false,
  excerpt,
  onPress,
}: ShiftRowViewProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowerThan(MIN_WIDTH_FOR_ICON);
  const hourlyCents = calculateRealHourlyCents(earnings);
  const lacksTips = getTerms(job, shift.date).tipped && earnings.netTipsCents === 0;

  const title = formatter.formatDate(shift.date, 'weekdayMonthDay');
  const total = formatter.formatMoney(calculateTotalCents(earnings), job.currency);
  const hourlyRate =
    hourlyCents === undefined ? undefined : formatter.formatHourlyRate(hourlyCents, job.currency);
  const clockTimes = formatClockTimes(shift.time, formatter);
  const timeText =
    shift.time.kind === 'unknown'
      ? t('shifts.unknownHours')
      : joinParts([clockTimes, formatter.formatDuration(earnings.workedMinutes)]);
  const detailLines = [showsJob && job.name, timeText, excerpt].filter(Boolean);

  return (
    <ListRow
      icon={isNarrow ? undefined : 'time-outline'}
      title={title}
      detail={detailLines.join('\n')}
      accessibilityLabel={[title, ...detailLines, total].join(', ')}
      onPress={onPress}
      amount={total}
      amountDetail={lacksTips ? t('shifts.noTips') : hourlyRate}
      amountDetailColor={lacksTips ? 'accentText' : undefined}
    />
  );
}
