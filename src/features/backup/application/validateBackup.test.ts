import { concatBytes } from '@noble/hashes/utils.js';
import { buildJob } from '@test/builders/jobs';
import { buildDatedShift } from '@test/builders/shifts';
import { createBackupBytes, validateBackupBytes } from '@test/operations/backupBytes';
import { createOpenServices } from '@test/testServices';
import JSZip from 'jszip';

import { encodeHeader, encodeLengthPrefix, readFrame, readHeader } from '../domain/backupContainer';
import { setBackupPassword } from './backupKeyCache';
import { openBackup } from './validateBackup';

const HEADER = { formatVersion: 1, backupId: 'backup-1', partCount: 1 };
const SAMPLE_STEP_BYTES = 7;

let services;

beforeAll(async () => {
  const shifts = [buildDatedShift('2027-03-15', { photoCount: 3 })];
  services = await createOpenServices({ shifts, photoBytes: 1_000_001 });
});

function joinParts(header, parts) {
  return concatBytes(
    encodeHeader(header),
    ...parts.flatMap((part) => [encodeLengthPrefix(part), part]),
  );
}

function splitParts(bytes) {
  services.files.writeBytes('file:///split', bytes);
  const handle = services.files.openForReading('file:///split');
  const header = readHeader(handle);
  return {
    header,
    parts: Array.from({ length: header.partCount }, () => readFrame(handle, Infinity)),
  };
}

/** Builds a plain backup with one job and `entries`, bypassing the checks of the app's writer. */
async function buildBackup({
  header = {},
  manifest = {},
  entries = {},
  compression = 'STORE',
} = {}) {
  const values = {
    'backup/manifest.json': {
      schemaVersion: 2,
      createdAtMs: 0,
      entryCount: Object.keys({ 'documents/jobs.json': [], ...entries }).length,
      omissions: { months: [], documents: [], photoCount: 0 },
      ...manifest,
    },
    'documents/jobs.json': [buildJob()],
    ...entries,
  };
  const zip = new JSZip();
  for (const [name, value] of Object.entries(values)) {
    zip.file(name, JSON.stringify(value), { createFolders: false });
  }
  const part = await zip.generateAsync({ type: 'uint8array', compression });
  return joinParts({ ...HEADER, ...header }, [part]);
}

function getFailureReason(bytes, password = undefined) {
  return validateBackupBytes(services, bytes, password).then(
    () => undefined,
    (error) => error.reason ?? error,
  );
}

function flipBit(bytes, index) {
  const changedBytes = bytes.slice();
  changedBytes[index] ^= 1;
  return changedBytes;
}

describe('a plain file', () => {
  it.each(['Date,Hours,Tips\n2027-03-15,8,120', 'PK\x03\x04', '%PDF-1.7'])(
    'is not a backup when it starts with %j',
    async (text) => expect(await getFailureReason(Buffer.from(text))).toBe('notBackup'),
  );

  it('is damaged when it is cut off', async () => {
    const bytes = await buildBackup();
    for (let length = 0; length < bytes.length; length += SAMPLE_STEP_BYTES) {
      expect(await getFailureReason(bytes.slice(0, length))).toBe('damaged');
    }
  });

  it('is refused or gives the same records when one byte changes', async () => {
    const bytes = await buildBackup({
      entries: { 'shifts/2027-03.json': [buildDatedShift('2027-03-15')] },
    });
    const { manifest, documents, shiftsByMonth } = await validateBackupBytes(services, bytes);
    for (let index = 0; index < bytes.length; index += SAMPLE_STEP_BYTES) {
      await validateBackupBytes(services, flipBit(bytes, index)).then(
        (backup) =>
          expect(backup).toEqual({ file: backup.file, manifest, documents, shiftsByMonth }),
        (error) => expect(['notBackup', 'damaged', 'overLimit']).toContain(error.reason),
      );
    }
  });

  it.each([
    ['a newer format', { header: { formatVersion: 2, partCount: 'any' } }, 'unsupportedVersion'],
    ['a newer schema', { manifest: { schemaVersion: 99 } }, 'unsupportedVersion'],
    ['a missing entry', { manifest: { entryCount: 2 } }, 'damaged'],
    ['an extra entry', { manifest: { entryCount: 0 } }, 'damaged'],
    ['no job', { entries: { 'documents/jobs.json': [] } }, 'damaged'],
    ['an invalid shift', { entries: { 'shifts/2027-03.json': [{ id: 'a' }] } }, 'damaged'],
    [
      'a shift under another month',
      { entries: { 'shifts/2027-04.json': [buildDatedShift('2027-03-15')] } },
      'damaged',
    ],
    ['a parent path in a name', { entries: { 'photos/../../a.jpg': '' } }, 'damaged'],
    ['an unknown extension', { entries: { 'photos/a.js': '' } }, 'damaged'],
    ['compressed entries', { compression: 'DEFLATE' }, 'damaged'],
    [
      'a record over 1.9 MB',
      { entries: { 'documents/goals.json': 'x'.repeat(1_900_000) } },
      'overLimit',
    ],
    ['over 100,000 entries', { manifest: { entryCount: 100_001 } }, 'overLimit'],
  ])('is refused with %s', async (_description, overrides, expectedReason) => {
    expect(await getFailureReason(await buildBackup(overrides))).toBe(expectedReason);
  });

  it('is refused before it is copied when it is over 8 GB', async () => {
    const pickedFile = { uri: 'file:///absent', name: 'large', sizeBytes: 8_000_000_001 };
    await expect(openBackup(services, pickedFile)).rejects.toMatchObject({ reason: 'overLimit' });
  });
});

