import type { StoreApi } from 'zustand';

import type { Shift } from '@/features/shifts/domain/shift.types';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import type { CalendarMonth } from '@/utils/calendarDate';

import type { DocumentName, Documents } from './documents';
import type { GenerationPointer } from './generations';

/** The in-memory copy of the store. It changes only after a write has succeeded. */
export interface Records extends Documents {
  status: 'loading' | 'ready' | 'failed' | 'unsupportedVersion';
  generation: GenerationPointer;
  /** No job had ever been stored in the generation when it was opened. */
  wasEmptyAtOpen: boolean;
  shiftsByMonth: ShiftsByMonth;
  /** Of the months that have been read. */
  damagedMonths: readonly CalendarMonth[];
  damagedDocuments: readonly DocumentName[];
  /** One for each damaged value: its month or document, then the `+` suffix of its key. */
  damageIds: readonly string[];
}

/** The records that are safe to read outside a `RecordQuery`. */
export type RecordsWithoutShifts = Omit<Records, 'shiftsByMonth'>;

/** Reading an unloaded month stops it, and it runs again later, so it must have no side effects. */
export type RecordQuery<Result> = (records: Records) => Result;

/** Each document given replaces the stored one. */
export interface Changes extends Partial<Documents> {
  /** New or edited shifts. An edited shift moves to the month of its `date`. */
  savedShifts?: readonly Shift[];
  /** Ids of loaded shifts. */
  deletedShiftIds?: readonly string[];
}

export interface Database {
  readonly store: StoreApi<Records>;
  /** Loads the documents and the latest months, unless already open. It reports through `status`. */
  open(): Promise<void>;
  /** Loads `months`. Many are read in batches that let input and saves run between them. */
  loadMonths(months: readonly CalendarMonth[]): Promise<void>;
  loadHistory(): Promise<void>;
  /** Resolves to the result of `query`, after loading the months that it reads. */
  runQuery<Result>(query: RecordQuery<Result>): Promise<Result>;
  /**
   * Runs `getChanges` on the latest records after all earlier commits, and stores its result in one
   * transaction. It rejects, with nothing changed, if `getChanges` throws or the write fails.
   * Like any query, `getChanges` runs again after a month that it reads has loaded.
   */
  commit(getChanges: RecordQuery<Changes>): Promise<void>;
  /**
   * Runs `prepareGeneration` between commits, loads the generation that its result names, and stores
   * that pointer last. It rejects, with the records unchanged, if any of these steps fails.
   */
  switchGeneration(
    prepareGeneration: (records: Records) => Promise<GenerationPointer>,
  ): Promise<void>;
  /** Deletes the discardable generations. `deleteFiles` removes the files that belong to one. */
  deleteDiscardedGenerations(deleteFiles: (generation: number) => void): Promise<void>;
}
