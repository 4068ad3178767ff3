import { parseInstant, TEST_TIME_ZONE } from '@test/builders/times';

/** `now` and the argument of `setNow` are wall-clock `YYYY-MM-DD HH:mm` in the clock's zone. */
export function createFakeClock(now = '2027-03-19 18:00', initialTimeZone = TEST_TIME_ZONE) {
  const listeners = new Set();
  let timeZone = initialTimeZone;
  let nowMs = parseInstant(now, timeZone);

  function setNowMs(instantMs) {
    nowMs = instantMs;
    listeners.forEach((listener) => listener());
  }

  return {
    getNowMs: () => nowMs,
    getTimeZone: () => timeZone,
    subscribe(_intervalMs, listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setNow: (text) => setNowMs(parseInstant(text, timeZone)),
    advanceMs: (durationMs) => setNowMs(nowMs + durationMs),
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
    },
  };
}
