import { buildShift } from '@test/builders/shifts';
import { parseInstant, parseMinuteOfDay } from '@test/builders/times';

import { createClockTime, getStartDate } from './clockTime';
import {
  setBreakEnd,
  setBreakStart,
  setEndTime,
  setStartDate,
  setStartTime,
} from './clockTimeEdits';

const HOUR_MS = 3_600_000;
const LUNCH = { start: '2027-03-15 12:00', end: '2027-03-15 12:30', paid: false };

function getLengthHours({ startMs, endMs }) {
  return (endMs - startMs) / HOUR_MS;
}

it.each([
  ['2027-03-15', '10:30', '01:15', 14.75],
  ['2026-10-31', '22:00', '06:00', 9],
  ['2027-03-13', '22:00', '06:00', 7],
  ['2026-11-01', '01:30', '06:00', 5.5],
  ['2027-03-15', '08:00', '08:00', 24],
  ['2027-03-15', '17:00', '17:00', 24],
])('resolves %s from %s to %s as %d hours', (date, start, end, expectedHours) => {
  const onDate = setStartDate(buildShift().time, date);

  const time = setEndTime(setStartTime(onDate, parseMinuteOfDay(start)), parseMinuteOfDay(end));

  expect([getStartDate(time), getLengthHours(time)]).toEqual([date, expectedHours]);
});

describe('setStartTime', () => {
  it('keeps the stored instant when the same time is picked again', () => {
    const { time } = buildShift({ start: '2026-11-01 01:30', end: '2026-11-01 06:00' });
    const secondOccurrence = createClockTime({ ...time, startMs: time.startMs + HOUR_MS + 20_000 });

    expect(setStartTime(secondOccurrence, parseMinuteOfDay('01:30'))).toBe(secondOccurrence);
  });

  it('keeps an end in the repeated hour', () => {
    const { time } = buildShift({ start: '2026-10-31 20:00', end: '2026-11-01 01:30' });
    const endMs = time.endMs + HOUR_MS;

    const edited = setStartTime(createClockTime({ ...time, endMs }), parseMinuteOfDay('19:00'));

    expect(edited.endMs).toBe(endMs);
  });

  it('moves a start of 00:10 corrected to 23:50 to the day before', () => {
    const { time } = buildShift({ start: '2027-03-16 00:10', end: '2027-03-16 06:00' });

    expect(setStartTime(time, parseMinuteOfDay('23:50'))).toMatchObject({
      startMs: parseInstant('2027-03-15 23:50'),
      endMs: time.endMs,
    });
  });

  it('restores the end and the breaks when the start passes them and returns', () => {
    const { time } = buildShift({ breaks: [LUNCH] });

    const evening = setStartTime(time, parseMinuteOfDay('21:00'));

    expect(setStartTime(evening, parseMinuteOfDay('09:00'))).toEqual(time);
  });
});

it('moves the end and the breaks with the date, in the zone of the shift', () => {
  const timeZone = 'America/Los_Angeles';
  const expected = buildShift({
    start: '2027-01-31 09:00',
    end: '2027-01-31 17:00',
    breaks: [{ start: '2027-01-31 12:00', end: '2027-01-31 12:30', paid: false }],
    timeZone,
  });

  expect(setStartDate(buildShift({ breaks: [LUNCH], timeZone }).time, '2027-01-31')).toEqual(
    expected.time,
  );
});

it('moves a break past midnight with its length', () => {
  const { time } = buildShift({ end: '2027-03-16 02:00', breaks: [LUNCH] });

  expect(setBreakStart(time, time.breaks[0], parseMinuteOfDay('00:15'))).toEqual({
    startMs: parseInstant('2027-03-16 00:15'),
    endMs: parseInstant('2027-03-16 00:45'),
    paid: false,
  });
});

describe('setBreakEnd', () => {
  it.each([
    ['12:20', true],
    ['12:21', false],
  ])('defaults a break from 12:00 to %s to paid: %s', (end, paid) => {
    const { time } = buildShift({ breaks: [LUNCH] });

    expect(setBreakEnd(time, time.breaks[0], parseMinuteOfDay(end)).paid).toBe(paid);
  });

  it('keeps a long break paid after the user marked it so', () => {
    const { time } = buildShift({ breaks: [{ ...LUNCH, paid: true }] });

    expect(setBreakEnd(time, time.breaks[0], parseMinuteOfDay('12:45')).paid).toBe(true);
  });
});
