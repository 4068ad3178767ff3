import type { TFunction } from 'i18next';

import type { MoneyTextContext } from '@/i18n/locale';
import { joinParts } from '@/utils/text';

import { getDisplayRateCents } from '../domain/displayRate';
import type { HourlyPayLine, PayLine } from '../domain/pay.types';

const MULTIPLIER_DIGIT_COUNT = 6;

interface PayLineText {
  /** "Daily overtime · Holiday · Bartender" */
  title: string;
  /** "5 h × $5.755". Undefined for a line that is a plain amount. */
  arithmetic: string | undefined;
  /** "$7.25 × 1.5 − $5.12 tip credit". Undefined when the paid rate needs no explanation. */
  rateDetail: string | undefined;
}

function formatTitle({ kind, reasons, role }: PayLine, t: TFunction): string {
  const reasonTexts = reasons.map((reason) => t(`pay.reasons.${reason}`));
  return joinParts([t(`pay.lines.${kind}`), ...reasonTexts, role]);
}

function formatPaidRate(line: HourlyPayLine, { formatter, currency }: MoneyTextContext): string {
  return formatter.formatPreciseMoney(getDisplayRateCents(line, currency), currency);
}

function formatArithmetic(line: PayLine, context: MoneyTextContext): string | undefined {
  const { formatter, currency } = context;
  const formatMoney = (cents: number): string => formatter.formatPreciseMoney(cents, currency);
  switch (line.formula) {
    case 'hourly':
      return `${formatter.formatDuration(line.minutes)} × ${formatPaidRate(line, context)}`;
    case 'count':
      return `${formatter.formatNumber(line.count)} × ${formatMoney(line.rateCents)}`;
    case 'difference':
      if (line.coveredCents === 0) return undefined;
      return `${formatMoney(line.requiredCents)} − ${formatMoney(line.coveredCents)}`;
    case 'percent':
      return `${formatter.formatPercent(line.percent, 4)} × ${formatMoney(line.baseCents)}`;
    case 'amount':
      return undefined;
  }
}

function formatMultiplier(
  { kind, multiplier }: HourlyPayLine,
  { formatter }: MoneyTextContext,
): string {
  if (kind === 'paidRestDay') return ` ÷ ${formatter.formatNumber(1 / multiplier)}`;
  return multiplier === 1 ? '' : ` × ${formatter.formatNumber(multiplier, MULTIPLIER_DIGIT_COUNT)}`;
}

function formatRateDetail(line: PayLine, context: MoneyTextContext): string | undefined {
  if (line.formula !== 'hourly') return undefined;
  const { t, formatter, currency } = context;
  const formatRate = (cents: number): string =>
    formatter.formatPreciseMoney(Math.round(cents * 100) / 100, currency);
  const deductions = (['tipCredit', 'belowMinimum'] as const)
    .filter((name) => line[`${name}Cents`] > 0)
    .map((name) => t(`pay.rateParts.${name}`, { amount: formatRate(line[`${name}Cents`]) }));
  if (line.multiplier === 1 && deductions.length === 0) return undefined;
  return [formatRate(line.baseRateCents) + formatMultiplier(line, context), ...deductions].join(
    ' − ',
  );
}

export function describePayLine(line: PayLine, context: MoneyTextContext): PayLineText {
  return {
    title: formatTitle(line, context.t),
    arithmetic: formatArithmetic(line, context),
    rateDetail: formatRateDetail(line, context),
  };
}

/**
 * Returns every step of `line`, one on each row: how its rate arises, its arithmetic and, unless it
 * is in whole hours, "320 min × $10.875 ÷ 60", the form that a calculator accepts.
 */
export function formatFullArithmetic(line: PayLine, context: MoneyTextContext): string | undefined {
  const { arithmetic, rateDetail } = describePayLine(line, context);
  if (line.formula !== 'hourly') return arithmetic;
  const rate = formatPaidRate(line, context);
  const minutes = context.t('common.minutes', {
    minutes: context.formatter.formatNumber(line.minutes),
  });
  return joinParts(
    [
      rateDetail && `${rateDetail} = ${rate}`,
      arithmetic,
      line.minutes % 60 === 0 ? undefined : `= ${minutes} × ${rate} ÷ 60`,
    ],
    '\n',
  );
}
