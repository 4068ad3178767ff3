import { groupBy, sumBy } from '@/utils/collections';
import { roundMoney } from '@/utils/money';

import { PAY_LINE_FORMULAS, type PayFormula, type PayLine } from '../pay.types';
import type { LineTotal } from './lineTotals';
import { getPaidHourlyCents } from './payEntry';

const KIND_ORDER = Object.keys(PAY_LINE_FORMULAS);

/** An hourly line multiplies its whole minutes once, so no floating-point error accumulates. */
function roundLineCents(total: LineTotal, currency: string): number {
  const isHourly = PAY_LINE_FORMULAS[total.kind] === 'hourly';
  const exactCents = isHourly
    ? (total.quantity * getPaidHourlyCents(total)) / 60
    : total.exactCents;
  return roundMoney(exactCents, currency);
}

function getFormula(total: LineTotal, currency: string): PayFormula {
  const { quantity, rateCents, premium, wage } = total;
  switch (PAY_LINE_FORMULAS[total.kind]) {
    case 'hourly':
      return {
        formula: 'hourly',
        minutes: quantity,
        rateCents: getPaidHourlyCents(total),
        baseRateCents: rateCents,
        multiplier: premium.multiplier,
        tipCreditCents: wage?.maxTipCreditCents ?? 0,
        belowMinimumCents: wage?.belowMinimumCents ?? 0,
      };
    case 'count':
      return { formula: 'count', count: quantity, rateCents: Math.abs(rateCents) };
    case 'percent':
      return { formula: 'percent', percent: rateCents * 100, baseCents: quantity };
    case 'difference': {
      const requiredCents = roundMoney(quantity, currency);
      const coveredCents = requiredCents - roundLineCents(total, currency);
      return { formula: 'difference', requiredCents, coveredCents };
    }
    case 'amount':
      return { formula: 'amount' };
  }
}

function createLine(total: LineTotal, currency: string): PayLine {
  return {
    kind: total.kind,
    amountCents: roundLineCents(total, currency),
    shiftIds: [...total.shiftIds],
    reasons: total.premium.reasons,
    role: total.wage?.roleName,
    ...getFormula(total, currency),
  };
}

function listShiftIds(totals: readonly LineTotal[]): string[] {
  return [...new Set(totals.flatMap((total) => [...total.shiftIds]))];
}

/** Lists one line for each percentage, on the sum of the rounded lines that earn it. */
function listSupplementLines(totals: readonly LineTotal[], currency: string): PayLine[] {
  const supplementedTotals = totals.filter((total) => total.supplementPercent > 0);
  return [...groupBy(supplementedTotals, (total) => total.supplementPercent)]
    .map(([percent, baseTotals]): PayLine => {
      const baseCents = sumBy(baseTotals, (total) => roundLineCents(total, currency));
      return {
        kind: 'wageSupplement',
        amountCents: roundMoney((baseCents * percent) / 100, currency),
        shiftIds: listShiftIds(baseTotals),
        reasons: [],
        formula: 'percent',
        percent,
        baseCents,
      };
    })
    .filter(({ amountCents }) => amountCents > 0);
}

export function sumLineCents(lines: readonly PayLine[]): number {
  return sumBy(lines, (line) => line.amountCents);
}

/**
 * Rounds `totals`, adds the lines that depend on their sum, and puts all in display order. With
 * `grossCents`, a last line makes the lines add up to it.
 */
export function listPayLines(
  totals: readonly LineTotal[],
  currency: string,
  grossCents?: number,
): PayLine[] {
  const lines = totals
    .map((total) => createLine(total, currency))
    .concat(listSupplementLines(totals, currency));
  function addAdjustment(kind: PayLine['kind'], targetCents: number): void {
    const amountCents = targetCents - sumLineCents(lines);
    if (amountCents === 0) return;
    lines.push({ kind, amountCents, shiftIds: [], reasons: [], formula: 'amount' });
  }

  addAdjustment('deductionLimit', Math.max(0, sumLineCents(lines)));
  if (grossCents !== undefined) addAdjustment('periodRounding', grossCents);
  const linesByKind = groupBy<PayLine, string>(lines, (line) => line.kind);
  return KIND_ORDER.flatMap((kind) => linesByKind.get(kind) ?? []);
}
