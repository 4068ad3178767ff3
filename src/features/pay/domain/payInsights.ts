import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet, getTerms, hasRounding, overrideTerms } from '@/features/jobs/domain/terms';
import type { Break, Shift } from '@/features/shifts/domain/shift.types';
import { SHORT_BREAK_MINUTES } from '@/features/shifts/domain/shiftLimits';
import { type DateRange, isDateInRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { countMinutesBetween } from '@/utils/localTime';

import { calculatePay } from './calculatePay';

/** Unpaid breaks of 20 minutes or less, which US rules count as work (29 CFR 785.18). */
export interface ShortUnpaidBreaks {
  breakCount: number;
  /** What the gross would gain if they were paid. */
  valueCents: number;
  /** Each shift that has such breaks, with their total length. */
  shifts: { shift: Shift; minutes: number }[];
}

/** Comparisons that explain a gross. None of them is part of it. */
export interface PayInsights {
  /** The gross less the gross without time-clock rounding. */
  roundingEffectCents: number;
  /** The gross with a midnight workday less the gross. 0 when the job has a fixed workday. */
  midnightWorkdayEffectCents: number;
  shortUnpaidBreaks: ShortUnpaidBreaks | undefined;
}

function getBreakMinutes({ startMs, endMs }: Break): number {
  return countMinutesBetween(startMs, endMs);
}

function isShortUnpaidBreak(shiftBreak: Break): boolean {
  const minutes = getBreakMinutes(shiftBreak);
  return !shiftBreak.paid && minutes > 0 && minutes <= SHORT_BREAK_MINUTES;
}

function listShortUnpaidBreaks({ time }: Shift): Break[] {
  return time.kind === 'clock' ? time.breaks.filter(isShortUnpaidBreak) : [];
}

/** Empties the breaks instead of marking them paid, which would start an automatic meal break. */
function removeShortUnpaidBreaks(shift: Shift): Shift {
  if (shift.time.kind !== 'clock') return shift;
  const breaks = shift.time.breaks.map((shiftBreak) =>
    isShortUnpaidBreak(shiftBreak) ? { ...shiftBreak, endMs: shiftBreak.startMs } : shiftBreak,
  );
  return { ...shift, time: { ...shift.time, breaks } };
}

function findShortUnpaidBreaks(
  job: Job,
  shifts: readonly Shift[],
  range: DateRange,
  grossCents: number,
): ShortUnpaidBreaks | undefined {
  if (!getJobRuleSet(job, range.start).paysShortBreaks) return undefined;
  const isAffected = (shift: Shift): boolean =>
    shift.jobId === job.id &&
    isDateInRange(shift.date, range) &&
    listShortUnpaidBreaks(shift).length > 0;
  const affectedShifts = shifts.filter(isAffected);
  if (affectedShifts.length === 0) return undefined;

  const paidShifts = shifts.map((shift) =>
    isAffected(shift) ? removeShortUnpaidBreaks(shift) : shift,
  );
  return {
    breakCount: affectedShifts.flatMap(listShortUnpaidBreaks).length,
    valueCents: calculatePay(job, paidShifts, range).grossCents - grossCents,
    shifts: affectedShifts.map((shift) => ({
      shift,
      minutes: sumBy(listShortUnpaidBreaks(shift), getBreakMinutes),
    })),
  };
}

export function calculatePayInsights(
  job: Job,
  shifts: readonly Shift[],
  range: DateRange,
): PayInsights {
  const calculateGrossCents = (variant: Job): number =>
    calculatePay(variant, shifts, range).grossCents;
  const grossCents = calculateGrossCents(job);
  const hasFixedWorkday = getTerms(job, range.start).workdayStartMinute !== undefined;
  return {
    roundingEffectCents: hasRounding(job, range)
      ? grossCents - calculateGrossCents(overrideTerms(job, { roundingMinutes: 0 }))
      : 0,
    midnightWorkdayEffectCents: hasFixedWorkday
      ? 0
      : calculateGrossCents(overrideTerms(job, { workdayStartMinute: 0 })) - grossCents,
    shortUnpaidBreaks: findShortUnpaidBreaks(job, shifts, range, grossCents),
  };
}
