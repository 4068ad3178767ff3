import type {
  PayBreakdown,
  PayInputs,
  PayLineKind,
  PayTotals,
} from '@/features/pay/domain/pay.types';
import type { PremiumReason, RuleSet } from '@/features/regions/domain/ruleSet.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { CalendarDate } from '@/utils/calendarDate';

/** The lines that a payroll lists apart from the hours, and can leave out whole. */
export const OMISSIBLE_LINE_KINDS = [
  'splitShift',
  'missedMealBreak',
  'missedRestBreak',
  'spreadOfHours',
  'paidRestDay',
  'eveningAllowance',
  'nightAllowance',
  'serviceCharge',
  'deliveryPay',
  'commission',
  'commissionExcess',
  'paidLeave',
  'bonus',
  'wageSupplement',
] as const satisfies PayLineKind[];

/** A common payroll error, with the values that explain it to the user. */
export type PayrollError =
  /** `cashWageOnly` also leaves out the minimum-wage top-up. */
  | { kind: 'overtimeOnCashWage' | 'cashWageOnly'; cashWageCents: number; minWageCents: number }
  | {
      kind: 'noOvertimePremium' | 'twoWeeksAveraged' | 'dailyOvertimeIgnored';
      unpaidOvertimeMinutes: number;
    }
  | { kind: 'differentialsUnpaid' | 'midnightWorkday' | 'topUpPaidEarly' | 'allTipsMissing' }
  | { kind: 'lineUnpaid'; lineKind: (typeof OMISSIBLE_LINE_KINDS)[number] }
  | { kind: 'oldMinimum' | 'stateMinimum'; usedMinWageCents: number; minWageCents: number }
  | { kind: 'premiumUnpaid'; reason: PremiumReason }
  | { kind: 'oldSettings'; effectiveFrom: CalendarDate }
  | { kind: 'oldRate'; oldRateCents: number; newRateCents: number; effectiveFrom: CalendarDate }
  /** Any one of `shifts` fits. There are several when they earned the same. */
  | { kind: 'shiftMissing' | 'shiftTipsMissing' | 'shiftNetTipsMissing'; shifts: Shift[] }
  | { kind: 'mealBreakRemoved'; breakMinutes: number }
  | { kind: 'noMinimumTopUp' | 'tipsInGross' | 'tipOutTakenTwice'; amountCents: number }
  | { kind: 'cardFee'; percent: number; isForbidden: boolean };

export interface ScenarioContext extends PayInputs {
  ruleSet: RuleSet;
  expected: PayBreakdown;
  recalculate: (changes: Partial<PayInputs>) => PayBreakdown;
}

/** What a stub would show if the payroll had made `error`. */
export interface Scenario {
  error: PayrollError;
  pay: Pick<PayTotals, 'grossCents' | 'workedMinutes' | 'overtimeMinutes'>;
}
