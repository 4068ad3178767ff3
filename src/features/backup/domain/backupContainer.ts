import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, createView, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { parseJson } from '@/utils/json';

import { assertIntegrity, assertSupportedVersion, BackupError } from './backupErrors';
import { encryptionSchema } from './backupKey';
import { assertWithinLimit, BACKUP_LIMITS } from './backupLimits';

export const FORMAT_VERSION = 1;
const SIGNATURE = 'SHIFTJAR-BACKUP\n';
const LENGTH_PREFIX_BYTES = 4;

const versionedSchema = z.object({ formatVersion: z.int() });
const headerSchema = versionedSchema.extend({
  /** Random, so that a part of another backup with the same key is rejected. */
  backupId: z.string(),
  partCount: z.int().positive(),
  encryption: encryptionSchema.optional(),
});
export type BackupHeader = z.infer<typeof headerSchema>;

interface ByteSource {
  /** Returns the next `byteCount` bytes, or fewer at the end. */
  read(byteCount: number): Uint8Array;
}

/** A frame is this big-endian length, followed by `content`. */
export function encodeLengthPrefix(content: Uint8Array): Uint8Array {
  const prefix = new Uint8Array(LENGTH_PREFIX_BYTES);
  createView(prefix).setUint32(0, content.length);
  return prefix;
}

function readExactBytes(source: ByteSource, byteCount: number): Uint8Array {
  const bytes = source.read(byteCount);
  assertIntegrity(bytes.length === byteCount, `Expected ${byteCount} bytes, read ${bytes.length}`);
  return bytes;
}

export function readFrame(source: ByteSource, maxBytes: number): Uint8Array {
  const length = createView(readExactBytes(source, LENGTH_PREFIX_BYTES)).getUint32(0);
  assertIntegrity(
    length <= maxBytes,
    `Frame length must be at most ${maxBytes}, received ${length}`,
  );
  return readExactBytes(source, length);
}

/** Returns everything before the first part: the signature, the header's frame and its SHA-256. */
export function encodeHeader(header: BackupHeader): Uint8Array {
  const content = utf8ToBytes(JSON.stringify(header));
  return concatBytes(utf8ToBytes(SIGNATURE), encodeLengthPrefix(content), content, sha256(content));
}

export function readHeader(source: ByteSource): BackupHeader {
  const decoder = new TextDecoder();
  // A file that ends inside the signature, or is empty, fails below as truncated.
  if (!SIGNATURE.startsWith(decoder.decode(source.read(SIGNATURE.length)))) {
    throw new BackupError('notBackup', 'The file does not start with the backup signature');
  }
  const content = readFrame(source, BACKUP_LIMITS.headerBytes);
  const digest = readExactBytes(source, sha256.outputLen);
  assertIntegrity(
    bytesToHex(digest) === bytesToHex(sha256(content)),
    'The header fails its SHA-256',
  );

  const text = decoder.decode(content);
  const versioned = parseJson(text, versionedSchema);
  assertIntegrity(versioned, 'The header has no formatVersion');
  assertSupportedVersion('formatVersion', versioned.formatVersion, FORMAT_VERSION);

  const header = parseJson(text, headerSchema);
  assertIntegrity(header, 'The header does not match its schema');
  if (header.encryption) assertWithinLimit('scryptCost', header.encryption.scrypt.N);
  return header;
}

/** Returns the AES-GCM additional data that binds a part to its file, its index and the count. */
export function getAdditionalData(header: BackupHeader, partIndex: number): Uint8Array {
  return utf8ToBytes(`${header.backupId}/${partIndex}/${header.partCount}`);
}
