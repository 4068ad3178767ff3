import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildJob } from '@test/builders/jobs';
import { parseMinuteOfDay } from '@test/builders/times';

import { jobSchema } from '@/features/jobs/domain/job.types';
import { deriveRoleId } from '@/features/jobs/domain/roles';
import { payItemSchema } from '@/features/payItems/domain/payItem.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { createClockTime } from '@/features/shifts/domain/clockTime';
import { createShift } from '@/features/shifts/domain/createShift';
import { toLocalTime } from '@/utils/localTime';

/** Reads each JSON file of a directory in `test/fixtures/`. */
export function listCaseFiles(directoryName) {
  const directory = join(__dirname, '..', 'fixtures', directoryName);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => ({
      fileName,
      cases: JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
    }));
}

export const toCents = (amount) => (amount == null ? undefined : Math.round(amount * 100));
export const toMinutes = (hours) => (hours == null ? undefined : Math.round(hours * 60));

function toDifferential(differential) {
  if (!differential) return undefined;
  const { start = '00:00', end = '00:00', kind = 'flat', amount } = differential;
  const window = { startMinute: parseMinuteOfDay(start), endMinute: parseMinuteOfDay(end) % 1440 };
  return kind === 'pct'
    ? { ...window, kind, percent: amount }
    : { ...window, kind, amountCents: toCents(amount) };
}

function toRate(rate) {
  return {
    role: rate.role,
    effectiveFrom: rate.effectiveFrom ?? '2000-01-01',
    baseRateCents: toCents(rate.baseRate),
    cashWageCents: toCents(rate.cashWage),
  };
}

function toTypedMinimum(rate) {
  return {
    roleId: deriveRoleId(rate.role),
    effectiveFrom: rate.effectiveFrom,
    kind: rate.minWageKind ?? 'local',
    minWageCents: toCents(rate.minWage),
    minCashWageCents: toCents(rate.minCashWage),
  };
}

export function toJob({ job, period }) {
  const { contractOvertime, workdayStartTime } = job;
  return jobSchema.parse(
    buildJob({
      ruleSetId: job.ruleSetId,
      variantId: job.variantId,
      tipped: job.tipped ?? false,
      options: job.options ?? [],
      rates: job.rates.map(toRate),
      minimums: job.rates.filter((rate) => rate.minWage ?? rate.minCashWage).map(toTypedMinimum),
      periodAnchor: job.periodAnchor ?? period.start,
      workweekStartDay: job.workweekStartDay ?? getRuleSet(job.ruleSetId).workweekStartDay,
      workdayStartMinute: workdayStartTime ? parseMinuteOfDay(workdayStartTime) : undefined,
      roundingMinutes: job.roundingMinutes ?? 0,
      roundingMode: job.roundingMode ?? 'nearest',
      mealDeductionCents: toCents(job.mealDeduction ?? 0),
      autoMealBreak: job.autoMealBreak,
      contractOvertime: contractOvertime && {
        dailyMinutes: toMinutes(contractOvertime.dailyHours),
        weeklyMinutes: toMinutes(contractOvertime.weeklyHours),
        multiplier: contractOvertime.multiplier,
      },
      wageSupplementPercent: job.wageSupplementPercent,
      nightDifferential: toDifferential(job.nightDiff),
      weekendDifferential: toDifferential(job.weekendDiff),
      holidayDifferential: toDifferential(job.holidayDiff),
      holidays: job.holidays ?? [],
      specialHolidays: job.specialHolidays ?? [],
      removedHolidays: job.removedHolidays ?? [],
      commission: job.commission,
      payPeriod: job.payPeriod,
      tipPaymentMethod: job.tipPaymentMethod,
      tipOutSource: job.tipOutSource,
      cardFeePercent: job.cardFeePercent,
      deliveryRateCents: toCents(job.deliveryRate),
    }),
  );
}

/** A shift has `start` and `end`, or a `date` with `hours` or `workedMinutes`. */
function toDateAndTime(shift, timeZone) {
  if (!shift.start) {
    const workedMinutes = shift.workedMinutes ?? toMinutes(shift.hours);
    return { date: shift.date, time: { kind: 'duration', workedMinutes } };
  }
  const toInterval = ({ start, end }) => ({ startMs: Date.parse(start), endMs: Date.parse(end) });
  const breaks = (shift.breaks ?? []).map((item) => ({ ...toInterval(item), paid: !!item.paid }));
  const time = createClockTime({ ...toInterval(shift), timeZone, breaks });
  return { date: toLocalTime(time.startMs, time.startOffsetMinutes).date, time };
}

function toPool({
  total = 0,
  method = 'hours',
  mine = 1,
  teamTotal = 1,
  share,
  includesOwnTips = true,
}) {
  const shareCents = toCents(share ?? (total * mine) / teamTotal);
  return {
    totalCents: toCents(total),
    method,
    ownUnits: mine,
    teamUnits: teamTotal,
    shareCents,
    includesOwnTips,
  };
}

export function toShifts({ job, shifts }) {
  return shifts.map((shift, index) =>
    createShift({
      id: `shift-${index}`,
      jobId: 'job-1',
      createdAtMs: index,
      ...toDateAndTime(shift, job.timeZone),
      roleId: deriveRoleId(shift.role),
      roleChanges: (shift.roleChanges ?? []).map(({ start, role }) => ({
        startMs: Date.parse(start),
        roleId: deriveRoleId(role),
      })),
      isRestDay: shift.isRestDay ?? false,
      missedMealBreak: shift.missedMealBreak,
      missedRestBreak: shift.missedRestBreak,
      salesCents: toCents(shift.sales),
      deliveryCount: shift.deliveryCount,
      cashTipsCents: toCents(shift.cashTips ?? 0),
      cardTipsCents: toCents(shift.cardTips ?? 0),
      tipOutCents: toCents(shift.tipOut ?? 0),
      pool: shift.pool && toPool(shift.pool),
      serviceChargeCents: toCents(shift.serviceCharge ?? 0),
    }),
  );
}

export function toPayItems({ payItems = [] }) {
  return payItems.map(({ amount, hours, ...item }, index) =>
    payItemSchema.parse({
      id: `item-${index}`,
      jobId: 'job-1',
      createdAtMs: 0,
      updatedAtMs: 0,
      isDiscretionary: false,
      isOnPaycheck: false,
      ...item,
      amountCents: toCents(amount),
      minutes: toMinutes(hours),
    }),
  );
}
