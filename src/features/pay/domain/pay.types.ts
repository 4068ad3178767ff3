import type { PayItem } from '@/features/payItems/domain/payItem.types';
import type { MinimumStatus, PremiumReason } from '@/features/regions/domain/ruleSet.types';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import type { DateRange } from '@/utils/calendarDate';

/** The records, other than the job, that pay depends on. */
export interface PayRecords {
  shiftsByMonth: ShiftsByMonth;
  payItems: readonly PayItem[];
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

  /** The premium on the week's regular rate, when that differs from the overtime line's rate. */
  overtimePremium: 'hourly',
  nightDifferential: 'hourly',
  weekendDifferential: 'hourly',
  holidayDifferential: 'hourly',
  /** Negative: weekend or holiday pay that counts toward the overtime premium. */
  overtimeCredit: 'amount',
  eveningAllowance: 'count',
  nightAllowance: 'count',
  splitShift: 'difference',
  serviceCharge: 'amount',
  /** Negative: the part of the full rate that tips may cover. */
  tipCredit: 'hourly',
  /** Negative: the part of the full rate that the paid rate lacks and tips may not cover. */
  belowMinimum: 'hourly',
  minimumTopUp: 'difference',
  wageSupplement: 'percent',
  /** Negative. */
  mealDeduction: 'count',
  /** Returns the meal deductions that would take the gross below 0. */
  deductionLimit: 'amount',
} as const;

export type PayLineKind = keyof typeof PAY_LINE_FORMULAS;

/** Each formula gives the magnitude of the line's amount, before rounding. */
export type PayFormula =
  /** `minutes` ÷ 60 × `rateCents` × `multiplier`. `rateCents` may have a fraction. */
  | { formula: 'hourly'; minutes: number; rateCents: number; multiplier: number }
  /** `count` × `rateCents`, where `count` is shifts or started hours. */
  | { formula: 'count'; count: number; rateCents: number }
  /** `requiredCents` − `coveredCents`. */
  | { formula: 'difference'; requiredCents: number; coveredCents: number }
  /** `percent` of `baseCents`. */
  | { formula: 'percent'; percent: number; baseCents: number }
  | { formula: 'amount' };

export type PayLine = PayFormula & {
  kind: PayLineKind;
  /** Signed, and rounded once. */
  amountCents: number;
  /** The shifts behind the line. */
  shiftIds: string[];
  /** The statutory premiums in the multiplier, other than overtime itself. */
  reasons: readonly PremiumReason[];
  /** The role whose worked time the line pays. */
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
  /** The part of the workweek that is inside the calculated range. */
  range: DateRange;
}

export interface PayBreakdown extends PayTotals {
  /** Their amounts add up to `grossCents`. */
  lines: PayLine[];
  /** The workweeks with any pay, oldest first. Their `grossCents` add up to `grossCents`. */
  weeks: WeekSubtotal[];
  tier1OvertimeMinutes: number;
  tier2OvertimeMinutes: number;
  /** The least certain status of any worked minute. */
  minimumStatus: MinimumStatus;
}

/** Wages and minutes follow the workday. The shift count and tips follow the start day. */
export interface Earnings {
  shiftCount: number;
  workedMinutes: number;
  wagesCents: number;
  netTipsCents: number;
}
