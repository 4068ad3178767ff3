import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { JobPay } from '@/components/pay/JobPay';
import { LockedPay } from '@/components/pay/LockedPay';
import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import { useActiveJob } from '@/features/jobs/application/useJobs';
import { findJobOrFirst } from '@/features/jobs/domain/usableJobs';
import type { TabParamList } from '@/navigation/navigation.types';
import { useToday } from '@/services/useClockValue';
import { useRecords } from '@/services/useRecords';

/** The route params hold the selection. They default to the active job and today. */
export function PayScreen({
  navigation,
  route: { params },
}: BottomTabScreenProps<TabParamList, 'Pay'>): ReactElement | null {
  const isAllowed = useIsFeatureAllowed('pay');
  const today = useToday();
  const activeJob = useActiveJob();
  const job = useRecords(({ jobs }) => findJobOrFirst(jobs, params?.jobId ?? activeJob?.id));

  if (!isAllowed) return <LockedPay />;
  if (!job) return null;
  return (
    <JobPay
      job={job}
      date={params?.date ?? today}
      onChangeJob={(jobId) => navigation.setParams({ jobId })}
      onChangeDate={(date) => navigation.setParams({ date })}
    />
  );
}
