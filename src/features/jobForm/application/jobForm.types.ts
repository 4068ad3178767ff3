import type { Job, PoolMethod, TipOutRule, TypedMinimum } from '@/features/jobs/domain/job.types';
import type {
  Differential,
  DistanceUnit,
  PayPeriodKind,
  Terms,
} from '@/features/jobs/domain/terms.types';
import type { RegionAnswers } from '@/features/regions/domain/regionAnswers';
import type { CalendarDate } from '@/utils/calendarDate';

import type { PaydayChoices } from '../domain/jobDefaults';

export interface MinimumValues {
  kind: TypedMinimum['kind'];
  minWage: string;
  minCashWage: string;
}

export interface RoleValues {
  roleId: string;
  archived: boolean;
  name: string;
  baseRate: string;
  cashWage: string;
  /** Under the chosen rule set. */
  minimum: MinimumValues;
  /** By rule set id, so that picking another region and going back loses nothing. */
  otherMinimums: Record<string, MinimumValues>;
}

export interface DifferentialValues {
  isEnabled: boolean;
  kind: Differential['kind'];
  amount: string;
  percent: string;
  isAllDay: boolean;
  startMinute: number;
  endMinute: number;
}

export interface TipOutRuleValues {
  id: string;
  name: string;
  kind: TipOutRule['kind'];
  amount: string;
  percent: string;
  salesCategory: string;
}

/** A group that is switched off keeps its text, so that switching it back on loses nothing. */
export interface JobFormValues
  extends
    Pick<Job, 'id' | 'name' | 'employer' | 'currency' | 'tracksServiceCharge'>,
    Pick<Terms, 'tipped' | 'roundingMinutes' | 'roundingMode'> {
  employerAddress: string;
  region: RegionAnswers;
  roles: RoleValues[];
  payPeriod: PayPeriodKind;
  /** `periodAnchor` for monthly pay. */
  monthAnchor: CalendarDate;
  /** `periodAnchor` for every other kind of pay period. */
  weekAnchor: CalendarDate;
  paydays: PaydayChoices;
  /** True once the user has set the pay period, so that a change of country leaves it alone. */
  hasOwnSchedule: boolean;
  /** `null` follows `proposeWorkweekStartDay`. */
  workweekStartDay: number | null;
  /** Undefined for a new job. */
  savedWorkweekStartDay: number | undefined;
  fixedWorkday: { isEnabled: boolean; startMinute: number };
  contractOvertime: {
    isEnabled: boolean;
    dailyHours: string;
    weeklyHours: string;
    multiplier: string;
  };
  mealDeduction: string;
  autoMealBreak: { isEnabled: boolean; minutes: string; afterHours: string };
  wageSupplementPercent: string;
  nightDifferential: DifferentialValues;
  weekendDifferential: DifferentialValues;
  holidayDifferential: DifferentialValues;
  /** A stored holiday differential stays valid with no dates. */
  hasSavedHolidayDifferential: boolean;
  holidayDates: Pick<Job, 'holidays' | 'specialHolidays' | 'removedHolidays'>;
  commission: {
    isEnabled: boolean;
    percent: string;
    mode: NonNullable<Terms['commission']>['mode'];
  };
  deliveries: { isEnabled: boolean; rate: string };
  distance: { isEnabled: boolean; unit: DistanceUnit; rate: string };
  tipPaymentMethod: NonNullable<Terms['tipPaymentMethod']> | null;
  tipOutSource: NonNullable<Terms['tipOutSource']> | null;
  cardFeePercent: string;
  tipOutRules: TipOutRuleValues[];
  poolMethod: PoolMethod | null;
}
