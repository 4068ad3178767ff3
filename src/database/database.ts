import { createStore } from 'zustand';

import { type Clock, getLocalNow } from '@/core/clock';
import { logError } from '@/core/errorLog';
import type { KeyValueStorage } from '@/core/storage/storage.types';
import { UnsupportedSchemaVersionError } from '@/core/storage/storageErrors';
import {
  getMonthShifts,
  listUnloadedMonths,
  type LoadedMonths,
} from '@/features/shifts/domain/shiftsByMonth';
import { mapBatches } from '@/utils/batches';
import { type CalendarMonth, getMonth } from '@/utils/calendarDate';
import { createTaskQueue, yieldToEventLoop } from '@/utils/scheduling';

import { attemptQuery } from './attemptQuery';
import type { Changes, Database, RecordQuery, Records } from './database.types';
import { DOCUMENT_NAMES, type Documents, documentsSchema, EMPTY_DOCUMENTS } from './documents';
import {
  deleteDiscardedGenerations,
  type GenerationPointer,
  INITIAL_GENERATION,
  readGenerationPointer,
  writeGenerationPointer,
} from './generations';
import { readLaunchRecords, readMonths } from './readRecords';
import {
  monthShiftsSchema,
  openRecordRepository,
  type RecordRepository,
} from './records.repository';
import { applyShiftChanges } from './shiftChanges';

const HISTORY_BATCH_MONTH_COUNT = 6;

const changedDocumentsSchema = documentsSchema.partial();

const INITIAL_RECORDS: Records = {
  ...EMPTY_DOCUMENTS,
  status: 'loading',
  generation: INITIAL_GENERATION,
  wasEmptyAtOpen: false,
  shiftsByMonth: {},
  damagedMonths: [],
  damagedDocuments: [],
  damageIds: [],
};

/** A document whose value in `changes` is undefined counts as unchanged. */
function pickChangedDocuments(changes: Changes): Partial<Documents> {
  const names = DOCUMENT_NAMES.filter((name) => changes[name] !== undefined);
  return Object.fromEntries(names.map((name) => [name, changes[name]]));
}

