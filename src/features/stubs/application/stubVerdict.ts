import type { Job } from '@/features/jobs/domain/job.types';
import type { Locale } from '@/i18n/locale';
import type { Tone } from '@/theme/tones';

import { isWithinRounding, type StubComparison } from '../domain/compareStub';
import type { PayrollError } from '../domain/payrollError.types';

interface StubVerdict {
  tone: Tone;
  title: string;
  message: string;
}

export function describePayrollError(
  error: PayrollError,
  currency: string,
  locale: Locale,
): string {
  const { t } = locale;
  const { formatDate, formatDuration } = locale.formatter;
  const formatMoney = (cents: number): string => locale.formatter.formatMoney(cents, currency);
  switch (error.kind) {
    case 'overtimeOnCashWage':
    case 'cashWageOnly':
      return t(`stubs.causes.${error.kind}`, {
        cashWage: formatMoney(error.cashWageCents),
        minimum: formatMoney(error.minWageCents),
      });
    case 'noOvertimePremium':
    case 'twoWeeksAveraged':
    case 'dailyOvertimeIgnored':
      return t(`stubs.causes.${error.kind}`, {
        duration: formatDuration(error.unpaidOvertimeMinutes),
      });
    case 'differentialsUnpaid':
    case 'splitShiftUnpaid':
    case 'midnightWorkday':
      return t(`stubs.causes.${error.kind}`);
    case 'premiumUnpaid':
      return t('stubs.causes.premiumUnpaid', { premium: t(`stubs.premiums.${error.reason}`) });
    case 'oldSettings':
      return t('stubs.causes.oldSettings', {
        date: formatDate(error.effectiveFrom, 'monthDayYear'),
      });
    case 'oldRate':
      return t('stubs.causes.oldRate', {
        oldRate: formatMoney(error.oldRateCents),
        newRate: formatMoney(error.newRateCents),
        date: formatDate(error.effectiveFrom, 'monthDayYear'),
      });
    case 'shiftMissing':
      return t('stubs.causes.shiftMissing', {
        count: error.shifts.length,
        dates: error.shifts.map((shift) => formatDate(shift.date, 'monthDay')).join(', '),
      });
    case 'mealBreakRemoved':
      return t('stubs.causes.mealBreakRemoved', { minutes: error.breakMinutes });
    case 'noMinimumTopUp':
      return t('stubs.causes.noMinimumTopUp', { amount: formatMoney(error.shortfallCents) });
    case 'tipsInGross':
      return t('stubs.causes.tipsInGross', {
        amount: formatMoney(error.tipsCents),
        tips: t(`stubs.tipBases.${error.basis}`),
      });
  }
}

export function getStubVerdict(
  job: Job,
  { outcome, grossCents, workedMinutes, tipsCents }: StubComparison,
  likelyCause: PayrollError | undefined,
  locale: Locale,
): StubVerdict {
  const { t } = locale;
  const formatMagnitude = (cents: number): string =>
    locale.formatter.formatMoney(Math.abs(cents), job.currency);
  const amount = formatMagnitude(grossCents.difference);
  const causeText = likelyCause && describePayrollError(likelyCause, job.currency, locale);

  if (outcome === 'short') {
    const message = causeText ?? t(workedMinutes ? 'stubs.noCause' : 'stubs.noCauseWithoutHours');
    return { tone: 'negative', title: t('stubs.outcomes.short', { amount }), message };
  }
  if (outcome === 'over') {
    const message = causeText ?? t('stubs.noCauseOver');
    return { tone: 'accent', title: t('stubs.outcomes.over', { amount }), message };
  }
  if (tipsCents && !isWithinRounding(tipsCents.difference)) {
    const message = t(`stubs.tipsDiffer.${tipsCents.difference < 0 ? 'less' : 'more'}`, {
      amount: formatMagnitude(tipsCents.difference),
    });
    return { tone: 'caution', title: t('stubs.tipsDiffer.title'), message };
  }
  const message =
    outcome === 'match' ? t('stubs.exactMatch') : t('stubs.roundingMatch', { amount });
  return { tone: 'positive', title: t('stubs.outcomes.match'), message };
}
