import { z } from 'zod';

import type { KeyValueStorage } from '@/core/storage/storage.types';
import { readStoredValue } from '@/core/storage/storedValue';
import { openTransactionalStorage } from '@/core/storage/transactionalStorage';
import { type Shift, shiftSchema } from '@/features/shifts/domain/shift.types';
import { compareShifts } from '@/features/shifts/domain/shiftQueries';
import type { LoadedMonths } from '@/features/shifts/domain/shiftsByMonth';
import type { CalendarMonth } from '@/utils/calendarDate';
import { parseJson } from '@/utils/json';
import { memoizeByKey } from '@/utils/memoize';

import {
  DOCUMENT_NAMES,
  type DocumentName,
  type Documents,
  documentsSchema,
  EMPTY_DOCUMENTS,
} from './documents';
import { getGenerationPrefix } from './generations';
import { migrateStorage } from './migrations';
import { removeDuplicateShifts } from './shiftChanges';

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
  readDocuments(): Promise<{ documents: Documents; damagedDocuments: DocumentName[] }>;
  /** Reads `month` once. Later calls return the same result, also after a write. */
  readMonth(month: CalendarMonth): Promise<{ shifts: Shift[]; isDamaged: boolean }>;
  /** Replaces the given documents and months in one transaction. */
  write(documents: Partial<Documents>, months: LoadedMonths): Promise<void>;
}

function getMonthKey(month: CalendarMonth): string {
  return `shifts/${month}`;
}

export async function openRecordRepository(
  keyValueStorage: KeyValueStorage,
  generation: number,
): Promise<RecordRepository> {
  const storage = await openTransactionalStorage(keyValueStorage, getGenerationPrefix(generation));
  await migrateStorage(storage);

  const monthsByShiftId = new Map<string, CalendarMonth>();
  const writableKeys = new Map<string, string>();
  /** Keys of a month that became readable again. Its next write moves their shifts. */
  const mergedKeys = new Map<CalendarMonth, string[]>();
  /** A read error makes a month damaged, so that the other months still load. */
  const monthStorage = {
    keys: storage.keys,
    read: (key: string) => storage.read(key).catch(() => null),
  };

  function indexShifts(month: CalendarMonth, shifts: readonly Shift[]): void {
    for (const { id } of shifts) monthsByShiftId.set(id, month);
  }

  /** Resolves to undefined when the document is damaged. */
  async function readDocument(name: DocumentName): Promise<unknown> {
    const schema: z.ZodType = documentsSchema.shape[name];
    const { readable, isDamaged, writableKey } = await readStoredValue(storage, name, schema);
    writableKeys.set(name, writableKey);
    const latest = readable.at(-1);
    if (latest) return latest.value;
    if (!isDamaged) return EMPTY_DOCUMENTS[name];
    return name === 'jobs' ? parseJson(await storage.read(JOBS_COPY_KEY), schema) : undefined;
  }

  return {
    listMonths() {
      return [...storage.keys]
        .flatMap((key) => MONTH_KEY_PATTERN.exec(key)?.[1] ?? [])
        .sort()
        .reverse();
    },

    findShiftMonth: (shiftId) => monthsByShiftId.get(shiftId),

    async readDocuments() {
      const documents = { ...EMPTY_DOCUMENTS };
      const damagedDocuments: DocumentName[] = [];
      for (const name of DOCUMENT_NAMES) {
        const value = await readDocument(name);
        if (value === undefined) damagedDocuments.push(name);
        else Object.assign(documents, { [name]: value });
      }
      // Damage must not turn the app lock off.
      if (damagedDocuments.includes('settings')) {
        documents.settings = { ...documents.settings, lockEnabled: true };
      }
      return { documents, damagedDocuments };
    },

    readMonth: memoizeByKey(async (month) => {
      const { readable, isDamaged, writableKey } = await readStoredValue(
        monthStorage,
        getMonthKey(month),
        monthShiftsSchema,
      );
      writableKeys.set(getMonthKey(month), writableKey);
      mergedKeys.set(
        month,
        readable.slice(0, -1).map(({ key }) => key),
      );
      const shifts = removeDuplicateShifts(readable.flatMap(({ value }) => value));
      indexShifts(month, shifts);
      return { shifts: shifts.sort(compareShifts), isDamaged };
    }),

    async write(documents, months) {
      const values = new Map<string, string>();
      function setValue(baseKey: string, value: unknown): void {
        values.set(writableKeys.get(baseKey) ?? baseKey, JSON.stringify(value));
      }
      for (const [name, value] of Object.entries(documents)) setValue(name, value);
      if (documents.jobs) setValue(JOBS_COPY_KEY, documents.jobs);
      for (const [month, shifts] of Object.entries(months)) {
        setValue(getMonthKey(month), shifts);
        for (const key of mergedKeys.get(month) ?? []) values.set(key, '[]');
      }
      await storage.write(values);
      for (const [month, shifts] of Object.entries(months)) indexShifts(month, shifts);
    },
  };
}
