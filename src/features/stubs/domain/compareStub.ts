import type { Job } from '@/features/jobs/domain/job.types';
import { calculatePay } from '@/features/pay/domain/calculatePay';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { type DateRange, isDateInRange } from '@/utils/calendarDate';

import { findClosestLoggedTips, type TipBasis } from './loggedTips';
import type { Stub } from './stub.types';

const ROUNDING_LIMIT_CENTS = 50;
/** A stub that shows tenths of an hour is off by up to 3 minutes. */
const HOURS_TOLERANCE_MINUTES = 3;

/** A saved stub, or the form's values before they are saved. */
export type StubFigures = Omit<Stub, 'id' | 'jobId' | 'createdAtMs'>;

/** The field that holds a comparison names its unit. */
export interface FigureComparison {
  stub: number;
  expected: number;
  /** `stub` less `expected`: negative when the stub is short. */
  difference: number;
}

export interface StubComparison {
  /** Classifies the difference in `grossCents`. */
  outcome: 'match' | 'rounding' | 'short' | 'over';
  /** The amount that looks unpaid: 0 unless `outcome` is `short`. */
  unpaidCents: number;
  /** Wages only: the stub's gross less the tips and other pay that it includes. */
  grossCents: FigureComparison;
  workedMinutes?: FigureComparison;
  overtimeMinutes?: FigureComparison;
  tipsCents?: FigureComparison & { basis: TipBasis };
}

export function getStubRange(stub: Pick<Stub, 'periodStart' | 'periodEnd'>): DateRange {
  return { start: stub.periodStart, end: stub.periodEnd };
}

export function getStubWagesCents(stub: StubFigures): number {
  return stub.grossCents - (stub.includedTipsCents ?? 0) - (stub.otherPayCents ?? 0);
}

export function isWithinRounding(differenceCents: number): boolean {
  return Math.abs(differenceCents) < ROUNDING_LIMIT_CENTS;
}

export function isShort(differenceCents: number): boolean {
  return differenceCents <= -ROUNDING_LIMIT_CENTS;
}

/** Hours that were not entered agree with any `minutes`. */
export function areMinutesEqual(stubMinutes: number | undefined, minutes: number): boolean {
  return stubMinutes === undefined || Math.abs(stubMinutes - minutes) <= HOURS_TOLERANCE_MINUTES;
}

export function listPeriodShifts(job: Job, shifts: readonly Shift[], range: DateRange): Shift[] {
  return shifts.filter((shift) => shift.jobId === job.id && isDateInRange(shift.date, range));
}

function compareFigures(stub: number, expected: number): FigureComparison {
  return { stub, expected, difference: stub - expected };
}

function getOutcome(differenceCents: number): StubComparison['outcome'] {
  if (differenceCents === 0) return 'match';
  if (isWithinRounding(differenceCents)) return 'rounding';
  return isShort(differenceCents) ? 'short' : 'over';
}

/** Compares each figure that `stub` has. `shifts` must cover the period's required range. */
export function compareStub(
  job: Job,
  shifts: readonly Shift[],
  stub: StubFigures,
  pay = calculatePay(job, shifts, getStubRange(stub)),
): StubComparison {
  const grossCents = compareFigures(getStubWagesCents(stub), pay.grossCents);
  const outcome = getOutcome(grossCents.difference);
  const unpaidCents = outcome === 'short' ? -grossCents.difference : 0;

  const comparison: StubComparison = { outcome, unpaidCents, grossCents };
  if (stub.workedMinutes !== undefined) {
    comparison.workedMinutes = compareFigures(stub.workedMinutes, pay.workedMinutes);
  }
  if (stub.overtimeMinutes !== undefined) {
    comparison.overtimeMinutes = compareFigures(stub.overtimeMinutes, pay.overtimeMinutes);
  }
  if (stub.includedTipsCents) {
    const periodShifts = listPeriodShifts(job, shifts, getStubRange(stub));
    const { basis, tipsCents } = findClosestLoggedTips(periodShifts, stub.includedTipsCents);
    comparison.tipsCents = { ...compareFigures(stub.includedTipsCents, tipsCents), basis };
  }
  return comparison;
}
