import { fromEpochDay } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { allocateMoney, roundMoney } from '@/utils/money';

import type { PayTotals, WeekSubtotal } from '../pay.types';
import { type DayRange, isDayInRange, toDateRange } from '../workweekRange';
import { getSupplementedCents, sumExactCents } from './payEntry';
import { sumMinutes, sumOvertimeMinutes } from './segments';
import type { WeekPay } from './weekPay';

/** The totals of one week, with no amount rounded yet. */
export interface ExactWeekTotals extends WeekSubtotal {
  tier2OvertimeMinutes: number;
  tipDependentTopUpCents: number;
}

/** Totals a week that is already clipped to `days`. */
export function calculateWeekTotals(week: WeekPay, days: DayRange): ExactWeekTotals {
  const { rules, segments, entries, tipTopUps } = week;
  const workweek = toDateRange(rules);
  return {
    range: {
      start: days.startDay > rules.startDay ? fromEpochDay(days.startDay) : workweek.start,
      end: days.endDay < rules.endDay ? fromEpochDay(days.endDay) : workweek.end,
    },
    workweek,
    workedMinutes: sumMinutes(segments),
    overtimeMinutes: sumOvertimeMinutes(segments),
    tier2OvertimeMinutes: sumMinutes(segments.filter(({ mark }) => mark.tier === 2)),
    grossCents: sumBy(entries, getSupplementedCents),
    shortfallCents: sumExactCents(entries.filter(({ kind }) => kind === 'minimumTopUp')),
    tipDependentTopUpCents: sumExactCents(
      tipTopUps.filter(({ workday }) => isDayInRange(workday, days)),
    ),
    workweekTipTopUpCents: sumExactCents(tipTopUps),
  };
}

/** Divides the rounded amounts of `totals` among `weeks`. */
export function listWeekSubtotals(
  weeks: readonly ExactWeekTotals[],
  totals: Pick<PayTotals, 'grossCents' | 'shortfallCents'>,
  currency: string,
): WeekSubtotal[] {
  const allocateTotal = (name: keyof typeof totals): number[] =>
    allocateMoney(
      totals[name],
      weeks.map((week) => week[name]),
      currency,
    );
  const grosses = allocateTotal('grossCents');
  const shortfalls = allocateTotal('shortfallCents');
  return weeks.map((week, index) => ({
    range: week.range,
    workweek: week.workweek,
    workedMinutes: week.workedMinutes,
    overtimeMinutes: week.overtimeMinutes,
    shortfallCents: shortfalls[index] ?? 0,
    grossCents: grosses[index] ?? 0,
    workweekTipTopUpCents: roundMoney(week.workweekTipTopUpCents, currency),
  }));
}
