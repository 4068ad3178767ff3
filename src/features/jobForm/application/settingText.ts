import type { TFunction } from 'i18next';

import { getSchedulePayday } from '@/features/jobs/domain/payday';
import { getSchedulePeriod } from '@/features/jobs/domain/payPeriod';
import type { Differential, Terms } from '@/features/jobs/domain/terms.types';
import { getRegionName } from '@/features/regions/application/regionText';
import type { MoneyTextContext } from '@/i18n/locale';
import type { CalendarDate } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

import type { SettingName } from '../domain/settings';

export interface SettingTextContext extends MoneyTextContext {
  /** A pay schedule is described by its period that contains this date. */
  date: CalendarDate;
}

export function getSettingLabel(name: SettingName, t: TFunction): string {
  switch (name) {
    case 'tipped':
      return t('jobs.tipped');
    case 'paySchedule':
      return t('jobs.sections.payPeriod.title');
    case 'workweek':
      return t('pdf.terms.workweekStart');
    case 'region':
      return t('regions.picker.label');
    case 'contractOvertime':
    case 'commission':
    case 'deliveryRate':
    case 'distanceRate':
    case 'tipPaymentMethod':
    case 'tipOutSource':
    case 'cardFee':
      return t(`jobs.settings.${name}`);
    case 'workday':
    case 'rounding':
    case 'autoMealBreak':
      return t(`pdf.terms.${name}`);
    default:
      return t(`pay.lines.${name}`);
  }
}

function describeSchedule(
  { paySchedule }: Terms,
  { t, formatter, date }: SettingTextContext,
): string {
  const period = getSchedulePeriod(paySchedule, date);
  const payday = getSchedulePayday(paySchedule, period.end);
  return joinParts([
    t(`jobs.payPeriod.kinds.${paySchedule.kind}`),
    formatter.formatDateRange(period, date),
    t('pay.summary.payday', { date: formatter.formatDate(payday, 'monthDay') }),
  ]);
}

function describeDifferential(
  differential: Differential,
  { formatter, currency }: SettingTextContext,
): string {
  const { startMinute, endMinute } = differential;
  const amount =
    differential.kind === 'flat'
      ? formatter.formatHourlyRate(differential.amountCents, currency)
      : formatter.formatPercent(differential.percent);
  const window = startMinute !== endMinute && formatter.formatTimeRange(startMinute, endMinute);
  return joinParts([`+${amount}`, window]);
}

function describeContractOvertime(
  { dailyMinutes, weeklyMinutes, multiplier }: NonNullable<Terms['contractOvertime']>,
  { t, formatter }: SettingTextContext,
): string {
  return joinParts([
    `× ${formatter.formatDecimalInput(multiplier)}`,
    dailyMinutes !== undefined &&
      `${t('jobs.contractOvertime.daily')} ${formatter.formatDuration(dailyMinutes)}`,
    weeklyMinutes !== undefined &&
      `${t('jobs.contractOvertime.weekly')} ${formatter.formatDuration(weeklyMinutes)}`,
  ]);
}

/** Returns the value of one setting in the user's language, or undefined when it is off. */
export function describeSetting(
  name: SettingName,
  settings: Terms,
  context: SettingTextContext,
): string | undefined {
  const { t, formatter, currency } = context;
  const { roundingMinutes, autoMealBreak, mealDeductionCents, wageSupplementPercent } = settings;
  const { workdayStartMinute, commission, deliveryRateCents, distanceRate } = settings;
  switch (name) {
    case 'tipped':
      return t(settings.tipped ? 'jobs.yes' : 'jobs.no');
    case 'paySchedule':
      return describeSchedule(settings, context);
    case 'workweek':
      return formatter.formatWeekday(settings.workweekStartDay, 'long');
    case 'rounding':
      return roundingMinutes === 0
        ? t('pdf.terms.noRounding')
        : t(`pdf.terms.roundingModes.${settings.roundingMode}`, { minutes: roundingMinutes });
    case 'autoMealBreak':
      if (!autoMealBreak) return undefined;
      return t('pdf.terms.autoMealBreakValue', {
        length: formatter.formatDuration(autoMealBreak.minutes),
        threshold: formatter.formatDuration(autoMealBreak.afterMinutes),
      });
    case 'mealDeduction':
      if (mealDeductionCents === 0) return undefined;
      return t('pdf.terms.perShift', {
        amount: formatter.formatMoney(mealDeductionCents, currency),
      });
    case 'wageSupplement':
      return wageSupplementPercent ? formatter.formatPercent(wageSupplementPercent) : undefined;
    case 'region':
      return getRegionName(settings, t);
    case 'workday':
      return workdayStartMinute === undefined
        ? t('pdf.terms.startDayWorkday')
        : t('pdf.terms.fixedWorkday', { time: formatter.formatTime(workdayStartMinute) });
    case 'contractOvertime':
      return (
        settings.contractOvertime && describeContractOvertime(settings.contractOvertime, context)
      );
    case 'commission':
      return (
        commission &&
        joinParts([
          formatter.formatPercent(commission.percent),
          t(`jobs.commission.modes.${commission.mode}`),
        ])
      );
    case 'deliveryRate':
      return deliveryRateCents === undefined
        ? undefined
        : formatter.formatMoney(deliveryRateCents, currency);
    case 'distanceRate':
      return (
        distanceRate &&
        `${formatter.formatPreciseMoney(distanceRate.rateCents, currency)}/${distanceRate.unit}`
      );
    case 'tipPaymentMethod':
      return settings.tipPaymentMethod && t(`jobs.tipPaymentMethods.${settings.tipPaymentMethod}`);
    case 'tipOutSource':
      return settings.tipOutSource && t(`jobs.tipOutSources.${settings.tipOutSource}`);
    case 'cardFee':
      return settings.cardFeePercent ? formatter.formatPercent(settings.cardFeePercent) : undefined;
    default:
      return settings[name] && describeDifferential(settings[name], context);
  }
}
