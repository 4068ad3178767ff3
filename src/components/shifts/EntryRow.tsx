import type { ReactElement } from 'react';

import { PayItemRow } from '@/components/payItems/PayItemRow';
import type { Job } from '@/features/jobs/domain/job.types';
import { isPayItem, type ListEntry } from '@/features/shiftList/domain/periodGroups';
import { useRecords } from '@/services/useRecords';

import { ShiftRow } from './ShiftRow';

interface EntryRowProps {
  entry: ListEntry;
  job: Job;
  /** A last line of the row. */
  excerpt?: string;
}

export function EntryRow({ entry, ...rowProps }: EntryRowProps): ReactElement {
  const showsJob = useRecords(({ jobs }) => jobs.length > 1);
  return isPayItem(entry) ? (
    <PayItemRow item={entry} showsJob={showsJob} {...rowProps} />
  ) : (
    <ShiftRow shift={entry} showsJob={showsJob} {...rowProps} />
  );
}
