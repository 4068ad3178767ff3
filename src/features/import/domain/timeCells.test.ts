import { parseMinuteOfDay } from '@test/builders/times';

import { parseTimeCell } from './timeCells';

it.each([
  ['17:30', '17:30'],
  ['17:30:45', '17:30'],
  ['17h30', '17:30'],
  ['17 h', '17:00'],
  ['1730', '17:30'],
  ['930', '09:30'],
  ['5:30\u202fPM', '17:30'],
  ['5:30 p. m.', '17:30'],
  ['5p', '17:00'],
  ['12:15 AM', '00:15'],
  ['12 PM', '12:00'],
  ['Noon', '12:00'],
  ['minuit', '00:00'],
  ['24:00', '00:00'],
  ['8/21/26 4:40 PM', '16:40'],
])('reads %s as %s', (cell, expected) => {
  expect(parseTimeCell(cell).minuteOfDay).toBe(parseMinuteOfDay(expected));
});

it.each(['25:00', '17:75', '17:30 PM', '17.5', '09:00-13:00', 'close'])('rejects %s', (cell) => {
  expect(parseTimeCell(cell)).toBeUndefined();
});
