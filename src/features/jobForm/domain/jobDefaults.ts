import { createJob, createRole, createTerms } from '@/features/jobs/domain/createJob';
import type { Job } from '@/features/jobs/domain/job.types';
import type {
  MonthPayday,
  PayPeriodKind,
  PaySchedule,
  Terms,
} from '@/features/jobs/domain/terms.types';
import type { RegionAnswers } from '@/features/regions/domain/regionAnswers';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import {
  type CalendarDate,
  getDayOfMonth,
  getMonth,
  getWeekday,
  getWeekRange,
} from '@/utils/calendarDate';

const FRIDAY = 5;

type JobSchedule = Pick<Terms, 'ruleSetId'> & Pick<PaySchedule, 'kind' | 'periodAnchor'>;

export type MonthPaydayName = 'firstHalfPayday' | 'secondHalfPayday' | 'payday';

/** The paydays that the user chose. A null one follows the proposal. */
export type PaydayChoices = Record<MonthPaydayName, MonthPayday | null> & {
  paydayOffsetDays: number | null;
};

export function proposePeriodAnchor(
  payPeriod: PayPeriodKind,
  workweekStartDay: number,
  today: CalendarDate,
): CalendarDate {
  return payPeriod === 'monthly'
    ? `${getMonth(today)}-01`
    : getWeekRange(today, workweekStartDay).start;
}

/** Returns the first weekday of a weekly or biweekly period, else `savedDay`, else the region's day. */
export function proposeWorkweekStartDay(
  { ruleSetId, kind, periodAnchor }: JobSchedule,
  savedDay?: number,
): number {
  return kind === 'weekly' || kind === 'biweekly'
    ? getWeekday(periodAnchor)
    : (savedDay ?? getRuleSet(ruleSetId).workweekStartDay);
}

/** Proposes the last day of a period that starts on `startDay` of a month, or the 5th day after it. */
function proposeMonthEndPayday(
  startDay: number,
  paysOnPeriodEnd: boolean | undefined,
): MonthPayday {
  const dayIndex = startDay - 1 + (paysOnPeriodEnd ? 30 : 35);
  return { monthOffset: Math.floor(dayIndex / 31), dayOfMonth: (dayIndex % 31) + 1 };
}

/** Completes `choices` with the first Friday from the end of a week, or the region's day of the month. */
export function createPaySchedule(
  { ruleSetId, kind, periodAnchor }: JobSchedule,
  choices: Partial<PaydayChoices> = {},
): PaySchedule {
  const { paysOnPeriodEnd } = getRuleSet(ruleSetId);
  switch (kind) {
    case 'semimonthly':
      return {
        kind,
        periodAnchor,
        firstHalfPayday: choices.firstHalfPayday ?? {
          monthOffset: 0,
          dayOfMonth: paysOnPeriodEnd ? 15 : 20,
        },
        secondHalfPayday: choices.secondHalfPayday ?? proposeMonthEndPayday(1, paysOnPeriodEnd),
      };
    case 'monthly':
      return {
        kind,
        periodAnchor,
        payday:
          choices.payday ?? proposeMonthEndPayday(getDayOfMonth(periodAnchor), paysOnPeriodEnd),
      };
    default: {
      const lastWeekday = (getWeekday(periodAnchor) + 6) % 7;
      return {
        kind,
        periodAnchor,
        paydayOffsetDays: choices.paydayOffsetDays ?? (FRIDAY - lastWeekday + 7) % 7,
      };
    }
  }
}

/** Returns the usual pay period of a region. */
export function proposeSchedule(ruleSetId: string, today: CalendarDate): JobSchedule {
  const { usualPayPeriod: kind = 'weekly', workweekStartDay } = getRuleSet(ruleSetId);
  return { ruleSetId, kind, periodAnchor: proposePeriodAnchor(kind, workweekStartDay, today) };
}

/** Returns the defaults of a new job. The user still has to give its name and its rate. */
export function proposeJob(
  id: string,
  { needsRegionReview, needsOptionAnswer, ...region }: RegionAnswers,
  currency: string,
  today: CalendarDate,
): Job {
  const paySchedule = createPaySchedule(proposeSchedule(region.ruleSetId, today));
  return createJob({
    id,
    name: '',
    currency,
    needsRegionReview,
    needsOptionAnswer,
    terms: [createTerms({ ...region, paySchedule })],
    roles: [createRole({ rates: [{ baseRateCents: 0 }] })],
  });
}
