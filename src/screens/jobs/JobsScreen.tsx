import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveJobChip } from '@/components/jobs/ArchiveJobChip';
import { JobActionChip } from '@/components/jobs/JobActionChip';
import { JobCard } from '@/components/jobs/JobCard';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { FadeIn } from '@/components/ui/FadeIn';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSave } from '@/core/useSave';
import { useFeatureAccess } from '@/features/billing/application/useFeatureAccess';
import { setJobArchived } from '@/features/jobForm/application/jobActions';
import { useFreeJobChoice } from '@/features/jobs/application/useFreeJobChoice';
import type { Job } from '@/features/jobs/domain/job.types';
import type { RootScreenProps } from '@/navigation/navigation.types';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

export function JobsScreen({ navigation }: RootScreenProps<'Jobs'>): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const { runSave } = useSave();
  const { isAllowed, runWithAccess } = useFeatureAccess('multipleJobs');
  const jobs = useRecords((records) => records.jobs);
  const freeJobChoice = useFreeJobChoice();
  const currentJobs = jobs.filter((job) => !job.archived);
  const archivedJobs = jobs.filter((job) => job.archived);
  const isAtJobLimit = !isAllowed && currentJobs.length > 0;

  function runWithinJobLimit(action: () => void): void {
    if (isAtJobLimit) runWithAccess(action);
    else action();
  }

  function restoreJob(job: Job): void {
    runWithinJobLimit(() => void runSave(() => setJobArchived(database, job.id, false)));
  }

  function renderJob(job: Job, index: number): ReactElement {
    const isLocked = !job.archived && freeJobChoice !== undefined && freeJobChoice.job !== job;
    return (
      <FadeIn key={job.id} index={index}>
        <JobCard job={job} isLocked={isLocked}>
          {job.archived ? (
            <JobActionChip
              job={job}
              icon="arrow-undo-outline"
              label={t('jobs.restore')}
              onPress={() => restoreJob(job)}
            />
          ) : (
            <ArchiveJobChip job={job} />
          )}
          {isLocked && (
            <JobActionChip
              job={job}
              icon="swap-horizontal"
              label={t('jobs.list.useJob')}
              onPress={() => freeJobChoice.selectJob(job.id)}
            />
          )}
        </JobCard>
      </FadeIn>
    );
  }

  return (
    <StackLayout header={<GradientHeader title={t('jobs.list.title')} />}>
      {freeJobChoice && (
        <Notice
          tone="accent"
          message={t('jobs.list.freeTierLimit', { name: freeJobChoice.job.name })}
        />
      )}
      {currentJobs.map(renderJob)}
      <ListRow
        icon="add"
        title={t('jobs.list.add')}
        isLocked={isAtJobLimit}
        onPress={() => runWithinJobLimit(() => navigation.navigate('JobForm', {}))}
      />
      {archivedJobs.length > 0 && <SectionLabel title={t('jobs.list.archived')} />}
      {archivedJobs.map(renderJob)}
    </StackLayout>
  );
}
