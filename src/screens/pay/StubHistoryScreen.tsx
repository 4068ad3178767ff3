import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '@/components/layout/GradientHeader';
import { StubHistoryList } from '@/components/stubs/StubHistoryList';
import { LoadingState } from '@/components/ui/LoadingState';
import { useJob } from '@/features/jobs/application/useJobs';
import type { RootScreenProps } from '@/navigation/navigation.types';
import { useIsHistoryLoaded } from '@/services/useRecords';

export function StubHistoryScreen({ route }: RootScreenProps<'StubHistory'>): ReactElement {
  const { t } = useTranslation();
  const job = useJob(route.params.jobId);
  const isLoaded = useIsHistoryLoaded();
  return (
    <>
      <GradientHeader title={t('stubs.history.title')} subtitle={job?.name} />
      {job && isLoaded ? <StubHistoryList job={job} /> : <LoadingState />}
    </>
  );
}
