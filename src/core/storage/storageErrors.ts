export class ValueTooLargeError extends Error {
  constructor(key: string, sizeBytes: number, maxBytes: number) {
    super(`The value of key "${key}" has ${sizeBytes} bytes; the limit is ${maxBytes}`);
  }
}

export class UnsupportedSchemaVersionError extends Error {
  constructor(schemaVersion: number, latestVersion: number) {
    super(`schemaVersion must be at most ${latestVersion}, received ${schemaVersion}`);
  }
}
