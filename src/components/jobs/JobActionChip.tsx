import type { ReactElement } from 'react';

import type { ButtonAction } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Job } from '@/features/jobs/domain/job.types';

interface JobActionChipProps extends ButtonAction {
  job: Job;
  icon: IconName;
}

/** A chip whose accessibility label names the job that it acts on. */
export function JobActionChip({ job, ...chipProps }: JobActionChipProps): ReactElement {
  return <Chip {...chipProps} accessibilityLabel={`${chipProps.label}, ${job.name}`} />;
}
