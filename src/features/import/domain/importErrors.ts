import type { RowErrorReason, UnreadableRow } from './import.types';

type FileErrorReason =
  | 'readFailed'
  | 'tooLarge'
  | 'workbookTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'notText'
  | 'invalidWorkbook'
  | 'unclosedQuote'
  | 'empty';

/** The whole file is refused. */
export class ImportFileError extends Error {
  override name = 'ImportFileError';

  constructor(
    readonly reason: FileErrorReason,
    readonly lineNumber?: number,
  ) {
    super(`The file was refused with reason "${reason}"`);
  }
}

/** One row is left out. */
export class ImportRowError extends Error {
  override name = 'ImportRowError';

  constructor(
    readonly reason: RowErrorReason,
    readonly cell?: UnreadableRow['cell'],
  ) {
    super(`The row was refused with reason "${reason}"`);
  }
}

/** Returns the result of `read`, or the `ImportRowError` that it throws. */
export function catchRowError<Result>(read: () => Result): Result | ImportRowError {
  try {
    return read();
  } catch (error) {
    if (error instanceof ImportRowError) return error;
    throw error;
  }
}
