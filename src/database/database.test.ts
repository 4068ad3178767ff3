import { setImmediate } from 'node:timers/promises';

import { buildJob } from '@test/builders/jobs';
import { buildDatedShift } from '@test/builders/shifts';
import { createFakeClock } from '@test/clock.fake';
import { createFakeStorage } from '@test/storage.fake';

import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import { listUnloadedMonths } from '@/features/shifts/domain/shiftsByMonth';

import { createDatabase } from './database';

const MARCH_KEY = 'shiftjar/1/shifts/2027-03';

let storage;

async function launchDatabase() {
  const database = createDatabase(storage, createFakeClock('2027-03-19 18:00'));
  await database.open();
  return database;
}

async function commitAfterLaunch(changes) {
  const database = await launchDatabase();
  await database.commit(() => changes);
  return database;
}

function listShiftIds(database) {
  return listAllShifts(database.store.getState().shiftsByMonth).map(({ id }) => id);
}

async function readAfterRestart() {
  const database = await launchDatabase();
  await database.loadHistory();
  return { ...database.store.getState(), shiftIds: listShiftIds(database) };
}

beforeEach(async () => {
  storage = createFakeStorage();
  await commitAfterLaunch({
    jobs: [buildJob()],
    savedShifts: ['2025-06-10', '2027-01-30', '2027-03-15'].map((date) => buildDatedShift(date)),
  });
});

describe('loading', () => {
  it('reads only the months of the last 52 days at launch', async () => {
    const database = await launchDatabase();
    expect(listUnloadedMonths(database.store.getState().shiftsByMonth)).toEqual(['2025-06']);
  });

  it('refuses to list a history that is loaded in part', async () => {
    const database = await launchDatabase();
    expect(() => listShiftIds(database)).toThrow('Months 2025-06 are not loaded');
  });

  it('loads the months that a query reads', async () => {
    const database = await launchDatabase();
    expect(
      await database.runQuery(({ shiftsByMonth }) => listAllShifts(shiftsByMonth)),
    ).toHaveLength(3);
  });

  it('loads the months that a commit reads', async () => {
    const database = await launchDatabase();
    await database.commit(({ shiftsByMonth }) => ({
      deletedShiftIds: [listAllShifts(shiftsByMonth)[0].id],
    }));
    expect((await readAfterRestart()).shiftIds).toEqual(['2027-01-30', '2027-03-15']);
  });

  it('keeps a save made while the history loads', async () => {
    const database = await launchDatabase();
    await Promise.all([
      database.loadHistory(),
      database.commit(() => ({ savedShifts: [buildDatedShift('2027-03-16')] })),
    ]);
    expect(listShiftIds(database)).toEqual([
      '2025-06-10',
      '2027-01-30',
      '2027-03-15',
      '2027-03-16',
    ]);
  });

  it('opens on a retry after a read error', async () => {
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    const database = await launchDatabase();
    expect(database.store.getState().status).toBe('failed');
    await database.open();
    expect(database.store.getState().status).toBe('ready');
  });

  describe('a store of a newer schema version', () => {
    beforeEach(() => void storage.values.set('shiftjar/1/schemaVersion', '99'));

    it('has the status unsupportedVersion', async () => {
      expect((await launchDatabase()).store.getState().status).toBe('unsupportedVersion');
    });

    it('refuses a commit', async () => {
      await expect(commitAfterLaunch({ jobs: [] })).rejects.toThrow('status must be "ready"');
    });
  });
});

describe('commit', () => {
  it('keeps the shifts of an unloaded month that it adds to', async () => {
    await commitAfterLaunch({ savedShifts: [buildDatedShift('2025-06-11')] });
    expect((await readAfterRestart()).shiftsByMonth['2025-06']).toHaveLength(2);
  });

  it('follows a shift through two changes of month', async () => {
    const database = await commitAfterLaunch({
      savedShifts: [buildDatedShift('2027-02-01', { id: '2027-03-15' })],
    });
    await database.commit(() => ({
      savedShifts: [buildDatedShift('2024-01-01', { id: '2027-03-15' })],
    }));
    expect((await readAfterRestart()).shiftIds).toEqual(['2027-03-15', '2025-06-10', '2027-01-30']);
  });

  it('saves a shift with one write', async () => {
    const setItem = jest.spyOn(storage, 'setItem');
    await commitAfterLaunch({ savedShifts: [buildDatedShift('2027-03-16')] });
    expect(setItem.mock.calls.map(([key]) => key)).toEqual([MARCH_KEY]);
  });

  it('gives each concurrent commit the result of the one before', async () => {
    const database = await launchDatabase();
    const addJob = (id) => database.commit(({ jobs }) => ({ jobs: [...jobs, buildJob({ id })] }));
    await Promise.all([addJob('job-2'), addJob('job-3')]);
    expect((await readAfterRestart()).jobs).toHaveLength(3);
  });

  it('does not double a shift that is saved in another month after a rejected but stored write', async () => {
    const database = await launchDatabase();
    const saveOn = (date) =>
      database.commit(() => ({ savedShifts: [buildDatedShift(date, { id: 'new' })] }));
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      storage.values.set(key, value);
      throw new Error('I/O error');
    });
    await expect(saveOn('2027-03-01')).rejects.toThrow('I/O error');
    await saveOn('2027-02-28');
    expect((await readAfterRestart()).shiftIds.filter((id) => id === 'new')).toHaveLength(1);
  });

  it('leaves a document that is given as undefined', async () => {
    const database = await commitAfterLaunch({ jobs: undefined, goals: [] });
    expect(database.store.getState().jobs).toEqual([buildJob()]);
    expect((await readAfterRestart()).jobs).toEqual([buildJob()]);
  });

  it('stores one shift for an id that is given twice', async () => {
    await commitAfterLaunch({
      savedShifts: [
        buildDatedShift('2027-02-01', { id: 'repeated' }),
        buildDatedShift('2027-03-01', { id: 'repeated' }),
      ],
    });
    expect((await readAfterRestart()).shiftIds.filter((id) => id === 'repeated')).toHaveLength(1);
  });

  it.each([
    ['fails its schema', { cashTipsCents: NaN }],
    ['makes its month too large to read', { notes: 'x'.repeat(2_000_000) }],
  ])('refuses a shift that %s', async (_description, overrides) => {
    const database = await launchDatabase();
    const shift = { ...buildDatedShift('2027-03-16'), ...overrides };
    await expect(database.commit(() => ({ savedShifts: [shift] }))).rejects.toThrow();
    expect(database.store.getState().shiftsByMonth['2027-03']).toHaveLength(1);
    expect((await readAfterRestart()).shiftIds).toHaveLength(3);
  });
});

