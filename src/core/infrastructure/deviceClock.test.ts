import { getCalendars } from 'expo-localization';

import { deviceClock } from './deviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it.each([
  ['America/St_Johns', 'America/St_Johns'],
  ['GMT+05:30', 'GMT+05:30'],
  ['America/Unknown_City', 'GMT-03:30'],
  [null, 'GMT-03:30'],
])('reports the zone %s as %s', (timeZone, expected) => {
  getCalendars.mockReturnValue([{ timeZone }]);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(210);

  expect(deviceClock.getTimeZone()).toBe(expected);
});
