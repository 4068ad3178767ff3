import type { ComponentType, Ref } from 'react';
import type { ImageURISource } from 'react-native';

/** A full-size image in the app's cache. The receiver deletes the file. */
export interface SourceImage {
  uri: string;
  /** The EXIF tag DateTimeOriginal, as `YYYY:MM:DD HH:mm:ss`. */
  exifDateTime?: string;
}

export interface JpegOptions {
  /** An image with more pixels is scaled down to this many. */
  maxPixelCount: number;
  /** From 0 to 1. */
  quality: number;
}

interface DecodedImage {
  /** Writes the pixels, without metadata such as location, to a new cache file. Returns its URI. */
  encodeJpeg(options: JpegOptions): Promise<string>;
  /** Frees the full-size bitmap, which takes tens of megabytes. */
  release(): void;
}

export interface CameraHandle {
  takePicture(): Promise<SourceImage>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface PhotoCapture {
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Resolves to true when access is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Opens the system's picker, which needs no permission. Resolves to no images when cancelled. */
  pickImages(maxCount: number): Promise<SourceImage[]>;
  /** Returns the images of a picker that outlived the app's screen, which happens on Android. */
  getPendingImages(): Promise<SourceImage[]>;
  decodeImage(sourceUri: string): Promise<DecodedImage>;
  getImageSource(fileUri: string): ImageURISource;
}
