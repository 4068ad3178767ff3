import type { MoneyTextContext } from '@/i18n/locale';

import type { PayrollError } from '../domain/payrollError.types';

/** Names `error` in a phrase with no pronoun, so that it fits text for the user and for others. */
export function describePayrollError(
  error: PayrollError,
  { t, formatter, currency }: MoneyTextContext,
): string {
  const { formatDate, formatDuration, formatPercent } = formatter;
  const formatMoney = (cents: number): string => formatter.formatMoney(cents, currency);
  switch (error.kind) {
    case 'overtimeOnCashWage':
    case 'cashWageOnly':
      return t(`causes.${error.kind}`, {
        cashWage: formatMoney(error.cashWageCents),
        minimum: formatMoney(error.minWageCents),
      });
    case 'noOvertimePremium':
    case 'twoWeeksAveraged':
    case 'dailyOvertimeIgnored':
      return t(`causes.${error.kind}`, { duration: formatDuration(error.unpaidOvertimeMinutes) });
    case 'differentialsUnpaid':
    case 'midnightWorkday':
    case 'topUpPaidEarly':
    case 'allTipsMissing':
      return t(`causes.${error.kind}`);
    case 'premiumUnpaid':
      return t('causes.amountUnpaid', { name: t(`causes.premiums.${error.reason}`) });
    case 'lineUnpaid':
      return t('causes.amountUnpaid', { name: t(`causes.lines.${error.lineKind}`) });
    case 'oldSettings':
      return t('causes.oldSettings', { date: formatDate(error.effectiveFrom, 'monthDayYear') });
    case 'oldRate':
      return t('causes.oldRate', {
        oldRate: formatMoney(error.oldRateCents),
        newRate: formatMoney(error.newRateCents),
        date: formatDate(error.effectiveFrom, 'monthDayYear'),
      });
    case 'stateMinimum':
    case 'oldMinimum':
      return t(`causes.${error.kind}`, {
        usedMinimum: formatMoney(error.usedMinWageCents),
        minimum: formatMoney(error.minWageCents),
      });
    case 'shiftMissing':
    case 'shiftTipsMissing':
    case 'shiftNetTipsMissing':
      return t(`causes.${error.kind}`, {
        count: error.shifts.length,
        dates: error.shifts
          .map(({ date }) => formatDate(date, error.shifts[1] ? 'monthDay' : 'weekdayMonthDay'))
          .join(', '),
      });
    case 'mealBreakRemoved':
      return t('causes.mealBreakRemoved', { minutes: error.breakMinutes });
    case 'noMinimumTopUp':
    case 'tipsInGross':
    case 'tipOutTakenTwice':
      return t(`causes.${error.kind}`, { amount: formatMoney(error.amountCents) });
    case 'cardFee':
      return t('causes.cardFee', { percent: formatPercent(error.percent) });
  }
}

/** Tells the user the likely cause, and what to know before acting on it. */
export function explainPayrollError(error: PayrollError, context: MoneyTextContext): string {
  const { t } = context;
  const sentence = t('causes.sentence', { cause: describePayrollError(error, context) });
  switch (error.kind) {
    case 'twoWeeksAveraged':
    case 'midnightWorkday':
    case 'topUpPaidEarly':
    case 'allTipsMissing':
      return `${sentence} ${t(`causes.notes.${error.kind}`)}`;
    case 'lineUnpaid':
      return error.lineKind === 'splitShift'
        ? `${sentence} ${t('causes.notes.splitShift')}`
        : sentence;
    case 'cardFee':
      return error.isForbidden ? `${sentence} ${t('causes.notes.forbiddenCardFee')}` : sentence;
    default:
      return sentence;
  }
}
