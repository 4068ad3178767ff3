import type { Clock } from '@/core/clock';
import type { Job, TipOutRule } from '@/features/jobs/domain/job.types';
import type { Formatter } from '@/i18n/locale';
import type { CalendarDate } from '@/utils/calendarDate';
import { getCurrencyUnitCents } from '@/utils/money';

import { getMinuteOfDay, getStartDate } from '../domain/clockTime';
import { createShift } from '../domain/createShift';
import { getDefaultRoleId } from '../domain/defaultRole';
import { createDefaultClockTime, proposeClockTime } from '../domain/proposedTimes';
import type { Shift } from '../domain/shift.types';
import { listLatestShifts } from '../domain/shiftQueries';
import type { ExistingShifts } from '../domain/shiftValidation';
import { listCategorySales, listItemRules, listSalesCategories } from '../domain/tipOut';
import { suggestTipOut } from './parseShiftForm';
import type { ShiftFormValues } from './shiftFormSchema';

/** How many of a job's latest shifts can supply the times of a new one. */
const TEMPLATE_SHIFT_COUNT = 10;

export interface ShiftFormEnvironment {
  clock: Clock;
  formatter: Formatter;
  allowsTipOutRules: boolean;
}

type TipOutFields = Pick<ShiftFormValues, 'tipOutRules' | 'categorySales'>;

/** Returns `tipOutRules` with one field for each part of sales, filled from `typedSales`. */
export function createTipOutFields(
  tipOutRules: TipOutRule[],
  typedSales: ShiftFormValues['categorySales'],
): TipOutFields {
  const categorySales = listSalesCategories(tipOutRules).map(
    (category) =>
      typedSales.find((typed) => typed.category === category) ?? { category, sales: '' },
  );
  return { tipOutRules, categorySales };
}

/** A shift keeps the rules that it was saved with, unless its tips are still to be entered. */
function selectTipOutRules(shift: Shift, jobRules: TipOutRule[]): TipOutRule[] {
  const { cashTipsCents, cardTipsCents, salesCents, tipOutCents, pool, tipOutItems } = shift;
  const hasAmounts = [cashTipsCents, cardTipsCents, salesCents, tipOutCents, pool].some(Boolean);
  const awaitsTips = !hasAmounts || shift.hasProvisionalTips;
  return awaitsTips && tipOutItems.length === 0 ? jobRules : listItemRules(tipOutItems);
}

export function toShiftFormValues(
  shift: Shift,
  job: Job,
  { clock, formatter, allowsTipOutRules }: ShiftFormEnvironment,
): ShiftFormValues {
  const { time } = shift;
  const { formatMoneyInput } = formatter;

  function formatNonZeroCents(cents: number): string {
    return cents === 0 ? '' : formatMoneyInput(cents);
  }

  const values: ShiftFormValues = {
    ...createTipOutFields(
      selectTipOutRules(shift, allowsTipOutRules ? job.tipOutRules : []),
      listCategorySales(shift.tipOutItems).map(({ category, salesCents }) => ({
        category,
        sales: formatMoneyInput(salesCents),
      })),
    ),
    jobId: shift.jobId,
    unitCents: getCurrencyUnitCents(job.currency),
    roleId: shift.roleId,
    roleChanges:
      time.kind === 'clock'
        ? shift.roleChanges.map(({ startMs, roleId }) => ({
            startMinute: getMinuteOfDay(time, startMs),
            savedStartMs: startMs,
            roleId,
          }))
        : [],
    timeKind: time.kind,
    clockTime:
      time.kind === 'clock' ? time : createDefaultClockTime(shift.date, clock.getTimeZone()),
    hours: time.kind === 'duration' ? formatter.formatHoursInput(time.workedMinutes) : '',
    isRestDay: shift.isRestDay,
    missedMealBreak: shift.missedMealBreak ?? false,
    missedRestBreak: shift.missedRestBreak ?? false,
    hasUnsplitTips: shift.hasUnsplitTips ?? false,
    deliveries: formatter.formatDecimalInput(shift.deliveryCount),
    cashTips: formatNonZeroCents(shift.cashTipsCents),
    cardTips: formatNonZeroCents(shift.cardTipsCents),
    sales: formatMoneyInput(shift.salesCents),
    isTipOutTyped: false,
    tipOut: '',
    pool: shift.pool ?? null,
    serviceCharge: formatNonZeroCents(shift.serviceChargeCents),
    distance: formatter.formatDecimalInput(shift.distance?.value),
    distanceUnit: shift.distance?.unit ?? job.distanceUnit ?? null,
    section: shift.section,
    notes: shift.notes,
    photos: shift.photos,
  };
  const hasSavedTipOut = shift.tipOutCents > 0 || shift.tipOutItems.length > 0;
  const isTipOutTyped =
    shift.tipOutOverridden ||
    (hasSavedTipOut && shift.tipOutCents !== suggestTipOut(values).totalCents);
  return isTipOutTyped
    ? { ...values, isTipOutTyped, tipOut: formatMoneyInput(shift.tipOutCents) }
    : values;
}

/** Proposes a new shift with the role and times of the job's last one, and no amounts. */
export function proposeShiftFormValues(
  existingShifts: ExistingShifts,
  { job, date }: { job: Job; date?: CalendarDate },
  environment: ShiftFormEnvironment,
): ShiftFormValues {
  const { shiftsByMonth, runningShift } = existingShifts;
  const nowMs = environment.clock.getNowMs();
  const timeZone = environment.clock.getTimeZone();
  const recentTimes = listLatestShifts(
    shiftsByMonth,
    TEMPLATE_SHIFT_COUNT,
    ({ jobId }) => jobId === job.id,
  ).map(({ time }) => time);
  const clockTime = proposeClockTime(
    { shiftsByMonth, runningShift, jobId: job.id, recentTimes, nowMs, timeZone },
    date,
  );
  const shift = createShift({
    id: 'proposal',
    jobId: job.id,
    roleId: getDefaultRoleId(job, shiftsByMonth),
    date: getStartDate(clockTime),
    time: recentTimes[0]?.kind === 'duration' ? recentTimes[0] : clockTime,
    createdAtMs: nowMs,
  });
  return toShiftFormValues(shift, job, environment);
}
