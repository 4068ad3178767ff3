import { buildRunningShift, buildShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { readStoredRecords, readStoredShifts } from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';

import { moveStart } from '../domain/runningShift';
import { correctRunningShift, setOnBreak } from './clockActions';
import { endShift } from './endActions';

const runningShift = buildRunningShift({
  start: '2027-03-19 17:00',
  breakStartMs: parseInstant('2027-03-19 19:00'),
});

async function createServices(now = '2027-03-19 20:00') {
  const lunchShift = buildShift({ start: '2027-03-19 11:00', end: '2027-03-19 15:00' });
  const services = await createOpenServices({ now, runningShift, shifts: [lunchShift] });
  return services;
}

it('marks a corrected start as entered afterward', async () => {
  const services = await createServices();
  const startMs = parseInstant('2027-03-19 16:30');

  await correctRunningShift(services, moveStart(runningShift, startMs, 0));

  expect((await readStoredRecords(services)).runningShift).toMatchObject({
    startMs,
    startedRetroactively: true,
    startSource: { kind: 'manual' },
  });
});

it.each([
  ['14:00', 'overlap'],
  ['19:30', 'startAfterPunch'],
  ['20:01', 'inFuture'],
])('refuses a start corrected to %s with "%s"', async (time, expected) => {
  const startMs = parseInstant(`2027-03-19 ${time}`);

  expect(
    await correctRunningShift(await createServices(), moveStart(runningShift, startMs, 0)),
  ).toBe(expected);
});

it("ends a shift after the phone's clock was set back to before its start", async () => {
  const services = await createServices('2027-03-19 16:00');

  await endShift(services, runningShift);

  expect((await readStoredShifts(services)).at(-1).id).toBe(runningShift.id);
});

it("begins a break no earlier than its shift after the phone's clock was set back", async () => {
  const services = await createOpenServices({
    now: '2027-03-19 16:00',
    runningShift: buildRunningShift(),
  });
  await setOnBreak(services, true);
  expect((await readStoredRecords(services)).runningShift.breakStartMs).toBe(
    parseInstant('2027-03-19 17:00'),
  );
});

it('corrects a clock that has run past the end of a shift saved in advance', async () => {
  const plannedShift = buildShift({ start: '2027-03-19 17:00', end: '2027-03-19 19:30' });
  const services = await createOpenServices({
    now: '2027-03-19 20:00',
    runningShift,
    shifts: [plannedShift],
  });
  const breakStartMs = parseInstant('2027-03-19 19:10');

  expect(await correctRunningShift(services, { ...runningShift, breakStartMs })).toBeUndefined();
});

it.each([
  ['the second to before the start', ['17:30', '16:00'], 'startAfterPunch'],
  ['the first into the future', ['21:00', '18:00'], 'inFuture'],
])('refuses to move, of two breaks, %s', async (_description, startTimes, expected) => {
  const breaks = startTimes
    .map((time) => parseInstant(`2027-03-19 ${time}`))
    .map((startMs) => ({ startMs, endMs: startMs + 600_000, paid: true }));

  expect(await correctRunningShift(await createServices(), { ...runningShift, breaks })).toBe(
    expected,
  );
});
