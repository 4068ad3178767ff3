import { parseHoursInput } from './hoursInput';

it.each([
  ['38.5', 2310],
  ['38,5', 2310],
  ['38:30', 2310],
  ['7h30', 450],
  ['5.51', 331],
])('parses %j as %i minutes', (input, expected) => {
  expect(parseHoursInput(input)).toBe(expected);
});

it.each(['', '38:75', '-1', '7:5', 'eight'])('returns null for %j', (input) => {
  expect(parseHoursInput(input)).toBeNull();
});
