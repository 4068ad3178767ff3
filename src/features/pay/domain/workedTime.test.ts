import { buildJob } from '@test/builders/jobs';
import { buildTimedShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';

import { getRoundedTimes, getWorkedMinutes, listWorkedIntervals } from './workedTime';

const DATE = '2027-01-11';
const AUTO_MEAL_BREAK = { minutes: 30, afterMinutes: 360 };

it.each([
  ['nearest', '09:00', '17:15'],
  ['down', '09:00', '17:00'],
  ['up', '09:15', '17:15'],
])('rounds 09:07-17:08 %s to %s-%s', (roundingMode, start, end) => {
  const { time } = buildTimedShift(DATE, '09:07-17:08');

  expect(getRoundedTimes(buildJob({ roundingMinutes: 15, roundingMode }), time)).toEqual({
    startMs: parseInstant(`${DATE} ${start}`),
    endMs: parseInstant(`${DATE} ${end}`),
  });
});

it('rounds on the local clock in a zone whose offset is not a multiple of the step', () => {
  const { time } = buildTimedShift(DATE, '09:01-17:00', { timeZone: 'Asia/Kathmandu' });

  expect(getRoundedTimes(buildJob({ roundingMinutes: 6 }), time).startMs).toBe(
    parseInstant(`${DATE} 09:00`, 'Asia/Kathmandu'),
  );
});

it('drops the seconds of each punch', () => {
  const { time } = buildTimedShift(DATE, '09:00-10:00');

  expect(getWorkedMinutes(buildJob(), { time: { ...time, startMs: time.startMs + 59_000 } })).toBe(
    60,
  );
});

it('subtracts only the part of a break that is inside the rounded shift', () => {
  const breaks = [{ start: `${DATE} 09:05`, end: `${DATE} 09:25`, paid: false }];
  const { time } = buildTimedShift(DATE, '09:01-10:15', { breaks });

  expect(getWorkedMinutes(buildJob({ roundingMinutes: 15, roundingMode: 'up' }), { time })).toBe(
    50,
  );
});

it('removes the automatic meal break from the middle of the shift', () => {
  const intervals = listWorkedIntervals(
    { roundingMinutes: 0, autoMealBreak: AUTO_MEAL_BREAK },
    buildTimedShift(DATE, '09:00-17:00').time,
  );

  expect(intervals.map(({ start, end }) => end - start)).toEqual([225, 225]);
});

it('tests the rounded length for the automatic meal break', () => {
  const job = buildJob({ roundingMinutes: 15, autoMealBreak: AUTO_MEAL_BREAK });

  expect(getWorkedMinutes(job, buildTimedShift(DATE, '09:00-15:05'))).toBe(360);
});

it('keeps the time of the automatic meal break when the break was not given', () => {
  const shift = buildTimedShift(DATE, '09:00-17:00', { missedMealBreak: true });

  expect(getWorkedMinutes(buildJob({ autoMealBreak: AUTO_MEAL_BREAK }), shift)).toBe(480);
});

it('applies no rounding or automatic break to a shift with no clock times', () => {
  const job = buildJob({ roundingMinutes: 15, autoMealBreak: AUTO_MEAL_BREAK });

  expect(getWorkedMinutes(job, { time: { kind: 'duration', workedMinutes: 487 } })).toBe(487);
});
