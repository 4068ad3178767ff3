import { sumBy } from '@/utils/collections';
import { countMinutesBetween, MINUTES_PER_DAY } from '@/utils/localTime';

import type { ShiftTime } from './shift.types';
import type { CandidateShift } from './shiftOverlap';
import { listJobShifts } from './shiftQueries';
import type { ShiftsByMonth } from './shiftsByMonth';

function getLengthMinutes(time: ShiftTime): number {
  if (time.kind === 'unknown') return 0;
  return time.kind === 'clock' ? countMinutesBetween(time.startMs, time.endMs) : time.workedMinutes;
}

/** Returns whether hours-only shifts take the day of `candidate`, at its job, past 24 hours. */
export function isDayTooLong(shiftsByMonth: ShiftsByMonth, candidate: CandidateShift): boolean {
  const { id, jobId, date } = candidate;
  const otherShifts = listJobShifts(jobId, shiftsByMonth, { start: date, end: date }).filter(
    (shift) => shift.id !== id,
  );
  const times = [candidate, ...otherShifts].map(({ time }) => time);
  return (
    times.some(({ kind }) => kind === 'duration') &&
    sumBy(times, getLengthMinutes) > MINUTES_PER_DAY
  );
}
