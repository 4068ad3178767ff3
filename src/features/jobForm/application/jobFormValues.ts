import type { Job, Rate, TipOutRule } from '@/features/jobs/domain/job.types';
import { getRate, sortRatesByDate } from '@/features/jobs/domain/rates';
import type { Differential } from '@/features/jobs/domain/terms.types';
import { createTimeWindow } from '@/features/regions/domain/timeWindow';
import type { Formatter, Locale } from '@/i18n/locale';
import { addMonths, type CalendarDate, getMonth } from '@/utils/calendarDate';

import { proposePeriodAnchor, proposeWorkweekStartDay } from '../domain/jobDefaults';
import type {
  DifferentialValues,
  JobFormValues,
  RateValues,
  RoleValues,
  TipOutRuleValues,
} from './jobForm.types';

const DEFAULT_WINDOW = createTimeWindow(22, 6);
const MILE_REGION_CODES = ['US', 'PR', 'GB'];

function createRateValues(effectiveFrom: CalendarDate): RateValues {
  return {
    effectiveFrom,
    baseRateCents: '',
    cashWageCents: '',
    minWageCents: '',
    minCashWageCents: '',
  };
}

/** Creates an empty rate that starts in the month before the role's earliest one. */
export function createEarlierRateValues({ currentRate, otherRates }: RoleValues): RateValues {
  const [earliestRate = currentRate] = sortRatesByDate([currentRate, ...otherRates]);
  return createRateValues(`${addMonths(getMonth(earliestRate.effectiveFrom), -1)}-01`);
}

export function createRoleValues(today: CalendarDate): RoleValues {
  const currentRate = createRateValues(today);
  return { archived: false, savedRates: [], name: '', currentRate, otherRates: [] };
}

/**
 * An override is relative to one region's minimum, so a change of region removes it. Clearing
 * `savedRates` too means that the removal is not taken for a rate change that needs a date.
 */
export function clearMinimumOverrides(role: RoleValues): RoleValues {
  const emptyInputs = { minWageCents: '', minCashWageCents: '' };
  const emptyAmounts = { minWageCents: undefined, minCashWageCents: undefined };
  return {
    ...role,
    savedRates: role.savedRates.map((rate) => ({ ...rate, ...emptyAmounts })),
    currentRate: { ...role.currentRate, ...emptyInputs },
    otherRates: role.otherRates.map((rate) => ({ ...rate, ...emptyInputs })),
  };
}

export function createTipOutRuleValues(id: string): TipOutRuleValues {
  return { id, name: '', kind: 'pctSales', amountCents: '', percent: '', salesCategory: '' };
}

function toRateValues(rate: Rate, { formatMoneyInput }: Formatter): RateValues {
  return {
    effectiveFrom: rate.effectiveFrom,
    baseRateCents: formatMoneyInput(rate.baseRateCents),
    cashWageCents: formatMoneyInput(rate.cashWageCents),
    minWageCents: formatMoneyInput(rate.minWageCents),
    minCashWageCents: formatMoneyInput(rate.minCashWageCents),
  };
}

function toRoleValues(
  rates: Job['rates'],
  today: CalendarDate,
  formatter: Formatter,
): RoleValues[] {
  // A shift with an unknown role is priced as the first role, so that role has to stay first.
  const fallbackRole = getRate({ rates }, undefined, today).role;
  const roles = new Set([fallbackRole, ...rates.map((rate) => rate.role)]);
  return [...roles].map((role) => {
    const currentRate = getRate({ rates }, role, today);
    const otherRates = sortRatesByDate(rates)
      .filter((rate) => rate.role === role && rate !== currentRate)
      .reverse();
    return {
      archived: currentRate.archived ?? false,
      savedRates: [currentRate, ...otherRates],
      name: role ?? '',
      currentRate: toRateValues(currentRate, formatter),
      otherRates: otherRates.map((rate) => toRateValues(rate, formatter)),
    };
  });
}

