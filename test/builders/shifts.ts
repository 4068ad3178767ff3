import { parseInstant, TEST_TIME_ZONE } from '@test/builders/times';

import { createClockTime } from '@/features/shifts/domain/clockTime';
import { createShift } from '@/features/shifts/domain/createShift';
import { addDays, getMonth } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';
import { getUtcOffsetMinutes } from '@/utils/timeZone';

let shiftCount = 0;

/**
 * Builds a completed shift of `job-1`. `start`, `end` and each break's `start` and `end` are
 * wall-clock `YYYY-MM-DD HH:mm`. For an hours-only shift, pass `date` and `time` instead.
 */
export function buildShift({
  start = '2027-03-15 09:00',
  end = '2027-03-15 17:00',
  breaks = [],
  timeZone = TEST_TIME_ZONE,
  ...overrides
} = {}) {
  shiftCount += 1;
  const time = createClockTime({
    startMs: parseInstant(start, timeZone),
    endMs: parseInstant(end, timeZone),
    timeZone,
    breaks: breaks.map((shiftBreak) => ({
      startMs: parseInstant(shiftBreak.start, timeZone),
      endMs: parseInstant(shiftBreak.end, timeZone),
      paid: shiftBreak.paid,
    })),
  });
  return createShift({
    id: `shift-${shiftCount}`,
    jobId: 'job-1',
    date: start.slice(0, 10),
    time,
    createdAtMs: time.startMs,
    ...overrides,
  });
}

/** Builds a shift from 09:00 to 17:00 whose id is `date`, with photo ids `<date>-0` and so on. */
export function buildDatedShift(date, { photoCount = 0, ...overrides } = {}) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    id: `${date}-${index}`,
    takenAtMs: 0,
  }));
  return buildShift({
    id: date,
    start: `${date} 09:00`,
    end: `${date} 17:00`,
    photos,
    ...overrides,
  });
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

/** Builds an hours-only shift on `date`. */
export function buildHoursShift(date, { hours = 5, ...overrides } = {}) {
  return buildShift({ date, time: { kind: 'duration', workedMinutes: hours * 60 }, ...overrides });
}

export function buildRunningShift({ start = '2027-03-19 17:00', ...overrides } = {}) {
  const startMs = parseInstant(start);
  return {
    id: 'running-1',
    jobId: 'job-1',
    roleId: 'main',
    roleChanges: [],
    startMs,
    timeZone: TEST_TIME_ZONE,
    startOffsetMinutes: getUtcOffsetMinutes(startMs, TEST_TIME_ZONE),
    breaks: [],
    createdAtMs: startMs,
    startedRetroactively: false,
    startSource: { kind: 'punch' },
    ...overrides,
  };
}

/** Builds a share of 220.00 in a pool of 880.00, for 8 of 32 hours. */
export function buildTipPool(overrides = {}) {
  return {
    totalCents: 88000,
    method: 'hours',
    ownUnits: 8,
    teamUnits: 32,
    shareCents: 22000,
    includesOwnTips: true,
    ...overrides,
  };
}

/** Arranges chronological `shifts` as the store does. */
export function groupShiftsByMonth(shifts) {
  return Object.fromEntries(groupBy(shifts, (shift) => getMonth(shift.date)));
}

export function buildPayRecords(shifts, payItems = []) {
  return { shiftsByMonth: groupShiftsByMonth(shifts), payItems };
}
