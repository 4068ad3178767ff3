import { parseDateCell } from './dateCells';

it.each([
  '2026-03-17',
  '2026/3/17',
  '20260317',
  '2026-03-17T22:00:00',
  '2026-03-17 00:00:00',
  '3/17/2026',
  '3/17/26, 4:40 PM',
  '17.03.2026',
  'Tue 3/17/2026',
  '17-Mar-26',
  '17-Mar-26 16:40',
  'Tuesday, March 17th, 2026',
  'Mar 17, 2026 at 4:40 PM',
  'martes, 17 de marzo de 2026',
  'mardi 17 mars 2026',
  'terça-feira, 17 de março de 2026',
  '46098',
])('reads %s as 2026-03-17', (cell) => {
  expect(parseDateCell(cell, undefined)).toBe('2026-03-17');
});

it('does not take the weekday "mar." for March', () => {
  expect(parseDateCell('mar. 14 avr. 2026', undefined)).toBe('2026-04-14');
});

it.each([
  '2/30/2026',
  '13/13/2026',
  '3/17',
  'March 17',
  'March 2026',
  'Mar-26',
  'Week ending 3/15/2026',
  '3/17/0226',
  '6.5',
])('rejects %s', (cell) => {
  expect(parseDateCell(cell, undefined)).toBeUndefined();
});

it.each([
  ['monthFirst', '2005-03-04'],
  ['dayFirst', '2005-04-03'],
  ['yearFirst', '2003-04-05'],
])('reads 03-04-05 in %s order as %s', (dateOrder, expected) => {
  expect(parseDateCell('03-04-05', dateOrder)).toBe(expected);
});
