import { optionalDecimalInput, optionalMoneyInput } from '@/core/inputSchemas';

import { getMinuteOfDay, getStartDate } from '../domain/clockTime';
import { getShiftInstant } from '../domain/clockTimeEdits';
import type { TipAmounts } from '../domain/netTips';
import type { ClockTime, RoleChange, ShiftTime, ShiftValues } from '../domain/shift.types';
import { isRoleChangeInShift } from '../domain/shiftValidation';
import { calculateTipOut, type TipOutBasis } from '../domain/tipOut';
import {
  deliveriesInput,
  type RoleChangeValues,
  type ShiftFormValues,
  workedHoursInput,
} from './shiftFormSchema';

// Invalid text counts as empty in this module, so that totals can follow a form while it is typed.

function parseOptionalCents(text: string): number | undefined {
  return optionalMoneyInput.safeParse(text).data;
}

function parseTipOutBasis(values: ShiftFormValues): TipOutBasis {
  return {
    cashTipsCents: parseOptionalCents(values.cashTips) ?? 0,
    cardTipsCents: parseOptionalCents(values.cardTips) ?? 0,
    salesCents: parseOptionalCents(values.sales),
    pool: values.pool ?? undefined,
    unitCents: values.unitCents,
    categorySales: values.categorySales.map(({ category, sales }) => ({
      category,
      salesCents: parseOptionalCents(sales),
    })),
  };
}

/** A shift with no tips and no sales owes nothing, even under a fixed rule. */
export function suggestTipOut(values: ShiftFormValues): ReturnType<typeof calculateTipOut> {
  const basis = parseTipOutBasis(values);
  const hasAmounts = [
    basis.cashTipsCents,
    basis.cardTipsCents,
    basis.salesCents,
    values.pool?.shareCents,
    ...basis.categorySales.map(({ salesCents }) => salesCents),
  ].some(Boolean);
  return calculateTipOut(hasAmounts ? values.tipOutRules : [], basis);
}

export function parseTipAmounts(values: ShiftFormValues): TipAmounts {
  const { cashTipsCents, cardTipsCents } = parseTipOutBasis(values);
  const tipOutCents = values.isTipOutTyped
    ? (parseOptionalCents(values.tipOut) ?? 0)
    : suggestTipOut(values).totalCents;
  return { cashTipsCents, cardTipsCents, tipOutCents, pool: values.pool ?? undefined };
}

export function parseShiftTime({ timeKind, clockTime, hours }: ShiftFormValues): ShiftTime {
  if (timeKind === 'clock') return clockTime;
  if (timeKind === 'unknown' && hours === '') return { kind: 'unknown' };
  return { kind: 'duration', workedMinutes: workedHoursInput.safeParse(hours).data ?? 0 };
}

export function parseRoleChange(
  time: ClockTime,
  { roleId, startMinute, savedStartMs }: RoleChangeValues,
): RoleChange {
  const isUnmoved =
    savedStartMs !== undefined &&
    getMinuteOfDay(time, savedStartMs) === startMinute &&
    isRoleChangeInShift(time, { startMs: savedStartMs, roleId });
  return { startMs: isUnmoved ? savedStartMs : getShiftInstant(time, startMinute), roleId };
}

function parseRoleChanges({ timeKind, clockTime, roleChanges }: ShiftFormValues): RoleChange[] {
  if (timeKind !== 'clock') return [];
  return roleChanges
    .map((change) => parseRoleChange(clockTime, change))
    .sort((first, second) => first.startMs - second.startMs);
}

function parseDistance({ distance, distanceUnit }: ShiftFormValues): ShiftValues['distance'] {
  const value = optionalDecimalInput.safeParse(distance).data;
  return value !== undefined && distanceUnit ? { value, unit: distanceUnit } : undefined;
}

export function parseShiftValues(values: ShiftFormValues): ShiftValues {
  return {
    ...parseTipAmounts(values),
    jobId: values.jobId,
    roleId: values.roleId,
    roleChanges: parseRoleChanges(values),
    date: getStartDate(values.clockTime),
    time: parseShiftTime(values),
    isRestDay: values.isRestDay,
    missedMealBreak: values.missedMealBreak || undefined,
    missedRestBreak: values.missedRestBreak || undefined,
    // Any cash amount, even 0, says how the tips are split.
    hasUnsplitTips: (values.hasUnsplitTips && values.cashTips === '') || undefined,
    deliveryCount: deliveriesInput.safeParse(values.deliveries).data,
    salesCents: parseOptionalCents(values.sales),
    tipOutOverridden: values.isTipOutTyped && values.tipOutRules.length > 0,
    tipOutItems: suggestTipOut(values).items,
    serviceChargeCents: parseOptionalCents(values.serviceCharge) ?? 0,
    distance: parseDistance(values),
    section: values.section.trim(),
    notes: values.notes.trim(),
    photos: values.photos,
  };
}
