import { calculatePay } from '@/features/pay/domain/calculatePay';
import { getRuleSet } from '@/features/pay/domain/rules/ruleSets';
import { addDays } from '@/utils/calendarDate';
import { buildJob, buildShift } from '@test/builders';

const ALL_DATES = { start: '2000-01-01', end: '2039-12-31' };

/** Builds an untipped job at 20.00 an hour, with the default workweek of `ruleSetId`. */
export function buildRegionJob(ruleSetId, overrides = {}) {
  const { workweekStartDay } = getRuleSet(ruleSetId);
  return buildJob({ ruleSetId, workweekStartDay, tipped: false, ...overrides });
}

/** Builds a shift from `HH:mm-HH:mm`. An end that is not after the start is on the next day. */
export function buildTimedShift(date, times, overrides = {}) {
  const [start, end] = times.split('-');
  const endDate = end > start ? date : addDays(date, 1);
  return buildShift({ start: `${date} ${start}`, end: `${endDate} ${end}`, ...overrides });
}

/** Builds one shift from 06:00 for each nonzero entry of `dailyHours`, on consecutive days. */
export function buildDailyShifts(firstDate, dailyHours, overrides = {}) {
  return dailyHours.flatMap((hours, dayIndex) => {
    const times = `06:00-${String(6 + hours).padStart(2, '0')}:00`;
    return hours > 0 ? [buildTimedShift(addDays(firstDate, dayIndex), times, overrides)] : [];
  });
}

export function calculateAllPay(job, shifts) {
  return calculatePay(job, shifts, ALL_DATES);
}

/** Lists `[kind, amountCents]` for each line. */
export function listAmounts({ lines }) {
  return lines.map(({ kind, amountCents }) => [kind, amountCents]);
}

/** Returns the hours that the hourly lines pay at each multiplier, rounded to 4 decimals. */
export function getHoursByMultiplier({ lines }) {
  const hoursByMultiplier = {};
  for (const { multiplier, minutes } of lines.filter(({ formula }) => formula === 'hourly')) {
    const key = Number(multiplier.toFixed(4));
    hoursByMultiplier[key] = (hoursByMultiplier[key] ?? 0) + minutes / 60;
  }
  return hoursByMultiplier;
}

/** Builds a saved stub of `job-1` for the 7 days from `periodStart`. */
export function buildWeeklyStub(periodStart, grossCents, overrides = {}) {
  return {
    id: `stub-${periodStart}`,
    jobId: 'job-1',
    periodStart,
    periodEnd: addDays(periodStart, 6),
    grossCents,
    createdAtMs: 0,
    ...overrides,
  };
}
