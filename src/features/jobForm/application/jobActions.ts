import type { Changes, Database, Records } from '@/database/database.types';
import { type Job, jobSchema } from '@/features/jobs/domain/job.types';
import { getRate } from '@/features/jobs/domain/rates';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { listAllShifts, listLatestShifts } from '@/features/shifts/domain/shiftQueries';

import type { RoleRenames } from '../domain/jobDraft';

type RoleReference = Pick<Shift, 'jobId' | 'role'>;

/** Returns false only when every month has been read and the job has no shift, running or saved. */
export function mayHaveShifts(records: Records, jobId: string): boolean {
  if (records.damagedMonths.length > 0 || records.runningShift?.jobId === jobId) return true;
  return listLatestShifts(records.shiftsByMonth, 1, (shift) => shift.jobId === jobId).length > 0;
}

/** A renamed role is still the same role, so its shifts get no edit history entry. */
function renameShiftRoles(records: Records, jobId: string, renames: RoleRenames): Changes {
  if (renames.size === 0) return {};
  const { runningShift, shiftsByMonth } = records;
  const isRenamed = (shift: RoleReference): boolean =>
    shift.jobId === jobId && renames.has(shift.role);
  const savedShifts = listAllShifts(shiftsByMonth)
    .filter(isRenamed)
    .map((shift) => ({ ...shift, role: renames.get(shift.role) }));
  return runningShift && isRenamed(runningShift)
    ? { savedShifts, runningShift: { ...runningShift, role: renames.get(runningShift.role) } }
    : { savedShifts };
}

/** Deletes the rates of each removed role that prices no shift. */
function deleteUnusedRoles(records: Records, job: Job, renames: RoleRenames): Job {
  const { shiftsByMonth, runningShift } = records;
  if (records.damagedMonths.length > 0 || !job.rates.some((rate) => rate.archived)) return job;

  const shiftRoles = new Set(
    [...listAllShifts(shiftsByMonth), ...(runningShift ? [runningShift] : [])]
      .filter((shift) => shift.jobId === job.id)
      .map(({ role }) => (renames.has(role) ? renames.get(role) : role)),
  );
  const rates = job.rates.filter(
    ({ archived, role, effectiveFrom }) =>
      !archived ||
      [...shiftRoles].some((shiftRole) => getRate(job, shiftRole, effectiveFrom).role === role),
  );
  return jobSchema.parse({ ...job, rates });
}

/** Adds or replaces `job`, and moves its shifts to their roles' new names in the same transaction. */
export async function saveJob(database: Database, job: Job, renames: RoleRenames): Promise<void> {
  await database.commit((records) => {
    const { jobs } = records;
    if (!jobs.some(({ id }) => id === job.id)) return { jobs: [...jobs, job] };
    return {
      jobs: jobs.map((savedJob) =>
        savedJob.id === job.id ? deleteUnusedRoles(records, job, renames) : savedJob,
      ),
      ...renameShiftRoles(records, job.id, renames),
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
