import { buildJob } from '@test/builders/jobs';
import { buildDatedShift } from '@test/builders/shifts';
import { importCsv } from '@test/operations/csvImport';
import fc from 'fast-check';

import { setOnBreak, startShift } from '@/features/clock/application/clockActions';
import { endShift } from '@/features/clock/application/endActions';
import { saveJob } from '@/features/jobForm/application/jobActions';
import { deleteShift, saveShift } from '@/features/shifts/application/shiftActions';
import { listShiftsInRange } from '@/features/shifts/domain/shiftQueries';

// Each operation has `run` for the app, and `getNextData` for the model's plain data:
// `{ tipsByDate, runningDate, rateCents }`. A date holds one shift at most, from 09:00.

/** In two months that launch loads, and one that it does not. */
const ENTERED_DATES = ['2026-06-10', '2027-02-10', '2027-02-20', '2027-03-05', '2027-03-17'];
/** No shift moves from these dates, because an import also recognizes a shift by its old date. */
const IMPORTED_DATES = ['2026-06-20', '2027-02-15', '2027-03-09'];
const LATEST_TIME = '2027-03-19 18:00';

export const dateArbitrary = fc.constantFrom(...ENTERED_DATES);
const anyDateArbitrary = fc.constantFrom(...ENTERED_DATES, ...IMPORTED_DATES);
const centsArbitrary = fc.integer({ min: 1000, max: 9000 });

export function isDateFree({ tipsByDate, runningDate }, date) {
  return !(date in tipsByDate) && date !== runningDate;
}

export function setTips(data, date, tipsCents) {
  return { ...data, tipsByDate: { ...data.tipsByDate, [date]: tipsCents } };
}

export function completeRunningShift(data) {
  return { ...setTips(data, data.runningDate, 0), runningDate: undefined };
}

function removeShift(data, date) {
  const entries = Object.entries(data.tipsByDate).filter(([shiftDate]) => shiftDate !== date);
  return { ...data, tipsByDate: Object.fromEntries(entries) };
}

function findShiftOn({ database }, date) {
  const range = { start: date, end: date };
  return database.runQuery(({ shiftsByMonth }) => listShiftsInRange(shiftsByMonth, range)[0]);
}

async function editShiftOn(services, date, changes) {
  services.clock.setNow(LATEST_TIME);
  const savedShift = await findShiftOn(services, date);
  await saveShift(services, { shiftId: savedShift.id, savedShift }, { ...savedShift, ...changes });
}

function addShiftOn(services, date, cashTipsCents) {
  services.clock.setNow(LATEST_TIME);
  return saveShift(
    services,
    { shiftId: services.createId() },
    buildDatedShift(date, { cashTipsCents }),
  );
}

const start = dateArbitrary.map((date) => ({
  name: `start on ${date}`,
  canRun: (data) => !data.runningDate && isDateFree(data, date),
  getNextData: (data) => ({ ...data, runningDate: date }),
  run(services) {
    services.clock.setNow(`${date} 09:00`);
    return startShift(services, { job: services.database.store.getState().jobs[0] });
  },
}));

/** At 08:00 the clock has been set back to before the start. */
const toggleBreak = fc
  .tuple(fc.boolean(), fc.constantFrom('08:00', '12:00', '13:00'))
  .map(([isOnBreak, time]) => ({
    name: `${isOnBreak ? 'begin' : 'finish'} a break at ${time}`,
    canRun: (data) => data.runningDate !== undefined,
    getNextData: (data) => data,
    run(services, { runningDate }) {
      services.clock.setNow(`${runningDate} ${time}`);
      return setOnBreak(services, isOnBreak);
    },
  }));

const end = fc.constantFrom('11:00', '17:00').map((time) => ({
  name: `end at ${time}`,
  canRun: (data) => data.runningDate !== undefined,
  getNextData: completeRunningShift,
  run(services, { runningDate }) {
    services.clock.setNow(`${runningDate} ${time}`);
    return endShift(services, services.database.store.getState().runningShift);
  },
}));

const add = fc.tuple(dateArbitrary, centsArbitrary).map(([date, cents]) => ({
  name: `add a shift on ${date}`,
  canRun: () => true,
  getNextData: (data) => (isDateFree(data, date) ? setTips(data, date, cents) : data),
  run: (services) => addShiftOn(services, date, cents),
}));

const addTwice = fc.tuple(dateArbitrary, centsArbitrary).map(([date, cents]) => ({
  name: `add two shifts at once on ${date}`,
  canRun: (data) => isDateFree(data, date),
  getNextData: (data) => setTips(data, date, cents),
  async run(services) {
    const saves = [addShiftOn(services, date, cents), addShiftOn(services, date, cents)];
    await Promise.allSettled(saves);
    await Promise.any(saves);
  },
}));

const editTips = fc.tuple(anyDateArbitrary, centsArbitrary).map(([date, cents]) => ({
  name: `set the tips of ${date} to ${cents}`,
  canRun: (data) => date in data.tipsByDate,
  getNextData: (data) => setTips(data, date, cents),
  run: (services) => editShiftOn(services, date, { cashTipsCents: cents }),
}));

const move = fc.tuple(dateArbitrary, dateArbitrary).map(([oldDate, date]) => ({
  name: `move ${oldDate} to ${date}`,
  canRun: (data) => oldDate in data.tipsByDate && isDateFree(data, date),
  getNextData: (data) => setTips(removeShift(data, oldDate), date, data.tipsByDate[oldDate]),
  run: (services) => editShiftOn(services, oldDate, { date, time: buildDatedShift(date).time }),
}));

const remove = anyDateArbitrary.map((date) => ({
  name: `delete ${date}`,
  canRun: (data) => date in data.tipsByDate,
  getNextData: (data) => removeShift(data, date),
  run: async (services) => deleteShift(services, (await findShiftOn(services, date)).id),
}));

const importFile = fc.subarray(IMPORTED_DATES, { minLength: 1 }).map((dates) => ({
  name: `import ${dates.join(' ')}`,
  canRun: () => true,
  getNextData: (data) =>
    dates
      .filter((date) => isDateFree(data, date))
      .reduce((next, date) => setTips(next, date, 500), data),
  run(services) {
    const rows = dates.map((date) => `${date},09:00,17:00,5.00`);
    return importCsv(services, ['Date,Start,End,Cash tips', ...rows].join('\n'));
  },
}));

const changeRate = centsArbitrary.map((rateCents) => ({
  name: `change the rate to ${rateCents}`,
  canRun: () => true,
  getNextData: (data) => ({ ...data, rateCents }),
  run({ database }) {
    const rates = [
      { baseRateCents: 2000 },
      { effectiveFrom: '2027-03-01', baseRateCents: rateCents },
    ];
    return saveJob(database, buildJob({ rates }));
  },
}));

export const OPERATIONS = [
  start,
  toggleBreak,
  end,
  add,
  addTwice,
  editTips,
  move,
  remove,
  importFile,
  changeRate,
];
