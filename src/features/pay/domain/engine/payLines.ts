import type { Job } from '@/features/jobs/domain/job.types';
import { groupBy } from '@/utils/collections';
import { roundCents } from '@/utils/money';

import { PAY_LINE_FORMULAS, type PayFormula, type PayLine } from '../pay.types';
import { calculateGrossParts } from './gross';
import { type LineTotal, roundLineCents } from './ledger';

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

/** Rounds `totals`, adds the lines that depend on their sum, and puts all in display order. */
export function listPayLines(job: Job, totals: readonly LineTotal[]): PayLine[] {
  const { wagesCents, supplementCents, deductionLimitCents } = calculateGrossParts(job, totals);
  const listAllShiftIds = (): string[] => [...new Set(totals.flatMap((total) => total.shiftIds))];
  const lines = totals.map(createLine);
  if (job.wageSupplementPercent && supplementCents > 0) {
    lines.push({
      kind: 'wageSupplement',
      amountCents: supplementCents,
      shiftIds: listAllShiftIds(),
      reasons: [],
      formula: 'percent',
      percent: job.wageSupplementPercent,
      baseCents: wagesCents,
    });
  }
  if (deductionLimitCents > 0) {
    lines.push({
      kind: 'deductionLimit',
      amountCents: deductionLimitCents,
      shiftIds: listAllShiftIds(),
      reasons: [],
      formula: 'amount',
    });
  }
  const linesByKind = groupBy<PayLine, string>(lines, (line) => line.kind);
  return KIND_ORDER.flatMap((kind) => linesByKind.get(kind) ?? []);
}
