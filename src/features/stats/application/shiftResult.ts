import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import { getShiftEarnings } from '@/features/pay/application/payQueries';
import { calculateTotalCents } from '@/features/pay/domain/earnings';
import type { Earnings, PayRecords } from '@/features/pay/domain/pay.types';
import { findShift, listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { addDays, type CalendarDate, getWeekday } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

const SAMPLE_WEEK_COUNT = 8;
const MIN_SAMPLE_SHIFT_COUNT = 3;
const MIN_REPORTED_PERCENT = 5;

export interface ShiftResult {
  date: CalendarDate;
  currency: string;
  earnings: Earnings;
  /** How far the total is above the weekday's median. Undefined unless it clearly is. */
  percentAboveMedian: number | undefined;
}

/** Lists the totals of the job's shifts on the same weekday in the previous weeks, lowest first. */
function listSampleCents(job: Job, records: PayRecords, date: CalendarDate): number[] {
  const range = { start: addDays(date, -7 * SAMPLE_WEEK_COUNT), end: addDays(date, -7) };
  return listJobShifts(job.id, records.shiftsByMonth, range)
    .filter((shift) => getWeekday(shift.date) === getWeekday(date))
    .map((shift) => getShiftEarnings(job, records, shift))
    .filter(
      ({ workedMinutes, netTipsCents }) =>
        workedMinutes > 0 && (netTipsCents !== 0 || !getTerms(job, date).tipped),
    )
    .map(calculateTotalCents)
    .sort((first, second) => first - second);
}

function calculatePercentAboveMedian(
  cents: number,
  sortedSample: readonly number[],
): number | undefined {
  if (sortedSample.length < MIN_SAMPLE_SHIFT_COUNT) return undefined;
  const middleIndex = (sortedSample.length - 1) / 2;
  const middleValues = sortedSample.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  const medianCents = sumBy(middleValues, (value) => value) / middleValues.length;
  const percent = Math.round(((cents - medianCents) * 100) / medianCents);
  return medianCents > 0 && percent >= MIN_REPORTED_PERCENT ? percent : undefined;
}

/** Returns what the stored shift `shiftId` made. Shifts that lack hours or tips are not compared. */
export function getShiftResult(
  records: PayRecords & { jobs: readonly Job[] },
  shiftId: string,
): ShiftResult {
  const shift = findShift(records.shiftsByMonth, shiftId);
  const job = records.jobs.find(({ id }) => id === shift?.jobId);
  if (!shift || !job)
    throw new Error(`shiftId ${shiftId} must name a stored shift of a stored job`);
  const earnings = getShiftEarnings(job, records, shift);
  return {
    date: shift.date,
    currency: job.currency,
    earnings,
    percentAboveMedian: calculatePercentAboveMedian(
      calculateTotalCents(earnings),
      listSampleCents(job, records, shift.date),
    ),
  };
}
