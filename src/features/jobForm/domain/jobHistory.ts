import {
  type Job,
  jobSchema,
  type Rate,
  type TypedMinimum,
} from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import type { TermChange, Terms } from '@/features/jobs/domain/terms.types';
import { type JobOption, jobOptionSchema } from '@/features/regions/domain/overtimeSettings.types';
import { type CalendarDate, compareEffectiveDates } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';

import {
  listSettingTerms,
  pickSetting,
  serializeSetting,
  SETTING_NAMES,
  type SettingName,
} from './settings';

/** One value of one thing that can change about a job. */
export type JobValue =
  /** Of `terms`, only those of the setting `name` count. */
  | { kind: 'setting'; name: SettingName; terms: Terms }
  | { kind: 'option'; option: JobOption; isEnabled: boolean }
  | { kind: 'rate'; roleId: string; rate: Rate }
  | { kind: 'minimum'; minimum: TypedMinimum };

/** A value and its first day. With no `effectiveFrom`, it applies from the start of the job. */
export type HistoryRow = JobValue & { effectiveFrom?: CalendarDate };

/** Values with the same subject replace each other. */
export function getSubject(value: JobValue): string {
  switch (value.kind) {
    case 'setting':
      return value.name;
    case 'option':
      return value.option;
    case 'rate':
      return `rate/${value.roleId}`;
    case 'minimum':
      return `minimum/${value.minimum.ruleSetId}/${value.minimum.roleId ?? ''}`;
  }
}

export function getRowKey(row: HistoryRow): string {
  return `${getSubject(row)}/${row.effectiveFrom ?? ''}`;
}

/** Returns equal text for two values of one subject that have the same effect. */
export function serializeValue(value: JobValue): string {
  switch (value.kind) {
    case 'setting':
      return serializeSetting(value.terms, value.name);
    case 'option':
      return String(value.isEnabled);
    case 'rate':
      return JSON.stringify([value.rate.baseRateCents, value.rate.cashWageCents]);
    case 'minimum':
      return serializeMinimum(value.minimum);
  }
}

export function serializeMinimum(minimum: Partial<TypedMinimum> = {}): string {
  const { kind, minWageCents, minCashWageCents } = minimum;
  return JSON.stringify([minWageCents, minCashWageCents, minWageCents !== undefined && kind]);
}

export function listTermValues(terms: Terms): JobValue[] {
  return [
    ...SETTING_NAMES.map((name): JobValue => ({ kind: 'setting', name, terms })),
    ...jobOptionSchema.options.map((option): JobValue => ({
      kind: 'option',
      option,
      isEnabled: terms.options.includes(option),
    })),
  ];
}

function isInChange(value: JobValue, change: TermChange): boolean {
  if (value.kind === 'option') return change.optionChanges?.[value.option] !== undefined;
  const changedTerms: Partial<Terms> = change;
  return (
    value.kind === 'setting' &&
    listSettingTerms(value.name).some(
      (name) => changedTerms[name] !== undefined || change.removedTerms?.includes(name),
    )
  );
}

/** Lists every term, rate and typed minimum of `job`, oldest first. */
export function listHistoryRows(job: Job): HistoryRow[] {
  const [firstTerms, ...changes] = job.terms;
  const rows: HistoryRow[] = [
    ...listTermValues(firstTerms),
    ...changes.flatMap((change) =>
      listTermValues(getTerms(job, change.effectiveFrom))
        .filter((value) => isInChange(value, change))
        .map((value) => ({ ...value, effectiveFrom: change.effectiveFrom })),
    ),
    ...job.roles.flatMap(({ id: roleId, rates: [firstRate, ...rateChanges] }): HistoryRow[] => [
      { kind: 'rate', roleId, rate: firstRate },
      ...rateChanges.map(({ effectiveFrom, ...rate }): HistoryRow => ({
        kind: 'rate',
        roleId,
        rate,
        effectiveFrom,
      })),
    ]),
    ...job.minimums.map(({ effectiveFrom, ...minimum }): HistoryRow => ({
      kind: 'minimum',
      minimum,
      effectiveFrom,
    })),
  ];
  return rows.sort(compareEffectiveDates);
}

/** Lists the rows with the subject of `value`, oldest first. A role's minimums include the job's. */
export function listSubjectRows(job: Job, value: JobValue): HistoryRow[] {
  const subjects = [getSubject(value)];
  if (value.kind === 'minimum') {
    subjects.push(getSubject({ ...value, minimum: { ...value.minimum, roleId: undefined } }));
  }
  return listHistoryRows(job).filter((row) => subjects.includes(getSubject(row)));
}

export function findRowInForce(
  job: Job,
  value: JobValue,
  date: CalendarDate,
): HistoryRow | undefined {
  return listSubjectRows(job, value).findLast(
    ({ effectiveFrom }) => !effectiveFrom || effectiveFrom <= date,
  );
}

/** Returns the fields of both the first terms and a change. `jobSchema` keeps those that apply. */
function mergeTermRows(rows: readonly HistoryRow[]): object {
  const terms = rows.flatMap((row) =>
    row.kind === 'setting' ? Object.entries(pickSetting(row.terms, row.name)) : [],
  );
  const options = rows.filter((row) => row.kind === 'option');
  return {
    ...Object.fromEntries(terms),
    effectiveFrom: rows[0]?.effectiveFrom,
    removedTerms: terms.filter(([, value]) => value === undefined).map(([name]) => name),
    options: options.filter((row) => row.isEnabled).map((row) => row.option),
    optionChanges: Object.fromEntries(options.map((row) => [row.option, row.isEnabled])),
  };
}

/** Returns `job` with `rows` as its history. Of two rows with one subject and date, the last counts. */
export function replaceHistory(job: Job, rows: readonly HistoryRow[]): Job {
  const sortedRows = rows
    .filter((row) => row === rows.findLast((other) => getRowKey(other) === getRowKey(row)))
    .sort(compareEffectiveDates);
  const termRows = sortedRows.filter(({ kind }) => kind === 'setting' || kind === 'option');
  const rateRows = sortedRows.filter((row) => row.kind === 'rate');
  return jobSchema.parse({
    ...job,
    terms: [...groupBy(termRows, (row) => row.effectiveFrom).values()].map(mergeTermRows),
    roles: job.roles.map((role) => ({
      ...role,
      rates: rateRows
        .filter(({ roleId }) => roleId === role.id)
        .map(({ rate, effectiveFrom }) => ({ ...rate, effectiveFrom })),
    })),
    minimums: sortedRows
      .filter((row) => row.kind === 'minimum')
      .map(({ minimum, effectiveFrom }) => ({ ...minimum, effectiveFrom })),
  });
}
