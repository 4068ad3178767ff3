import { getUtcOffsetMinutes, listZonedInstants } from './timeZone';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['2027-01-15T05:00:30Z', 'America/New_York', -300],
  ['2027-07-15T12:00:00Z', 'America/New_York', -240],
  ['2027-01-15T12:00:00Z', 'Australia/Adelaide', 630],
])('returns the offset at %s in %s', (instant, timeZone, expected) => {
  expect(getUtcOffsetMinutes(Date.parse(instant), timeZone)).toBe(expected);
});

it.each([
  ['2027-01-15T12:00:00Z', 'America/Sao_Paulo', -180],
  ['2027-01-15T12:00:00Z', 'Europe/London', 0],
  ['2027-07-15T12:00:00Z', 'Pacific/Auckland', 720],
])('returns the offset at %s in %s when Intl ignores hour12', (instant, timeZone, expected) => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce(
      (locale, options) => new DateTimeFormat(locale, { ...options, hour12: true }),
    );

  expect(getUtcOffsetMinutes(Date.parse(instant), timeZone)).toBe(expected);
});

it('lists both instants of a repeated local time', () => {
  expect(listZonedInstants({ date: '2026-11-01', minuteOfDay: 90 }, 'America/New_York')).toEqual([
    Date.parse('2026-11-01T01:30-04:00'),
    Date.parse('2026-11-01T01:30-05:00'),
  ]);
});

it('resolves a skipped local time to an instant after the gap', () => {
  expect(listZonedInstants({ date: '2027-03-14', minuteOfDay: 150 }, 'America/New_York')).toEqual([
    Date.parse('2027-03-14T03:30-04:00'),
  ]);
});
