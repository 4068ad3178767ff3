import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet, getTerms, listTerms, overrideTerms } from '@/features/jobs/domain/terms';
import { describeRuleSet } from '@/features/regions/application/ruleSetText';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { Locale } from '@/i18n/locale';
import { type DateRange, isDateInRange } from '@/utils/calendarDate';

import type { PayLine, PayLineKind, PayRecords } from '../domain/pay.types';
import { getWorkedMinutes } from '../domain/workedTime';
import { describePayLine, formatFullArithmetic } from './payLineText';
import { getLineMinutes, getPayInputs } from './payQueries';

interface ExplanationContext {
  job: Job;
  records: PayRecords;
  period: DateRange;
  locale: Locale;
}

/** What is behind one amount on the Pay tab, in the user's language. */
export interface PayExplanation {
  title: string;
  amount: string;
  arithmetic?: string;
  rules: string[];
  /** The statute and its date, when the amount comes from the law and not from the job's terms. */
  source?: string;
  /** Oldest first. `share` is the shift's part of what was counted: time, money or deliveries. */
  shifts: { shift: Shift; share: string }[];
}

const OVERTIME_KINDS: readonly PayLineKind[] = [
  'dailyOvertime',
  'weeklyOvertime',
  'seventhDay',
  'doubleTime',
  'extendedOvertime',
];

/** These pay one hour for a whole workday, so no shift has minutes of its own in them. */
const EXTRA_HOUR_KINDS: readonly PayLineKind[] = [
  'missedMealBreak',
  'missedRestBreak',
  'spreadOfHours',
];

const CONTRACTUAL_KINDS: readonly PayLineKind[] = [
  'nightDifferential',
  'weekendDifferential',
  'holidayDifferential',
  'serviceCharge',
  'deliveryPay',
  'commission',
  'commissionExcess',
  'bonus',
  'paidLeave',
  'wageSupplement',
  'mealDeduction',
  'deductionLimit',
  'periodRounding',
];

function formatLineShare(line: PayLine, shift: Shift, context: ExplanationContext): string {
  const { job, records, period, locale } = context;
  const { formatDuration, formatMoney, formatNumber } = locale.formatter;
  if (line.formula === 'hourly' && !EXTRA_HOUR_KINDS.includes(line.kind)) {
    return formatDuration(getLineMinutes(job, records, period, line, shift.id));
  }
  if (line.kind === 'deliveryPay') return formatNumber(shift.deliveryCount ?? 0);
  if (line.kind === 'commission' || line.kind === 'commissionExcess')
    return formatMoney(shift.salesCents ?? 0, job.currency);
  if (line.kind === 'serviceCharge') return formatMoney(shift.serviceChargeCents, job.currency);
  if (line.kind === 'mealDeduction' && line.formula === 'count')
    return formatMoney(-line.rateCents, job.currency);
  return formatDuration(getWorkedMinutes(job, shift));
}

export function explainPayLine(line: PayLine, context: ExplanationContext): PayExplanation {
  const { job, records, period, locale } = context;
  const { t } = locale;
  const textContext = { ...locale, currency: job.currency };
  const { title } = describePayLine(line, textContext);
  const ruleSetText = describeRuleSet(getTerms(job, period.start), period.start, locale);

  const rules = [t(`pay.rules.${line.kind}`)];
  if (OVERTIME_KINDS.includes(line.kind)) {
    rules.push(ruleSetText.rule);
    if (line.formula === 'hourly' && line.multiplier === 1)
      rules.push(t('pay.rules.separatePremium'));
  }
  if (line.formula === 'hourly' && line.tipCreditCents > 0) rules.push(t('pay.rules.tipCredit'));
  if (line.formula === 'hourly' && line.belowMinimumCents > 0)
    rules.push(t('pay.rules.belowMinimum'));
  if (line.reasons.includes('night') && getJobRuleSet(job, period.start).hasShortNightHour)
    rules.push(t('pay.rules.shortNightHour'));
  return {
    title,
    amount: locale.formatter.formatMoney(line.amountCents, job.currency),
    arithmetic: formatFullArithmetic(line, textContext),
    rules,
    source: CONTRACTUAL_KINDS.includes(line.kind) ? undefined : ruleSetText.source,
    shifts: getPayInputs(job, records, period)
      .shifts.filter((shift) => line.shiftIds.includes(shift.id))
      .map((shift) => ({ shift, share: formatLineShare(line, shift, context) })),
  };
}

export function explainGross(
  grossCents: number,
  { job, period, locale }: ExplanationContext,
): PayExplanation {
  const { t } = locale;
  const { name, rule, notCounted, source } = describeRuleSet(
    getTerms(job, period.start),
    period.start,
    locale,
  );
  return {
    title: t('pay.gross'),
    amount: locale.formatter.formatMoney(grossCents, job.currency),
    rules: [t('pay.rules.gross'), t('pay.rules.region', { name, rule }), notCounted],
    source,
    shifts: [],
  };
}

export function explainRounding(
  grossCents: number,
  roundingEffectCents: number,
  { job, records, period, locale }: ExplanationContext,
): PayExplanation {
  const { t } = locale;
  const { formatMoney, formatSignedMoney, formatSignedDuration } = locale.formatter;
  const unroundedCents = grossCents - roundingEffectCents;
  const unroundedJob = overrideTerms(job, { roundingMinutes: 0 });
  const roundingRules = listTerms(job, period)
    .filter(({ roundingMinutes }) => roundingMinutes > 0)
    .map(({ roundingMode, roundingMinutes }) =>
      t(`pay.rounding.modes.${roundingMode}`, { minutes: roundingMinutes }),
    );
  const getEffectMinutes = (shift: Shift): number =>
    getWorkedMinutes(job, shift) - getWorkedMinutes(unroundedJob, shift);
  return {
    title: t('pay.rounding.title'),
    amount: formatSignedMoney(roundingEffectCents, job.currency),
    arithmetic: `${formatMoney(grossCents, job.currency)} − ${formatMoney(unroundedCents, job.currency)}`,
    rules: [t('pay.rounding.rule'), ...new Set(roundingRules)],
    shifts: getPayInputs(job, records, period)
      .shifts.filter((shift) => isDateInRange(shift.date, period) && getEffectMinutes(shift) !== 0)
      .map((shift) => ({ shift, share: formatSignedDuration(getEffectMinutes(shift)) })),
  };
}