export function createDatabase(storage: KeyValueStorage, clock: Clock): Database {
  const store = createStore<Records>(() => INITIAL_RECORDS);
  const enqueue = createTaskQueue();
  /** Serializes long loads, so that a save waits for one batch at most. */
  const enqueueHistoryLoad = createTaskQueue();
  let repository: RecordRepository | undefined;
  /** Reverts a rejected write, which may still have been stored. It runs before the next write. */
  let pendingRollback: (() => Promise<void>) | undefined;

  function getRepository(): RecordRepository {
    const { status } = store.getState();
    if (!repository || status !== 'ready')
      throw new Error(`status must be "ready", received "${status}"`);
    return repository;
  }

  async function addMonths(months: readonly CalendarMonth[]): Promise<void> {
    if (months.length === 0) return;
    store.setState(await readMonths(getRepository(), store.getState(), months));
  }

  async function readGeneration(
    pointer: GenerationPointer,
  ): Promise<{ source: RecordRepository; records: Records }> {
    const source = await openRecordRepository(storage, pointer.current);
    return { source, records: await readLaunchRecords(source, pointer, getLocalNow(clock).date) };
  }

  async function open(): Promise<void> {
    if (store.getState().status === 'ready') return;
    try {
      const { source, records } = await readGeneration(await readGenerationPointer(storage));
      repository = source;
      store.setState(records);
    } catch (error) {
      logError('openDatabase', error);
      const isUnsupported = error instanceof UnsupportedSchemaVersionError;
      store.setState({ status: isUnsupported ? 'unsupportedVersion' : 'failed' });
    }
  }

  async function rollBackRejectedWrite(): Promise<void> {
    await pendingRollback?.();
    pendingRollback = undefined;
  }

  async function switchGeneration(pointer: GenerationPointer): Promise<void> {
    const { source, records } = await readGeneration(pointer);
    const { status, generation } = store.getState();
    if (status === 'ready') pendingRollback = () => writeGenerationPointer(storage, generation);
    await writeGenerationPointer(storage, pointer);
    pendingRollback = undefined;
    repository = source;
    store.setState(records);
  }

  /** Reads in batches but updates the store once, so that the screens render once. */
  async function loadInBatches(months: readonly CalendarMonth[]): Promise<void> {
    const missingMonths = listUnloadedMonths(store.getState().shiftsByMonth, months);
    for (const [index, month] of missingMonths.entries()) {
      if (index % HISTORY_BATCH_MONTH_COUNT === 0) await yieldToEventLoop();
      await enqueue(() => getRepository().readMonth(month));
    }
    await enqueue(() => addMonths(missingMonths));
  }

  function loadMonths(months: readonly CalendarMonth[]): Promise<void> {
    return months.length > HISTORY_BATCH_MONTH_COUNT
      ? enqueueHistoryLoad(() => loadInBatches(months))
      : enqueue(() => addMonths(months));
  }

  async function completeQuery<Result>(
    query: RecordQuery<Result>,
    loadMissingMonths: Database['loadMonths'],
  ): Promise<Result> {
    const attempt = attemptQuery(query, store.getState());
    if (!attempt.missingMonths) return attempt.result;
    await loadMissingMonths(attempt.missingMonths);
    return completeQuery(query, loadMissingMonths);
  }

  async function writeValues(documents: Partial<Documents>, months: LoadedMonths): Promise<void> {
    await rollBackRejectedWrite();
    const records = store.getState();
    const oldDocuments = DOCUMENT_NAMES.filter((name) => name in documents).map((name) => [
      name,
      records[name],
    ]);
    const oldMonths = Object.keys(months).map((month) => [
      month,
      getMonthShifts(records.shiftsByMonth, month),
    ]);
    // A rejected transaction of several values is rolled back by its commit marker.
    if (oldDocuments.length + oldMonths.length === 1) {
      pendingRollback = () =>
        getRepository().write(Object.fromEntries(oldDocuments), Object.fromEntries(oldMonths));
    }
    await getRepository().write(documents, months);
    pendingRollback = undefined;
  }

  async function writeChanges(changes: Changes): Promise<void> {
    const { savedShifts = [], deletedShiftIds = [] } = changes;
    const documents = pickChangedDocuments(changes);
    // A record that fails its schema would make its whole key unreadable at the next launch.
    changedDocumentsSchema.parse(documents);
    await mapBatches(savedShifts, (batch) => monthShiftsSchema.parse(batch), {});

    const changedIds = [...deletedShiftIds, ...savedShifts.map((shift) => shift.id)];
    const sourceMonths = changedIds.flatMap((id) => getRepository().findShiftMonth(id) ?? []);
    const months = [
      ...new Set([...savedShifts.map((shift) => getMonth(shift.date)), ...sourceMonths]),
    ];
    if (months.length === 0 && Object.keys(documents).length === 0) return;
    await addMonths(months);

    const { shiftsByMonth } = store.getState();
    const changedMonths = applyShiftChanges(shiftsByMonth, {
      months,
      removedShiftIds: new Set(changedIds),
      addedShifts: savedShifts,
    });
    await writeValues(documents, changedMonths);
    store.setState({
      ...documents,
      shiftsByMonth: months.length > 0 ? { ...shiftsByMonth, ...changedMonths } : shiftsByMonth,
    });
  }

  return {
    store,
    open: () => enqueue(open),
    loadMonths,
    loadHistory: () =>
      enqueueHistoryLoad(() => loadInBatches(Object.keys(store.getState().shiftsByMonth))),
    runQuery: (query) => completeQuery(query, loadMonths),
    commit: (getChanges) =>
      enqueue(async () => writeChanges(await completeQuery(getChanges, addMonths))),
    switchGeneration: (prepareGeneration) =>
      enqueue(async () => {
        await rollBackRejectedWrite();
        await switchGeneration(await prepareGeneration(store.getState()));
      }),
    deleteDiscardedGenerations: (deleteFiles) =>
      enqueue(async () => {
        await rollBackRejectedWrite();
        await deleteDiscardedGenerations(storage, deleteFiles);
      }),
  };
}
