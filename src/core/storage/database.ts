import { createStore } from 'zustand';

import { shiftSchema } from '@/features/shifts/domain/shift.types';
import { addDays, type CalendarMonth, getMonth, listMonths } from '@/utils/calendarDate';
import { createTaskQueue, yieldToEventLoop } from '@/utils/scheduling';

import { type Clock, getLocalNow } from '../clock';
import type { Changes, Database, Records } from './database.types';
import { documentsSchema, EMPTY_DOCUMENTS } from './documents';
import { INITIAL_GENERATION, readGenerationPointer } from './generations';
import { openRecordRepository, type RecordRepository } from './records.repository';
import { applyShiftChanges } from './shiftChanges';
import type { KeyValueStorage } from './storage.types';
import { UnsupportedSchemaVersionError } from './storageErrors';

/** Covers a monthly pay period and the workweeks before it that affect its overtime. */
const LAUNCH_DAY_COUNT = 52;
const HISTORY_BATCH_MONTH_COUNT = 6;

const changedDocumentsSchema = documentsSchema.partial();

const INITIAL_RECORDS: Records = {
  ...EMPTY_DOCUMENTS,
  status: 'loading',
  generation: INITIAL_GENERATION,
  shiftsByMonth: {},
  unloadedMonths: [],
  damagedMonths: [],
  damagedDocuments: [],
};

export function createDatabase(storage: KeyValueStorage, clock: Clock): Database {
  const store = createStore<Records>(() => INITIAL_RECORDS);
  const enqueue = createTaskQueue();
  const monthsByShiftId = new Map<string, CalendarMonth>();
  let repository: RecordRepository | undefined;

  function getRepository(): RecordRepository {
    const { status } = store.getState();
    if (!repository || status !== 'ready')
      throw new Error(`status must be "ready", received "${status}"`);
    return repository;
  }

  /** Returns `records` with those of `months` added that were not loaded yet. */
  async function readMonths(
    source: RecordRepository,
    records: Records,
    months: readonly CalendarMonth[],
  ): Promise<Records> {
    const requestedMonths = new Set(months);
    const missingMonths = records.unloadedMonths.filter((month) => requestedMonths.has(month));
    if (missingMonths.length === 0) return records;

    const shiftsByMonth = { ...records.shiftsByMonth };
    const damagedMonths = [...records.damagedMonths];
    for (const month of missingMonths) {
      const { shifts, isDamaged } = await source.readMonth(month);
      shiftsByMonth[month] = shifts;
      if (isDamaged) damagedMonths.push(month);
      for (const shift of shifts) monthsByShiftId.set(shift.id, month);
    }
    const unloadedMonths = records.unloadedMonths.filter((month) => !requestedMonths.has(month));
    return { ...records, shiftsByMonth, damagedMonths, unloadedMonths };
  }

  async function loadMonths(months: readonly CalendarMonth[]): Promise<void> {
    store.setState(await readMonths(getRepository(), store.getState(), months));
  }

  async function loadLaunchRecords(): Promise<void> {
    const generation = await readGenerationPointer(storage);
    repository = await openRecordRepository(storage, generation.current);
    const { documents, damagedDocuments } = await repository.readDocuments();
    // Without its jobs the store would look like a new install.
    if (damagedDocuments.includes('jobs')) throw new Error('The "jobs" document is damaged');

    monthsByShiftId.clear();
    const unloadedMonths = repository.listMonths();
    const records = {
      ...INITIAL_RECORDS,
      ...documents,
      generation,
      damagedDocuments,
      unloadedMonths,
    };
    const today = getLocalNow(clock).date;
    const launchMonths = listMonths({
      start: addDays(today, -LAUNCH_DAY_COUNT),
      end: addDays(today, 1),
    });
    store.setState({ ...(await readMonths(repository, records, launchMonths)), status: 'ready' });
  }

  async function open(): Promise<void> {
    if (store.getState().status === 'ready') return;
    try {
      await loadLaunchRecords();
    } catch (error) {
      const isUnsupported = error instanceof UnsupportedSchemaVersionError;
      store.setState({ status: isUnsupported ? 'unsupportedVersion' : 'failed' });
    }
  }

  async function loadHistory(): Promise<void> {
    while (store.getState().unloadedMonths.length > 0) {
      await yieldToEventLoop();
      await enqueue(() =>
        loadMonths(store.getState().unloadedMonths.slice(0, HISTORY_BATCH_MONTH_COUNT)),
      );
    }
  }

  async function writeChanges({
    savedShifts = [],
    deletedShiftIds = [],
    ...documents
  }: Changes): Promise<void> {
    // A record that fails its schema would make its whole key unreadable at the next launch.
    changedDocumentsSchema.parse(documents);
    for (const shift of savedShifts) shiftSchema.parse(shift);

    const changedIds = [...deletedShiftIds, ...savedShifts.map((shift) => shift.id)];
    const sourceMonths = changedIds.flatMap((id) => monthsByShiftId.get(id) ?? []);
    const months = [
      ...new Set([...savedShifts.map((shift) => getMonth(shift.date)), ...sourceMonths]),
    ];
    if (months.length === 0 && Object.keys(documents).length === 0) return;
    await loadMonths(months);

    const { shiftsByMonth } = store.getState();
    const changedMonths = applyShiftChanges(shiftsByMonth, {
      months,
      removedShiftIds: new Set(changedIds),
      addedShifts: savedShifts,
    });
    await getRepository().write(documents, changedMonths);

    for (const id of deletedShiftIds) monthsByShiftId.delete(id);
    for (const shift of savedShifts) monthsByShiftId.set(shift.id, getMonth(shift.date));
    store.setState({
      ...documents,
      shiftsByMonth: months.length > 0 ? { ...shiftsByMonth, ...changedMonths } : shiftsByMonth,
    });
  }

  return {
    store,
    open: () => enqueue(open),
    loadRange: (range) => enqueue(() => loadMonths(listMonths(range))),
    loadHistory,
    commit: (getChanges) => enqueue(() => writeChanges(getChanges(store.getState()))),
  };
}
