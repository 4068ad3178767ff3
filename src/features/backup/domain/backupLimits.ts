import { BackupError } from './backupErrors';

/** Writing checks the same limits as reading, so the app never makes a file that it would refuse. */
export const BACKUP_LIMITS = {
  fileBytes: 8_000_000_000,
  headerBytes: 4096,
  partBytes: 17_000_000,
  photoBytes: 16_000_000,
  recordBytes: 1_900_000,
  entryCount: 100_000,
  /** scrypt allocates 1 KiB per unit of cost: 128 MiB at this limit. */
  scryptCost: 2 ** 17,
} as const;

export function assertWithinLimit(name: keyof typeof BACKUP_LIMITS, value: number): void {
  if (value <= BACKUP_LIMITS[name]) return;
  throw new BackupError(
    'overLimit',
    `${name} must be at most ${BACKUP_LIMITS[name]}, received ${value}`,
  );
}
