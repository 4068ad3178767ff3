import type { TFunction } from 'i18next';

import { getPayday } from '@/features/jobs/domain/payday';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import type { Differential, Terms } from '@/features/jobs/domain/terms.types';
import type { MoneyTextContext } from '@/i18n/locale';
import type { CalendarDate } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

import type { SettingName } from '../domain/settingChanges';

interface SettingTextContext extends MoneyTextContext {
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
    case 'rounding':
    case 'autoMealBreak':
      return t(`pdf.terms.${name}`);
    default:
      return t(`pay.lines.${name}`);
  }
}

function describeSchedule(
  { payPeriod, periodAnchor, paydayOffsetDays }: Terms,
  { t, formatter, date }: SettingTextContext,
): string {
  const period = getPayPeriod({ payPeriod, periodAnchor }, date);
  const payday = getPayday({ payPeriod, paydayOffsetDays }, period);
  return joinParts([
    t(`jobs.payPeriod.kinds.${payPeriod}`),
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

/** Returns the value of one setting in the user's language, or undefined when it is off. */
export function describeSetting(
  name: SettingName,
  settings: Terms,
  context: SettingTextContext,
): string | undefined {
  const { t, formatter, currency } = context;
  const { roundingMinutes, autoMealBreak, mealDeductionCents, wageSupplementPercent } = settings;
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
    default:
      return settings[name] && describeDifferential(settings[name], context);
  }
}
