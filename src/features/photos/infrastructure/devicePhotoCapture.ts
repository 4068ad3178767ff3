import { Camera } from 'expo-camera';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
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

async function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The manipulator encodes from a bitmap, so no EXIF tag of the source reaches the result. */
async function encodeJpeg(
  original: ImageRef,
  { maxPixelCount, quality }: JpegOptions,
): Promise<string> {
  const size = fitImageSize(original, maxPixelCount);
  const resized = await renderAndRelease(ImageManipulator.manipulate(original).resize(size));
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    resized.release();
  }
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
  async decodeImage(sourceUri) {
    const image = await renderAndRelease(ImageManipulator.manipulate(sourceUri));
    return { encodeJpeg: (options) => encodeJpeg(image, options), release: () => image.release() };
  },
  getImageSource: (uri) => ({ uri }),
};
