import type { Shift } from '@/features/shifts/domain/shift.types';
import { compareShifts } from '@/features/shifts/domain/shiftQueries';
import { type DateRange, isDateInRange, toEpochDay } from '@/utils/calendarDate';

import { listAllowanceEntries } from './allowances';
import { calculateDifferentialPay } from './differentials';
import { checkMinimum } from './minimumCheck';
import { markOvertime } from './overtime';
import { createAmountEntry, isNegligible, type PayEntry, sumExactCents } from './payEntry';
import type { PayTerms } from './payTerms';
import type { Segment } from './segments';
import { listSplitShiftEntries } from './splitShift';
import { calculateTimePay } from './timePay';
import { generateWorkweeks, getInputRange, type Workweek } from './workweeks';

/** The unrounded pay of one workweek, before the wage supplement. */
export interface WeekPay extends Pick<Workweek, 'startDay' | 'endDay'> {
  /** In time order, with overtime marked. */
  segments: Segment[];
  entries: PayEntry[];
  regularRateCents: number;
}

function listServiceChargeEntries(week: Workweek): PayEntry[] {
  return week.shifts
    .filter(({ shift }) => shift.serviceChargeCents > 0)
    .map((workedShift) =>
      createAmountEntry('serviceCharge', workedShift, workedShift.shift.serviceChargeCents),
    );
}

function listMealDeductionEntries(week: Workweek): PayEntry[] {
  return week.shifts
    .filter(({ settings, segments }) => settings.mealDeductionCents > 0 && segments.length > 0)
    .map((workedShift) => {
      const rateCents = -workedShift.settings.mealDeductionCents;
      return createAmountEntry('mealDeduction', workedShift, rateCents, { quantity: 1, rateCents });
    });
}

/** Lists an amount of the whole week, dated on its last worked day, unless it is 0. */
function listWeeklyEntries(
  kind: PayEntry['kind'],
  week: Workweek,
  exactCents: number,
  quantity?: number,
): PayEntry[] {
  const lastSegment = week.segments.at(-1);
  if (!lastSegment || isNegligible(exactCents)) return [];
  const sourceShifts = week.segments.map((segment) => segment.shift);
  return [createAmountEntry(kind, lastSegment, exactCents, { quantity, sourceShifts })];
}

function calculateWeekPay(terms: PayTerms, week: Workweek): WeekPay {
  const { usesRegularRate } = terms.ruleSet;
  const segments = markOvertime(terms, week);
  const differentials = calculateDifferentialPay(terms, week.segments);
  const extraEntries = differentials.entries.concat(listServiceChargeEntries(week));
  const creditableCents = usesRegularRate ? differentials.premiumPayCents : 0;
  const extraPayCents = usesRegularRate ? sumExactCents(extraEntries) - creditableCents : 0;
  const minimum = checkMinimum(week, extraPayCents);
  const { regularRateCents } = minimum;
  const timePay = calculateTimePay(terms, segments, regularRateCents);

  const entries = timePay.entries.concat(
    extraEntries,
    minimum.entries,
    listWeeklyEntries('minimumTopUp', week, minimum.shortfallCents, minimum.gapCents),
    listWeeklyEntries('overtimeCredit', week, -Math.min(creditableCents, timePay.premiumCents)),
    listAllowanceEntries(terms, week, segments),
    listSplitShiftEntries(terms, week),
    listMealDeductionEntries(week),
  );
  return { startDay: week.startDay, endDay: week.endDay, segments, entries, regularRateCents };
}

/** Yields each workweek that overlaps `range`, calculated whole. Other jobs' shifts are ignored. */
export function* calculateWeeks(
  terms: PayTerms,
  shifts: readonly Shift[],
  range: DateRange,
): Generator<WeekPay> {
  const inputRange = getInputRange(terms, range);
  const inputShifts = shifts
    .filter((shift) => shift.jobId === terms.job.id && isDateInRange(shift.date, inputRange))
    .sort(compareShifts);
  const firstDay = toEpochDay(range.start);
  const lastDay = toEpochDay(range.end);
  for (const week of generateWorkweeks(terms, inputShifts)) {
    if (week.endDay >= firstDay && week.startDay <= lastDay) yield calculateWeekPay(terms, week);
  }
}

/** Reduces `weeks` to their workdays inside `range`, and drops those that have no pay left. */
export function* clipWeeks(weeks: Iterable<WeekPay>, range: DateRange): Generator<WeekPay> {
  const firstDay = toEpochDay(range.start);
  const lastDay = toEpochDay(range.end);
  const isInRange = ({ workday }: Segment | PayEntry): boolean =>
    workday >= firstDay && workday <= lastDay;
  for (const week of weeks) {
    const isWhole = week.startDay >= firstDay && week.endDay <= lastDay;
    const entries = isWhole ? week.entries : week.entries.filter(isInRange);
    if (entries.length === 0) continue;
    yield {
      startDay: Math.max(week.startDay, firstDay),
      endDay: Math.min(week.endDay, lastDay),
      segments: isWhole ? week.segments : week.segments.filter(isInRange),
      entries,
      regularRateCents: week.regularRateCents,
    };
  }
}
