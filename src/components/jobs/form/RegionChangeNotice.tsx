import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useJobValue } from '@/features/jobForm/application/useJobForm';
import type { Job } from '@/features/jobs/domain/job.types';

/** Unlike a rate, a region or a currency has no start date, so changing it affects saved shifts. */
export function RegionChangeNotice({ savedJob }: { savedJob: Job }): ReactElement | null {
  const { t } = useTranslation();
  const ruleSetId = useJobValue('ruleSetId');
  const currency = useJobValue('currency');
  if (currency !== savedJob.currency)
    return <Notice tone="caution" message={t('jobs.currency.changed', { currency })} />;
  if (ruleSetId !== savedJob.ruleSetId)
    return <Notice tone="accent" message={t('jobs.region.changed')} />;
  return null;
}
