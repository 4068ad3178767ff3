import type { Job } from '@/features/jobs/domain/job.types';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { calculateNetTipsCents, calculatePoolChangeCents } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { getWeekday } from '@/utils/calendarDate';
import { normalizeText } from '@/utils/searchText';

import type { DistanceByUnit } from './stats.types';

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

function addShift(totals: ShiftTotals, job: Job, shift: Shift): void {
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
  const group = { shiftCount: 1, workedMinutes, netTipsCents: calculateNetTipsCents(shift) };
  addToGroup(totals.byWeekday, getWeekday(shift.date), group);
  const section = shift.section.trim();
  if (section !== '') {
    const key = `${job.id}/${normalizeText(section)}`;
    addToGroup(totals.bySection, key, { ...group, jobName: job.name, section });
  }
}

export function calculateShiftTotals(shifts: readonly Shift[], job: Job): ShiftTotals {
  const totals = createEmptyTotals();
  for (const shift of shifts) addShift(totals, job, shift);
  return totals;
}

/** Returns the sum of `parts`, and leaves them unchanged. */
export function mergeShiftTotals(parts: readonly ShiftTotals[]): ShiftTotals {
  const totals = createEmptyTotals();
  for (const part of parts) {
    part.byWeekday.forEach((group, weekday) => addToGroup(totals.byWeekday, weekday, group));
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
