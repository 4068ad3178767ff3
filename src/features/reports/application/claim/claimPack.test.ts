import { buildShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { createReportContext, parseDocument } from '@test/operations/reportDocuments';
import JSZip from 'jszip';

import { getPhotoUri } from '@/features/photos/application/photoUris';

import { createClaimPack } from './claimPack';

const MARCH = { start: '2027-03-01', end: '2027-03-31' };
const PHOTO_BYTES = Uint8Array.of(255, 216, 1, 2, 3);

/** Creates a context with one shift that has `photoIds`, of which `storedIds` have a file. */
async function createPhotoContext(photoIds, storedIds = photoIds) {
  const photos = photoIds.map((id) => ({ id, takenAtMs: parseInstant('2027-03-15 17:05') }));
  const context = await createReportContext({ shifts: [buildShift({ photos })] });
  for (const id of storedIds) {
    context.files.writeBytes(getPhotoUri(context.files, 1, id), PHOTO_BYTES);
  }
  return context;
}

async function createAndReadPack(context) {
  const { files } = context;
  const zipFiles = await createClaimPack(context, 'job-1', MARCH);
  const zips = await Promise.all(
    zipFiles.map(({ uri }) => JSZip.loadAsync(files.contents.get(uri), { checkCRC32: true })),
  );
  const [pdf] = zips[0].file(/\.pdf$/);
  const zipNames = zipFiles.map(({ name }) => name);
  return { zips, zipNames, ...parseDocument(await pdf.async('uint8array')) };
}

describe('the photos of a claim pack', () => {
  it('stores a photo unchanged under the name in the index', async () => {
    const { zips, text } = await createAndReadPack(await createPhotoContext(['slip']));

    const [fileName] = text.match(/\S+\.jpg/);
    expect(await zips[0].file(`photos/${fileName}`).async('uint8array')).toEqual(PHOTO_BYTES);
  });

  it('reports a photo whose file is missing', async () => {
    const { text } = await createAndReadPack(await createPhotoContext(['slip'], []));

    expect(text).toContain('No longer on the phone');
  });

  it('starts a second, numbered zip past 100 MB of photos', async () => {
    const context = await createPhotoContext(['first', 'second', 'third']);
    context.files.getSizeBytes = () => 50_000_000;

    const { zips, zipNames } = await createAndReadPack(context);

    expect(zips.map((zip) => zip.file(/\.jpg$/).length)).toEqual([2, 1]);
    expect(zipNames[1]).toBe('Claim-pack-Harbor-Grill-LLC-2027-02-28-2027-04-03-Part-2-of-2.zip');
  });

  it('rejects when cancelled while the zip is written', async () => {
    const context = await createPhotoContext(['first', 'second', 'third']);
    const controller = new AbortController();
    const onProgress = (fraction) => fraction >= 0.5 && controller.abort();

    await expect(
      createAndReadPack({ ...context, signal: controller.signal, onProgress }),
    ).rejects.toThrow('aborted');
  });

  it('rejects when the zip cannot be written', async () => {
    const context = await createPhotoContext(['slip']);
    context.files.openForWriting = () => ({
      write() {
        throw new Error('ENOSPC');
      },
      close() {},
    });

    await expect(createAndReadPack(context)).rejects.toThrow('ENOSPC');
  });
});
