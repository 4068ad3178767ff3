import { z } from 'zod';

import { type Shift, type ShiftsByMonth, shiftSchema } from '@/features/shifts/domain/shift.types';
import { compareShifts } from '@/features/shifts/domain/shiftQueries';
import type { CalendarMonth } from '@/utils/calendarDate';

import {
  DOCUMENT_NAMES,
  type DocumentName,
  type Documents,
  documentsSchema,
  EMPTY_DOCUMENTS,
} from './documents';
import { getGenerationPrefix } from './generations';
import { migrateStorage, MIGRATIONS } from './migrations';
import type { KeyValueStorage } from './storage.types';
import { readStoredValue } from './storedValue';
import { openTransactionalStorage } from './transactionalStorage';

const MONTH_KEY_PATTERN = /^shifts\/(\d{4}-\d{2})$/;
const monthSchema = z.array(shiftSchema);

/** Reads and writes the records of one generation. A stored value must be read before a write. */
export interface RecordRepository {
  /** Lists the stored months, newest first. */
  listMonths(): CalendarMonth[];
  readDocuments(): Promise<{ documents: Documents; damagedDocuments: DocumentName[] }>;
  readMonth(month: CalendarMonth): Promise<{ shifts: Shift[]; isDamaged: boolean }>;
  /** Replaces the given documents and months in one transaction. */
  write(documents: Partial<Documents>, months: ShiftsByMonth): Promise<void>;
}

function getMonthKey(month: CalendarMonth): string {
  return `shifts/${month}`;
}

export async function openRecordRepository(
  keyValueStorage: KeyValueStorage,
  generation: number,
): Promise<RecordRepository> {
  const storage = await openTransactionalStorage(keyValueStorage, getGenerationPrefix(generation));
  await migrateStorage(storage, MIGRATIONS);

  const writableKeys = new Map<string, string>();
  /** Keys of a month that became readable again. Its next write moves their shifts. */
  const mergedKeys = new Map<CalendarMonth, string[]>();
  /** A read error makes a month damaged, so that the other months still load. */
  const monthStorage = {
    keys: storage.keys,
    read: (key: string) => storage.read(key).catch(() => null),
  };

  return {
    listMonths() {
      return [...storage.keys]
        .flatMap((key) => MONTH_KEY_PATTERN.exec(key)?.[1] ?? [])
        .sort()
        .reverse();
    },

    async readDocuments() {
      const documents = { ...EMPTY_DOCUMENTS };
      const damagedDocuments: DocumentName[] = [];
      for (const name of DOCUMENT_NAMES) {
        const stored = await readStoredValue<unknown>(storage, name, documentsSchema.shape[name]);
        writableKeys.set(name, stored.writableKey);
        const latest = stored.readable.at(-1);
        if (latest) Object.assign(documents, { [name]: latest.value });
        else if (stored.isDamaged) damagedDocuments.push(name);
      }
      return { documents, damagedDocuments };
    },

    async readMonth(month) {
      const { readable, isDamaged, writableKey } = await readStoredValue(
        monthStorage,
        getMonthKey(month),
        monthSchema,
      );
      writableKeys.set(getMonthKey(month), writableKey);
      mergedKeys.set(
        month,
        readable.slice(0, -1).map(({ key }) => key),
      );
      return { shifts: readable.flatMap(({ value }) => value).sort(compareShifts), isDamaged };
    },

    write(documents, months) {
      const values = new Map<string, string>();
      function setValue(baseKey: string, value: unknown): void {
        values.set(writableKeys.get(baseKey) ?? baseKey, JSON.stringify(value));
      }
      for (const [name, value] of Object.entries(documents)) setValue(name, value);
      for (const [month, shifts] of Object.entries(months)) {
        setValue(getMonthKey(month), shifts);
        for (const key of mergedKeys.get(month) ?? []) values.set(key, '[]');
      }
      return storage.write(values);
    },
  };
}