describe.each([
  ['is truncated', '[{"id":"a","jobId"'],
  ['fails its schema', '[{"id":"a"}]'],
  ['is over 2 MB', `[${' '.repeat(2_200_000)}]`],
])('a month whose value %s', (_description, damagedValue) => {
  beforeEach(() => void storage.values.set(MARCH_KEY, damagedValue));

  it('is reported while the other months load', async () => {
    expect(await readAfterRestart()).toMatchObject({
      damagedMonths: ['2027-03'],
      shiftIds: ['2025-06-10', '2027-01-30'],
    });
  });

  it('takes new shifts without being overwritten', async () => {
    await commitAfterLaunch({ savedShifts: [buildDatedShift('2027-03-16')] });
    await commitAfterLaunch({ savedShifts: [buildDatedShift('2027-03-17')] });
    expect(storage.values.get(MARCH_KEY)).toBe(damagedValue);
    expect((await readAfterRestart()).shiftsByMonth['2027-03']).toHaveLength(2);
  });
});

describe('a month that becomes readable again', () => {
  async function saveWhileDamaged(shift) {
    const value = storage.values.get(MARCH_KEY);
    storage.values.set(MARCH_KEY, '');
    await commitAfterLaunch({ savedShifts: [shift] });
    storage.values.set(MARCH_KEY, value);
  }

  it('has both its old and its new shifts', async () => {
    await saveWhileDamaged(buildDatedShift('2027-03-16'));
    expect((await readAfterRestart()).shiftIds.slice(2)).toEqual(['2027-03-15', '2027-03-16']);
  });

  it('has the later version of a shift that both values hold', async () => {
    const laterVersion = buildDatedShift('2027-03-16', { id: '2027-03-15' });
    await saveWhileDamaged(laterVersion);
    expect((await readAfterRestart()).shiftsByMonth['2027-03']).toEqual([laterVersion]);
  });

  it('does not bring back a deleted shift', async () => {
    await saveWhileDamaged(buildDatedShift('2027-03-16'));
    await commitAfterLaunch({ deletedShiftIds: ['2027-03-15'] });
    expect((await readAfterRestart()).shiftIds.slice(2)).toEqual(['2027-03-16']);
  });
});

describe('a damaged document', () => {
  it('is not overwritten by its next value', async () => {
    storage.values.set('shiftjar/1/stubs', '[{');
    await commitAfterLaunch({ stubs: [] });
    expect(storage.values.get('shiftjar/1/stubs')).toBe('[{');
  });

  it('is replaced by its copy when it holds the jobs', async () => {
    storage.values.set('shiftjar/1/jobs', '[{');
    expect((await readAfterRestart()).jobs).toEqual([buildJob()]);
  });

  it('fails the launch when both copies of the jobs are damaged', async () => {
    storage.values.set('shiftjar/1/jobs', '[{').set('shiftjar/1/jobs/copy', '[{');
    expect((await readAfterRestart()).status).toBe('failed');
  });

  it('turns the app lock on when it holds the settings', async () => {
    storage.values.set('shiftjar/1/settings', '{');
    expect(await readAfterRestart()).toMatchObject({
      damagedDocuments: ['settings'],
      settings: { lockEnabled: true },
    });
  });
});

describe('loading 18 older months', () => {
  const dates = Array.from({ length: 18 }, (_, index) => `${2000 + index}-01-15`);
  let database;

  async function runOneTimerTurn() {
    await setImmediate();
    jest.runOnlyPendingTimers();
    await setImmediate();
  }

  beforeEach(async () => {
    await commitAfterLaunch({ savedShifts: dates.map((date) => buildDatedShift(date)) });
    database = await launchDatabase();
    jest.useFakeTimers();
  });

  afterEach(() => jest.useRealTimers());

  it('reads 6 months per timer turn for two concurrent calls', async () => {
    const getItem = jest.spyOn(storage, 'getItem');

    void database.loadHistory();
    void database.loadHistory();
    await runOneTimerTurn();

    expect(getItem).toHaveBeenCalledTimes(6);
  });

  it('updates the store once', async () => {
    const listener = jest.fn();
    database.store.subscribe(listener);

    await Promise.all([database.loadHistory(), jest.runAllTimersAsync()]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('keeps a save to a month that was read but is not in the store yet', async () => {
    const historyLoad = database.loadHistory();
    await runOneTimerTurn();

    await database.commit(() => ({ savedShifts: [buildDatedShift('2017-01-20')] }));
    await Promise.all([historyLoad, jest.runAllTimersAsync()]);

    expect(listShiftIds(database)).toEqual(expect.arrayContaining([...dates, '2017-01-20']));
  });
});
