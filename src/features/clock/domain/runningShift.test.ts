import { buildRunningShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';

import { createBreak } from '@/features/shifts/domain/clockTime';
import { getNearestOccurrence } from '@/utils/timeOccurrences';

import { completeShift, getClockStatus, proposeEndMs } from './runningShift';

it.each([
  [20, true],
  [21, false],
])('creates a break of %i minutes with paid = %s', (minutes, paid) => {
  expect(createBreak(0, minutes * 60_000).paid).toBe(paid);
});

it.each([
  ['2027-03-20 04:59', 'current'],
  ['2027-03-20 05:00', 'stale'],
  ['2027-03-20 17:00', 'stale'],
  ['2027-03-20 17:01', 'expired'],
])('at %s, a shift from 17:00 the day before is %s', (now, status) => {
  const shift = buildRunningShift({ start: '2027-03-19 17:00' });
  expect(getClockStatus(shift, parseInstant(now))).toBe(status);
});

it('resolves 23:50 to the day before for a shift that started at 00:10', () => {
  const shift = buildRunningShift({ start: '2027-03-20 00:10' });
  expect(getNearestOccurrence(23 * 60 + 50, shift.startMs, shift.timeZone)).toBe(
    parseInstant('2027-03-19 23:50'),
  );
});

it('drops a break that began after a backdated end', () => {
  const shift = buildRunningShift({
    breaks: [createBreak(parseInstant('2027-03-19 22:00'), parseInstant('2027-03-19 22:30'))],
  });

  const { time } = completeShift(shift, parseInstant('2027-03-19 21:00'));

  expect(time.breaks).toEqual([]);
});

it.each([
  ['2027-03-20 01:00', '2027-03-20 09:00'],
  ['2027-03-19 21:00', '2027-03-19 21:00'],
  ['2027-03-19 17:00', '2027-03-19 16:00'],
])('proposes the end %s for a start at 17:00 when the latest end is %s', (expected, latestEnd) => {
  const shift = buildRunningShift({ start: '2027-03-19 17:00' });
  expect(proposeEndMs(shift, parseInstant(latestEnd))).toBe(parseInstant(expected));
});
