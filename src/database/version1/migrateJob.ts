import type { TypedMinimum } from '@/features/jobs/domain/job.types';
import { deriveRoleId } from '@/features/jobs/domain/roles';
import { findOptionQuestion } from '@/features/regions/domain/regionQuestions';
import { addDays, type CalendarDate, compareEffectiveDates } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';

import { type Version1Job, version1JobSchema, type Version1Rate } from './job.types';
import { migrateTerms } from './migrateTerms';
import { getVersion1MinimumCents } from './minimumWages';

/** Keeps each row that differs from the one before it in more than its date. */
function removeRepeatedRows<Row extends object>(rows: readonly Row[]): Row[] {
  const serializeRow = (row: Row | undefined): string =>
    JSON.stringify({ ...row, effectiveFrom: undefined });
  return rows.filter((row, index) => serializeRow(row) !== serializeRow(rows[index - 1]));
}

function toRole(name: string | undefined, rates: readonly Version1Rate[]): object {
  return {
    id: deriveRoleId(name),
    name,
    archived: rates.every((rate) => rate.archived),
    rates: removeRepeatedRows(
      rates.map(({ effectiveFrom, baseRateCents, cashWageCents }) => ({
        effectiveFrom,
        baseRateCents,
        cashWageCents,
      })),
    ),
  };
}

/** A typed minimum was a reduced one if it was below the bundled one on its rate's first day. */
function toTypedMinimum(
  job: Version1Job,
  rate: Version1Rate,
  effectiveFrom: CalendarDate | undefined,
): TypedMinimum {
  const { ruleSetId, earlierSettings } = job;
  const { minWageCents, minCashWageCents } = rate;
  const { tipped } =
    earlierSettings.find(({ endDate }) => !effectiveFrom || effectiveFrom <= endDate) ?? job;
  const bundledCents = getVersion1MinimumCents(ruleSetId, tipped, rate.effectiveFrom);
  const kind = minWageCents !== undefined && minWageCents < bundledCents ? 'reduced' : 'local';
  return {
    effectiveFrom,
    ruleSetId,
    roleId: deriveRoleId(rate.role),
    kind,
    minWageCents,
    minCashWageCents,
  };
}

function listTypedMinimums(job: Version1Job, rates: readonly Version1Rate[]): TypedMinimum[] {
  const changeDates = [
    ...rates.map(({ effectiveFrom }) => effectiveFrom),
    ...job.earlierSettings.map(({ endDate }) => addDays(endDate, 1)),
  ].sort();
  const rows = [undefined, ...changeDates].flatMap((date) => {
    const rate = rates.findLast(({ effectiveFrom }) => date && effectiveFrom <= date) ?? rates[0];
    return rate ? toTypedMinimum(job, rate, date) : [];
  });
  return removeRepeatedRows(rows).filter(
    ({ effectiveFrom, minWageCents, minCashWageCents }) =>
      (effectiveFrom ?? minWageCents ?? minCashWageCents) !== undefined,
  );
}

/** The version 2 schema drops the version 1 fields that remain in the result. */
export function migrateJob(value: unknown): object {
  const job = version1JobSchema.parse(value);
  const ratesByRole = [...groupBy(job.rates, (rate) => rate.role)];
  for (const [, rates] of ratesByRole) rates.sort(compareEffectiveDates);
  return {
    ...job,
    terms: migrateTerms(job),
    roles: ratesByRole.map(([name, rates]) => toRole(name, rates)),
    minimums: ratesByRole
      .flatMap(([, rates]) => listTypedMinimums(job, rates))
      .sort(compareEffectiveDates),
    needsRegionReview: true,
    ...(findOptionQuestion(job.ruleSetId) && { needsOptionAnswer: true }),
    removedHolidays: [],
  };
}
