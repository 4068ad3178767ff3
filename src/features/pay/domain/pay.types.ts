import type { Job } from '@/features/jobs/domain/job.types';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import type { PremiumReason, RuleSet } from '@/features/regions/domain/ruleSet.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import type { DateRange } from '@/utils/calendarDate';

/** The records, other than the job, that pay depends on. */
export interface PayRecords {
  shiftsByMonth: ShiftsByMonth;
  payItems: readonly PayItem[];
}

/** Everything that the pay of one range is calculated from. Other jobs' records are ignored. */
export interface PayInputs {
  job: Job;
  /** In any order. They must cover the workweeks that `range` touches, and their tip payouts. */
  shifts: readonly Shift[];
  payItems: readonly PayItem[];
  range: DateRange;
  /** Replaces the rule set of every workweek. It does not change the minimum. */
  ruleSet?: RuleSet;
}

/** Every kind of line, in display order, with the arithmetic that gives its amount. */
export const PAY_LINE_FORMULAS = {
  // Each worked minute is in exactly one line of these seven kinds.
  regular: 'hourly',
  /** Time outside overtime that earns a statutory premium. */
  premium: 'hourly',
  dailyOvertime: 'hourly',
  weeklyOvertime: 'hourly',
  seventhDay: 'hourly',
  /** Tier 2 overtime at a multiplier of 2. */
  doubleTime: 'hourly',
  /** Tier 2 overtime at any other multiplier. */
  extendedOvertime: 'hourly',

  /** The premium on the week's regular rate, when that differs from the full rate. */
  overtimePremium: 'hourly',
  nightDifferential: 'hourly',
  weekendDifferential: 'hourly',
  holidayDifferential: 'hourly',
  /** Negative: weekend or holiday pay that counts toward the overtime premium. */
  overtimeCredit: 'amount',
  eveningAllowance: 'count',
  nightAllowance: 'count',
  splitShift: 'difference',
  missedMealBreak: 'hourly',
  missedRestBreak: 'hourly',
  spreadOfHours: 'hourly',
  paidRestDay: 'hourly',
  serviceCharge: 'amount',
  deliveryPay: 'count',
  commission: 'percent',
  /** What a `greaterOf` commission exceeds the workweek's hourly pay by. */
  commissionExcess: 'difference',
  bonus: 'amount',
  paidLeave: 'amount',
  minimumTopUp: 'difference',
  wageSupplement: 'percent',
  /** Negative. */
  mealDeduction: 'count',
  /** Returns the meal deductions that would take the gross below 0. */
  deductionLimit: 'amount',
  /** Signed: takes the lines of a range that is not one pay period to the periods' own amounts. */
  periodRounding: 'amount',
} as const;

export type PayLineKind = keyof typeof PAY_LINE_FORMULAS;

/** The paid rate is `baseRateCents` × `multiplier` − `tipCreditCents` − `belowMinimumCents`. */
interface RateParts {
  baseRateCents: number;
  multiplier: number;
  /** The part of the minimum that tips may cover. */
  tipCreditCents: number;
  /** The part of the minimum that the employer's rate lacks and tips may not cover. */
  belowMinimumCents: number;
}

/** Each formula gives the magnitude of the line's amount, before rounding. */
export type PayFormula =
  /** `minutes` ÷ 60 × `rateCents`, the paid rate, which may have a fraction. */
  | ({ formula: 'hourly'; minutes: number; rateCents: number } & RateParts)
  /** `count` × `rateCents`, where `count` is shifts, deliveries or started hours. */
  | { formula: 'count'; count: number; rateCents: number }
  /** `requiredCents` − `coveredCents`. */
  | { formula: 'difference'; requiredCents: number; coveredCents: number }
  /** `percent` of `baseCents`. */
  | { formula: 'percent'; percent: number; baseCents: number }
  | { formula: 'amount' };

export type PayLine = PayFormula & {
  kind: PayLineKind;
  /** Signed, and rounded once to the currency's unit. */
  amountCents: number;
  /** The shifts behind the line. */
  shiftIds: string[];
  /** The statutory premiums in the multiplier, other than overtime itself. */
  reasons: readonly PremiumReason[];
  /** The name of the role whose worked time the line pays. */
  role?: string;
};

export type HourlyPayLine = Extract<PayLine, { formula: 'hourly' }>;

export interface PayTotals {
  workedMinutes: number;
  /** Both tiers. */
  overtimeMinutes: number;
  /** The minimum-wage top-up, which `grossCents` includes. */
  shortfallCents: number;
  grossCents: number;
}

export interface WeekSubtotal extends PayTotals {
  /** The part of `workweek` that is inside the calculated range, which the totals cover. */
  range: DateRange;
  workweek: DateRange;
  /** The tip-dependent top-up of all of `workweek`. */
  workweekTipTopUpCents: number;
}

export interface PayBreakdown extends PayTotals {
  /** Their amounts add up to `grossCents`. */
  lines: PayLine[];
  /** The workweeks with any pay, oldest first. Their `grossCents` add up to `grossCents`. */
  weeks: WeekSubtotal[];
  tier1OvertimeMinutes: number;
  tier2OvertimeMinutes: number;
  /** The part of `shortfallCents` that more tips would have covered. */
  tipDependentTopUpCents: number;
  serviceChargeCents: number;
  /** What meals took from the gross, as a positive amount. */
  mealDeductionCents: number;
}

/** The money of a range, a shift or a pay item. A shift counts on its start day. */
export interface Earnings {
  shiftCount: number;
  payItemCount: number;
  workedMinutes: number;
  /** Includes paid leave and bonuses. In a range it follows the workday, as the gross does. */
  wagesCents: number;
  /**
   * Signed: `wagesCents` less the wages of the range's shifts and pay items. It is 0 unless a fixed
   * workday divides a shift between two ranges.
   */
  carriedWagesCents: number;
  /** Includes `payoutTipsCents`. */
  netTipsCents: number;
  payoutTipsCents: number;
  /** For distance driven. It is in no total. */
  reimbursementCents: number;
  /** What `workedMinutes` earned: bonuses, and the wages and tips of shifts of known length. */
  hourlyBasisCents: number;
}
