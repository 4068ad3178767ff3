import type { Job } from '@/features/jobs/domain/job.types';
import type { PayBreakdown, PayTotals } from '@/features/pay/domain/pay.types';
import type { PremiumReason, RuleSet } from '@/features/regions/domain/ruleSet.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { CalendarDate, DateRange } from '@/utils/calendarDate';

import type { LoggedTips } from './loggedTips';

/** A common payroll error, with the figures that explain it to the user. */
export type PayrollError =
  /** `cashWageOnly` also leaves out the minimum-wage top-up. */
  | { kind: 'overtimeOnCashWage' | 'cashWageOnly'; cashWageCents: number; minWageCents: number }
  | {
      kind: 'noOvertimePremium' | 'twoWeeksAveraged' | 'dailyOvertimeIgnored';
      unpaidOvertimeMinutes: number;
    }
  | { kind: 'differentialsUnpaid' | 'splitShiftUnpaid' | 'midnightWorkday' }
  | { kind: 'premiumUnpaid'; reason: PremiumReason }
  | { kind: 'oldSettings'; effectiveFrom: CalendarDate }
  | { kind: 'oldRate'; oldRateCents: number; newRateCents: number; effectiveFrom: CalendarDate }
  /** Any one of `shifts` fits. There are several when they earned the same. */
  | { kind: 'shiftMissing'; shifts: Shift[] }
  | { kind: 'mealBreakRemoved'; breakMinutes: number }
  | { kind: 'noMinimumTopUp'; shortfallCents: number }
  | ({ kind: 'tipsInGross' } & LoggedTips);

/** The arguments of `calculatePay`. */
export interface PayInputs {
  job: Job;
  shifts: readonly Shift[];
  range: DateRange;
  ruleSet: RuleSet;
}

export interface ScenarioContext extends PayInputs {
  expected: PayBreakdown;
  recalculate: (changes: Partial<PayInputs>) => PayBreakdown;
}

/** What a stub would show if the payroll had made `error`. */
export interface Scenario {
  error: PayrollError;
  pay: Pick<PayTotals, 'grossCents' | 'workedMinutes' | 'overtimeMinutes'>;
}
