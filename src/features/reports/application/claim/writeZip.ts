import JSZip from 'jszip';

import type { Files } from '@/core/files.types';
import { type BatchOptions, completeStep } from '@/utils/batches';

interface ZipEntry {
  path: string;
  uri: string;
}

/** jszip yields through microtasks, which would block input, so the stream pauses at each file. */
function streamZip(
  zip: JSZip,
  writeChunk: (chunk: Uint8Array) => void,
  options: BatchOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // JPEG and PDF files are already compressed.
    const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
    let lastPath: string | null = null;
    stream
      .on('data', (chunk, { currentFile, percent }) => {
        try {
          writeChunk(chunk);
        } catch (error) {
          stream.pause();
          return reject(error);
        }
        if (currentFile === lastPath) return;
        lastPath = currentFile;
        stream.pause();
        completeStep(options, percent / 100).then(() => stream.resume(), reject);
      })
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
}

/** Writes the files of `entries` to a zip at `zipUri`. Rejects once `options.signal` is aborted. */
export async function writeZip(
  files: Files,
  zipUri: string,
  entries: readonly ZipEntry[],
  options: BatchOptions,
): Promise<void> {
  const zip = new JSZip();
  for (const { path, uri } of entries) zip.file(path, await files.readBytes(uri));
  const handle = files.openForWriting(zipUri);
  try {
    await streamZip(zip, (chunk) => handle.write(chunk), options);
  } finally {
    handle.close();
  }
}
