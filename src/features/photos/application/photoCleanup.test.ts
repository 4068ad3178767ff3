import { buildShift } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { damageMonth } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';

import { deleteOrphanPhotos } from './photoCleanup';
import { getPhotoUri } from './photoUris';

let services;

function writePhotoFile(photoId, generation = 1) {
  const uri = getPhotoUri(services.files, generation, photoId);
  services.files.writeBytes(uri, new Uint8Array(1));
  return uri;
}

async function listUrisAfterCleanup() {
  await services.database.open();
  await deleteOrphanPhotos(services);
  return [...services.files.contents.keys()];
}

beforeEach(async () => {
  const photos = [{ id: 'used', takenAtMs: 0 }];
  const oldShift = buildShift({ start: '2025-06-10 09:00', end: '2025-06-10 17:00', photos });
  services = await createTestServices({ shifts: [oldShift] });
});

it('deletes a file that no shift refers to', async () => {
  writePhotoFile('orphan');

  expect(await listUrisAfterCleanup()).toEqual([]);
});

it('keeps the photo of a shift that is not loaded at launch', async () => {
  const uri = writePhotoFile('used');

  expect(await listUrisAfterCleanup()).toEqual([uri]);
});

it('keeps a photo that a damaged month may refer to', async () => {
  const uri = writePhotoFile('used');
  await damageMonth(services, '2025-06');

  expect(await listUrisAfterCleanup()).toEqual([uri]);
});

it('keeps the photos of another generation', async () => {
  writePhotoFile('orphan');
  const uri = writePhotoFile('orphan', 2);

  expect(await listUrisAfterCleanup()).toEqual([uri]);
});

it('keeps the photo of a pay stub', async () => {
  const stub = buildWeeklyStub('2027-03-07', 50_000, { photos: [{ id: 'stub', takenAtMs: 0 }] });
  services = await createTestServices({ stubs: [stub] });
  const uri = writePhotoFile('stub');

  expect(await listUrisAfterCleanup()).toEqual([uri]);
});

it.each([
  ['is empty', (values) => values.clear()],
  ['has damaged stubs', (values) => values.set('shiftjar/1/stubs', '[{')],
])('keeps every photo when the store %s', async (_, causeFault) => {
  const uri = writePhotoFile('unknown');
  causeFault(services.storage.values);

  expect(await listUrisAfterCleanup()).toEqual([uri]);
});
