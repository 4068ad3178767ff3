import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/shifts/EntryRow';
import { AppText } from '@/components/ui/AppText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { belongsToJobs, listLatestShifts } from '@/features/shifts/domain/shiftQueries';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import { addDays } from '@/utils/calendarDate';

const RECENT_SHIFT_COUNT = 3;
/** A date tile has no month, so an older row adds it. */
const MAX_AGE_WITHOUT_MONTH_DAYS = 14;

export function RecentShifts(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const jobs = useRecords((records) => records.jobs);
  const earliestRecentDate = addDays(useToday(), -MAX_AGE_WITHOUT_MONTH_DAYS);
  const shifts = useFocusedRecordQuery(({ shiftsByMonth }) =>
    listLatestShifts(shiftsByMonth, RECENT_SHIFT_COUNT, (shift) => belongsToJobs(shift, jobs)),
  );

  function renderShift(shift: Shift): ReactElement | undefined {
    const job = jobs.find(({ id }) => id === shift.jobId);
    const month = shift.date < earliestRecentDate ? formatDate(shift.date, 'monthYear') : undefined;
    return job && <EntryRow key={shift.id} entry={shift} job={job} excerpt={month} />;
  }

  return (
    <>
      <SectionLabel title={t('today.recentShifts')} />
      {shifts?.map(renderShift)}
      {!shifts?.length && (
        <AppText color="textMuted">
          {t(shifts ? 'today.noRecentShifts' : 'common.loadingShifts')}
        </AppText>
      )}
    </>
  );
}
