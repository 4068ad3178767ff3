import { z } from 'zod';

import { logError } from '@/core/errorLog';
import type { KeyValueStorage } from '@/core/storage/storage.types';
import { readStoredValue } from '@/core/storage/storedValue';
import { openTransactionalStorage } from '@/core/storage/transactionalStorage';
import { type Shift, shiftSchema } from '@/features/shifts/domain/shift.types';
import { compareShifts } from '@/features/shifts/domain/shiftQueries';
import type { LoadedMonths } from '@/features/shifts/domain/shiftsByMonth';
import type { CalendarMonth } from '@/utils/calendarDate';
import { memoizeByKey } from '@/utils/memoize';

import {
  DOCUMENT_NAMES,
  type DocumentName,
  type Documents,
  documentsSchema,
  EMPTY_DOCUMENTS,
} from './documents';
import { getGenerationPrefix } from './generations';
import { forEachMonth } from './monthBatches';
import { isRecordListName, mergeRecordLists, type RecordListName } from './recordLists';
import { removeDuplicateShifts } from './shiftChanges';
import { decodeValue, encodeValue, guardSchemaVersion } from './versionedValue';

const MONTH_KEY_PATTERN = /^shifts\/(\d{4}-\d{2})$/;
/** No shift can be shown without its job, so the jobs are stored twice. */
const JOBS_COPY_KEY = 'jobs/copy';

/** Compiled, because every launch validates the whole history with it. */
export const monthShiftsSchema = z.compile(z.array(shiftSchema));

/** Reads and writes the records of one generation. A stored value must be read before a write. */
export interface RecordRepository {
  /** Lists the stored months, newest first. */
  listMonths(): CalendarMonth[];
  /** Returns the month in which the shift was last read or written. */
  findShiftMonth(shiftId: string): CalendarMonth | undefined;
  hasDocument(name: DocumentName): boolean;
  readDocuments(): Promise<{
    documents: Documents;
    damagedDocuments: DocumentName[];
    damageIds: string[];
  }>;
  /** Reads `month` once. Later calls return the same result, also after a write. */
  readMonth(month: CalendarMonth): Promise<{ shifts: Shift[]; damageIds: string[] }>;
  /** Replaces the given documents and months in one transaction. */
  write(documents: Partial<Documents>, months: LoadedMonths): Promise<void>;
}

interface DocumentResult {
  value: unknown;
  damagedKeys: string[];
}

function getMonthKey(month: CalendarMonth): string {
  return `shifts/${month}`;
}

export async function openRecordRepository(
  keyValueStorage: KeyValueStorage,
  generation: number,
): Promise<RecordRepository> {
  const storage = await guardSchemaVersion(
    await openTransactionalStorage(keyValueStorage, getGenerationPrefix(generation)),
  );

  const monthsByShiftId = new Map<string, CalendarMonth>();
  const writableKeys = new Map<string, string>();
  /** Keys of a list that became readable again. Its next write moves their records. */
  const mergedKeys = new Map<string, string[]>();
  /** A read error makes a list damaged, so that the other records still load. */
  const listStorage = {
    keys: storage.keys,
    read: (key: string) =>
      storage.read(key).catch((error: unknown) => {
        logError('readStoredList', error);
        return null;
      }),
  };

  function indexShifts(month: CalendarMonth, shifts: readonly Shift[]): void {
    for (const { id } of shifts) monthsByShiftId.set(id, month);
  }

  /** Resolves to the readable lists under `baseKey` and its successors, oldest first. */
  async function readLists<List>(
    baseKey: string,
    kind: string,
    schema: z.ZodType<List>,
  ): Promise<{ lists: List[]; damagedKeys: string[] }> {
    const { readable, damagedKeys, writableKey } = await readStoredValue(
      listStorage,
      baseKey,
      (text) => decodeValue(text, kind, schema),
    );
    writableKeys.set(baseKey, writableKey);
    mergedKeys.set(baseKey, readable.map(({ key }) => key).slice(0, -1));
    return { lists: readable.map(({ value }) => value), damagedKeys };
  }

  async function readRecordList(name: RecordListName): Promise<DocumentResult> {
    const schema: z.ZodType<Documents[RecordListName][number][]> = documentsSchema.shape[name];
    const { lists, damagedKeys } = await readLists(name, name, schema);
    const [oldest, ...successors] = lists;
    if (!oldest) return { value: EMPTY_DOCUMENTS[name], damagedKeys };
    const value = successors.reduce((older, newer) => mergeRecordLists(name, older, newer), oldest);
    return { value, damagedKeys };
  }

  async function readDocument(name: DocumentName): Promise<DocumentResult> {
    if (isRecordListName(name)) return readRecordList(name);
    const schema: z.ZodType = documentsSchema.shape[name];
    const decodeText = (text: string | null): unknown => decodeValue(text, name, schema);
    const { readable, damagedKeys, writableKey } = await readStoredValue(storage, name, decodeText);
    writableKeys.set(name, writableKey);
    const latest = readable.at(-1);
    if (latest) return { value: latest.value, damagedKeys: [] };
    const copy = name === 'jobs' && decodeText(await storage.read(JOBS_COPY_KEY));
    return copy ? { value: copy, damagedKeys: [] } : { value: EMPTY_DOCUMENTS[name], damagedKeys };
  }

  return {
    listMonths() {
      return [...storage.keys]
        .flatMap((key) => MONTH_KEY_PATTERN.exec(key)?.[1] ?? [])
        .sort()
        .reverse();
    },

    findShiftMonth: (shiftId) => monthsByShiftId.get(shiftId),

    hasDocument: (name) => storage.keys.has(name),

    async readDocuments() {
      const documents = { ...EMPTY_DOCUMENTS };
      const damagedDocuments: DocumentName[] = [];
      const damageIds: string[] = [];
      for (const name of DOCUMENT_NAMES) {
        const { value, damagedKeys } = await readDocument(name);
        if (damagedKeys.length > 0) damagedDocuments.push(name);
        damageIds.push(...damagedKeys);
        Object.assign(documents, { [name]: value });
      }
      // Damage must not turn the app lock off.
      if (damagedDocuments.includes('settings')) {
        documents.settings = { ...documents.settings, lockEnabled: true };
      }
      return { documents, damagedDocuments, damageIds };
    },

    readMonth: memoizeByKey(async (month) => {
      const { lists, damagedKeys } = await readLists(
        getMonthKey(month),
        'shifts',
        monthShiftsSchema,
      );
      const shifts = removeDuplicateShifts(lists.flat());
      indexShifts(month, shifts);
      const damageIds = damagedKeys.map((key) => key.replace(getMonthKey(month), month));
      return { shifts: shifts.sort(compareShifts), damageIds };
    }),

    async write(documents, months) {
      const values = new Map<string, string>();
      function setValue(baseKey: string, value: unknown): void {
        values.set(writableKeys.get(baseKey) ?? baseKey, encodeValue(value));
        for (const key of mergedKeys.get(baseKey) ?? []) values.set(key, encodeValue([]));
      }
      for (const [name, value] of Object.entries(documents)) setValue(name, value);
      if (documents.jobs) setValue(JOBS_COPY_KEY, documents.jobs);
      await forEachMonth(months, (month, shifts) => setValue(getMonthKey(month), shifts));
      await storage.write(values);
      for (const [month, shifts] of Object.entries(months)) indexShifts(month, shifts);
    },
  };
}
