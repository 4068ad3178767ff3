import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet } from '@/features/jobs/domain/terms';
import type { Break, Shift } from '@/features/shifts/domain/shift.types';
import { SHORT_BREAK_MINUTES } from '@/features/shifts/domain/shiftLimits';
import { groupBy } from '@/utils/collections';
import { countMinutesBetween } from '@/utils/localTime';

import { getWorkedMinutes } from '../workedTime';
import { findShiftWithoutTimelyMeal } from './mealBreaks';
import type { BreakQuestion, BreakQuestionKind, QuestionContext } from './question.types';

function isShortUnpaidBreak({ startMs, endMs, paid }: Break): boolean {
  const minutes = countMinutesBetween(startMs, endMs);
  return !paid && minutes > 0 && minutes <= SHORT_BREAK_MINUTES;
}

export function listShortUnpaidBreaks({ time }: Shift): Break[] {
  return time.kind === 'clock' ? time.breaks.filter(isShortUnpaidBreak) : [];
}

function markShortBreaksPaid(shift: Shift): Shift {
  if (shift.time.kind !== 'clock') return shift;
  const breaks = shift.time.breaks.map((shiftBreak) =>
    isShortUnpaidBreak(shiftBreak) ? { ...shiftBreak, paid: true } : shiftBreak,
  );
  return { ...shift, time: { ...shift.time, breaks } };
}

function markMealBreakMissed(shift: Shift): Shift {
  return { ...shift, missedMealBreak: true };
}

/** True when only the short unpaid breaks of `shift` keep the automatic meal break from applying. */
export function replacesAutoMealBreak(job: Job, shift: Shift): boolean {
  const paidShift = markShortBreaksPaid(shift);
  return getWorkedMinutes(job, paidShift) < getWorkedMinutes(job, markMealBreakMissed(paidShift));
}

/**
 * Returns `shift` after the user claims the amount of a question. Where `missedMealBreak` earns a
 * premium, only the answer to the `mealBreak` question sets it.
 */
export function applyBreakClaim(job: Job, shift: Shift, kind: BreakQuestionKind): Shift {
  if (kind === 'mealBreak') return markMealBreakMissed(shift);
  const paidShift = markShortBreaksPaid(shift);
  return replacesAutoMealBreak(job, shift) && !getJobRuleSet(job, shift.date).mealBreakRule
    ? markMealBreakMissed(paidShift)
    : paidShift;
}

function listBreakQuestions(
  { job, calculateChangeCents }: QuestionContext,
  kind: BreakQuestionKind,
  candidates: readonly Shift[],
): BreakQuestion[] {
  const shifts = candidates.filter((shift) => !shift.answeredQuestions?.includes(kind));
  if (shifts.length === 0) return [];
  const amountCents = calculateChangeCents(
    job,
    shifts.map((shift) => applyBreakClaim(job, shift, kind)),
  );
  return amountCents > 0 ? [{ kind, shifts, amountCents }] : [];
}

/** A day earns one premium at most, so a day with a shift marked `missedMealBreak` is settled. */
export function listMealBreakQuestions(context: QuestionContext): BreakQuestion[] {
  const candidates = [...groupBy(context.shifts, ({ date }) => date)].flatMap(
    ([date, dayShifts]) => {
      const rule = getJobRuleSet(context.job, date).mealBreakRule;
      if (!rule || dayShifts.some((shift) => shift.missedMealBreak)) return [];
      return findShiftWithoutTimelyMeal(dayShifts, rule) ?? [];
    },
  );
  return listBreakQuestions(context, 'mealBreak', candidates);
}

/** US rules count an unpaid break of 20 minutes or less as work (29 CFR 785.18). */
export function listShortBreakQuestions(context: QuestionContext): BreakQuestion[] {
  const { job, shifts } = context;
  const candidates = shifts.filter(
    (shift) =>
      getJobRuleSet(job, shift.date).paysShortBreaks &&
      listShortUnpaidBreaks(shift).length > 0 &&
      getWorkedMinutes(job, applyBreakClaim(job, shift, 'shortBreaks')) >
        getWorkedMinutes(job, shift),
  );
  return listBreakQuestions(context, 'shortBreaks', candidates);
}
