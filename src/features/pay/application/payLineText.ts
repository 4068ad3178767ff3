import type { TFunction } from 'i18next';

import type { MoneyTextContext } from '@/i18n/locale';
import { joinParts } from '@/utils/text';

import { getDisplayFactors } from '../domain/displayFactors';
import type { HourlyPayLine, PayLine } from '../domain/pay.types';

interface PayLineText {
  /** "Daily overtime · Holiday · Bartender" */
  title: string;
  /** "5 h × $7.25 × 1.5". Undefined for a line that is a plain amount. */
  arithmetic: string | undefined;
  /** "$30.00/h", the rate after the multiplier. Undefined when the line has no multiplier. */
  multipliedRate: string | undefined;
}

function formatTitle({ kind, reasons, role }: PayLine, t: TFunction): string {
  const reasonTexts = reasons.map((reason) => t(`pay.reasons.${reason}`));
  return joinParts([t(`pay.lines.${kind}`), ...reasonTexts, role]);
}

function formatFactors(line: HourlyPayLine, { formatter, currency }: MoneyTextContext): string {
  const { rateCents, multiplier } = getDisplayFactors(line);
  const rate = formatter.formatPreciseMoney(rateCents, currency);
  return multiplier === 1 ? rate : `${rate} × ${formatter.formatNumber(multiplier, 8)}`;
}

function formatArithmetic(line: PayLine, context: MoneyTextContext): string | undefined {
  const { formatter, currency } = context;
  const formatMoney = (cents: number): string => formatter.formatMoney(cents, currency);
  switch (line.formula) {
    case 'hourly':
      return `${formatter.formatDuration(line.minutes)} × ${formatFactors(line, context)}`;
    case 'count':
      return `${formatter.formatNumber(line.count)} × ${formatMoney(line.rateCents)}`;
    case 'difference':
      return `${formatMoney(line.requiredCents)} − ${formatMoney(line.coveredCents)}`;
    case 'percent':
      return `${formatter.formatPercent(line.percent, 4)} × ${formatMoney(line.baseCents)}`;
    case 'amount':
      return undefined;
  }
}

export function describePayLine(line: PayLine, context: MoneyTextContext): PayLineText {
  const { t, formatter, currency } = context;
  const hasMultiplier = line.formula === 'hourly' && line.multiplier !== 1;
  return {
    title: formatTitle(line, t),
    arithmetic: formatArithmetic(line, context),
    multipliedRate: hasMultiplier
      ? formatter.formatHourlyRate(line.rateCents * line.multiplier, currency)
      : undefined,
  };
}

/**
 * Returns "320 min × $7.25 × 1.5 ÷ 60", the form that a calculator accepts, for an hourly line
 * that is not in whole hours. Returns undefined for any other line.
 */
export function formatMinuteArithmetic(
  line: PayLine,
  context: MoneyTextContext,
): string | undefined {
  if (line.formula !== 'hourly' || line.minutes % 60 === 0) return undefined;
  const minutes = context.formatter.formatNumber(line.minutes);
  return `${context.t('common.minutes', { minutes })} × ${formatFactors(line, context)} ÷ 60`;
}