function toDifferentialValues(
  differential: Differential | undefined,
  defaultSpan: 'night' | 'allDay',
  { formatMoneyInput, formatDecimalInput }: Formatter,
): DifferentialValues {
  const isAllDay = differential
    ? differential.startMinute === differential.endMinute
    : defaultSpan === 'allDay';
  const { startMinute, endMinute } = differential && !isAllDay ? differential : DEFAULT_WINDOW;
  return {
    isEnabled: differential !== undefined,
    kind: differential?.kind ?? 'flat',
    amountCents: differential?.kind === 'flat' ? formatMoneyInput(differential.amountCents) : '',
    percent: differential?.kind === 'pct' ? formatDecimalInput(differential.percent) : '',
    isAllDay,
    startMinute,
    endMinute,
  };
}

function toTipOutRuleValues(rule: TipOutRule, formatter: Formatter): TipOutRuleValues {
  return {
    id: rule.id,
    name: rule.name,
    kind: rule.kind,
    amountCents: rule.kind === 'fixed' ? formatter.formatMoneyInput(rule.amountCents) : '',
    percent: rule.kind === 'fixed' ? '' : formatter.formatDecimalInput(rule.percent),
    salesCategory: rule.kind === 'pctSales' ? (rule.salesCategory ?? '') : '',
  };
}

export function toJobFormValues(job: Job, today: CalendarDate, locale: Locale): JobFormValues {
  const { formatter, deviceLocale } = locale;
  const { rates, periodAnchor, workdayStartMinute, distanceUnit, ...fields } = job;
  const { workweekStartDay, contractOvertime, autoMealBreak } = job;
  const isMonthly = job.payPeriod === 'monthly';
  const defaultUnit = MILE_REGION_CODES.includes(deviceLocale.regionCode ?? '') ? 'mi' : 'km';
  return {
    ...fields,
    employerAddress: job.employerAddress ?? '',
    roles: toRoleValues(rates, today, formatter),
    monthAnchor: isMonthly ? periodAnchor : proposePeriodAnchor('monthly', workweekStartDay, today),
    weekAnchor: isMonthly ? proposePeriodAnchor('weekly', workweekStartDay, today) : periodAnchor,
    workweekStartDay: workweekStartDay === proposeWorkweekStartDay(job) ? null : workweekStartDay,
    savedWorkweekStartDay: workweekStartDay,
    fixedWorkday: {
      isEnabled: workdayStartMinute !== undefined,
      startMinute: workdayStartMinute ?? 0,
    },
    contractOvertime: {
      isEnabled: contractOvertime !== undefined,
      dailyMinutes: formatter.formatHoursInput(contractOvertime?.dailyMinutes),
      weeklyMinutes: formatter.formatHoursInput(contractOvertime?.weeklyMinutes),
      multiplier: formatter.formatDecimalInput(contractOvertime?.multiplier ?? 1.5),
    },
    mealDeductionCents: formatter.formatMoneyInput(job.mealDeductionCents || undefined),
    autoMealBreak: {
      isEnabled: autoMealBreak !== undefined,
      minutes: formatter.formatDecimalInput(autoMealBreak?.minutes ?? 30),
      afterMinutes: formatter.formatHoursInput(autoMealBreak?.afterMinutes ?? 360),
    },
    wageSupplementPercent: formatter.formatDecimalInput(job.wageSupplementPercent),
    nightDifferential: toDifferentialValues(job.nightDifferential, 'night', formatter),
    weekendDifferential: toDifferentialValues(job.weekendDifferential, 'allDay', formatter),
    holidayDifferential: toDifferentialValues(job.holidayDifferential, 'allDay', formatter),
    tipOutRules: job.tipOutRules.map((rule) => toTipOutRuleValues(rule, formatter)),
    poolMethod: job.poolMethod ?? null,
    distance: { isEnabled: distanceUnit !== undefined, unit: distanceUnit ?? defaultUnit },
  };
}
