import { createView } from '@noble/hashes/utils.js';
import JSZip from 'jszip';

import { sumBy } from '@/utils/collections';

import {
  assertEntrySize,
  type BackupEntry,
  type EntryKey,
  type EntrySource,
  getEntryName,
  parseEntryName,
} from './backupEntries';
import { assertIntegrity, BackupError } from './backupErrors';

/** The fixed lengths and field offsets of a zip's end record and central directory records. */
const END_RECORD = { length: 22, directorySize: 12 };
const DIRECTORY_RECORD = { length: 46, method: 10, storedSize: 20, nameLength: 28 };
const STORE_METHOD = 0;

export async function packPart(sources: readonly EntrySource[]): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const source of sources) {
    zip.file(getEntryName(source), await source.readBytes(), { createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'STORE' });
}

/**
 * Validates the names and sizes in the central directory. jszip exposes no sizes, and its CRC check
 * would inflate a compressed entry of any size.
 */
function listEntryKeys(part: Uint8Array): EntryKey[] {
  const view = createView(part);
  const endOffset = part.length - END_RECORD.length;
  const entries: { key: EntryKey; sizeBytes: number }[] = [];
  let offset = endOffset - view.getUint32(endOffset + END_RECORD.directorySize, true);
  while (offset < endOffset) {
    const method = view.getUint16(offset + DIRECTORY_RECORD.method, true);
    const sizeBytes = view.getUint32(offset + DIRECTORY_RECORD.storedSize, true);
    const nameOffset = offset + DIRECTORY_RECORD.length;
    offset = nameOffset + view.getUint16(offset + DIRECTORY_RECORD.nameLength, true);

    const key = parseEntryName(new TextDecoder().decode(part.subarray(nameOffset, offset)));
    assertIntegrity(method === STORE_METHOD, `Compression method must be 0, received ${method}`);
    assertEntrySize(key, sizeBytes);
    entries.push({ key, sizeBytes });
  }
  const totalBytes = sumBy(entries, ({ sizeBytes }) => sizeBytes);
  assertIntegrity(totalBytes <= part.length, `A part of ${part.length} bytes lists ${totalBytes}`);
  return entries.map(({ key }) => key);
}

async function extractEntries(part: Uint8Array): Promise<BackupEntry[]> {
  const keys = listEntryKeys(part);
  // jszip reads `length` once per byte, and the inherited getter is slow on Hermes.
  Object.defineProperty(part, 'length', { value: part.length });
  const zip = await JSZip.loadAsync(part, { checkCRC32: true });
  const entries: BackupEntry[] = [];
  for (const key of keys) {
    const file = zip.file(getEntryName(key));
    assertIntegrity(file, `Entry "${getEntryName(key)}" is listed but absent`);
    entries.push({ ...key, bytes: await file.async('uint8array') });
  }
  return entries;
}

/** Rejects only with a `BackupError`. */
export async function unpackPart(part: Uint8Array): Promise<BackupEntry[]> {
  try {
    return await extractEntries(part);
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damaged', String(error));
  }
}
