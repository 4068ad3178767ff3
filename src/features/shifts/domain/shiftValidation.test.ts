import {
  buildHoursShift,
  buildRunningShift,
  buildShift,
  groupShiftsByMonth,
} from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';

import { findTimeError, findTimeWarning } from './shiftValidation';

function buildBreak(start, end) {
  return { start: `2027-03-15 ${start}`, end: `2027-03-15 ${end}`, paid: false };
}

describe('findTimeError', () => {
  const existingShifts = {
    shiftsByMonth: groupShiftsByMonth([
      buildShift({ id: 'saved', start: '2027-02-28 22:00', end: '2027-03-01 04:00' }),
    ]),
    runningShift: buildRunningShift({ start: '2027-03-19 17:00' }),
  };
  const overlapping = { start: '2027-03-01 03:00', end: '2027-03-01 08:00' };

  it.each([
    ['an end at the start', { end: '2027-03-15 09:00' }, 'endBeforeStart'],
    ['24 hours and 1 minute', { end: '2027-03-16 09:01' }, 'tooLong'],
    [
      '25 hours across a clock change',
      { start: '2026-10-31 09:00', end: '2026-11-01 09:00' },
      'tooLong',
    ],
    ['an overlap with a shift of the month before', overlapping, 'overlap'],
    [
      'an overlap with the running shift',
      { start: '2027-03-19 12:00', end: '2027-03-19 17:01' },
      'runningOverlap',
    ],
    ['a break before the start', { breaks: [buildBreak('08:59', '09:30')] }, 'breakOutsideShift'],
    ['a break past the end', { breaks: [buildBreak('16:45', '17:01')] }, 'breakOutsideShift'],
    [
      'overlapping breaks',
      { breaks: [buildBreak('12:00', '12:30'), buildBreak('12:29', '12:45')] },
      'breakOverlap',
    ],
  ])('refuses %s', (_description, fields, expectedError) => {
    expect(findTimeError(existingShifts, buildShift(fields))).toBe(expectedError);
  });

  it.each([
    ['exactly 24 hours', { end: '2027-03-16 09:00' }],
    [
      'a start in the minute in which another shift ends',
      { ...overlapping, start: '2027-03-01 04:00' },
    ],
    ['an overlap with another job', { ...overlapping, jobId: 'job-2' }],
    ['an overlap with its own stored times', { ...overlapping, id: 'saved' }],
    ['adjacent breaks', { breaks: [buildBreak('09:00', '09:30'), buildBreak('09:30', '09:45')] }],
  ])('accepts %s', (_description, fields) => {
    expect(findTimeError(existingShifts, buildShift(fields))).toBeUndefined();
  });
});

it.each([
  [undefined, '16 hours', buildShift({ end: '2027-03-16 01:00' })],
  ['longShift', '16 hours and 1 minute', buildShift({ end: '2027-03-16 01:01' })],
  ['longShift', '17 hours without clock times', buildHoursShift('2027-03-15', { hours: 17 })],
  [
    'endInFuture',
    'an end after now',
    buildShift({ start: '2027-03-19 12:00', end: '2027-03-19 18:01' }),
  ],
  [
    'endOnBreak',
    'an unpaid break up to the end',
    buildShift({ breaks: [{ start: '2027-03-15 12:00', end: '2027-03-15 17:00', paid: false }] }),
  ],
  [
    undefined,
    'a paid break up to the end',
    buildShift({ breaks: [{ start: '2027-03-15 16:50', end: '2027-03-15 17:00', paid: true }] }),
  ],
])('gives the warning %s for %s', (expectedWarning, _description, { time }) => {
  expect(findTimeWarning(time, parseInstant('2027-03-19 18:00'))).toBe(expectedWarning);
});
