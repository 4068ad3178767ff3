import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/core/toast';
import { publishSnapshot } from '@/features/clock/application/publishSnapshot';
import { reconcileShiftActions } from '@/features/clock/application/reconcileShiftActions';
import { updateReminder } from '@/features/clock/application/updateReminder';
import { toSnapshotJob } from '@/features/clock/domain/shiftSnapshot';
import { useActiveJob, useJob } from '@/features/jobs/application/useJobs';
import { getDefaultRoleId } from '@/features/shifts/domain/defaultRole';
import { useServices } from '@/services/ServicesContext';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';

/** Keeps the records, the native views and the reminder in agreement while the app runs. */
export function ShiftActivitySync(): null {
  const { t } = useTranslation();
  const services = useServices();
  const runningShift = useRecords((records) => records.runningShift);
  const runningJob = useJob(runningShift?.jobId);
  const job = useActiveJob();
  const roleId = useRecordQuery(({ shiftsByMonth }) => job && getDefaultRoleId(job, shiftsByMonth));

  const syncActivity = useCallback(async () => {
    if (!(await reconcileShiftActions(services))) showToast('error', t('activity.notSaved'));
    const labels = t('activity.labels', { returnObjects: true });
    // A failure here loses no record, and the next return to the foreground repeats both calls.
    await Promise.allSettled([
      publishSnapshot(services, job && toSnapshotJob(job, roleId ?? job.roles[0].id), labels),
      updateReminder(services, labels),
    ]);
  }, [services, t, job, roleId]);

  useEffect(() => {
    void syncActivity();
  }, [syncActivity, runningShift, runningJob]);

  useEffect(() => services.shiftActivity.subscribe(syncActivity), [services, syncActivity]);

  useEffect(
    () =>
      services.lifecycle.subscribe((status) => {
        if (status === 'active') void syncActivity();
      }),
    [services, syncActivity],
  );

  return null;
}
