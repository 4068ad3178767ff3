import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { JobPay } from '@/components/pay/JobPay';
import { LockedPay } from '@/components/pay/LockedPay';
import { LoadingState } from '@/components/ui/LoadingState';
import type { Records } from '@/database/database.types';
import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import { useActiveJob } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { findJobOrFirst } from '@/features/jobs/domain/usableJobs';
import { getDefaultPeriod } from '@/features/stubs/application/paycheckQueries';
import { getStubRange, listJobStubs } from '@/features/stubs/domain/stubPeriods';
import type { TabParamList } from '@/navigation/navigation.types';
import { useShownJob } from '@/navigation/useShownJob';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import type { CalendarDate, DateRange } from '@/utils/calendarDate';

/** Returns the date on which the tab gained focus, so that midnight cannot close an open form. */
function useFocusDate(): CalendarDate {
  const today = useToday();
  const isFocused = useIsFocused();
  const [state, setState] = useState({ isFocused, date: today });
  if (state.isFocused !== isFocused) setState({ isFocused, date: today });
  return state.date;
}

/** The result keeps its identity while its dates do. It is undefined while shifts are loading. */
function useSelectedPeriod(
  job: Job | undefined,
  { date, stubId }: TabParamList['Pay'] = {},
): DateRange | undefined {
  const focusDate = useFocusDate();
  const selectPeriod = useCallback(
    (records: Records) => {
      if (!job) return undefined;
      const stub = stubId && listJobStubs(records.stubs, job.id).find(({ id }) => id === stubId);
      if (stub) return getStubRange(stub);
      return date ? getPayPeriod(job, date) : getDefaultPeriod(job, records, focusDate);
    },
    [job, date, stubId, focusDate],
  );
  const { start, end } = useFocusedRecordQuery(selectPeriod) ?? {};
  return useMemo(() => (start && end ? { start, end } : undefined), [start, end]);
}

/** The route params hold the selection. They default to the active job and its next paycheck. */
export function PayScreen({
  navigation,
  route: { params },
}: BottomTabScreenProps<TabParamList, 'Pay'>): ReactElement | null {
  const isAllowed = useIsFeatureAllowed('pay');
  const activeJob = useActiveJob();
  const job = useRecords(({ jobs }) => findJobOrFirst(jobs, params?.jobId ?? activeJob?.id));
  useShownJob(job?.id);
  const period = useSelectedPeriod(isAllowed ? job : undefined, params);

  if (!job) return null;
  if (!isAllowed) return <LockedPay job={job} />;
  if (!period) return <LoadingState />;
  return (
    <JobPay
      job={job}
      period={period}
      selection={params}
      onChangeJob={(jobId) => navigation.setParams({ jobId, stubId: undefined })}
      onChangeDate={(date) => navigation.setParams({ date, stubId: undefined })}
    />
  );
}
