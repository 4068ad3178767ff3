import { parseAmountCell, parseBreakLengthCell, parseHoursCell } from './numberCells';

it.each([
  ['$1,020.50', 102_050],
  ['1\u00a0020,50 $', 102_050],
  ['R$ 1.020,50', 102_050],
  ['84.5 USD', 8450],
  ['1,500', 150_000],
  ['12.3456', 1235],
  ['1.425E+02', 14_250],
  ['-$12.00', -1200],
  ['($12.00)', -1200],
])('reads the amount %s as %d cents', (cell, expected) => {
  expect(parseAmountCell(cell, 'thousands')).toBe(expected);
});

it.each(['about 80', '#REF!', 'NaN', '15%', '80+20', '1,2,3', '1e99'])(
  'rejects the amount %s',
  (cell) => {
    expect(parseAmountCell(cell, 'thousands')).toBeUndefined();
  },
);

it.each([
  '7.5',
  '7,5',
  '7:30',
  '07:29:45',
  '7h30',
  '7h 30m',
  '7 hrs 30 min',
  '7,5 heures',
  '450 min',
])('reads the hours %s as 450 minutes', (cell) => {
  expect(parseHoursCell(cell)).toBe(450);
});

it.each(['30', '0.5', '0:30', '30 min'])('reads the break %s as 30 minutes', (cell) => {
  expect(parseBreakLengthCell(cell)).toBe(30);
});
