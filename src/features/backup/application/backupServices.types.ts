import type { Services } from '@/services/services.types';

export type BackupServices = Pick<
  Services,
  | 'cipher'
  | 'clock'
  | 'createId'
  | 'database'
  | 'files'
  | 'secretStore'
  | 'shiftActivity'
  | 'storage'
>;
