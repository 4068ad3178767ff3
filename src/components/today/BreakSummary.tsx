import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useClockValue } from '@/core/useClockValue';
import { finishBreak } from '@/features/clock/domain/runningShift';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { sumBy } from '@/utils/collections';
import { countMinutesBetween } from '@/utils/localTime';

/** Shows the role, and the count and length of the breaks, an open one included. */
export function BreakSummary({ shift }: { shift: RunningShift }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const count = shift.breaks.length + (shift.breakStartMs === undefined ? 0 : 1);
  const breakMinutes = useClockValue((clock) => {
    const { breaks } = finishBreak(shift, clock.getNowMs());
    return sumBy(breaks, ({ startMs, endMs }) => countMinutesBetween(startMs, endMs));
  });
  const summary =
    count === 0
      ? t('today.noBreaks')
      : t('today.breakCount', { count, duration: formatDuration(breakMinutes) });

  return (
    <AppText variant="detail" color="textMuted" align="center">
      {shift.role ? `${shift.role} · ${summary}` : summary}
    </AppText>
  );
}
