import type { ComponentProps, ReactElement } from 'react';

import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { usePayEffect } from '@/features/jobForm/application/usePayEffect';
import type { Job } from '@/features/jobs/domain/job.types';

import { PayEffectNotice } from './PayEffectNotice';

interface PayEffectDialogProps extends ComponentProps<typeof ConfirmSaveDialog> {
  newJob: Job;
}

/** Confirms a change to a job, once its effect on past pay is shown. */
export function PayEffectDialog({ newJob, ...props }: PayEffectDialogProps): ReactElement {
  const payEffect = usePayEffect(newJob);
  return (
    <ConfirmSaveDialog {...props} isLoading={payEffect.isCalculating}>
      <PayEffectNotice effect={payEffect} />
    </ConfirmSaveDialog>
  );
}
