import type { Job, TypedMinimum } from '@/features/jobs/domain/job.types';
import { getMinimum } from '@/features/jobs/domain/minimumWage';
import { findTypedMinimum } from '@/features/jobs/domain/rates';
import { getTerms } from '@/features/jobs/domain/terms';
import { findMinimumCoverage } from '@/features/regions/domain/legalMinimum';
import { compareEffectiveDates, listDates } from '@/utils/calendarDate';

import type { MinimumQuestion, QuestionContext } from './question.types';

export type MinimumAnswer = Pick<TypedMinimum, 'minWageCents' | 'minCashWageCents'>;

/**
 * Adds `answer` from the question's date, for every role that shares the minimum of its role. An
 * answer for dates before the tables begin ends where they begin.
 */
export function applyMinimumAnswer(
  job: Job,
  { date, roleId }: MinimumQuestion,
  answer: MinimumAnswer,
): Job {
  const terms = getTerms(job, date);
  const typed = findTypedMinimum(job, roleId, date);
  const previousRow: TypedMinimum = typed ?? { ruleSetId: terms.ruleSetId, kind: 'local' };
  const minCashWageCents = answer.minCashWageCents ?? previousRow.minCashWageCents;
  const rows: TypedMinimum[] = [
    { ...previousRow, ...answer, minCashWageCents, effectiveFrom: date },
  ];
  const coverageStart = findMinimumCoverage(terms)?.effectiveFrom ?? date;
  if (coverageStart > date && findTypedMinimum(job, roleId, coverageStart) === typed) {
    rows.push({ ...previousRow, effectiveFrom: coverageStart });
  }

  const roles = job.roles.filter(({ id }) => findTypedMinimum(job, id, date) === typed);
  const rowRoleIds = roles.length === job.roles.length ? [undefined] : roles.map(({ id }) => id);
  const roleRows = rowRoleIds.flatMap((id) => rows.map((row) => ({ ...row, roleId: id })));
  return { ...job, minimums: [...job.minimums, ...roleRows].sort(compareEffectiveDates) };
}

/** Asks from the period's start, or from the later day on which the tables became outdated. */
export function listMinimumQuestions(context: QuestionContext): MinimumQuestion[] {
  const { job, period, shifts, getBreakdown } = context;
  const shift = shifts.find(({ date, roleId }) => !getMinimum(job, date, roleId).isConfirmed);
  if (!shift) return [];

  const { ruleSetId } = getTerms(job, shift.date);
  const [date = shift.date, ...laterDates] = listDates(period).filter(
    (day) =>
      getTerms(job, day).ruleSetId === ruleSetId && !getMinimum(job, day, shift.roleId).isConfirmed,
  );
  const { grossCents, workedMinutes } = getBreakdown({
    start: date,
    end: laterDates.at(-1) ?? date,
  });
  return workedMinutes > 0
    ? [{ kind: 'minimum', date, roleId: shift.roleId, amountCents: grossCents }]
    : [];
}
