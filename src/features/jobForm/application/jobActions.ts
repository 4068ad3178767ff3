import type { Database, Records } from '@/database/database.types';
import { type Job, jobSchema } from '@/features/jobs/domain/job.types';
import { getPricingRole } from '@/features/jobs/domain/roles';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { listAllShifts, listLatestShifts } from '@/features/shifts/domain/shiftQueries';

/** Returns false only when no month is damaged and the job has no shift or pay item. */
export function mayHaveShifts(records: Records, jobId: string): boolean {
  const { damagedMonths, payItems, shiftsByMonth } = records;
  const isOfJob = (record: { jobId: string }): boolean => record.jobId === jobId;
  if (damagedMonths.length > 0 || [...listOpenShifts(records), ...payItems].some(isOfJob))
    return true;
  return listLatestShifts(shiftsByMonth, 1, isOfJob).length > 0;
}

/** Lists the running shift and those that wait for their end. */
function listOpenShifts({ runningShift, activityLog }: Records): RunningShift[] {
  const stoppedShifts = activityLog.notices.flatMap((notice) =>
    'shift' in notice ? notice.shift : [],
  );
  return runningShift ? [runningShift, ...stoppedShifts] : stoppedShifts;
}

/** Deletes each removed role that prices no shift and that no edit history names. */
function deleteUnusedRoles(records: Records, job: Job): Job {
  if (records.damagedMonths.length > 0 || !job.roles.some((role) => role.archived)) return job;
  const shifts = listAllShifts(records.shiftsByMonth).filter(({ jobId }) => jobId === job.id);
  const roleIds = [
    ...[...shifts, ...listOpenShifts(records)]
      .flatMap((shift) => [shift, ...shift.roleChanges])
      .map(({ roleId }) => roleId),
    ...shifts
      .flatMap(({ history }) => history)
      .flatMap(({ field, oldValue }) => (field === 'roleId' ? oldValue : [])),
  ];
  const usedRoles = new Set([...new Set(roleIds)].map((roleId) => getPricingRole(job, roleId)));
  const roles = job.roles.filter((role) => !role.archived || usedRoles.has(role));
  const minimums = job.minimums.filter(
    ({ roleId }) => !roleId || roles.some(({ id }) => id === roleId),
  );
  return jobSchema.parse({ ...job, roles, minimums });
}

/** Adds or replaces `job`. */
export function saveJob(database: Database, job: Job): Promise<void> {
  return database.commit((records) => {
    const { jobs } = records;
    if (!jobs.some(({ id }) => id === job.id)) return { jobs: [...jobs, job] };
    return {
      jobs: jobs.map((savedJob) =>
        savedJob.id === job.id ? deleteUnusedRoles(records, job) : savedJob,
      ),
    };
  });
}

/** Rejects a request to archive the job of the running shift. */
export function setJobArchived(
  database: Database,
  jobId: string,
  archived: boolean,
): Promise<void> {
  return database.commit(({ jobs, runningShift }) => {
    if (archived && runningShift?.jobId === jobId)
      throw new Error(`jobId must have no running shift, received "${jobId}"`);
    return { jobs: jobs.map((job) => (job.id === jobId ? { ...job, archived } : job)) };
  });
}

/** Deletes a job that has no shifts, with its stubs. Rejects any other job. */
export function deleteJob(database: Database, jobId: string): Promise<void> {
  return database.commit((records) => {
    if (mayHaveShifts(records, jobId))
      throw new Error(`jobId must have no shifts, received "${jobId}"`);
    return {
      jobs: records.jobs.filter((job) => job.id !== jobId),
      stubs: records.stubs.filter((stub) => stub.jobId !== jobId),
    };
  });
}
