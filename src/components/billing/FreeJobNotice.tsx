import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/core/ServicesContext';
import { useRecords } from '@/core/storage/useRecords';
import { useSave } from '@/core/useSave';
import { selectFreeTierJob } from '@/features/billing/application/selectFreeTierJob';
import { useUsableJobs } from '@/features/jobs/application/useJobs';

/** Asks which job stays usable after the paid tier lapses. */
export function FreeJobNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const { runSave } = useSave();
  const jobs = useRecords((records) => records.jobs);
  const { freeTierJobId, activeJobId } = useRecords((records) => records.settings);
  const usableJobs = useUsableJobs();
  const [usableJob] = usableJobs;
  if (!usableJob) return null;

  const hasLockedJob = jobs.some((job) => !job.archived && !usableJobs.includes(job));
  // Switching jobs on a paid tier outdates the choice from an earlier lapse.
  const isChosen = freeTierJobId === usableJob.id && activeJobId === usableJob.id;
  if (!hasLockedJob || isChosen) return null;

  return (
    <Notice
      tone="accent"
      title={t('billing.freeJob.title')}
      message={t('billing.freeJob.message', { name: usableJob.name })}
      actions={[
        {
          label: t('billing.freeJob.keep'),
          onPress: () => void runSave(() => selectFreeTierJob(database, usableJob.id)),
        },
        { label: t('billing.freeJob.change'), onPress: () => navigation.navigate('Jobs') },
      ]}
    />
  );
}
