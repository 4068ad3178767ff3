import type { Job } from '@/features/jobs/domain/job.types';
import type { ShiftValues } from '@/features/shifts/domain/shift.types';

import type { ImportField } from './importFields';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** One for each column. All are empty when the file has no header row. */
  headers: string[];
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

/** The field of each column, by column index. A column with none is not imported. */
export type ColumnMapping = readonly (ImportField | undefined)[];

export type DateOrder = 'monthFirst' | 'dayFirst' | 'yearFirst';

/** The meaning of the separator in an amount such as `1.500`. */
export type SeparatorRole = 'thousands' | 'decimal';

/** The meaning of the digits after the separator in hours such as `7.30`. */
export type HoursFraction = 'decimal' | 'minutes';

/** What a single cell cannot tell, decided once for the whole file. */
export interface FileConventions {
  dateOrder: DateOrder | undefined;
  separatorRole: SeparatorRole;
  hoursFraction: HoursFraction;
  uses24HourClock: boolean;
}

export type RowErrorReason =
  | 'extraCells'
  | 'missingDate'
  | 'invalidDate'
  | 'futureDate'
  | 'dateMismatch'
  | 'missingTime'
  | 'invalidTime'
  | 'invalidHours'
  | 'invalidLength'
  | 'missingDayPeriod'
  | 'invalidBreak'
  | 'invalidAmount'
  | 'negativeAmount'
  | 'invalidValue'
  | 'tipsMismatch'
  | 'otherCurrency'
  | 'textTooLong'
  | 'overlap';

export interface UnreadableRow {
  lineNumber: number;
  reason: RowErrorReason;
  /** Present when one cell is the cause. */
  cell?: { field: ImportField; text: string };
}

export interface ShiftRow {
  lineNumber: number;
  job: Job;
  values: ShiftValues;
  /** True when the row's clock times could not be used, and were added to the notes instead. */
  hasTimesInNotes: boolean;
}
