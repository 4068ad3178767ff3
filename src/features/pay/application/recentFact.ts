import type { Job } from '@/features/jobs/domain/job.types';
import { addDays, type CalendarDate } from '@/utils/calendarDate';

import type { PayRecords } from '../domain/pay.types';
import { getWorkweekRange } from '../domain/workweekRange';
import { getPayBreakdown } from './payQueries';

interface RecentFact {
  kind: 'overtime' | 'worked';
  week: 'lastWeek' | 'thisWeek';
  minutes: number;
}

/** Returns the overtime of the last or the current workweek, or else the hours worked in one. */
export function findRecentFact(
  job: Job,
  records: PayRecords,
  today: CalendarDate,
): RecentFact | undefined {
  const currentRange = getWorkweekRange(job, today);
  const previousRange = getWorkweekRange(job, addDays(currentRange.start, -1));
  const thisWeek = getPayBreakdown(job, records, currentRange);
  const lastWeek = getPayBreakdown(job, records, previousRange);
  const facts: RecentFact[] = [
    { kind: 'overtime', week: 'lastWeek', minutes: lastWeek.overtimeMinutes },
    { kind: 'overtime', week: 'thisWeek', minutes: thisWeek.overtimeMinutes },
    { kind: 'worked', week: 'lastWeek', minutes: lastWeek.workedMinutes },
    { kind: 'worked', week: 'thisWeek', minutes: thisWeek.workedMinutes },
  ];
  return facts.find(({ minutes }) => minutes > 0);
}
