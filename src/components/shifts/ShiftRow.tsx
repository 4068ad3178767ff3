import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import { getShiftEarnings } from '@/features/pay/application/payQueries';
import { calculateRealHourlyCents, calculateTotalCents } from '@/features/pay/domain/earnings';
import { formatClockTimes } from '@/features/shifts/application/shiftText';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { useIsNarrowerThan } from '@/theme/fontScale';
import { joinParts } from '@/utils/text';

/** Below this window width at the default text size, the text needs the icon's space. */
const MIN_WIDTH_FOR_ICON = 350;

interface ShiftRowProps {
  shift: Shift;
  job: Job;
  showsJob?: boolean;
  /** The text that a search matched. */
  excerpt?: string;
}

export const ShiftRow = memo(function ShiftRow({
  shift,
  job,
  showsJob = false,
  excerpt,
}: ShiftRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowerThan(MIN_WIDTH_FOR_ICON);
  const earnings = useFocusedRecordQuery((records) => getShiftEarnings(job, records, shift));
  if (!earnings) return null;
  const hourlyCents = calculateRealHourlyCents(earnings);
  const lacksTips = getTerms(job, shift.date).tipped && earnings.netTipsCents === 0;

  const title = formatter.formatDate(shift.date, 'weekdayMonthDay');
  const total = formatter.formatMoney(calculateTotalCents(earnings), job.currency);
  const hourlyRate =
    hourlyCents === undefined ? undefined : formatter.formatHourlyRate(hourlyCents, job.currency);
  const clockTimes = formatClockTimes(shift.time, formatter);
  const timeText = joinParts([clockTimes, formatter.formatDuration(earnings.workedMinutes)]);
  const detailLines = [showsJob && job.name, timeText, excerpt].filter(Boolean);

  return (
    <ListRow
      icon={isNarrow ? undefined : 'time-outline'}
      title={title}
      detail={detailLines.join('\n')}
      accessibilityLabel={[title, ...detailLines, total].join(', ')}
      onPress={() => navigation.navigate('ShiftEditor', { mode: 'edit', shiftId: shift.id })}
      amount={total}
      amountDetail={lacksTips ? t('shifts.noTips') : hourlyRate}
      amountDetailColor={lacksTips ? 'accentText' : undefined}
    />
  );
});
