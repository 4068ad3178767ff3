/** The phone's key-value store rejected a call, as it does when the disk is full. */
export class StorageError extends Error {
  override name = 'StorageError';
  /** Android's SQLite result, such as `SQLITE_FULL`. The error log keeps a code, but no message. */
  readonly code = /SQLITE_[A-Z_]+/.exec(this.message)?.[0];
}

export class ValueTooLargeError extends Error {
  override name = 'ValueTooLargeError';

  constructor(key: string, sizeBytes: number, maxBytes: number) {
    super(`The value of key "${key}" has ${sizeBytes} bytes; the limit is ${maxBytes}`);
  }
}

export class UnsupportedSchemaVersionError extends Error {
  override name = 'UnsupportedSchemaVersionError';

  constructor(schemaVersion: number, latestVersion: number) {
    super(`schemaVersion must be at most ${latestVersion}, received ${schemaVersion}`);
  }
}

/** For work on files and the store. An error of a native file call has a `code`; a bug's has none. */
export function isStorageFailure(error: unknown): boolean {
  return error instanceof StorageError || (error instanceof Error && 'code' in error);
}
