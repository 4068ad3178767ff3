import type { Job } from '@/features/jobs/domain/job.types';
import { groupBy } from '@/utils/collections';
import { roundCents } from '@/utils/money';

import { PAY_LINE_FORMULAS, type PayFormula, type PayLine } from '../pay.types';
import { calculateGrossParts, calculateGroupCents, type EntryGroup, groupEntries } from './gross';
import type { PayEntry } from './payEntry';
import type { WeekPay } from './weekPay';

const KIND_ORDER = Object.keys(PAY_LINE_FORMULAS);

function listShiftIds(entries: readonly PayEntry[]): string[] {
  const shiftIds = new Set<string>();
  entries.forEach(({ shift, sourceShifts }) => {
    sourceShifts?.forEach(({ id }) => shiftIds.add(id));
    shiftIds.add(shift.id);
  });
  return [...shiftIds];
}

function getFormula({ first, quantity }: EntryGroup, amountCents: number): PayFormula {
  const rateCents = Math.abs(first.rateCents);
  switch (PAY_LINE_FORMULAS[first.kind]) {
    case 'hourly':
      return {
        formula: 'hourly',
        minutes: quantity,
        rateCents,
        multiplier: first.premium.multiplier,
      };
    case 'count':
      return { formula: 'count', count: quantity, rateCents };
    case 'difference': {
      const requiredCents = roundCents(quantity);
      return { formula: 'difference', requiredCents, coveredCents: requiredCents - amountCents };
    }
    default:
      return { formula: 'amount' };
  }
}

function createLine(group: EntryGroup): PayLine {
  const { kind, premium, role } = group.first;
  const amountCents = calculateGroupCents(group);
  const shiftIds = listShiftIds(group.entries);
  return {
    kind,
    amountCents,
    shiftIds,
    reasons: premium.reasons,
    role,
    ...getFormula(group, amountCents),
  };
}

/** Lists the rounded lines of `weeks` in display order. */
export function listPayLines(job: Job, weeks: readonly WeekPay[]): PayLine[] {
  const groups = groupEntries(weeks);
  const { wagesCents, supplementCents, deductionLimitCents } = calculateGrossParts(job, groups);
  const listAllShiftIds = (): string[] => listShiftIds(weeks.flatMap((week) => week.entries));
  const lines = groups.map(createLine);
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
