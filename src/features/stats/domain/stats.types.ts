import type { DistanceUnit } from '@/features/jobs/domain/terms.types';
import type { Earnings } from '@/features/pay/domain/pay.types';
import type { DateRange } from '@/utils/calendarDate';

export const PERIOD_KINDS = ['week', 'month', 'year', 'all'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];
export type CalendarPeriodKind = Exclude<PeriodKind, 'all'>;

export interface StatsPeriod {
  kind: PeriodKind;
  /** For `all`, from the first record to the last. */
  range: DateRange;
}

/** The length of time behind one bar of the earnings chart. */
export type BucketUnit = 'day' | 'week' | 'month' | 'year';

export interface RangeEarnings {
  range: DateRange;
  earnings: Earnings;
}

export interface PeriodComparison {
  kind: CalendarPeriodKind;
  /** The period, up to today while it is in progress. */
  current: RangeEarnings;
  /** The same days of the previous period, or all of it once the period is over. */
  previous: RangeEarnings;
  previousTotal: RangeEarnings;
}

/** Net tips per hour over a group of shifts. */
export interface TipRate {
  shiftCount: number;
  /** Unrounded. */
  hourlyCents: number;
}

interface WeekdayTipRate extends TipRate {
  /** 0 is Sunday. */
  weekday: number;
}

interface SectionTipRate extends TipRate {
  jobName: string;
  section: string;
}

export type Daypart = 'lunch' | 'dinner';

interface DaypartTipRate extends TipRate {
  daypart: Daypart;
}

export interface TipStats {
  /** Only the weekdays with worked time, highest rate first. */
  weekdays: WeekdayTipRate[];
  /** Undefined unless a weekday has positive net tips. */
  bestWeekday: WeekdayTipRate | undefined;
  /** Only the dayparts with worked time, highest rate first. */
  dayparts: DaypartTipRate[];
  bestSection: SectionTipRate | undefined;
  cashTipsCents: number;
  cardTipsCents: number;
  tipOutCents: number;
  /** Pool shares less the user's own pooled tips. It can be negative. */
  poolChangeCents: number;
  salesCents: number;
  /** The cash and card tips of the shifts that have sales, as a percentage of `salesCents`. */
  salesPercent: number | undefined;
}

export type DistanceByUnit = Record<DistanceUnit, number>;

interface DistanceStats {
  periodTotal: DistanceByUnit;
  /** The year in which the period ends, or the current year if that is earlier. */
  year: number;
  yearTotal: DistanceByUnit;
}

export interface Stats {
  period: StatsPeriod;
  /** From the jobs' first shift or pay item to their last. */
  historyRange: DateRange;
  earnings: Earnings;
  bucketUnit: BucketUnit;
  /** Oldest first. Each is rounded by itself, so their sum can differ from `earnings` by cents. */
  buckets: RangeEarnings[];
  /** Undefined for all time, and when the previous period has no record. */
  comparison: PeriodComparison | undefined;
  tips: TipStats;
  distance: DistanceStats;
}
