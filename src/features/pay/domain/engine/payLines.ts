import { groupBy } from '@/utils/collections';
import { roundCents } from '@/utils/money';

import { PAY_LINE_FORMULAS, type PayFormula, type PayLine } from '../pay.types';
import { calculateGrossParts } from './gross';
import { type LineTotal, roundLineCents } from './lineTotals';

const KIND_ORDER = Object.keys(PAY_LINE_FORMULAS);

/** A top-up rounds its covered part instead, so that the part equals the tip credit line. */
function roundRequiredCents(
  { kind, quantity, exactCents }: LineTotal,
  amountCents: number,
): number {
  return kind === 'minimumTopUp'
    ? amountCents + roundCents(quantity - exactCents)
    : roundCents(quantity);
}

function getFormula(total: LineTotal, amountCents: number): PayFormula {
  const { quantity, premium } = total;
  const rateCents = Math.abs(total.rateCents);
  switch (PAY_LINE_FORMULAS[total.kind]) {
    case 'hourly':
      return { formula: 'hourly', minutes: quantity, rateCents, multiplier: premium.multiplier };
    case 'count':
      return { formula: 'count', count: quantity, rateCents };
    case 'difference': {
      const requiredCents = roundRequiredCents(total, amountCents);
      return { formula: 'difference', requiredCents, coveredCents: requiredCents - amountCents };
    }
    default:
      return { formula: 'amount' };
  }
}

function createLine(total: LineTotal): PayLine {
  const { kind, premium, role } = total;
  const amountCents = roundLineCents(total);
  const shiftIds = [...new Set(total.shiftIds)];
  return {
    kind,
    amountCents,
    shiftIds,
    reasons: premium.reasons,
    role,
    ...getFormula(total, amountCents),
  };
}

function listShiftIds(totals: readonly LineTotal[]): string[] {
  return [...new Set(totals.flatMap((total) => total.shiftIds))];
}

/** Rounds `totals`, adds the lines that depend on their sum, and puts all in display order. */
export function listPayLines(totals: readonly LineTotal[]): PayLine[] {
  const { supplements, deductionLimitCents } = calculateGrossParts(totals);
  const lines = totals.map(createLine);

  for (const supplement of supplements) {
    const baseTotals = totals.filter((total) => total.supplementPercent === supplement.percent);
    lines.push({
      kind: 'wageSupplement',
      shiftIds: listShiftIds(baseTotals),
      reasons: [],
      formula: 'percent',
      ...supplement,
    });
  }
  if (deductionLimitCents > 0) {
    lines.push({
      kind: 'deductionLimit',
      amountCents: deductionLimitCents,
      shiftIds: listShiftIds(totals),
      reasons: [],
      formula: 'amount',
    });
  }
  const linesByKind = groupBy<PayLine, string>(lines, (line) => line.kind);
  return KIND_ORDER.flatMap((kind) => linesByKind.get(kind) ?? []);
}
