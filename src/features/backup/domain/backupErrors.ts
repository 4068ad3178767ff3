export type BackupErrorReason =
  'notBackup' | 'damaged' | 'unsupportedVersion' | 'overLimit' | 'wrongPassword';

/** A fault of the backup file or its password, as opposed to a failure of the phone's storage. */
export class BackupError extends Error {
  override name = 'BackupError';
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function assertIntegrity(condition: unknown, message: string): asserts condition {
  if (!condition) throw new BackupError('damaged', message);
}

export function assertSupportedVersion(name: string, version: number, latestVersion: number): void {
  if (version >= 1 && version <= latestVersion) return;
  throw new BackupError(
    'unsupportedVersion',
    `${name} must be from 1 to ${latestVersion}, received ${version}`,
  );
}
