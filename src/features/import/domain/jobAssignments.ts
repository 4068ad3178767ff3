import { unescapeFormula } from '@/features/csvExport/domain/formulaEscape';
import { formatQualifiedJobName } from '@/features/csvExport/domain/jobNames';
import type { Job } from '@/features/jobs/domain/job.types';
import { groupBy } from '@/utils/collections';
import { memoizeByKey } from '@/utils/memoize';

import { normalizeCell } from './cellText';
import type { ColumnMapping, CsvTable } from './import.types';
import { findNamedRole } from './roleAssignments';

/** Where the rows with one job name go. A file with no job column has one empty name. */
export interface JobAssignment {
  key: string;
  name: string;
  /** Absent when the rows are left out. */
  job: Job | undefined;
  /** True when the file names several jobs, and no stored job has this name. */
  isUnknown: boolean;
}

export interface JobChoices {
  /** The chosen job's id by `JobAssignment.key`. Null leaves the rows out. */
  jobIds?: ReadonlyMap<string, string | null>;
  unknownJobAction?: 'merge' | 'skip';
}

export function toJobKey(name: string): string {
  return normalizeCell(name).replace(/\.$/, '');
}

function findNamedJob(jobs: readonly Job[], name: string): Job | undefined {
  return (
    jobs.find((job) => job.name === name) ??
    jobs.find((job) =>
      [job.name, formatQualifiedJobName(job)].map(toJobKey).includes(toJobKey(name)),
    )
  );
}

export function assignJobs(
  { rows }: CsvTable,
  mapping: ColumnMapping,
  { jobs, defaultJob }: { jobs: readonly Job[]; defaultJob: Job },
  choices: JobChoices,
): JobAssignment[] {
  const jobIndex = mapping.indexOf('job');
  const rowNames = rows.map(({ cells }) => unescapeFormula(cells[jobIndex] ?? ''));
  const groups = [...groupBy(rowNames, memoizeByKey(toJobKey))];
  const hasSeveralNames = groups.filter(([key]) => key !== '').length > 1;

  return groups.map(([key, [name = '']]) => {
    const namedJob = findNamedJob([defaultJob, ...jobs], name);
    // A time clock's Job column holds roles.
    const isUnknown =
      hasSeveralNames && key !== '' && !namedJob && !findNamedRole(defaultJob, name);
    const fallbackJob = isUnknown && choices.unknownJobAction !== 'merge' ? undefined : defaultJob;
    const chosenId = choices.jobIds?.get(key);
    const job =
      chosenId === undefined ? (namedJob ?? fallbackJob) : jobs.find(({ id }) => id === chosenId);
    return { key, name, job, isUnknown };
  });
}
