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

describe('encoding a 12-megapixel image with a limit of 3 megapixels', () => {
  const options = { maxPixelCount: 3_000_000, quality: 0.6 };
  const saveImage = jest.fn();
  let retainedCount;

  function createSharedObject(members) {
    retainedCount += 1;
    return { ...members, release: () => (retainedCount -= 1) };
  }

  function createContext() {
    let size = { width: 3000, height: 4000 };
    const context = createSharedObject({
      resize(newSize) {
        size = newSize;
        return context;
      },
      renderAsync: async () =>
        createSharedObject({ ...size, saveAsync: (format) => saveImage(size, format) }),
    });
    return context;
  }

  beforeEach(() => {
    retainedCount = 0;
    ImageManipulator.manipulate.mockReset().mockImplementation(createContext);
    saveImage.mockImplementation(async ({ width, height }, { format, compress }) => ({
      uri: `file:///${width}x${height}-${compress}.${format}`,
    }));
  });

  it('writes a JPEG of 1500 by 2000 pixels with the given quality', async () => {
    const image = await devicePhotoCapture.decodeImage('file:///a.heic');

    expect(await image.encodeJpeg(options)).toBe('file:///1500x2000-0.6.jpeg');
  });

  it('reads the file once for two encodings', async () => {
    const image = await devicePhotoCapture.decodeImage('file:///a.heic');

    await image.encodeJpeg(options);
    await image.encodeJpeg(options);

    const sources = ImageManipulator.manipulate.mock.calls.flat();
    expect(sources.filter((source) => source === 'file:///a.heic')).toHaveLength(1);
  });

  it('retains no bitmap after a failed write', async () => {
    saveImage.mockRejectedValue(new Error('ENOSPC'));
    const image = await devicePhotoCapture.decodeImage('file:///a.heic');

    await expect(image.encodeJpeg(options)).rejects.toThrow('ENOSPC');
    image.release();

    expect(retainedCount).toBe(0);
  });
});
