import { parseInstant } from '@test/builders/times';
import { createTestServices } from '@test/testServices';

import { storePhoto } from './photoFiles';
import { getCurrentPhotoUri } from './photoUris';

it('keeps only the re-encoded image, which has no location', async () => {
  const services = await createTestServices();

  const { id } = await storePhoto(services, services.photoCapture.createSourceImage());

  expect([...services.files.contents]).toEqual([
    [getCurrentPhotoUri(services, id), new TextEncoder().encode('pixels')],
  ]);
});

it('compresses again when the first result has 400 KB', async () => {
  const services = await createTestServices();
  const { files, photoCapture } = services;
  for (const sizeBytes of [400_000, 210_000]) {
    const uri = files.getCacheUri(`${sizeBytes}.jpg`);
    files.writeBytes(uri, new Uint8Array(sizeBytes));
    photoCapture.decodedImage.encodeJpeg.mockResolvedValueOnce(uri);
  }

  await storePhoto(services, photoCapture.createSourceImage());

  expect([...files.contents.values()].map(({ length }) => length)).toEqual([210_000]);
});

it('deletes the source file when it cannot be encoded', async () => {
  const services = await createTestServices();
  services.photoCapture.decodeImage.mockRejectedValue(new Error('not an image'));

  await expect(storePhoto(services, services.photoCapture.createSourceImage())).rejects.toThrow(
    'not an image',
  );

  expect(services.files.contents.size).toBe(0);
});

it('never deletes an original that the picker returned by its content URI', async () => {
  const services = await createTestServices();
  const uri = 'content://com.android.providers.downloads.documents/document/42';
  await services.files.moveFile(services.photoCapture.createSourceImage().uri, uri);

  await storePhoto(services, { uri });

  expect(services.files.contents.has(uri)).toBe(true);
});

it('releases the decoded image after a failed encoding', async () => {
  const services = await createTestServices();
  const { createSourceImage, decodedImage } = services.photoCapture;
  decodedImage.encodeJpeg.mockRejectedValue(new Error('ENOSPC'));

  await expect(storePhoto(services, createSourceImage())).rejects.toThrow('ENOSPC');

  expect(decodedImage.release).toHaveBeenCalledTimes(1);
});

it.each([
  ['2027:03:15 23:04:11', '2027-03-15 23:04'],
  ['0000:00:00 00:00:00', '2027-03-19 18:00'],
  [undefined, '2027-03-19 18:00'],
])('dates a photo with the EXIF time %s at %s', async (exifDateTime, expectedTime) => {
  const services = await createTestServices({ now: '2027-03-19 18:00' });

  const photo = await storePhoto(services, {
    ...services.photoCapture.createSourceImage(),
    exifDateTime,
  });

  expect(photo.takenAtMs).toBe(parseInstant(expectedTime));
});
