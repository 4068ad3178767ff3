import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { JpegOptions, PhotoCapture, SourceImage } from '@/services/photoCapture.types';

import { fitImageSize } from '../domain/imageSize';
import { DeviceCameraPreview } from './DeviceCameraPreview';

function toSourceImages({ assets }: ImagePickerResult): SourceImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exifDateTime: exif?.DateTimeOriginal }));
}

/** The manipulator encodes from a bitmap, so no EXIF tag of the source reaches the result. */
async function encodeJpeg(
  sourceUri: string,
  { maxPixelCount, quality }: JpegOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const resized = await context.resize(fitImageSize(original, maxPixelCount)).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // A full-size bitmap takes tens of megabytes, so it is not left to the garbage collector.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  return uri;
}

export const devicePhotoCapture: PhotoCapture = {
  CameraPreview: DeviceCameraPreview,
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  async pickImages(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      exif: true,
    });
    return toSourceImages(result);
  },
  async getPendingImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toSourceImages(result) : [];
  },
  encodeJpeg,
  getImageSource: (uri) => ({ uri }),
};
