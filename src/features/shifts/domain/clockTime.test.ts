import { buildShift } from '@test/builders/shifts';

import { getShiftLocalTime } from './clockTime';

const { time } = buildShift({ start: '2026-10-31 22:00', end: '2026-11-01 06:00' });

it('stores the instant of a clock change inside the shift', () => {
  expect(time.offsetChangeMs).toBe(Date.parse('2026-11-01T02:00-04:00'));
});

it('reads a time after the clock change with the end offset', () => {
  expect(getShiftLocalTime(time, time.endMs)).toEqual({ date: '2026-11-01', minuteOfDay: 360 });
});
