import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { describeClockError } from '@/features/clock/application/clockErrorText';
import { resumeShift } from '@/features/clock/application/endActions';
import { findResumableShift, isWithinResumeWindow } from '@/features/clock/domain/shiftEnd';
import { useJob } from '@/features/jobs/application/useJobs';
import { useShiftDrafts } from '@/features/shifts/application/useShiftDrafts';
import { useServices } from '@/services/ServicesContext';
import { useClockValue } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';

/** Offers to undo a recent End. */
export function ResumeButton(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const { runSave } = useSave();
  const activityLog = useRecords((records) => records.activityLog);
  const isRecent = useClockValue((clock) => isWithinResumeWindow(activityLog, clock.getNowMs()));
  const shift = useRecordQuery(({ shiftsByMonth }) =>
    isRecent ? findResumableShift(activityLog, shiftsByMonth) : undefined,
  );
  // A draft is an edit too: it would bring its old end back.
  const hasDraft = useShiftDrafts().some(({ shiftId }) => shiftId === shift?.id);
  const job = useJob(shift?.jobId);

  async function resumeOrExplain(): Promise<void> {
    const error = await resumeShift(services);
    if (error) showToast('error', describeClockError(error, t));
  }

  if (!job || job.archived || hasDraft) return null;
  return (
    <Button
      variant="secondary"
      icon="arrow-undo-outline"
      label={t('today.resume')}
      onPress={() => void runSave(resumeOrExplain)}
    />
  );
}
