import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { usePayEffectCents } from '@/features/jobForm/application/usePayEffectCents';
import type { Job } from '@/features/jobs/domain/job.types';
import { useFormatter } from '@/i18n/LocaleProvider';

interface PayEffectNoticeProps {
  newJob: Job;
}

/** Says by how much the pay of saved shifts changes when `newJob` replaces the stored job. */
export function PayEffectNotice({ newJob }: PayEffectNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const effectCents = usePayEffectCents(newJob);
  if (effectCents === undefined) return <LoadingState />;
  if (effectCents === 0) return null;

  const amount = formatMoney(Math.abs(effectCents), newJob.currency);
  return (
    <Notice
      isAlert
      tone="caution"
      message={t(effectCents > 0 ? 'jobs.changes.payRises' : 'jobs.changes.payFalls', { amount })}
    />
  );
}
