import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';

import { type BatchOptions, completeStep } from '@/utils/batches';
import { sumBy } from '@/utils/collections';

import { ImportFileError } from './importErrors';
import { MAX_FILE_BYTES } from './importLimits';

const XML_ENTRY_PATTERN = /\.(xml|rels)$/;
const CHUNK_BYTES = 16 * 1024;

export interface WorkbookEntry {
  name: string;
  declaredBytes: number;
  /** Decoded as Latin-1, which maps each byte to one character and back. */
  xml: string;
}

/** Lists the XML entries of the zip's central directory, each with an empty `xml`. */
function listXmlEntries(bytes: Uint8Array): WorkbookEntry[] {
  const entries: WorkbookEntry[] = [];
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (XML_ENTRY_PATTERN.test(name)) {
        entries.push({ name, declaredBytes: originalSize, xml: '' });
      }
      return false;
    },
  });
  return entries;
}

function createSizeError({ name, declaredBytes, xml }: WorkbookEntry): Error {
  return new Error(`Entry "${name}" declares ${declaredBytes} bytes, received ${xml.length}`);
}

/** Returns a stream that appends each inflated chunk to the `xml` of its entry. */
function createUnzipStream(entries: readonly WorkbookEntry[]): Unzip {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const stream = new Unzip((file) => {
    const entry = entriesByName.get(file.name);
    if (!entry) return;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      entry.xml += strFromU8(chunk, true);
      if (entry.xml.length > entry.declaredBytes) throw createSizeError(entry);
    };
    file.start();
  });
  stream.register(UnzipInflate);
  return stream;
}

/** Inflates the XML entries of the workbook in `bytes`, yielding between chunks. */
export async function unpackEntries(
  bytes: Uint8Array,
  options: BatchOptions,
): Promise<WorkbookEntry[]> {
  const entries = listXmlEntries(bytes);
  if (sumBy(entries, ({ declaredBytes }) => declaredBytes) > MAX_FILE_BYTES) {
    throw new ImportFileError('workbookTooLarge');
  }
  const stream = createUnzipStream(entries);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await completeStep(options, offset / bytes.length);
    const endOffset = offset + CHUNK_BYTES;
    stream.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
  const truncatedEntry = entries.find(({ xml, declaredBytes }) => xml.length < declaredBytes);
  if (truncatedEntry) throw createSizeError(truncatedEntry);
  return entries;
}
