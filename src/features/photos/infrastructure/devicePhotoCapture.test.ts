import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoCapture } from './devicePhotoCapture';

jest.mock('expo-camera', () => ({}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

it('takes the capture time of a picked image, and no other EXIF tag', async () => {
  const exif = { DateTimeOriginal: '2027:03:15 23:04:11', GPSLatitude: 29.3 };
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg', exif }],
  });

  expect(await devicePhotoCapture.pickImages(3)).toEqual([
    { uri: 'file:///a.jpg', exifDateTime: '2027:03:15 23:04:11' },
  ]);
});

it.each([
  [null],
  [{ canceled: true, assets: null }],
  [{ code: 'E_FAILED', message: 'Read failed' }],
])('has no pending images for the result %j', async (result) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await devicePhotoCapture.getPendingImages()).toEqual([]);
});

it('encodes a 12-megapixel image as a JPEG of 3 megapixels', async () => {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///small.jpg' }));
  const image = { width: 3000, height: 4000, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);

  await devicePhotoCapture.encodeJpeg('file:///a.heic', { maxPixelCount: 3_000_000, quality: 0.6 });

  expect(context.resize).toHaveBeenCalledWith({ width: 1500, height: 2000 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.6 });
});
