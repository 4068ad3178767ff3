import { listCalendarWeeks } from './calendarGrid';

it.each([
  [0, '2027-01-31', '2027-03-06'],
  [1, '2027-02-01', '2027-02-28'],
  [6, '2027-01-30', '2027-03-05'],
])('with firstWeekday %i, spans February 2027 from %s to %s', (firstWeekday, start, end) => {
  const dates = listCalendarWeeks('2027-02', firstWeekday).flat();

  expect([dates[0], dates.at(-1)]).toEqual([start, end]);
});
