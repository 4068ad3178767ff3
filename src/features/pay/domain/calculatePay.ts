import type { DateRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { roundMoney } from '@/utils/money';

import { addEntries, type LineTotalsByRate, listLineTotals } from './engine/lineTotals';
import { createPayContext } from './engine/payContext';
import { listPayLines, sumLineCents } from './engine/payLines';
import { calculateWeeks, clipWeek, type WeekPay } from './engine/weekPay';
import {
  calculateWeekTotals,
  type ExactWeekTotals,
  listWeekSubtotals,
} from './engine/weekSubtotals';
import type { PayBreakdown, PayInputs, PayLineKind } from './pay.types';
import { toDayRange } from './workweekRange';

/**
 * Rounds and totals the workdays of `weeks` that are in `range`. `periodWagesCents` fixes the gross
 * of a range that is not one pay period.
 */
export function summarizeWeeks(
  weeks: Iterable<WeekPay>,
  range: DateRange,
  currency: string,
  periodWagesCents?: number,
): PayBreakdown {
  const days = toDayRange(range);
  const totalsByRate: LineTotalsByRate = new Map();
  const weekTotals: ExactWeekTotals[] = [];
  for (const wholeWeek of weeks) {
    const week = clipWeek(wholeWeek, days);
    addEntries(totalsByRate, week.entries);
    if (week.entries.length > 0) weekTotals.push(calculateWeekTotals(week, days));
  }

  const lines = listPayLines(listLineTotals(totalsByRate), currency, periodWagesCents);
  const sumKinds = (...kinds: PayLineKind[]): number =>
    sumLineCents(lines.filter(({ kind }) => kinds.includes(kind)));
  const grossCents = sumLineCents(lines);
  const shortfallCents = sumKinds('minimumTopUp');
  const overtimeMinutes = sumBy(weekTotals, (week) => week.overtimeMinutes);
  const tier2OvertimeMinutes = sumBy(weekTotals, (week) => week.tier2OvertimeMinutes);
  const rateTopUpCents = sumBy(
    weekTotals,
    (week) => week.shortfallCents - week.tipDependentTopUpCents,
  );
  return {
    lines,
    weeks: listWeekSubtotals(weekTotals, { grossCents, shortfallCents }, currency),
    grossCents,
    shortfallCents,
    workedMinutes: sumBy(weekTotals, (week) => week.workedMinutes),
    overtimeMinutes,
    tier1OvertimeMinutes: overtimeMinutes - tier2OvertimeMinutes,
    tier2OvertimeMinutes,
    tipDependentTopUpCents: Math.max(0, shortfallCents - roundMoney(rateTopUpCents, currency)),
    serviceChargeCents: sumKinds('serviceCharge'),
    mealDeductionCents: Math.abs(sumKinds('mealDeduction', 'deductionLimit')),
  };
}

/** Calculates the expected pay for the workdays in `inputs.range`, rounded as one pay period. */
export function calculatePay(inputs: PayInputs): PayBreakdown {
  const weeks = calculateWeeks(createPayContext(inputs), inputs);
  return summarizeWeeks(weeks, inputs.range, inputs.job.currency);
}
