import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '@/components/layout/GradientHeader';
import { StubHistoryList } from '@/components/stubs/StubHistoryList';
import { useJob } from '@/features/jobs/application/useJobs';
import type { RootScreenProps } from '@/navigation/navigation.types';

export function StubHistoryScreen({ route }: RootScreenProps<'StubHistory'>): ReactElement {
  const { t } = useTranslation();
  const job = useJob(route.params.jobId);
  return (
    <>
      <GradientHeader title={t('stubs.history.title')} subtitle={job?.name} />
      {job && <StubHistoryList job={job} />}
    </>
  );
}
