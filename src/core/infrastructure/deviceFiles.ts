import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../files.types';

const NAME_LOOKUP_DIRECTORY = 'picked-file';
const MAX_NAME_LOOKUP_BYTES = 32 * 1024 * 1024;

function createEmptyFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** An Android document's URI ends in an id such as `msf:42`. Only a copy of it gets its real name. */
async function readDisplayName(file: File): Promise<string> {
  if (!file.uri.startsWith('content:') || file.size > MAX_NAME_LOOKUP_BYTES) return file.name;
  const directory = new Directory(Paths.cache, NAME_LOOKUP_DIRECTORY);
  if (directory.exists) directory.delete();
  directory.create();
  await file.copy(directory);
  const [copy = file] = directory.list();
  directory.delete();
  return copy.name;
}

export const deviceFiles: Files = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  readBytes: (uri) => new File(uri).bytes(),
  writeBytes: (uri, bytes) => createEmptyFile(uri).write(bytes),
  openForReading(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return { read: (byteCount) => handle.readBytes(byteCount), close: () => handle.close() };
  },
  openForWriting(uri) {
    const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },
  async copyFile(sourceUri, destinationUri) {
    await new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true });
  },
  async moveFile(sourceUri, destinationUri) {
    await new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true });
  },
  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  deleteDirectory(uri) {
    const directory = new Directory(uri);
    if (directory.exists) directory.delete();
  },
  listDirectory(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async pickFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { uri: file.uri, name: await readDisplayName(file), sizeBytes: file.size };
  },
  async saveToPickedDirectory(uri) {
    // The picker rejects when the user cancels.
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    if (directory) await new File(uri).copy(directory, { overwrite: true });
    return directory !== null;
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
