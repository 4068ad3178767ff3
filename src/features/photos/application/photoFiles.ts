import type { Photo } from '@/features/shifts/domain/shift.types';
import type { JpegOptions, SourceImage } from '@/services/photoCapture.types';
import type { Services } from '@/services/services.types';

import { parseExifDateTime } from '../domain/exifDateTime';
import { getCurrentPhotoUri } from './photoUris';

const MAX_PHOTO_BYTES = 240_000;

const PREFERRED_ENCODINGS: readonly JpegOptions[] = [
  { maxPixelCount: 2_000_000, quality: 0.6 },
  { maxPixelCount: 1_500_000, quality: 0.45 },
];
/** Below this, a slip's small print is no longer legible, so its result is kept at any size. */
const SMALLEST_ENCODING: JpegOptions = { maxPixelCount: 1_100_000, quality: 0.35 };

async function compressImage(
  { photoCapture, files }: Services,
  sourceUri: string,
): Promise<string> {
  const image = await photoCapture.decodeImage(sourceUri);
  try {
    for (const options of PREFERRED_ENCODINGS) {
      const uri = await image.encodeJpeg(options);
      if ((files.getSizeBytes(uri) ?? Infinity) <= MAX_PHOTO_BYTES) return uri;
      files.deleteFile(uri);
    }
    return await image.encodeJpeg(SMALLEST_ENCODING);
  } finally {
    image.release();
  }
}

/** Stores a small copy of `image` without its metadata, and deletes the app's full-size copy. */
export async function storePhoto(services: Services, image: SourceImage): Promise<Photo> {
  const { files, clock, createId } = services;
  const id = createId();
  try {
    await files.moveFile(
      await compressImage(services, image.uri),
      getCurrentPhotoUri(services, id),
    );
  } finally {
    // For a type that it does not know, Android's picker returns the `content:` URI of the original.
    if (image.uri.startsWith('file:')) files.deleteFile(image.uri);
  }
  const takenAtMs = parseExifDateTime(image.exifDateTime ?? '', clock.getTimeZone());
  return { id, takenAtMs: takenAtMs ?? clock.getNowMs() };
}
