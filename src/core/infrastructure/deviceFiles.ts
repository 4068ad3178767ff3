import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

import type { Files, PickedFile } from '../files.types';
import { getPickedFileUri, getTemporaryFileUri } from '../temporaryFiles';
import { findDocumentSaverModule } from './documentSaverModule';

const NAME_LOOKUP_DIRECTORY = 'name-lookup';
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

function isAndroidDocument(uri: string): boolean {
  return uri.startsWith('content:');
}

/** An Android document's URI ends in an id such as `msf:42`. Only a copy of it gets its real name. */
async function readDisplayName(file: File): Promise<string> {
  if (file.size > MAX_NAME_LOOKUP_BYTES) return file.name;
  const directory = new Directory(getTemporaryFileUri(deviceFiles, NAME_LOOKUP_DIRECTORY));
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  try {
    await file.copy(directory);
    return (directory.list()[0] ?? file).name;
  } finally {
    directory.delete();
  }
}

async function pickFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!file) return null;
  const { uri, name, size: sizeBytes } = file;
  if (isAndroidDocument(uri)) return { uri, name: await readDisplayName(file), sizeBytes };

  // The iOS picker leaves a copy in a directory that neither a launch nor Erase would clear.
  const temporaryUri = getPickedFileUri(deviceFiles);
  await deviceFiles.moveFile(uri, temporaryUri);
  return { uri: temporaryUri, name, sizeBytes };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? String(error.code) : '';
    if (code.endsWith('_CANCELLED')) return null;
    throw error;
  }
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
    const destination = prepareDestination(destinationUri);
    // File.copy transfers as many bytes as the source reports, and a provider's pipe reports 0.
    if (isAndroidDocument(sourceUri)) await copyAsync({ from: sourceUri, to: destination.uri });
    else await new File(sourceUri).copy(destination, { overwrite: true });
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
  pickFile,
  async saveToPickedDirectory(uri) {
    const documentSaver = findDocumentSaverModule();
    if (documentSaver) return documentSaver.saveDocument(uri);

    const directory = await pickDirectory();
    if (directory) await new File(uri).copy(directory, { overwrite: true });
    return directory !== null;
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
