import { createStore } from 'zustand';

import { type Clock, getLocalNow } from '@/core/clock';
import { logError } from '@/core/errorLog';
import type { KeyValueStorage } from '@/core/storage/storage.types';
import { UnsupportedSchemaVersionError } from '@/core/storage/storageErrors';
import { listUnloadedMonths } from '@/features/shifts/domain/shiftsByMonth';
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
  /** True after a rejected write of the pointer, which may still have been stored. */
  let needsPointerRollback = false;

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

  async function switchGeneration(pointer: GenerationPointer): Promise<void> {
    const { source, records } = await readGeneration(pointer);
    needsPointerRollback = store.getState().status === 'ready';
    await writeGenerationPointer(storage, pointer);
    needsPointerRollback = false;
    repository = source;
    store.setState(records);
  }

  async function rollBackFailedSwitch(): Promise<void> {
    if (!needsPointerRollback) return;
    await writeGenerationPointer(storage, store.getState().generation);
    needsPointerRollback = false;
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
    await rollBackFailedSwitch();
    await getRepository().write(documents, changedMonths);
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
      enqueue(async () => switchGeneration(await prepareGeneration(store.getState()))),
    deleteDiscardedGenerations: (deleteFiles) =>
      enqueue(async () => {
        await rollBackFailedSwitch();
        await deleteDiscardedGenerations(storage, deleteFiles);
      }),
  };
}
