import {
  buildHoursShift,
  buildRunningShift,
  buildShift,
  groupShiftsByMonth,
} from '@test/builders/shifts';
import { parseInstant, TEST_TIME_ZONE } from '@test/builders/times';

import { getStartDate } from './clockTime';
import { proposeClockTime } from './proposedTimes';

const WEDNESDAY = buildShift({ start: '2027-03-17 15:00', end: '2027-03-17 23:00' });
const FRIDAY_LUNCH = buildShift({ start: '2027-03-19 10:30', end: '2027-03-19 14:30' });

function buildContext({ now, shifts = [WEDNESDAY], runningShift = null }) {
  return {
    shiftsByMonth: groupShiftsByMonth(shifts),
    runningShift,
    jobId: 'job-1',
    recentTimes: shifts.map(({ time }) => time).reverse(),
    nowMs: parseInstant(now),
    timeZone: TEST_TIME_ZONE,
  };
}

it.each([
  {
    title: 'the last times today once they have passed',
    now: '2027-03-19 23:30',
    start: '2027-03-19 15:00',
    end: '2027-03-19 23:00',
  },
  {
    title: 'the last times yesterday before they come',
    now: '2027-03-19 10:00',
    start: '2027-03-18 15:00',
    end: '2027-03-18 23:00',
  },
  {
    title: 'an end now late in the usual shift',
    now: '2027-03-19 22:40',
    start: '2027-03-19 15:00',
    end: '2027-03-19 22:40',
  },
  {
    title: 'an earlier day when yesterday has a shift',
    now: '2027-03-18 10:00',
    start: '2027-03-16 15:00',
    end: '2027-03-16 23:00',
  },
  {
    title: "the last dinner times today after today's lunch",
    now: '2027-03-19 23:30',
    shifts: [WEDNESDAY, FRIDAY_LUNCH],
    start: '2027-03-19 15:00',
    end: '2027-03-19 23:00',
  },
  {
    title: "the last dinner times after yesterday's lunch at 00:30",
    now: '2027-03-20 00:30',
    shifts: [WEDNESDAY, FRIDAY_LUNCH],
    start: '2027-03-19 15:00',
    end: '2027-03-19 23:00',
  },
  {
    title: 'the last dinner times on a requested date that has a lunch',
    now: '2027-03-25 10:00',
    date: '2027-03-19',
    shifts: [WEDNESDAY, FRIDAY_LUNCH],
    start: '2027-03-19 15:00',
    end: '2027-03-19 23:00',
  },
  {
    title: 'yesterday while a shift is running',
    now: '2027-03-19 23:30',
    runningShift: buildRunningShift(),
    start: '2027-03-18 15:00',
    end: '2027-03-18 23:00',
  },
  {
    title: '09:00 to 17:00 for a first shift',
    now: '2027-03-19 18:00',
    shifts: [],
    start: '2027-03-19 09:00',
    end: '2027-03-19 17:00',
  },
  {
    title: 'the last times on a requested date',
    now: '2027-03-19 10:00',
    date: '2027-01-05',
    start: '2027-01-05 15:00',
    end: '2027-01-05 23:00',
  },
  {
    title: 'four free hours on a requested date that has a shift',
    now: '2027-03-19 10:00',
    date: '2027-03-17',
    start: '2027-03-17 11:00',
    end: '2027-03-17 15:00',
  },
])('proposes $title', ({ date, start, end, ...options }) => {
  expect(proposeClockTime(buildContext(options), date)).toEqual(buildShift({ start, end }).time);
});

it.each([
  ['lasted 1 minute', { end: '2027-03-18 12:01' }],
  [
    'ended on an unpaid break',
    {
      end: '2027-03-18 18:00',
      breaks: [{ start: '2027-03-18 13:00', end: '2027-03-18 18:00', paid: false }],
    },
  ],
])('skips a last shift that %s', (_description, fields) => {
  const shifts = [WEDNESDAY, buildShift({ start: '2027-03-18 12:00', ...fields })];

  expect(proposeClockTime(buildContext({ now: '2027-03-19 23:30', shifts }))).toEqual(
    buildShift({ start: '2027-03-19 15:00', end: '2027-03-19 23:00' }).time,
  );
});

it('proposes today after an hours-only shift', () => {
  const context = buildContext({
    now: '2027-03-19 12:00',
    shifts: [buildHoursShift('2027-03-17')],
  });

  expect(getStartDate(proposeClockTime(context))).toBe('2027-03-19');
});
