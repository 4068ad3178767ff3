import { readFileSync } from 'node:fs';

import { buildDatedShift } from '@test/builders/shifts';
import { createFakeClock } from '@test/clock.fake';
import { createFakeStorage } from '@test/storage.fake';
import { openDatabase, readStoredRecords } from '@test/storedRecords';

import { connectErrorLog, readErrorLog } from '@/core/errorLog';

import { migrateVersion1 } from './version1/migrateVersion1';

jest.mock('./version1/migrateVersion1', () => ({ migrateVersion1: jest.fn() }));

const correctMigration = jest.requireActual('./version1/migrateVersion1').migrateVersion1;
const { values: VERSION_1_VALUES } = JSON.parse(
  readFileSync(require.resolve('@test/fixtures/formats/v1/store.json')),
);
const MONTH_KEY = Object.keys(VERSION_1_VALUES).findLast((key) => /\d\/shifts\/[\d-]+$/.test(key));
const [GENERATION_PREFIX, MONTH] = MONTH_KEY.split('shifts/');

let services;

function breakMigration(brokenKind) {
  migrateVersion1.mockImplementation((kind, value) => {
    if (kind === brokenKind) throw new TypeError('undefined is not a function');
    return correctMigration(kind, value);
  });
}

function correctBrokenMigration() {
  migrateVersion1.mockImplementation(correctMigration);
}

async function commitAfterLaunch(changes) {
  await (await openDatabase(services)).commit(() => changes);
}

beforeEach(() => {
  correctBrokenMigration();
  services = { storage: createFakeStorage(VERSION_1_VALUES), clock: createFakeClock() };
  connectErrorLog(services);
});

it('opens a version 1 store without a write', async () => {
  expect((await readStoredRecords(services)).status).toBe('ready');
  expect(Object.fromEntries(services.storage.values)).toEqual(VERSION_1_VALUES);
});

it('raises the version of the generation before it stores a value', async () => {
  const setItem = jest.spyOn(services.storage, 'setItem');
  await commitAfterLaunch({ goals: [] });
  expect(setItem.mock.calls.slice(-2)).toEqual([
    [`${GENERATION_PREFIX}schemaVersion`, '2'],
    [`${GENERATION_PREFIX}goals`, '{"schemaVersion":2,"value":[]}'],
  ]);
});

it('reads values of both versions from one store', async () => {
  const { jobs, shifts } = await readStoredRecords(services);
  await commitAfterLaunch({ jobs });
  expect(await readStoredRecords(services)).toEqual(expect.objectContaining({ jobs, shifts }));
});

it('opens a version 1 store in which one month cannot be read', async () => {
  services.storage.values.set(MONTH_KEY, `[${' '.repeat(2_200_000)}]`);
  expect(await readStoredRecords(services)).toMatchObject({
    status: 'ready',
    damagedMonths: [MONTH],
  });
});

describe('a migration that throws', () => {
  it('is logged', async () => {
    breakMigration('shifts');
    await openDatabase(services);
    expect((await readErrorLog(services.storage))[0]).toMatchObject({
      operation: 'decodeValue:shifts',
      errorName: 'TypeError',
    });
  });

  it('loses neither the old shifts nor one that is saved before it is corrected', async () => {
    const { shifts } = await readStoredRecords(services);
    breakMigration('shifts');
    await commitAfterLaunch({ savedShifts: [buildDatedShift(`${MONTH}-27`)] });
    correctBrokenMigration();
    expect((await readStoredRecords(services)).shifts).toHaveLength(shifts.length + 1);
  });

  it('loses neither the old stubs nor one that is saved before it is corrected', async () => {
    const { stubs } = await readStoredRecords(services);
    const newStub = { ...stubs[0], id: 'new', periodStart: '2020-01-05', periodEnd: '2020-01-11' };
    breakMigration('stubs');
    await commitAfterLaunch({ stubs: [newStub] });
    correctBrokenMigration();
    expect((await readStoredRecords(services)).stubs).toEqual([...stubs, newStub]);
  });

  it('does not bring back a stub that is deleted after it is corrected', async () => {
    breakMigration('stubs');
    await commitAfterLaunch({ stubs: [] });
    correctBrokenMigration();
    await commitAfterLaunch({ stubs: [] });
    expect((await readStoredRecords(services)).stubs).toEqual([]);
  });

  it('fails the launch for the jobs, until it is corrected', async () => {
    breakMigration('jobs');
    expect((await readStoredRecords(services)).status).toBe('failed');
    correctBrokenMigration();
    expect((await readStoredRecords(services)).status).toBe('ready');
  });
});
