import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Files } from '@/core/files.types';
import { fitImageSize } from '@/features/photos/domain/imageSize';
import type { CameraPreviewProps, PhotoCapture } from '@/services/photoCapture.types';
import { memoizeByKey } from '@/utils/memoize';

import { chooseBrowserFile } from './browserFiles';

const SLIP_LINES = [
  '     HARBOR GRILL',
  '    SERVER CHECKOUT',
  '-----------------------',
  'CLOCK IN        4:02 PM',
  'CLOCK OUT      11:02 PM',
  'GUESTS               38',
  '-----------------------',
  'FOOD             700.00',
  'DRINKS           350.00',
  'NET SALES      1,050.00',
  'CARD TIPS        168.50',
  'TIP-OUT           31.50',
];

function createCanvasContext(size: { width: number; height: number }): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), size).getContext('2d');
  if (!context) throw new Error('getContext("2d") returned null');
  return context;
}

function drawSampleSlip(): HTMLCanvasElement {
  const context = createCanvasContext({ width: 1200, height: 1600 });
  context.fillStyle = '#4A3527';
  context.fillRect(0, 0, 1200, 1600);
  context.rotate(0.02);
  context.fillStyle = '#F7F4EC';
  context.fillRect(240, 180, 760, 1200);
  context.fillStyle = '#222222';
  context.font = '46px monospace';
  SLIP_LINES.forEach((line, index) => context.fillText(line, 300, 320 + index * 84));
  return context.canvas;
}

/** The camera always sees a drawn checkout slip. The library is the browser's file chooser. */
export function createBrowserPhotoCapture(files: Files): PhotoCapture {
  let fileCount = 0;

  async function writeCacheFile(blob: Blob): Promise<string> {
    fileCount += 1;
    const uri = files.getCacheUri(`images/${fileCount}.jpg`);
    files.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
    return uri;
  }

  async function writeCanvas(canvas: HTMLCanvasElement, quality: number): Promise<string> {
    const response = await fetch(canvas.toDataURL('image/jpeg', quality));
    return writeCacheFile(await response.blob());
  }

  function CameraPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
    const [previewUri] = useState(() => drawSampleSlip().toDataURL());
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    useImperativeHandle(ref, () => ({
      takePicture: async () => ({ uri: await writeCanvas(drawSampleSlip(), 1) }),
    }));
    return <Image source={{ uri: previewUri }} style={StyleSheet.absoluteFill} />;
  }

  return {
    CameraPreview,
    requestCameraPermission: async () => true,
    async pickImages() {
      const file = await chooseBrowserFile('image/*');
      return file ? [{ uri: await writeCacheFile(file) }] : [];
    },
    getPendingImages: async () => [],
    async decodeImage(sourceUri) {
      const bitmap = await createImageBitmap(
        new Blob([(await files.readBytes(sourceUri)).slice()]),
      );
      return {
        encodeJpeg({ maxPixelCount, quality }) {
          const size = fitImageSize(bitmap, maxPixelCount);
          const context = createCanvasContext(size);
          context.drawImage(bitmap, 0, 0, size.width, size.height);
          return writeCanvas(context.canvas, quality);
        },
        release: () => bitmap.close(),
      };
    },
    getImageSource: memoizeByKey((fileUri: string) => {
      const sizeBytes = files.getSizeBytes(fileUri);
      const chunks =
        sizeBytes === null ? [] : [files.openForReading(fileUri).read(sizeBytes).slice()];
      return { uri: URL.createObjectURL(new Blob(chunks, { type: 'image/jpeg' })) };
    }),
  };
}
