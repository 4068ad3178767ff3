import type { Job, PoolMethod, Rate, TipOutRule } from '@/features/jobs/domain/job.types';
import type { Differential, DistanceUnit } from '@/features/jobs/domain/terms.types';
import type { CalendarDate } from '@/utils/calendarDate';

/** A `string` field holds the text as typed, under the name of the number that it parses to. */
export interface RateValues {
  effectiveFrom: CalendarDate;
  baseRateCents: string;
  cashWageCents: string;
  minWageCents: string;
  minCashWageCents: string;
}

export type RatePath = `roles.${number}.currentRate` | `roles.${number}.otherRates.${number}`;

export interface RoleValues {
  archived: boolean;
  /** The role's stored rows, with the one in force first. Empty for a new role. */
  savedRates: Rate[];
  name: string;
  currentRate: RateValues;
  otherRates: RateValues[];
}

export interface DifferentialValues {
  isEnabled: boolean;
  kind: Differential['kind'];
  amountCents: string;
  percent: string;
  isAllDay: boolean;
  startMinute: number;
  endMinute: number;
}

export interface TipOutRuleValues {
  id: string;
  name: string;
  kind: TipOutRule['kind'];
  amountCents: string;
  percent: string;
  salesCategory: string;
}

type UnconvertedField =
  | 'id'
  | 'name'
  | 'employer'
  | 'currency'
  | 'tipped'
  | 'ruleSetId'
  | 'options'
  | 'payPeriod'
  | 'roundingMinutes'
  | 'roundingMode'
  | 'earlierSettings'
  | 'holidays'
  | 'specialHolidays'
  | 'tracksServiceCharge'
  | 'archived';

/** A group that is switched off keeps its text, so that switching it back on loses nothing. */
export interface JobFormValues extends Pick<Job, UnconvertedField> {
  employerAddress: string;
  roles: RoleValues[];
  /** `periodAnchor` for monthly pay. */
  monthAnchor: CalendarDate;
  /** `periodAnchor` for every other kind of pay period. */
  weekAnchor: CalendarDate;
  /** `null` follows `proposePaydayOffsetDays`. */
  paydayOffsetDays: number | null;
  /** `null` follows `proposeWorkweekStartDay`. */
  workweekStartDay: number | null;
  /** Undefined for a new job. */
  savedWorkweekStartDay: number | undefined;
  fixedWorkday: { isEnabled: boolean; startMinute: number };
  contractOvertime: {
    isEnabled: boolean;
    dailyMinutes: string;
    weeklyMinutes: string;
    multiplier: string;
  };
  mealDeductionCents: string;
  autoMealBreak: { isEnabled: boolean; minutes: string; afterMinutes: string };
  wageSupplementPercent: string;
  nightDifferential: DifferentialValues;
  weekendDifferential: DifferentialValues;
  holidayDifferential: DifferentialValues;
  tipOutRules: TipOutRuleValues[];
  poolMethod: PoolMethod | null;
  distance: { isEnabled: boolean; unit: DistanceUnit };
}
