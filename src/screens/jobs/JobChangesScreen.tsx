import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeList } from '@/components/jobs/changes/ChangeList';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { useJob } from '@/features/jobs/application/useJobs';
import type { RootScreenProps } from '@/navigation/navigation.types';

export function JobChangesScreen({ route }: RootScreenProps<'JobChanges'>): ReactElement {
  const { t } = useTranslation();
  const job = useJob(route.params.jobId);
  return (
    <StackLayout header={<GradientHeader title={t('jobs.changes.title')} subtitle={job?.name} />}>
      {job && <ChangeList job={job} />}
    </StackLayout>
  );
}
