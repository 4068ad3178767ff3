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
  let context;

  beforeEach(() => {
    const saveAsync = async ({ format, compress }) => ({
      uri: `file:///quality-${compress}.${format}`,
    });
    context = {
      resize: jest.fn(() => context),
      renderAsync: async () => ({ width: 3000, height: 4000, saveAsync, release() {} }),
      release() {},
    };
    ImageManipulator.manipulate.mockReturnValue(context);
  });

  it('resizes it to 1500 by 2000 pixels', async () => {
    await devicePhotoCapture.encodeJpeg('file:///a.heic', options);

    expect(context.resize.mock.calls).toEqual([[{ width: 1500, height: 2000 }]]);
  });

  it('returns the URI of a JPEG with the given quality', async () => {
    expect(await devicePhotoCapture.encodeJpeg('file:///a.heic', options)).toBe(
      'file:///quality-0.6.jpeg',
    );
  });
});
