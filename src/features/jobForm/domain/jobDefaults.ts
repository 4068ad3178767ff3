import { createJob } from '@/features/jobs/domain/createJob';
import type { Job } from '@/features/jobs/domain/job.types';
import type { PayPeriodKind } from '@/features/jobs/domain/terms.types';
import type { RuleSet } from '@/features/regions/domain/ruleSet.types';
import type { RuleSetId } from '@/features/regions/domain/ruleSetIds';
import { getRuleSet, listRuleSets } from '@/features/regions/domain/ruleSets';
import { type CalendarDate, getMonth, getWeekday, getWeekRange } from '@/utils/calendarDate';

interface DeviceRegion {
  regionCode: string | null;
  currencyCode: string | null;
  languageCodes: readonly string[];
  timeZone: string;
}

type JobRegion = Pick<Job, 'ruleSetId' | 'currency'>;

const FRIDAY = 5;

/** Time zones whose users nearly all work under one rule set. */
const TIME_ZONE_RULE_SETS: Partial<Record<string, RuleSetId>> = {
  'America/Anchorage': 'us-ak',
  'America/Phoenix': 'us-az',
  'Pacific/Honolulu': 'us-hi',
  'America/Puerto_Rico': 'us-pr',
  'America/Vancouver': 'ca-bc',
  'America/Edmonton': 'ca-ab',
  'America/Montreal': 'ca-qc',
};

/** By country code. The other countries default to weekly pay. */
const USUAL_PAY_PERIODS: Partial<Record<string, PayPeriodKind>> = {
  CA: 'biweekly',
  CO: 'semimonthly',
  DO: 'semimonthly',
  PH: 'semimonthly',
  AE: 'monthly',
  AR: 'monthly',
  BR: 'monthly',
  CL: 'monthly',
  PE: 'monthly',
};

/** The countries where a month, or half of one, is usually paid on its last day. */
const PERIOD_END_PAYDAY_COUNTRIES = ['CL', 'CO', 'DO', 'MX', 'PE', 'PH'];
const MONTH_PAYDAY_OFFSET_DAYS = 5;

type JobSchedule = Pick<Job, 'ruleSetId' | 'payPeriod' | 'periodAnchor'>;

function isPaidByWeeks({ payPeriod }: JobSchedule): boolean {
  return payPeriod === 'weekly' || payPeriod === 'biweekly';
}

function proposeRuleSet({ regionCode, languageCodes, timeZone }: DeviceRegion): RuleSet {
  const zoneRuleSetId = TIME_ZONE_RULE_SETS[timeZone];
  if (zoneRuleSetId?.startsWith(`${regionCode?.toLowerCase()}-`)) return getRuleSet(zoneRuleSetId);

  // Canada has no national rule set, and Ontario and Québec share a time zone.
  if (regionCode === 'CA') {
    if (timeZone !== 'America/Toronto') return getRuleSet('custom');
    return getRuleSet(languageCodes[0] === 'fr' ? 'ca-qc' : 'ca-on');
  }
  return (
    listRuleSets().find(({ countryCode }) => countryCode === regionCode) ?? getRuleSet('custom')
  );
}

export function proposeRegion(device: DeviceRegion): JobRegion {
  const ruleSet = proposeRuleSet(device);
  return { ruleSetId: ruleSet.id, currency: ruleSet.currency ?? device.currencyCode ?? 'USD' };
}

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
export function proposeWorkweekStartDay(job: JobSchedule, savedDay?: number): number {
  return isPaidByWeeks(job)
    ? getWeekday(job.periodAnchor)
    : (savedDay ?? getRuleSet(job.ruleSetId).workweekStartDay);
}

/** Proposes the first Friday from the end of a weekly or biweekly period, or else the region's day. */
export function proposePaydayOffsetDays(job: JobSchedule): number {
  if (isPaidByWeeks(job)) {
    const lastWeekday = (getWeekday(job.periodAnchor) + 6) % 7;
    return (FRIDAY - lastWeekday + 7) % 7;
  }
  const { countryCode = '' } = getRuleSet(job.ruleSetId);
  return PERIOD_END_PAYDAY_COUNTRIES.includes(countryCode) ? 0 : MONTH_PAYDAY_OFFSET_DAYS;
}

/** Returns the usual pay period of a region. */
export function proposeSchedule(ruleSetId: string, today: CalendarDate): JobSchedule {
  const { countryCode = '', workweekStartDay } = getRuleSet(ruleSetId);
  const payPeriod = USUAL_PAY_PERIODS[countryCode] ?? 'weekly';
  return {
    ruleSetId,
    payPeriod,
    periodAnchor: proposePeriodAnchor(payPeriod, workweekStartDay, today),
  };
}

/** Returns the defaults of a new job. The user still has to give its name and its rate. */
export function proposeJob(
  id: string,
  { ruleSetId, currency }: JobRegion,
  today: CalendarDate,
): Job {
  const schedule = proposeSchedule(ruleSetId, today);
  return createJob({
    ...schedule,
    id,
    name: '',
    currency,
    rates: [{ effectiveFrom: today, baseRateCents: 0 }],
    paydayOffsetDays: proposePaydayOffsetDays(schedule),
  });
}
