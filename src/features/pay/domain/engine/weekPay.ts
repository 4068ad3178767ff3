import { compareShifts } from '@/features/shifts/domain/shiftQueries';

import { getInputRange } from '../inputRange';
import type { PayInputs } from '../pay.types';
import { type DayRange, isDayInRange, toDayRange } from '../workweekRange';
import { listAllowanceEntries } from './allowances';
import { calculateWeekExtraPay } from './extraPay';
import { checkMinimum } from './minimumCheck';
import { markOvertime } from './overtime';
import type { PayContext, WeekRules } from './payContext';
import { createAmountEntry, listWeeklyEntries, type PayEntry } from './payEntry';
import { type Segment, sumHourlyCents, sumMinutes } from './segments';
import { listSplitShiftEntries } from './splitShift';
import { calculateTimePay } from './timePay';
import {
  listMissedBreakEntries,
  listPaidRestDayEntries,
  listSpreadEntries,
} from './unworkedTimePay';
import { generateWorkweeks, type Workweek } from './workweeks';

/** Drops floating-point error, so that weeks with the same regular rate share a line. */
const RATE_SIGNIFICANT_DIGITS = 14;

/** The unrounded pay of one workweek, before the wage supplement. */
export interface WeekPay {
  rules: WeekRules;
  /** In time order, with overtime marked. */
  segments: Segment[];
  entries: PayEntry[];
  /** The entries of the tip-dependent top-up. `clipWeek` keeps all of them. */
  tipTopUps: PayEntry[];
  /** The average hourly pay of the week, on which US rules base premiums. */
  regularRateCents: number;
}

function listMealDeductionEntries(week: Workweek): PayEntry[] {
  return week.shifts
    .filter(({ terms, segments }) => terms.mealDeductionCents > 0 && segments.length > 0)
    .map((workedShift) => {
      const rateCents = -workedShift.terms.mealDeductionCents;
      return createAmountEntry('mealDeduction', workedShift, rateCents, { quantity: 1, rateCents });
    });
}

function calculateRegularRateCents(segments: Segment[], addedCents: number): number {
  const minutes = sumMinutes(segments);
  if (minutes === 0) return 0;
  const totalCents = sumHourlyCents(segments, ({ wage }) => wage.paidRateCents) + addedCents;
  return Number(((totalCents * 60) / minutes).toPrecision(RATE_SIGNIFICANT_DIGITS));
}

function calculateWeekPay(context: PayContext, week: Workweek): WeekPay {
  const { rules } = week;
  const segments = markOvertime(context, week);
  const extraPay = calculateWeekExtraPay(context, week);
  const { rateTopUps, tipTopUps, addedCents } = checkMinimum(context, week, extraPay.countedCents);
  const regularRateCents = calculateRegularRateCents(segments, extraPay.countedCents + addedCents);
  const timePay = calculateTimePay(context, rules, segments, regularRateCents);
  const creditCents = Math.min(extraPay.creditableCents, timePay.premiumCents);

  const entries = timePay.entries.concat(
    extraPay.entries,
    rateTopUps,
    tipTopUps,
    listWeeklyEntries('overtimeCredit', week, -creditCents),
    listAllowanceEntries(context, week, segments),
    listSplitShiftEntries(context, week),
    listMissedBreakEntries(week, regularRateCents),
    listSpreadEntries(week),
    listPaidRestDayEntries(week, segments),
    listMealDeductionEntries(week),
  );
  return { rules, segments, entries, tipTopUps, regularRateCents };
}

/** Yields each workweek with any record that overlaps `range`, calculated whole. */
export function* calculateWeeks(
  context: PayContext,
  { shifts, payItems, range }: PayInputs,
): Generator<WeekPay> {
  const belongsToJob = ({ jobId }: { jobId: string }): boolean => jobId === context.job.id;
  const { startDay, endDay } = toDayRange(range);
  const weeks = generateWorkweeks(
    context,
    shifts.filter(belongsToJob).sort(compareShifts),
    payItems.filter(belongsToJob),
    { startDay: toDayRange(getInputRange(context, range)).startDay, endDay },
  );
  for (const week of weeks) {
    const recordCount = week.shifts.length + week.segments.length + week.payItems.length;
    if (week.rules.endDay >= startDay && recordCount > 0) yield calculateWeekPay(context, week);
  }
}

/** Reduces the segments and entries of `week` to its workdays inside `days`. */
export function clipWeek(week: WeekPay, days: DayRange): WeekPay {
  if (week.rules.startDay >= days.startDay && week.rules.endDay <= days.endDay) return week;
  const isInRange = ({ workday }: Segment | PayEntry): boolean => isDayInRange(workday, days);
  return {
    ...week,
    segments: week.segments.filter(isInRange),
    entries: week.entries.filter(isInRange),
  };
}
