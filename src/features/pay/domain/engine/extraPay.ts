import { getTerms } from '@/features/jobs/domain/terms';
import { toEpochDay } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { calculateDifferentialPay } from './differentials';
import type { PayContext } from './payContext';
import { createAmountEntry, listWeeklyEntries, type PayEntry, sumExactCents } from './payEntry';
import { type Segment, sumHourlyCents, type WorkedShift } from './segments';
import type { Workweek } from './workweeks';

/** The wages that a job pays besides its hourly rates. */
interface ExtraPay {
  entries: PayEntry[];
  /** The part that US rules count toward the minimum and the regular rate. */
  countedCents: number;
  /** The part that US rules credit against the overtime premium. */
  creditableCents: number;
}

function createUnitEntry(
  kind: PayEntry['kind'],
  workedShift: WorkedShift,
  quantity: number,
  rateCents: number,
): PayEntry {
  return createAmountEntry(kind, workedShift, quantity * rateCents, { quantity, rateCents });
}

function listShiftEntries(workedShift: WorkedShift): PayEntry[] {
  const { time, serviceChargeCents, deliveryCount, salesCents } = workedShift.shift;
  const { deliveryRateCents, commission } = workedShift.terms;
  const entries =
    serviceChargeCents > 0
      ? [createAmountEntry('serviceCharge', workedShift, serviceChargeCents)]
      : [];
  if (time.kind === 'unknown') return entries;

  if (deliveryCount && deliveryRateCents) {
    entries.push(createUnitEntry('deliveryPay', workedShift, deliveryCount, deliveryRateCents));
  }
  if (salesCents && commission?.mode === 'added' && commission.percent > 0) {
    entries.push(createUnitEntry('commission', workedShift, salesCents, commission.percent / 100));
  }
  return entries;
}

/** Lists what the week's `greaterOf` commission exceeds the hourly pay of the same shifts by. */
function listCommissionExcessEntries(week: Workweek): PayEntry[] {
  const hasGreaterOf = ({ terms }: Segment | WorkedShift): boolean =>
    terms.commission?.mode === 'greaterOf';
  const commissionCents = sumBy(
    week.shifts.filter(
      (workedShift) => hasGreaterOf(workedShift) && workedShift.segments.length > 0,
    ),
    ({ shift, terms }) => ((shift.salesCents ?? 0) * (terms.commission?.percent ?? 0)) / 100,
  );
  const hourlyCents = sumHourlyCents(
    week.segments.filter(hasGreaterOf),
    ({ wage }) => wage.paidRateCents,
  );
  const excessCents = Math.max(0, commissionCents - hourlyCents);
  return listWeeklyEntries('commissionExcess', week, excessCents, commissionCents);
}

function listPayItemEntries({ job }: PayContext, week: Workweek): PayEntry[] {
  return week.payItems.flatMap(({ id, kind, date, amountCents }) => {
    if (kind === 'tipPayout' || amountCents === 0) return [];
    const origin = { workday: toEpochDay(date), terms: getTerms(job, date) };
    return { ...createAmountEntry(kind, origin, amountCents, { sourceShifts: [] }), recordId: id };
  });
}

/** Calculates the differentials of `segments`, and the amounts that each of `shifts` earns alone. */
export function calculateShiftExtraPay(
  context: PayContext,
  shifts: readonly WorkedShift[],
  segments: Segment[],
): ExtraPay {
  const differentials = calculateDifferentialPay(context, segments);
  const entries = differentials.entries.concat(...shifts.map(listShiftEntries));
  const creditableCents = differentials.premiumPayCents;
  return { entries, countedCents: sumExactCents(entries) - creditableCents, creditableCents };
}

export function calculateWeekExtraPay(context: PayContext, week: Workweek): ExtraPay {
  const shiftPay = calculateShiftExtraPay(context, week.shifts, week.segments);
  const excessEntries = listCommissionExcessEntries(week);
  const entries = shiftPay.entries.concat(excessEntries, listPayItemEntries(context, week));
  if (!week.rules.ruleSet.usesRegularRate) return { entries, countedCents: 0, creditableCents: 0 };

  const bonusCents = sumBy(week.payItems, (item) =>
    item.kind === 'bonus' && !item.isDiscretionary ? item.amountCents : 0,
  );
  const countedCents = shiftPay.countedCents + sumExactCents(excessEntries) + bonusCents;
  return { entries, countedCents, creditableCents: shiftPay.creditableCents };
}
