import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { getMinuteOfDay } from '@/features/shifts/domain/clockTime';
import { calculateNetTipsCents, calculatePoolChangeCents } from '@/features/shifts/domain/netTips';
import type { ClockTime, Shift } from '@/features/shifts/domain/shift.types';
import { getWeekday } from '@/utils/calendarDate';
import { normalizeText } from '@/utils/searchText';

import type { Daypart, DistanceByUnit } from './stats.types';

/** A shift that starts in these minutes of the day is lunch, and any other is dinner. */
export const LUNCH_START_WINDOW = { startMinute: 4 * 60, endMinute: 14 * 60 };

export interface GroupTotals {
  shiftCount: number;
  workedMinutes: number;
  netTipsCents: number;
}

interface SectionTotals extends GroupTotals {
  jobName: string;
  /** The spelling of the section's earliest shift. */
  section: string;
}

/** Holds only sums, so that the totals of separate months can be cached and merged. */
export interface ShiftTotals {
  byWeekday: Map<number, GroupTotals>;
  /** Only the shifts with clock times. */
  byDaypart: Map<Daypart, GroupTotals>;
  /** Keyed by job id and normalized section name. */
  bySection: Map<string, SectionTotals>;
  cashTipsCents: number;
  cardTipsCents: number;
  tipOutCents: number;
  poolChangeCents: number;
  salesCents: number;
  /** The cash and card tips of the shifts that have sales. */
  tipsOnSalesCents: number;
  distance: DistanceByUnit;
}

function createEmptyTotals(): ShiftTotals {
  return {
    byWeekday: new Map(),
    byDaypart: new Map(),
    bySection: new Map(),
    cashTipsCents: 0,
    cardTipsCents: 0,
    tipOutCents: 0,
    poolChangeCents: 0,
    salesCents: 0,
    tipsOnSalesCents: 0,
    distance: { mi: 0, km: 0 },
  };
}

function addToGroup<Key, Totals extends GroupTotals>(
  groups: Map<Key, Totals>,
  key: Key,
  addend: Totals,
): void {
  const group = groups.get(key);
  if (group) {
    group.shiftCount += addend.shiftCount;
    group.workedMinutes += addend.workedMinutes;
    group.netTipsCents += addend.netTipsCents;
  } else {
    groups.set(key, { ...addend });
  }
}

function getDaypart(time: ClockTime): Daypart {
  const { startMinute, endMinute } = LUNCH_START_WINDOW;
  const minuteOfDay = getMinuteOfDay(time, time.startMs);
  return minuteOfDay >= startMinute && minuteOfDay < endMinute ? 'lunch' : 'dinner';
}

function addShift(totals: ShiftTotals, job: Job, shift: Shift, payoutCents: number): void {
  totals.cashTipsCents += shift.cashTipsCents;
  totals.cardTipsCents += shift.cardTipsCents;
  totals.tipOutCents += shift.tipOutCents;
  totals.poolChangeCents += calculatePoolChangeCents(shift) ?? 0;
  if (shift.salesCents) {
    totals.salesCents += shift.salesCents;
    totals.tipsOnSalesCents += shift.cashTipsCents + shift.cardTipsCents;
  }
  if (shift.distance) totals.distance[shift.distance.unit] += shift.distance.value;

  const workedMinutes = getWorkedMinutes(job, shift);
  // Tips with no worked time would inflate the hourly rate of their weekday and section.
  if (workedMinutes === 0) return;
  const netTipsCents = calculateNetTipsCents(shift) + payoutCents;
  if (netTipsCents === 0 && !getTerms(job, shift.date).tipped) return;
  const group = { shiftCount: 1, workedMinutes, netTipsCents };
  if (shift.time.kind === 'clock') addToGroup(totals.byDaypart, getDaypart(shift.time), group);
  addToGroup(totals.byWeekday, getWeekday(shift.date), group);
  const section = shift.section.trim();
  if (section !== '') {
    const key = `${job.id}/${normalizeText(section)}`;
    addToGroup(totals.bySection, key, { ...group, jobName: job.name, section });
  }
}

export function calculateShiftTotals(
  shifts: readonly Shift[],
  job: Job,
  getPayoutCents: (shift: Shift) => number,
): ShiftTotals {
  const totals = createEmptyTotals();
  for (const shift of shifts) addShift(totals, job, shift, getPayoutCents(shift));
  return totals;
}

/** Leaves a job with no tips out of the hourly tip rates, which its hours would dilute. */
export function omitUntippedGroups(jobTotals: ShiftTotals): ShiftTotals {
  const hasTips = [...jobTotals.byWeekday.values()].some(({ netTipsCents }) => netTipsCents !== 0);
  return hasTips ? jobTotals : { ...jobTotals, byWeekday: new Map(), byDaypart: new Map() };
}

/** Returns the sum of `parts`, and leaves them unchanged. */
export function mergeShiftTotals(parts: readonly ShiftTotals[]): ShiftTotals {
  const totals = createEmptyTotals();
  for (const part of parts) {
    part.byWeekday.forEach((group, weekday) => addToGroup(totals.byWeekday, weekday, group));
    part.byDaypart.forEach((group, daypart) => addToGroup(totals.byDaypart, daypart, group));
    part.bySection.forEach((group, key) => addToGroup(totals.bySection, key, group));
    totals.cashTipsCents += part.cashTipsCents;
    totals.cardTipsCents += part.cardTipsCents;
    totals.tipOutCents += part.tipOutCents;
    totals.poolChangeCents += part.poolChangeCents;
    totals.salesCents += part.salesCents;
    totals.tipsOnSalesCents += part.tipsOnSalesCents;
    totals.distance.mi += part.distance.mi;
    totals.distance.km += part.distance.km;
  }
  return totals;
}
