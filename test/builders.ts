import { createJob } from '@/features/jobs/domain/createJob';
import { createClockTime } from '@/features/shifts/domain/clockTime';
import { createShift } from '@/features/shifts/domain/createShift';
import { getUtcOffsetMinutes, getZonedInstant } from '@/utils/timeZone';

export const TEST_TIME_ZONE = 'America/New_York';

/** Converts `HH:mm` to minutes since midnight. */
export function parseMinuteOfDay(text) {
  const [hour, minute] = text.split(':').map(Number);
  return hour * 60 + minute;
}

/** Converts a wall-clock `YYYY-MM-DD HH:mm` in `timeZone` to epoch milliseconds. */
export function parseInstant(text, timeZone = TEST_TIME_ZONE) {
  const [date, time] = text.split(' ');
  return getZonedInstant({ date, minuteOfDay: parseMinuteOfDay(time) }, timeZone);
}

/** Builds a tipped federal job at 20.00 an hour, paid weekly from Sunday 2027-01-03. */
export function buildJob({ rateCents = 2000, ...overrides } = {}) {
  return createJob({
    id: 'job-1',
    name: 'Harbor Grill',
    employer: 'Harbor Grill LLC',
    currency: 'USD',
    ruleSetId: 'us',
    rates: [{ effectiveFrom: '2000-01-01', baseRateCents: rateCents }],
    periodAnchor: '2027-01-03',
    workweekStartDay: 0,
    ...overrides,
  });
}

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

export function buildRunningShift({ start = '2027-03-19 17:00', ...overrides } = {}) {
  const startMs = parseInstant(start);
  return {
    id: 'running-1',
    jobId: 'job-1',
    startMs,
    timeZone: TEST_TIME_ZONE,
    startOffsetMinutes: getUtcOffsetMinutes(startMs, TEST_TIME_ZONE),
    breaks: [],
    createdAtMs: startMs,
    startedRetroactively: false,
    ...overrides,
  };
}

/** Builds a goal of 1,000.00 in tips for March 2027. */
export function buildGoal(overrides = {}) {
  return {
    id: 'goal-1',
    kind: 'tips',
    month: '2027-03',
    currency: 'USD',
    targetCents: 100000,
    ...overrides,
  };
}

export function buildDeviceLocale(overrides = {}) {
  return {
    languageTag: 'en-US',
    languageCodes: ['en'],
    regionCode: 'US',
    currencyCode: 'USD',
    decimalSeparator: '.',
    uses24HourClock: false,
    firstWeekday: 0,
    ...overrides,
  };
}
