import type { Job, Role, TipOutRule } from '@/features/jobs/domain/job.types';
import { findTypedMinimum, getRate } from '@/features/jobs/domain/rates';
import { getTerms } from '@/features/jobs/domain/terms';
import type { Differential } from '@/features/jobs/domain/terms.types';
import { createTimeWindow } from '@/features/regions/domain/timeWindow';
import type { Formatter, Locale } from '@/i18n/locale';
import { type CalendarDate } from '@/utils/calendarDate';

import {
  type PaydayChoices,
  proposePeriodAnchor,
  proposeWorkweekStartDay,
} from '../domain/jobDefaults';
import type {
  DifferentialValues,
  JobFormValues,
  MinimumValues,
  RoleValues,
  TipOutRuleValues,
} from './jobForm.types';

const DEFAULT_WINDOW = createTimeWindow(22, 6);
const MILE_REGION_CODES = ['US', 'PR', 'GB'];

export const EMPTY_MINIMUM: MinimumValues = { kind: 'local', minWage: '', minCashWage: '' };

export const PROPOSED_PAYDAYS: PaydayChoices = {
  paydayOffsetDays: null,
  firstHalfPayday: null,
  secondHalfPayday: null,
  payday: null,
};

export function createRoleValues(roleId: string, minimum = EMPTY_MINIMUM): RoleValues {
  return {
    roleId,
    archived: false,
    name: '',
    baseRate: '',
    cashWage: '',
    minimum,
    otherMinimums: {},
  };
}

export function createTipOutRuleValues(id: string): TipOutRuleValues {
  return { id, name: '', kind: 'pctSales', amount: '', percent: '', salesCategory: '' };
}

function toRoleValues(
  job: Job,
  role: Role,
  date: CalendarDate,
  { formatMoneyInput }: Formatter,
): RoleValues {
  function toMinimumValues(ruleSetId: string): MinimumValues {
    const {
      kind = 'local',
      minWageCents,
      minCashWageCents,
    } = findTypedMinimum(job, role.id, date, ruleSetId) ?? {};
    return {
      kind,
      minWage: formatMoneyInput(minWageCents),
      minCashWage: formatMoneyInput(minCashWageCents),
    };
  }
  const rate = getRate(job, role.id, date);
  return {
    roleId: role.id,
    archived: role.archived,
    name: role.name ?? '',
    baseRate: formatMoneyInput(rate.baseRateCents),
    cashWage: formatMoneyInput(rate.cashWageCents),
    minimum: toMinimumValues(getTerms(job, date).ruleSetId),
    otherMinimums: Object.fromEntries(
      job.minimums.map(({ ruleSetId }) => [ruleSetId, toMinimumValues(ruleSetId)]),
    ),
  };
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
    amount: differential?.kind === 'flat' ? formatMoneyInput(differential.amountCents) : '',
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
    amount: rule.kind === 'fixed' ? formatter.formatMoneyInput(rule.amountCents) : '',
    percent: rule.kind === 'fixed' ? '' : formatter.formatDecimalInput(rule.percent),
    salesCategory: rule.kind === 'pctSales' ? (rule.salesCategory ?? '') : '',
  };
}

/** Returns the values that `job` has on `date`. */
export function toJobFormValues(job: Job, date: CalendarDate, locale: Locale): JobFormValues {
  const { formatter, deviceLocale } = locale;
  const { id, name, employer, currency, tracksServiceCharge, distanceUnit } = job;
  const { holidays, specialHolidays, removedHolidays, needsRegionReview = false } = job;
  const terms = getTerms(job, date);
  const { ruleSetId, variantId, options, tipped, roundingMinutes, roundingMode } = terms;
  const { workweekStartDay, workdayStartMinute, contractOvertime, autoMealBreak } = terms;
  const { commission, deliveryRateCents, distanceRate } = terms;
  const { kind, periodAnchor, ...paydays } = terms.paySchedule;
  const isMonthly = kind === 'monthly';
  const proposedStartDay = proposeWorkweekStartDay({ ruleSetId, kind, periodAnchor });
  const defaultUnit = MILE_REGION_CODES.includes(deviceLocale.regionCode ?? '') ? 'mi' : 'km';
  return {
    id,
    name,
    employer,
    currency,
    tracksServiceCharge,
    tipped,
    roundingMinutes,
    roundingMode,
    employerAddress: job.employerAddress ?? '',
    region: {
      ruleSetId,
      variantId,
      options,
      needsRegionReview,
      needsOptionAnswer: job.needsOptionAnswer,
    },
    roles: job.roles.map((role) => toRoleValues(job, role, date, formatter)),
    payPeriod: kind,
    monthAnchor: isMonthly ? periodAnchor : proposePeriodAnchor('monthly', workweekStartDay, date),
    weekAnchor: isMonthly ? proposePeriodAnchor('weekly', workweekStartDay, date) : periodAnchor,
    paydays: { ...PROPOSED_PAYDAYS, ...paydays },
    hasOwnSchedule: true,
    workweekStartDay: workweekStartDay === proposedStartDay ? null : workweekStartDay,
    savedWorkweekStartDay: workweekStartDay,
    fixedWorkday: {
      isEnabled: workdayStartMinute !== undefined,
      startMinute: workdayStartMinute ?? 0,
    },
    contractOvertime: {
      isEnabled: contractOvertime !== undefined,
      dailyHours: formatter.formatHoursInput(contractOvertime?.dailyMinutes),
      weeklyHours: formatter.formatHoursInput(contractOvertime?.weeklyMinutes),
      multiplier: formatter.formatDecimalInput(contractOvertime?.multiplier ?? 1.5),
    },
    mealDeduction: formatter.formatMoneyInput(terms.mealDeductionCents || undefined),
    autoMealBreak: {
      isEnabled: autoMealBreak !== undefined,
      minutes: formatter.formatDecimalInput(autoMealBreak?.minutes ?? 30),
      afterHours: formatter.formatHoursInput(autoMealBreak?.afterMinutes ?? 360),
    },
    wageSupplementPercent: formatter.formatDecimalInput(terms.wageSupplementPercent),
    nightDifferential: toDifferentialValues(terms.nightDifferential, 'night', formatter),
    weekendDifferential: toDifferentialValues(terms.weekendDifferential, 'allDay', formatter),
    holidayDifferential: toDifferentialValues(terms.holidayDifferential, 'allDay', formatter),
    hasSavedHolidayDifferential: terms.holidayDifferential !== undefined,
    holidayDates: { holidays, specialHolidays, removedHolidays },
    commission: {
      isEnabled: commission !== undefined,
      percent: formatter.formatDecimalInput(commission?.percent),
      mode: commission?.mode ?? 'added',
    },
    deliveries: {
      isEnabled: deliveryRateCents !== undefined,
      rate: formatter.formatMoneyInput(deliveryRateCents),
    },
    distance: {
      isEnabled: (distanceRate ?? distanceUnit) !== undefined,
      unit: distanceRate?.unit ?? distanceUnit ?? defaultUnit,
      rate: distanceRate
        ? String(Math.round(distanceRate.rateCents * 10) / 1000).replace(
            '.',
            deviceLocale.decimalSeparator,
          )
        : '',
    },
    tipPaymentMethod: terms.tipPaymentMethod ?? null,
    tipOutSource: terms.tipOutSource ?? null,
    cardFeePercent: formatter.formatDecimalInput(terms.cardFeePercent),
    tipOutRules: job.tipOutRules.map((rule) => toTipOutRuleValues(rule, formatter)),
    poolMethod: job.poolMethod ?? null,
  };
}
