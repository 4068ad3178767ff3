import { concatBytes } from '@noble/hashes/utils.js';

import type { Files, PickedFile } from '@/core/files.types';
import { getPickedFileUri } from '@/core/temporaryFiles';

interface FakeFiles extends Files {
  /** File contents by URI. */
  readonly contents: Map<string, Uint8Array>;
  readonly sharedFiles: { uri: string; mimeType: string }[];
  /** The files that `saveToPickedDirectory` copied. */
  readonly savedFiles: { name: string; bytes: Uint8Array }[];
  /** Stores a file and makes the next `pickFile` return it. Otherwise `pickFile` is cancelled. */
  setNextPickedFile(name: string, bytes: Uint8Array): void;
}

export function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

/** Creates an in-memory file system whose app container is at `containerUri`. */
export function createFakeFiles(
  containerUri = 'file:///container',
  contents = new Map<string, Uint8Array>(),
): FakeFiles {
  const sharedFiles: FakeFiles['sharedFiles'] = [];
  const savedFiles: FakeFiles['savedFiles'] = [];
  const pickedFiles: PickedFile[] = [];

  function getBytes(uri: string): Uint8Array {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`No file exists at uri "${uri}"`);
    return bytes;
  }

  function listUrisUnder(directoryUri: string): string[] {
    return [...contents.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  const files: FakeFiles = {
    contents,
    sharedFiles,
    savedFiles,
    setNextPickedFile(name, bytes) {
      const uri = `file:///picked/${name}`;
      contents.set(uri, bytes);
      pickedFiles.push({ uri, name, sizeBytes: bytes.length });
    },
    getDocumentUri: (relativePath) => `${containerUri}/documents/${relativePath}`,
    getCacheUri: (relativePath) => `${containerUri}/cache/${relativePath}`,
    getSizeBytes: (uri) => contents.get(uri)?.length ?? null,
    readBytes: async (uri) => getBytes(uri),
    writeBytes: (uri, bytes) => void contents.set(uri, bytes.slice()),
    openForReading(uri) {
      const bytes = getBytes(uri);
      let offset = 0;
      return {
        read(byteCount) {
          const chunk = bytes.slice(offset, offset + byteCount);
          offset += chunk.length;
          return chunk;
        },
        close: () => undefined,
      };
    },
    openForWriting(uri) {
      const chunks: Uint8Array[] = [];
      contents.set(uri, new Uint8Array());
      return {
        write: (bytes) => void chunks.push(bytes.slice()),
        close: () => void contents.set(uri, concatBytes(...chunks)),
      };
    },
    async copyFile(sourceUri, destinationUri) {
      contents.set(destinationUri, getBytes(sourceUri));
    },
    async moveFile(sourceUri, destinationUri) {
      contents.set(destinationUri, getBytes(sourceUri));
      contents.delete(sourceUri);
    },
    deleteFile: (uri) => void contents.delete(uri),
    deleteDirectory: (directoryUri) =>
      listUrisUnder(directoryUri).forEach((uri) => contents.delete(uri)),
    listDirectory(directoryUri) {
      const paths = listUrisUnder(directoryUri).map((uri) => uri.slice(directoryUri.length + 1));
      return [...new Set(paths.flatMap((path) => path.split('/', 1)))];
    },
    async pickFile() {
      const file = pickedFiles.shift();
      if (!file) return null;
      // Like iOS, it returns a copy.
      const uri = getPickedFileUri(files);
      contents.set(uri, getBytes(file.uri));
      return { ...file, uri };
    },
    async saveToPickedDirectory(uri) {
      savedFiles.push({ name: getFileName(uri), bytes: getBytes(uri) });
      return true;
    },
    shareFile: async (uri, mimeType) => void sharedFiles.push({ uri, mimeType }),
  };
  return files;
}
