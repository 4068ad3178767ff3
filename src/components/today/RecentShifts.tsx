import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftRow } from '@/components/shifts/ShiftRow';
import { AppText } from '@/components/ui/AppText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Job } from '@/features/jobs/domain/job.types';
import { listLatestShifts } from '@/features/shifts/domain/shiftQueries';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';

const RECENT_SHIFT_COUNT = 3;

export function RecentShifts({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const shifts = useFocusedRecordQuery(({ shiftsByMonth }) =>
    listLatestShifts(shiftsByMonth, RECENT_SHIFT_COUNT, (shift) => shift.jobId === job.id),
  );
  return (
    <>
      <SectionLabel title={t('today.recentShifts')} />
      {shifts?.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} job={job} />
      ))}
      {!shifts?.length && (
        <AppText color="textMuted">
          {t(shifts ? 'today.noRecentShifts' : 'common.loadingShifts')}
        </AppText>
      )}
    </>
  );
}
