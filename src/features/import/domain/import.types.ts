import type { Job } from '@/features/jobs/domain/job.types';
import type { ClockTime, ShiftValues } from '@/features/shifts/domain/shift.types';

import type { ImportField } from './importFields';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
  /** The cells of the lines below that hold only another break of this shift. */
  breakLines?: string[][];
}

export interface CsvTable {
  /** One for each column. All are empty when the file has no header row. */
  headers: string[];
  /** The non-empty rows above the header. */
  titleRows: CsvRow[];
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

/** The meaning of a time such as `3:00`, which has no AM or PM. */
export type ClockFormat = '12Hour' | '24Hour';

/** What a single cell cannot tell, decided once for the whole file. */
export interface FileConventions {
  dateOrder: DateOrder | undefined;
  separatorRole: SeparatorRole;
  hoursFraction: HoursFraction;
  clockFormat: ClockFormat;
  isOwnExport: boolean;
}

export type RowErrorReason =
  | 'extraCells'
  | 'missingDate'
  | 'invalidDate'
  | 'dateMismatch'
  | 'missingTime'
  | 'invalidTime'
  | 'invalidHours'
  | 'invalidLength'
  | 'missingDayPeriod'
  | 'invalidBreak'
  | 'invalidRoleChange'
  | 'invalidAmount'
  | 'negativeAmount'
  | 'invalidValue'
  | 'tipsMismatch'
  | 'otherCurrency'
  | 'textTooLong'
  | 'overlap'
  | 'runningOverlap'
  | 'dayTooLong';

export interface UnreadableRow {
  lineNumber: number;
  reason: RowErrorReason;
  /** Present when one cell is the cause. */
  cell?: { field: ImportField; text: string };
}

export type SkipReason =
  | 'heading'
  | 'total'
  | 'breakLine'
  | 'dayOff'
  | 'scheduled'
  | 'otherWorker'
  | 'otherJob'
  | 'lockedJob'
  | 'notShift';

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
}

/** What a row says about when, and for how long, the shift was worked. */
export interface StatedTime {
  /** The row's clock times, also when the shift is saved as hours only. */
  punchedTime?: ClockTime;
  /** The length that the row gives apart from `punchedTime`. */
  statedMinutes?: number;
}

/** Tips that a row gives as one amount, before (`gross`) or after (`net`) the tip-out. */
export interface TipTotal {
  kind: 'gross' | 'net';
  cents: number;
}

export interface ShiftRow extends StatedTime {
  lineNumber: number;
  job: Job;
  /** The row as a new shift. */
  values: ShiftValues;
  /** The part of `values` that the row has cells for, apart from the date, job and time. */
  statedValues: Partial<ShiftValues>;
  tipTotal: TipTotal | undefined;
  /** Whether the file has a column for each kind of break. */
  listsBreaks: { paid: boolean; unpaid: boolean };
  /** True when the row's clock times could not be used, and were added to the notes instead. */
  hasTimesInNotes: boolean;
}
