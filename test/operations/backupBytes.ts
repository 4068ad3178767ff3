import { createBackup } from '@/features/backup/application/createBackup';
import { restoreBackup } from '@/features/backup/application/restoreBackup';
import { openBackup, validateBackup } from '@/features/backup/application/validateBackup';
import { recoverBackupKey } from '@/features/backup/domain/backupKey';

export async function createBackupBytes(services, key = undefined) {
  return services.files.readBytes((await createBackup(services, key)).file.uri);
}

export async function validateBackupBytes(services, bytes, password = undefined) {
  services.files.setNextPickedFile('backup.shiftjar', bytes);
  const file = await openBackup(services, await services.files.pickFile());
  const key = password ? await recoverBackupKey(password, file.encryption) : file.key;
  return validateBackup(services, { uri: file.uri, key });
}

export async function restoreBackupBytes(services, bytes, password = undefined) {
  await restoreBackup(services, await validateBackupBytes(services, bytes, password));
}
