import type { GroupTotals, ShiftTotals } from './shiftTotals';
import type { TipRate, TipStats } from './stats.types';

function calculateTipRate({ shiftCount, workedMinutes, netTipsCents }: GroupTotals): TipRate {
  return { shiftCount, hourlyCents: (netTipsCents * 60) / workedMinutes };
}

/** Orders by descending rate, then by descending shift count. */
function compareTipRates(first: TipRate, second: TipRate): number {
  return second.hourlyCents - first.hourlyCents || second.shiftCount - first.shiftCount;
}

function isPositiveRate(rate: TipRate): boolean {
  return rate.hourlyCents > 0;
}

export function calculateTipStats(totals: ShiftTotals): TipStats {
  const { cashTipsCents, cardTipsCents, salesCents, tipsOnSalesCents } = totals;
  const weekdays = [...totals.byWeekday]
    .map(([weekday, group]) => ({ weekday, ...calculateTipRate(group) }))
    .sort(compareTipRates);
  const dayparts = [...totals.byDaypart]
    .map(([daypart, group]) => ({ daypart, ...calculateTipRate(group) }))
    .sort(compareTipRates);
  const sections = [...totals.bySection.values()]
    .map(({ jobName, section, ...group }) => ({ jobName, section, ...calculateTipRate(group) }))
    .sort(compareTipRates);
  return {
    weekdays,
    bestWeekday: weekdays.find(isPositiveRate),
    dayparts,
    bestSection: sections.find(isPositiveRate),
    cashTipsCents,
    cardTipsCents,
    tipOutCents: totals.tipOutCents,
    poolChangeCents: totals.poolChangeCents,
    salesCents,
    salesPercent: salesCents > 0 ? (tipsOnSalesCents * 100) / salesCents : undefined,
  };
}
