import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../files.types';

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
    return file && { uri: file.uri, name: file.name, sizeBytes: file.size };
  },
  async saveToPickedDirectory(uri) {
    // The picker rejects when the user cancels.
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    if (directory) await new File(uri).copy(directory, { overwrite: true });
    return directory !== null;
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
