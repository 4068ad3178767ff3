import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { countBreaks, sumBreakMinutes } from '@/features/clock/domain/runningShift';
import { useJob } from '@/features/jobs/application/useJobs';
import { getRoleName } from '@/features/jobs/domain/roles';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useClockValue } from '@/services/useClockValue';

/** Shows the role, and the count and length of the breaks, an open one included. */
export function BreakSummary({ shift }: { shift: RunningShift }): ReactElement {
  const { t } = useTranslation();
  const role = getRoleName(useJob(shift.jobId), shift.roleId);
  const { formatDuration } = useFormatter();
  const count = countBreaks(shift);
  const breakMinutes = useClockValue((clock) => sumBreakMinutes(shift, clock.getNowMs()));
  const summary =
    count === 0
      ? t('today.noBreaks')
      : t('today.breakCount', { count, duration: formatDuration(breakMinutes) });

  return (
    <AppText variant="detail" color="textMuted" align="center">
      {role ? `${role} · ${summary}` : summary}
    </AppText>
  );
}
