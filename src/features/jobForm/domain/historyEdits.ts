import type { Job } from '@/features/jobs/domain/job.types';
import { getSchedulePeriod } from '@/features/jobs/domain/payPeriod';
import { getTerms } from '@/features/jobs/domain/terms';
import { getWorkweekRange } from '@/features/pay/domain/workweekRange';
import {
  addDays,
  type CalendarDate,
  compareEffectiveDates,
  type DateRange,
} from '@/utils/calendarDate';

import {
  findRowInForce,
  getRowKey,
  getSubject,
  type HistoryRow,
  type JobValue,
  listHistoryRows,
  listSubjectRows,
  replaceHistory,
  serializeValue,
} from './jobHistory';
import type { SettingName } from './settings';

const OVERTIME_SETTINGS: readonly SettingName[] = [
  'region',
  'workweek',
  'workday',
  'contractOvertime',
];

/** Lists the dated rows, newest first, and then the first value of each of their subjects. */
export function listChanges(job: Job): HistoryRow[] {
  const rows = listHistoryRows(job);
  const changedSubjects = rows.filter((row) => row.effectiveFrom).map(getSubject);
  return rows.filter((row) => changedSubjects.includes(getSubject(row))).reverse();
}

export function addRows(job: Job, rows: readonly HistoryRow[]): Job {
  return replaceHistory(job, [...listHistoryRows(job), ...rows]);
}

export function findNextRow(job: Job, row: HistoryRow): HistoryRow | undefined {
  return listSubjectRows(job, row).find((other) => compareEffectiveDates(other, row) > 0);
}

function findPreviousRow(job: Job, row: HistoryRow): HistoryRow | undefined {
  return listSubjectRows(job, row).findLast((other) => compareEffectiveDates(other, row) < 0);
}

/** Returns the row that covers the dates of `row` once it is removed. A typed minimum needs none. */
export function findReplacementRow(job: Job, row: HistoryRow): HistoryRow | undefined {
  return row.effectiveFrom || row.kind === 'minimum'
    ? findPreviousRow(job, row)
    : findNextRow(job, row);
}

/** Without its first value, a subject takes its next one from the start of the job. */
export function removeRow(job: Job, row: HistoryRow): Job {
  const newFirstRow = row.effectiveFrom ? undefined : findReplacementRow(job, row);
  const removedKey = getRowKey(newFirstRow ?? row);
  const rows = listHistoryRows(job).filter((other) => getRowKey(other) !== removedKey);
  return replaceHistory(
    job,
    newFirstRow ? [...rows, { ...newFirstRow, effectiveFrom: undefined }] : rows,
  );
}

/** Adds `rows`. One that sets a stored change back to the value before it removes that change. */
export function applyRows(job: Job, rows: readonly HistoryRow[]): Job {
  const storedKeys = listHistoryRows(job).map(getRowKey);
  const editedJob = addRows(job, rows);
  function isReverted(row: HistoryRow): boolean {
    if (!row.effectiveFrom || !storedKeys.includes(getRowKey(row))) return false;
    const earlierRow = findRowInForce(removeRow(editedJob, row), row, row.effectiveFrom);
    return earlierRow !== undefined && serializeValue(earlierRow) === serializeValue(row);
  }
  return rows.filter(isReverted).reduce(removeRow, editedJob);
}

/** Returns the whole unit around `date` in which `value` cannot start: a period, a week or a day. */
function getIndivisibleRange(job: Job, value: JobValue, date: CalendarDate): DateRange {
  if (value.kind === 'setting' && value.name === 'paySchedule') {
    return getSchedulePeriod(value.terms.paySchedule, date);
  }
  const decidesOvertime =
    value.kind === 'option' || (value.kind === 'setting' && OVERTIME_SETTINGS.includes(value.name));
  return decidesOvertime ? getWorkweekRange(job, date) : { start: date, end: date };
}

/** Dates each of `values` on the first day from `date` on which it can start. */
export function dateValues(
  job: Job,
  values: readonly JobValue[],
  date: CalendarDate,
): HistoryRow[] {
  const changedJob = addRows(
    job,
    values.map((value) => ({ ...value, effectiveFrom: date })),
  );
  return values.map((value) => {
    const { start, end } = getIndivisibleRange(changedJob, value, date);
    return { ...value, effectiveFrom: start === date ? date : addDays(end, 1) };
  });
}

/** Gives each of `values` the date of the row that is in force on `date`, so that it replaces it. */
export function correctValues(
  job: Job,
  values: readonly JobValue[],
  date: CalendarDate,
): HistoryRow[] {
  return values.map((value) => ({
    ...value,
    effectiveFrom: findRowInForce(job, value, date)?.effectiveFrom,
  }));
}

/** Lists the rows after `today` that would replace one of `newRows`. */
export function listScheduledRows(
  job: Job,
  newRows: readonly HistoryRow[],
  today: CalendarDate,
): HistoryRow[] {
  return newRows.flatMap((newRow) =>
    listSubjectRows(job, newRow).filter(
      (row) =>
        getSubject(row) === getSubject(newRow) &&
        row.effectiveFrom &&
        row.effectiveFrom > today &&
        compareEffectiveDates(row, newRow) > 0,
    ),
  );
}

/** Proposes the first day of a period that the user picked for a new schedule, or else `date`. */
export function proposeFirstDay(
  job: Job,
  values: readonly JobValue[],
  date: CalendarDate,
): CalendarDate {
  const schedule = values
    .filter((value) => value.kind === 'setting')
    .find(({ name }) => name === 'paySchedule');
  const periodAnchor = schedule?.terms.paySchedule.periodAnchor;
  return periodAnchor && periodAnchor !== getTerms(job, date).paySchedule.periodAnchor
    ? periodAnchor
    : date;
}
