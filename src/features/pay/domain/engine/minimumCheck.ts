import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import { sumBy } from '@/utils/collections';

import { isDayInRange } from '../workweekRange';
import { calculateShiftExtraPay } from './extraPay';
import type { PayContext } from './payContext';
import { createAmountEntry, isNegligible, listWeeklyEntries, type PayEntry } from './payEntry';
import { type Segment, sumHourlyCents, sumMinutes, type WorkedShift } from './segments';
import type { Workweek } from './workweeks';

interface MinimumCheck {
  /** The top-up that is owed whatever the tips. */
  rateTopUps: PayEntry[];
  /** The top-up that more tips would have covered. */
  tipTopUps: PayEntry[];
  /** The tip credit and both top-ups, which the regular rate includes. */
  addedCents: number;
}

interface Shortfall extends Omit<MinimumCheck, 'tipTopUps'> {
  tipTopUpCents: number;
  maxCreditCents: number;
}

/** Spreads `ratio` of what the paid rates lack, apart from the tip credit, over the worked time. */
function listRateTopUps(segments: Segment[], ratio: number): PayEntry[] {
  return segments
    .filter(({ wage }) => wage.belowMinimumCents > 0)
    .map((segment) => {
      const quantity = (segment.minutes * segment.wage.belowMinimumCents) / 60;
      return createAmountEntry('minimumTopUp', segment, quantity * ratio, { quantity });
    });
}

function calculateShortfall(
  week: Workweek,
  segments: Segment[],
  tipsCents: number,
  extraPayCents: number,
): Shortfall {
  const { tipCreditMarginCents = 0 } = week.rules.ruleSet;
  const maxCreditCents = sumHourlyCents(segments, ({ wage }) => wage.maxTipCreditCents);
  const belowMinimumCents = sumHourlyCents(segments, ({ wage }) => wage.belowMinimumCents);
  const countedTipsCents = tipsCents - (sumMinutes(segments) * tipCreditMarginCents) / 60;
  const tipCreditCents = Math.max(0, Math.min(countedTipsCents, maxCreditCents));
  const gapCents = belowMinimumCents + maxCreditCents;
  const shortfallCents = Math.max(0, gapCents - tipCreditCents - extraPayCents);
  const rateTopUpCents = Math.min(shortfallCents, belowMinimumCents);
  return {
    rateTopUps: isNegligible(rateTopUpCents)
      ? []
      : listRateTopUps(segments, rateTopUpCents / belowMinimumCents),
    tipTopUpCents: shortfallCents - rateTopUpCents,
    maxCreditCents,
    addedCents: tipCreditCents + shortfallCents,
  };
}

function getShiftTipsCents({ payoutShares }: Workweek, { shift }: WorkedShift): number {
  return calculateNetTipsCents(shift) + (payoutShares.get(shift.id) ?? 0);
}

function checkWeek(week: Workweek, extraPayCents: number): MinimumCheck {
  const tipsCents =
    sumBy(week.shifts, (workedShift) => getShiftTipsCents(week, workedShift)) +
    sumBy(week.payItems, ({ id }) => week.payoutShares.get(id) ?? 0);
  const shortfall = calculateShortfall(week, week.segments, tipsCents, extraPayCents);
  const { rateTopUps, tipTopUpCents, maxCreditCents, addedCents } = shortfall;
  const tipTopUps = listWeeklyEntries('minimumTopUp', week, tipTopUpCents, maxCreditCents);
  return { rateTopUps, tipTopUps, addedCents };
}

/** Tests the whole of one shift, and keeps the part of the result that is inside `week`. */
function checkShift(context: PayContext, week: Workweek, workedShift: WorkedShift): MinimumCheck {
  const { segments } = workedShift;
  const { countedCents } = calculateShiftExtraPay(context, [workedShift], segments);
  const tipsCents = getShiftTipsCents(week, workedShift);
  const shortfall = calculateShortfall(week, segments, tipsCents, countedCents);
  const tipTopUp = createAmountEntry(
    'minimumTopUp',
    segments.at(-1) ?? workedShift,
    shortfall.tipTopUpCents,
    { quantity: shortfall.maxCreditCents },
  );
  const isInWeek = ({ workday }: PayEntry | Segment): boolean => isDayInRange(workday, week.rules);
  return {
    rateTopUps: shortfall.rateTopUps.filter(isInWeek),
    tipTopUps: isInWeek(tipTopUp) && !isNegligible(tipTopUp.exactCents) ? [tipTopUp] : [],
    addedCents:
      (shortfall.addedCents * sumMinutes(segments.filter(isInWeek))) / sumMinutes(segments),
  };
}

/** Tests one workweek against the minimum wage. `extraPayCents` counts toward a weekly test. */
export function checkMinimum(
  context: PayContext,
  week: Workweek,
  extraPayCents: number,
): MinimumCheck {
  if (!week.rules.ruleSet.hasPerShiftTipCredit) return checkWeek(week, extraPayCents);
  const checks = week.nearbyShifts
    .filter(({ segments }) => segments.length > 0)
    .map((workedShift) => checkShift(context, week, workedShift));
  return {
    rateTopUps: checks.flatMap((check) => check.rateTopUps),
    tipTopUps: checks.flatMap((check) => check.tipTopUps),
    addedCents: sumBy(checks, (check) => check.addedCents),
  };
}