describe('an encrypted file', () => {
  const PASSWORD = 'contraseña';
  let key, bytes, header, parts;

  beforeAll(async () => {
    key = await setBackupPassword(services, PASSWORD);
    bytes = await createBackupBytes(services, key);
    ({ header, parts } = splitParts(bytes));
  });

  it('holds no readable record, entry name or key', () => {
    for (const text of ['Harbor Grill', 'shifts/2027-03', key.keyHex]) {
      expect(Buffer.from(bytes).includes(text)).toBe(false);
    }
  });

  it('opens with the cached key alone', async () => {
    expect(await getFailureReason(bytes)).toBeUndefined();
  });

  it('opens with its password in another Unicode form', async () => {
    expect(await getFailureReason(bytes, PASSWORD.normalize('NFD'))).toBeUndefined();
  });

  it('reports a wrong password', async () => {
    expect(await getFailureReason(bytes, 'contrasena')).toBe('wrongPassword');
  });

  it('reports a changed salt as damage, not as a wrong password', async () => {
    const saltIndex = Buffer.from(bytes).indexOf(header.encryption.saltHex);
    expect(await getFailureReason(flipBit(bytes, saltIndex), PASSWORD)).toBe('damaged');
  });

  it.each([
    ['changed', () => flipBit(bytes, bytes.length - 100)],
    ['reordered', () => joinParts(header, [parts[0], parts[2], parts[1]])],
    ['missing', () => joinParts({ ...header, partCount: 2 }, parts.slice(0, 2))],
  ])('fails authentication when a part is %s', async (_description, buildBytes) => {
    await expect(validateBackupBytes(services, buildBytes())).rejects.toThrow(
      'fails authentication',
    );
  });

  it('detects a part from another backup with the same key', async () => {
    const other = splitParts(await createBackupBytes(services, key));
    expect(await getFailureReason(joinParts(header, [parts[0], parts[1], other.parts[2]]))).toBe(
      'damaged',
    );
  });

  it.each([
    [{ N: 2 ** 24 }, 'overLimit'],
    [{ N: 2 ** 15 + 1 }, 'damaged'],
    [{ N: 2 }, 'damaged'],
    [{ r: 1024 }, 'damaged'],
    [{ p: 1000 }, 'damaged'],
  ])('refuses the scrypt parameter %j as %s', async (parameter, expectedReason) => {
    const encryption = {
      ...header.encryption,
      scrypt: { ...header.encryption.scrypt, ...parameter },
    };
    expect(await getFailureReason(joinParts({ ...header, encryption }, parts), PASSWORD)).toBe(
      expectedReason,
    );
  });
});
