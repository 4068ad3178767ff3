import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { getMinuteOfDay, getStartDate } from '@/features/shifts/domain/clockTime';
import type {
  Break,
  ClockTime,
  PunchKey,
  ShiftTime,
  ShiftValues,
  TimeInterval,
} from '@/features/shifts/domain/shift.types';
import { countMinutesBetween } from '@/utils/localTime';

import type { ShiftRow } from './import.types';
import { hasLength } from './readShiftTime';

/** A file's times become other instants when the phone is in another time zone. */
function toWallClockKey(time: ClockTime, intervals: readonly TimeInterval[]): string {
  return intervals
    .map(({ startMs, endMs }) => `${getMinuteOfDay(time, startMs)}-${getMinuteOfDay(time, endMs)}`)
    .sort()
    .join();
}

export function haveSamePunches(first: ClockTime, second: ClockTime): boolean {
  return (
    toWallClockKey(first, [first]) === toWallClockKey(second, [second]) &&
    getStartDate(first) === getStartDate(second)
  );
}

/** A punch in the same minute as the file's keeps its seconds, so that it counts as unchanged. */
function mergePunches(stored: ClockTime, punched: ClockTime): ClockTime {
  if (haveSamePunches(stored, punched)) return stored;
  const getPunch = (key: PunchKey): number =>
    countMinutesBetween(stored[key], punched[key]) === 0 ? stored[key] : punched[key];
  return { ...punched, startMs: getPunch('startMs'), endMs: getPunch('endMs') };
}

/** Takes the file's punches, and its breaks of each kind that it has a column for. */
function mergeClockTimes(
  stored: ClockTime,
  punched: ClockTime,
  listsBreaks: ShiftRow['listsBreaks'],
): ClockTime {
  const time = mergePunches(stored, punched);

  function mergeBreaks(isPaid: boolean, isListed: boolean): Break[] {
    const storedBreaks = stored.breaks.filter(
      ({ paid, startMs, endMs }) =>
        paid === isPaid &&
        countMinutesBetween(time.startMs, startMs) >= 0 &&
        countMinutesBetween(endMs, time.endMs) >= 0,
    );
    const fileBreaks = punched.breaks.filter(({ paid }) => paid === isPaid);
    const isSame = toWallClockKey(stored, storedBreaks) === toWallClockKey(punched, fileBreaks);
    return isSame || (!isListed && fileBreaks.length === 0) ? storedBreaks : fileBreaks;
  }

  const breaks = [
    ...mergeBreaks(true, listsBreaks.paid),
    ...mergeBreaks(false, listsBreaks.unpaid),
  ];
  return { ...time, breaks: breaks.sort((first, second) => first.startMs - second.startMs) };
}

/** Returns the time of `stored` with what `row` states about it. */
export function mergeTime(stored: ShiftValues, row: ShiftRow): ShiftTime {
  const { job, punchedTime, statedMinutes, listsBreaks, values } = row;
  const { time } = stored;
  if (time.kind !== 'clock') return values.time.kind === 'unknown' ? time : values.time;

  if (punchedTime) {
    const mergedTime = mergeClockTimes(time, punchedTime, listsBreaks);
    const hasStatedLength =
      statedMinutes === undefined || hasLength(job, mergedTime, statedMinutes);
    return hasStatedLength ? mergedTime : values.time;
  }
  const workedMinutes = statedMinutes ?? getWorkedMinutes(job, stored);
  const isSame =
    stored.date === values.date &&
    (workedMinutes === getWorkedMinutes(job, stored) || hasLength(job, time, workedMinutes, 0));
  return isSame ? time : { kind: 'duration', workedMinutes };
}
