import type { StoreApi } from 'zustand';

import type { Shift, ShiftsByMonth } from '@/features/shifts/domain/shift.types';
import type { CalendarMonth, DateRange } from '@/utils/calendarDate';

import type { DocumentName, Documents } from './documents';
import type { GenerationPointer } from './generations';

/** The in-memory copy of the store. It changes only after a write has succeeded. */
export interface Records extends Documents {
  status: 'loading' | 'ready' | 'failed' | 'unsupportedVersion';
  generation: GenerationPointer;
  shiftsByMonth: ShiftsByMonth;
  /** Stored months that `shiftsByMonth` does not have yet, newest first. */
  unloadedMonths: readonly CalendarMonth[];
  damagedMonths: readonly CalendarMonth[];
  damagedDocuments: readonly DocumentName[];
}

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
  loadRange(range: DateRange): Promise<void>;
  /** Loads every remaining month, in batches that let input and saves run between them. */
  loadHistory(): Promise<void>;
  /**
   * Runs `getChanges` on the latest records after all earlier commits, and stores its result in one
   * transaction. It rejects, with nothing changed, if `getChanges` throws or the write fails.
   */
  commit(getChanges: (records: Records) => Changes): Promise<void>;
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
